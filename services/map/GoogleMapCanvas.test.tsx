import { act, screen } from '@testing-library/react-native';

import {
  DRAGGED_REGION,
  emitMapEvent,
  flushTimers,
  FOLLOW_TARGET,
  getMapView,
  mockMap,
  NATIVE_FOLLOW_TARGET,
  REGION,
  renderCanvas,
  renderReadyCanvas,
  resetMapMock,
  TARGET,
} from '@/test/googleMap';

const NATIVE_TARGET = { center: { latitude: 48, longitude: 2 }, zoom: 18 };

beforeEach(resetMapMock);

describe('native props', () => {
  test('creates a flat, north-up Google map with a complete initial camera', () => {
    renderCanvas();

    expect(getMapView().props).toMatchObject({
      provider: 'google',
      userInterfaceStyle: 'light',
      initialCamera: { center: { latitude: 20, longitude: 10 }, zoom: 2, pitch: 0, heading: 0 },
      rotateEnabled: false,
      pitchEnabled: false,
      toolbarEnabled: false,
      moveOnMarkerPress: false,
      poiClickEnabled: false,
    });
    expect(getMapView().props).not.toHaveProperty('liteMode');
  });

  test('passes the padding only after the map is ready', async () => {
    const { props } = renderCanvas();
    expect(getMapView().props.mapPadding).toBeUndefined();

    await emitMapEvent('onMapReady');

    expect(getMapView().props.mapPadding).toEqual(props.padding);
  });

  test('leaves touches to the parent when it is not interactive', () => {
    renderCanvas({ isInteractive: false });

    expect(screen.getByLabelText('Map')).toHaveStyle({ pointerEvents: 'none' });
    expect(getMapView().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });

  test('recreates the map at its last camera when the color scheme changes', async () => {
    const { updateProps } = await renderReadyCanvas();
    const lightMapView = getMapView();
    await emitMapEvent('onRegionChangeStart', REGION, { isGesture: true });
    await emitMapEvent('onRegionChangeComplete', DRAGGED_REGION);

    await updateProps({ colorScheme: 'dark' });

    expect(getMapView() === lightMapView).toBe(false);
    expect(getMapView().props).toMatchObject({
      userInterfaceStyle: 'dark',
      initialCamera: { center: { latitude: 5, longitude: -170 }, zoom: 7 },
      mapPadding: undefined,
    });
    await emitMapEvent('onMapReady');
    expect(mockMap.setCamera.mock.calls).toEqual([
      [{ center: { latitude: 5, longitude: -170 }, zoom: 7 }],
    ]);
    expect(mockMap.animateCamera).not.toHaveBeenCalled();
  });
});

describe('camera', () => {
  test('centers the initial camera in the padded map without animation', async () => {
    renderCanvas();

    await emitMapEvent('onMapReady');

    expect(mockMap.setCamera.mock.calls).toEqual([
      [{ center: { latitude: 20, longitude: 10 }, zoom: 2 }],
    ]);
  });

  test('applies a pending target once, in a later frame than the padding', async () => {
    const { props, updateProps } = renderCanvas({ cameraTarget: TARGET });
    await flushTimers();
    act(() => getMapView().props.onMapReady());
    expect(mockMap.animateCamera).not.toHaveBeenCalled();

    await flushTimers();
    await updateProps({ padding: { ...props.padding } });

    expect(mockMap.animateCamera.mock.calls).toEqual([[NATIVE_TARGET]]);
  });

  test.each([
    [
      'a target without zoom',
      { cameraTarget: FOLLOW_TARGET },
      { ...NATIVE_FOLLOW_TARGET, zoom: 18 },
    ],
    ['a padding change', { padding: { top: 0, right: 0, bottom: 90, left: 0 } }, NATIVE_TARGET],
  ])('completes a zoom that %s interrupts', async (_, changes, expectedCamera) => {
    const { updateProps } = await renderReadyCanvas();

    await updateProps(changes);

    expect(mockMap.animateCamera.mock.calls).toEqual([[expectedCamera]]);
  });

  test('moves without animation when shouldAnimate is false', async () => {
    renderCanvas({ cameraTarget: TARGET, shouldAnimate: false });

    await emitMapEvent('onMapReady');

    expect(mockMap.setCamera.mock.calls).toEqual([[NATIVE_TARGET]]);
    expect(mockMap.animateCamera).not.toHaveBeenCalled();
  });

  test('reports the idle camera with a normalized longitude', async () => {
    const { props } = await renderReadyCanvas();

    await emitMapEvent('onRegionChangeComplete', REGION);

    expect(props.onCameraChange).toHaveBeenCalledWith({ center: { lat: 5, lon: -170 }, zoom: 7 });
  });

  test('ignores a camera query that fails because the map was unmounted', async () => {
    await renderReadyCanvas();
    mockMap.getCamera.mockRejectedValue(new Error('map view is null'));

    const result = getMapView().props.onRegionChangeComplete(REGION);
    screen.unmount();

    await expect(result).resolves.toBeUndefined();
  });
});
