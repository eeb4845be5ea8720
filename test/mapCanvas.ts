import { screen } from '@testing-library/react-native';

import { FakeMapCanvas } from '@/dev/map/FakeMapCanvas';
import type { MapCanvasProps } from '@/services/map/mapCanvas';

/** Returns the current props of the FakeMapCanvas. Throws unless exactly one is mounted. */
export function getMapCanvasProps(): MapCanvasProps {
  return screen.UNSAFE_getByType(FakeMapCanvas).props as MapCanvasProps;
}

/** Returns the props for a canvas's own tests: an empty map with mock callbacks. */
export function createMapCanvasProps(overrides: Partial<MapCanvasProps> = {}): MapCanvasProps {
  return {
    accessibilityLabel: 'Map',
    colorScheme: 'light',
    initialCamera: { center: { lat: 20, lon: 10 }, zoom: 2 },
    cameraTarget: null,
    padding: { top: 44, right: 0, bottom: 300, left: 0 },
    position: null,
    pins: { points: [], shape: 'pin', color: 'red' },
    isInteractive: true,
    shouldAnimate: true,
    onUserPan: jest.fn(),
    onCameraChange: jest.fn(),
    onLongPress: jest.fn(),
    ...overrides,
  };
}
