import { act, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, View } from 'react-native';

import { createMapCanvasProps } from '@/test/mapCanvas';

import { GoogleMapOverlays } from './GoogleMapOverlays';

jest.mock('react-native-maps', () => {
  const { createElement, useId } = jest.requireActual('react');
  const createFeature = (type) =>
    function Feature(props) {
      return createElement(type, { ...props, testID: 'feature', instanceId: useId() });
    };
  return { Circle: createFeature('Circle'), Marker: createFeature('Marker') };
});

const POINT = { lat: 80, lon: 15 };
const COORDINATE = { latitude: 80, longitude: 15 };
const POSITION = { point: POINT, accuracyM: 24, markerColor: 'blue', circleFillColor: 'azure' };
const PINS = { points: [POINT], shape: 'pin', color: 'red' };

function createOverlays(overrides) {
  return (
    <View>
      <GoogleMapOverlays {...createMapCanvasProps(overrides)} />
    </View>
  );
}

const getMarkerProps = () => screen.UNSAFE_getByType('Marker').props;
const listFeatureIds = () =>
  screen.queryAllByTestId('feature').map(({ props }) => props.instanceId);

beforeEach(() => jest.useFakeTimers());

test('draws the circle with the accuracy as its radius in metres', () => {
  render(createOverlays({ position: POSITION }));

  expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({
    center: COORDINATE,
    radius: 24,
    fillColor: 'azure',
    strokeColor: 'blue',
    strokeWidth: Platform.select({ ios: 1.5, android: 1.5 * PixelRatio.get() }),
  });
});

test.each([null, 0, -1, NaN, Infinity])('draws only the marker for accuracy %p', (accuracyM) => {
  render(createOverlays({ position: { ...POSITION, accuracyM } }));

  expect(screen.UNSAFE_queryByType('Circle')).toBeNull();
  expect(getMarkerProps()).toMatchObject({ coordinate: COORDINATE, anchor: { x: 0.5, y: 0.5 } });
});

test('draws a pin as a native marker that ignores taps', () => {
  render(createOverlays({ pins: PINS }));

  expect(getMarkerProps()).toMatchObject({
    coordinate: COORDINATE,
    pinColor: 'red',
    tappable: false,
  });
});

test.each([
  ['a new color', true, { markerColor: 'orange' }],
  ['a new fix', false, { point: { lat: 81, lon: 15 }, accuracyM: 30 }],
])('after %s, redrawing the marker bitmap is %s', (_, expected, changes) => {
  render(createOverlays({ position: POSITION }));
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(createOverlays({ position: { ...POSITION, ...changes } }));

  expect(getMarkerProps().tracksViewChanges).toBe(expected);
});

test('only appends children, between any two sets of overlays', () => {
  const states = [
    null,
    POSITION,
    { ...POSITION, accuracyM: null },
    { ...POSITION, markerColor: 'orange' },
  ].flatMap((position) =>
    [{ points: [] }, {}, { points: [POINT, POINT] }, { shape: 'dot' }].map((changes) => ({
      position,
      pins: { ...PINS, ...changes },
    })),
  );
  render(createOverlays({}));

  for (const state of states.flatMap((first) => states.flatMap((second) => [first, second]))) {
    const previousIds = listFeatureIds();
    screen.rerender(createOverlays(state));

    const currentIds = listFeatureIds();
    const retainedIds = previousIds.filter((id) => currentIds.includes(id));
    expect(currentIds.slice(0, retainedIds.length)).toEqual(retainedIds);
  }
});
