import type { ReactElement } from 'react';

import { EmptyState } from '../ui/EmptyState';

export function UnconfiguredState(): ReactElement {
  return (
    <EmptyState
      icon="construct-outline"
      title="Place search isn't set up"
      message="This version can't look up names or addresses. You can still paste coordinates in Places to open and star a point."
    />
  );
}
