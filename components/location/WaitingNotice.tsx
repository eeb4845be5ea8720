import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';

export function WaitingNotice(): ReactElement {
  return (
    <Notice
      icon="locate"
      tone="neutral"
      title="Waiting for GPS"
      message="Move outdoors or near a window. Arcmile keeps looking."
    />
  );
}
