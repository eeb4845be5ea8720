import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useSystemActions } from '@/hooks/useSystemActions';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const MESSAGE =
  Platform.OS === 'ios'
    ? 'In Settings, tap Location and turn on Precise Location.'
    : 'Turn it on in Settings, under Permissions › Location.';

export function ApproximateNotice(): ReactElement {
  const { openAppSettings } = useSystemActions();
  return (
    <Notice icon="locate" title="Precise location is off" message={MESSAGE}>
      <Button
        label="Open settings"
        icon="settings-outline"
        variant="secondary"
        onPress={openAppSettings}
      />
    </Notice>
  );
}
