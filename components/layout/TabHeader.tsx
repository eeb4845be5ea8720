import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from './ScreenHeader';
import { StorageBanner } from './StorageBanner';

/** The header of a tab screen, followed by the storage banner while there is a storage fault. */
export function TabHeader({
  title,
  leading,
}: {
  title: string;
  leading?: ReactNode;
}): ReactElement {
  return (
    <>
      <ScreenHeader title={title} leading={leading} />
      <StorageBanner />
    </>
  );
}
