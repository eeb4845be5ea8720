import type { ReactElement } from 'react';

import { useAppSelector } from '@/stores/hooks';
import { selectPoint } from '@/stores/pointsSlice';

import { CoordinateFormatList } from './CoordinateFormatList';
import { ShowOnMapButton } from './ShowOnMapButton';

/** The output of the Coordinates tab. It selects the point, so a keystroke skips the screen. */
export function CoordinatesResult(): ReactElement {
  const point = useAppSelector((state) => selectPoint(state, 'coordinates'));
  return (
    <>
      <CoordinateFormatList point={point} />
      <ShowOnMapButton point={point} />
    </>
  );
}
