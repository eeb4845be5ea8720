import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from './ScreenHeader';
import { StorageBanner } from './StorageBanner';
import { IconButton } from '../ui/IconButton';

/** The header of a tab screen, followed by the storage banner while there is a storage fault. */
export function TabHeader({
  title,
  leading,
}: {
  title: string;
  leading?: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ScreenHeader
        title={title}
        leading={leading}
        trailing={
          <IconButton
            icon="settings-outline"
            label="About Sources"
            variant="surface"
            onPress={() => navigation.navigate('AboutSources')}
          />
        }
      />
      <StorageBanner />
    </>
  );
}
