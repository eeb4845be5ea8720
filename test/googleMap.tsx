import { act, render, screen } from '@testing-library/react-native';

import { GoogleMapCanvas } from '@/services/map/GoogleMapCanvas';

import { createMapCanvasProps } from './mapCanvas';

export const mockMap = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, PROVIDER_GOOGLE: 'google' };
});

export const TARGET = { center: { lat: 48, lon: 2 }, zoom: 18 };
export const FOLLOW_TARGET = { center: { lat: 49, lon: 3 } };
export const NATIVE_FOLLOW_TARGET = { center: { latitude: 49, longitude: 3 } };
export const REGION = { latitude: 48, longitude: 2, latitudeDelta: 1, longitudeDelta: 1 };
export const DRAGGED_REGION = { ...REGION, longitude: 2.5 };

export const getMapView = () => screen.UNSAFE_getByType('MapView');
export const flushTimers = () => act(async () => jest.runOnlyPendingTimers());

export async function emitMapEvent(name, ...args) {
  await act(async () => getMapView().props[name](...args));
  await flushTimers();
}

export function renderCanvas(overrides = {}) {
  let props = createMapCanvasProps(overrides);
  render(<GoogleMapCanvas {...props} />);
  async function updateProps(changes) {
    props = { ...props, ...changes };
    screen.rerender(<GoogleMapCanvas {...props} />);
    await flushTimers();
  }
  return { props, updateProps };
}

/** Renders a map that is ready and has been sent TARGET. */
export async function renderReadyCanvas() {
  const canvas = renderCanvas({ cameraTarget: TARGET });
  await emitMapEvent('onMapReady');
  mockMap.animateCamera.mockClear();
  return canvas;
}

export function resetMapMock() {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockMap.getCamera.mockResolvedValue({ center: { latitude: 5, longitude: 190 }, zoom: 7 });
}
