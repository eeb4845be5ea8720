import type { ReactElement } from 'react';

import { SCREEN_GUTTER, SPACING } from '@/constants/theme';

import { FittedNumber } from '../ui/FittedNumber';

const CARD_INSET_WIDTH = 2 * (SCREEN_GUTTER + SPACING.lg);

interface CoordinateReadoutProps {
  /** The result of `formatCoordinates`. */
  text: string | null;
  /** The width of a control on the same row. */
  accessoryWidth?: number;
}

export function CoordinateReadout({
  text,
  accessoryWidth = 0,
}: CoordinateReadoutProps): ReactElement {
  return (
    <FittedNumber
      variant="title"
      text={text ?? 'Outside UTM range'}
      color={text === null ? 'textSecondary' : 'text'}
      reservedWidth={CARD_INSET_WIDTH + accessoryWidth}
    />
  );
}
