import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DeviceLocation } from '@/hooks/useLocation';

import { WaitingNotice } from './WaitingNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

// iOS cannot link to the Location Services page, so its message gives the path.
const SERVICES_OFF_MESSAGE =
  Platform.OS === 'ios'
    ? 'Turn them on in Settings › Privacy & Security › Location Services.'
    : 'Turn on location for this phone to see where you are.';

interface LocationNoticeProps {
  location: DeviceLocation;
  /** A sentence on what the screen still offers without a position. */
  fallbackHint: string;
}

/** Explains why no fix is arriving, with the next action. Renders nothing if there is no fault. */
export function LocationNotice({
  location,
  fallbackHint,
}: LocationNoticeProps): ReactElement | null {
  const { state, requestAccess, openLocationSettings, retryWatch } = location;
  switch (state.status) {
    case 'denied':
      return (
        <Notice
          icon="navigate"
          title="Location access is off"
          message={`Allow it to see where you are and how accurate that is. ${fallbackHint}`}
        >
          <Button
            label={state.canAskAgain ? 'Allow location' : 'Open settings'}
            icon={state.canAskAgain ? 'navigate-outline' : 'settings-outline'}
            onPress={requestAccess}
          />
        </Notice>
      );
    case 'services-off':
      return (
        <Notice
          icon="power"
          title="Location services are off"
          message={`${SERVICES_OFF_MESSAGE} ${fallbackHint}`}
        >
          <Button
            label="Turn on in settings"
            icon="settings-outline"
            onPress={openLocationSettings}
          />
        </Notice>
      );
    case 'timed-out':
      return <WaitingNotice />;
    case 'failed':
      return (
        <Notice icon="warning" title="Location stopped" message="Your position isn't updating.">
          <Button label="Retry" icon="refresh" variant="secondary" onPress={retryWatch} />
        </Notice>
      );
    case 'locating':
    case 'tracking':
      return null;
  }
}
