import type { ComponentProps, ReactElement } from 'react';

import { Button } from './Button';

interface ChipProps extends Omit<ComponentProps<typeof Button>, 'variant' | 'shape'> {
  isSelected: boolean;
}

/** One choice in a row of pills on the screen background. */
export function Chip({ isSelected, ...buttonProps }: ChipProps): ReactElement {
  return (
    <Button
      role="radio"
      aria-checked={isSelected}
      shape="pill"
      variant={isSelected ? 'primary' : 'surface'}
      {...buttonProps}
    />
  );
}
