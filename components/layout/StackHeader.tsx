import type { ReactElement, ReactNode } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';

import { ScreenHeader } from './ScreenHeader';
import { IconButton } from '../ui/IconButton';

/** The header of a pushed screen. */
export function StackHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <ScreenHeader
      title={title}
      titleLayout="centered"
      leading={
        <IconButton icon="chevron-back" label="Back" variant="surface" onPress={closeScreen} />
      }
      trailing={trailing}
    />
  );
}
