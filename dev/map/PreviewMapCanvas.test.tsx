import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createMapCanvasProps } from '@/test/mapCanvas';

import { PreviewMapCanvas } from './PreviewMapCanvas';

/** At zoom 2, 90° of longitude is 256 points. The unpadded area's center is at (300, 294). */
function renderCanvas(overrides = {}) {
  const props = createMapCanvasProps({
    initialCamera: { center: { lat: 0, lon: 135 }, zoom: 2 },
    ...overrides,
  });
  render(<PreviewMapCanvas {...props} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 600, height: 844 } },
  });
  return props;
}

/** Each frame lists the x positions of its touches. The last frame is held. */
function performGesture(startFrame, ...moveFrames) {
  function emitTouches(handlerName, frame) {
    const touches = frame.map((pageX) => ({ pageX, pageY: 294, locationX: pageX, locationY: 294 }));
    act(() =>
      screen.getByLabelText('Map').props[handlerName]({ nativeEvent: { ...touches[0], touches } }),
    );
  }
  emitTouches('onResponderGrant', startFrame);
  emitTouches('onResponderStart', startFrame);
  moveFrames.forEach((frame) => emitTouches('onResponderMove', frame));
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => jest.useFakeTimers());

test('draws the accuracy circle at Web Mercator scale', () => {
  const point = { lat: 60, lon: 25 };
  // One point is 76.437 m at 60° and zoom 10.
  const position = { point, accuracyM: 7643.7, markerColor: 'blue', circleFillColor: 'azure' };

  renderCanvas({ cameraTarget: { center: point, zoom: 10 }, position });

  expect(screen.getByTestId('accuracy-circle').props.r).toBeCloseTo(100, 2);
});

test('positions a dot relative to the unpadded area, across the antimeridian', () => {
  renderCanvas({ pins: { points: [{ lat: 0, lon: -135 }], shape: 'dot', color: 'red' } });

  expect(screen.getByTestId('map-pin').props).toMatchObject({ cx: 556, cy: 294 });
});

test.each([
  { gesture: 'drag', frames: [[44], [300]], lon: 45, zoom: 2, panCount: 1 },
  {
    gesture: 'pinch',
    frames: [
      [250, 350],
      [200, 400],
    ],
    lon: 135,
    zoom: 3,
    panCount: 0,
  },
])('a $gesture moves the camera to $lon° at zoom $zoom', ({ frames, lon, zoom, panCount }) => {
  const props = renderCanvas();

  performGesture(...frames);

  expect(props.onCameraChange).toHaveBeenLastCalledWith({ center: { lat: 0, lon }, zoom });
  expect(props.onUserPan).toHaveBeenCalledTimes(panCount);
  expect(props.onLongPress).not.toHaveBeenCalled();
});

test('a long press reports the point under the touch', () => {
  const props = renderCanvas();

  performGesture([556], [558]);

  expect(props.onLongPress).toHaveBeenCalledWith({ lat: 0, lon: -135 });
});
