import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  DRAGGED_REGION,
  emitMapEvent,
  flushTimers,
  FOLLOW_TARGET,
  mockMap,
  NATIVE_FOLLOW_TARGET,
  REGION,
  renderReadyCanvas,
  resetMapMock,
} from '@/test/googleMap';

const ZOOMED_REGION = { ...REGION, latitudeDelta: 4, longitudeDelta: 4 };

async function emitTouchEvent(name) {
  await fireEventAsync(screen.getByLabelText('Map'), name);
  await flushTimers();
}

beforeEach(resetMapMock);

describe('gestures', () => {
  test.each([
    ['a drag', 1, true, DRAGGED_REGION],
    ['a pinch', 0, true, ZOOMED_REGION],
    ['an animation', 0, false, DRAGGED_REGION],
  ])('%s calls onUserPan %d times', async (_, expectedCount, isGesture, region) => {
    const { props } = await renderReadyCanvas();

    await emitMapEvent('onRegionChangeStart', REGION, { isGesture });
    await emitMapEvent('onRegionChange', region);
    await emitMapEvent('onRegionChangeComplete', region);

    expect(props.onUserPan).toHaveBeenCalledTimes(expectedCount);
  });

  test("follows at the user's zoom once a pinch has ended", async () => {
    const { updateProps } = await renderReadyCanvas();
    await emitMapEvent('onRegionChangeStart', REGION, { isGesture: true });
    await updateProps({ cameraTarget: FOLLOW_TARGET });
    expect(mockMap.animateCamera).not.toHaveBeenCalled();

    await emitMapEvent('onRegionChangeComplete', ZOOMED_REGION);

    expect(mockMap.animateCamera.mock.calls).toEqual([[NATIVE_FOLLOW_TARGET]]);
  });

  test('does not move after a drag, even when onMapReady repeats', async () => {
    const { updateProps } = await renderReadyCanvas();
    await emitMapEvent('onRegionChangeStart', REGION, { isGesture: true });
    await updateProps({ cameraTarget: FOLLOW_TARGET });
    await emitMapEvent('onRegionChangeComplete', DRAGGED_REGION);

    await emitMapEvent('onMapReady');

    expect(mockMap.animateCamera).not.toHaveBeenCalled();
    expect(mockMap.setCamera).not.toHaveBeenCalled();
  });

  test('reports a long press with a normalized longitude', async () => {
    const { props } = await renderReadyCanvas();

    await emitMapEvent('onLongPress', {
      nativeEvent: { coordinate: { latitude: -17, longitude: 181 } },
    });

    expect(props.onLongPress).toHaveBeenCalledWith({ lat: -17, lon: -179 });
  });
});

describe('touches', () => {
  test.each(['touchEnd', 'touchCancel'])('defers a target until %s', async (eventName) => {
    const { updateProps } = await renderReadyCanvas();
    await emitTouchEvent('touchStart');
    await updateProps({ cameraTarget: FOLLOW_TARGET });
    expect(mockMap.animateCamera).not.toHaveBeenCalled();

    await emitTouchEvent(eventName);

    expect(mockMap.animateCamera.mock.calls).toEqual([[NATIVE_FOLLOW_TARGET]]);
  });

  test('sends no command when the camera becomes idle during a touch', async () => {
    const { updateProps } = await renderReadyCanvas();
    await emitTouchEvent('touchStart');
    await emitMapEvent('onRegionChangeStart', REGION, { isGesture: true });
    await updateProps({ cameraTarget: FOLLOW_TARGET });

    await emitMapEvent('onRegionChangeComplete', ZOOMED_REGION);

    expect(mockMap.animateCamera).not.toHaveBeenCalled();
  });

  test('a tap sends no command that could cancel a double-tap zoom', async () => {
    await renderReadyCanvas();

    await emitTouchEvent('touchStart');
    await emitTouchEvent('touchEnd');

    expect(mockMap.animateCamera).not.toHaveBeenCalled();
  });

  test('discards the zoom of a target that arrives during a pinch', async () => {
    const { updateProps } = await renderReadyCanvas();
    await emitTouchEvent('touchStart');
    await emitMapEvent('onRegionChangeStart', REGION, { isGesture: true });

    await updateProps({ cameraTarget: { ...FOLLOW_TARGET, zoom: 19 } });
    await emitTouchEvent('touchEnd');
    await emitMapEvent('onRegionChangeComplete', ZOOMED_REGION);

    expect(mockMap.animateCamera.mock.calls).toEqual([[NATIVE_FOLLOW_TARGET]]);
  });

  test('reports a drag that an earlier command interrupts', async () => {
    const { props } = await renderReadyCanvas();
    await emitTouchEvent('touchStart');
    await emitMapEvent('onRegionChangeStart', REGION, { isGesture: true });

    await emitMapEvent('onRegionChangeStart', REGION, { isGesture: false });
    await emitMapEvent('onRegionChange', DRAGGED_REGION);

    expect(props.onUserPan).toHaveBeenCalledTimes(1);
  });

  test('moves a map that was recreated during a touch', async () => {
    const { updateProps } = await renderReadyCanvas();
    await emitTouchEvent('touchStart');

    await updateProps({ colorScheme: 'dark', cameraTarget: FOLLOW_TARGET });
    await emitMapEvent('onMapReady');

    expect(mockMap.animateCamera.mock.calls).toMatchObject([[NATIVE_FOLLOW_TARGET]]);
  });
});
