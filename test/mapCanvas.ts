import { screen } from '@testing-library/react-native';

import { FakeMapCanvas } from '@/dev/map/FakeMapCanvas';
import type { MapCanvasProps } from '@/services/map/mapCanvas';

/** Returns the current props of the FakeMapCanvas. Throws unless exactly one is mounted. */
export function getMapCanvasProps(): MapCanvasProps {
  return screen.UNSAFE_getByType(FakeMapCanvas).props as MapCanvasProps;
}
