import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton, pressOption, pressTab } from '@/test/interactions';
import { dropPin, measureMapCard, renderMap } from '@/test/map';
import { getMapCanvasProps } from '@/test/mapCanvas';

/** 0.001° of latitude, or 111 m, north of the fake position. */
const PIN_POINT = { lat: 48.8594, lon: 2.2945 };
const LISBON = { point: { lat: 38.7223, lon: -9.1393 }, label: 'Lisbon' };

test.each([
  ['precise', PIN_POINT, '111 m N of you'],
  ['stale', PIN_POINT, '111 m N of your last position'],
  ['precise', { lat: 48.8584, lon: 2.2945 }, '0 m from you'],
] as const)(
  'with a %s position, describes a pin at %j as "%s"',
  async (scenario, point, expectedText) => {
    await renderMap(scenario);

    await dropPin(point);

    expect(getMapCanvasProps().pins.points).toEqual([point]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('copies a pin while location access is denied', async () => {
  const { systemService } = await renderMap('denied');
  await dropPin(PIN_POINT);

  await pressButton('Copy pin coordinates');

  expect(systemService.writeClipboardText).toHaveBeenCalledWith('48.859400, 2.294500');
});

test('disables Copy for a pin outside the UTM range', async () => {
  await renderMap();
  await dropPin({ lat: -82, lon: 0 });

  await pressOption('UTM');

  expect(screen.getByRole('button', { name: 'Copy pin coordinates' })).toBeDisabled();
});

test('the accessibility action drops a pin at the map center', async () => {
  await renderMap();
  await act(async () => getMapCanvasProps().onCameraChange?.({ center: PIN_POINT, zoom: 12 }));

  await fireEventAsync(screen.getByLabelText('Map of your surroundings'), 'accessibilityAction', {
    nativeEvent: { actionName: 'dropPin' },
  });

  expect(getMapCanvasProps().pins.points).toEqual([PIN_POINT]);
});

test('Android Back closes the pin sheet and stays on Map', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderMap();
  await dropPin(PIN_POINT);
  const handleBackPress = jest.fn(addEventListener.mock.lastCall![1] as () => boolean);

  await act(async () => handleBackPress());

  expect(handleBackPress).toHaveReturnedWith(true);
  expect(getMapCanvasProps().pins.points).toEqual([]);
  expect(screen.getByText('Live position')).toBeOnTheScreen();
});

describe('a point in the route parameters', () => {
  beforeEach(async () => {
    await renderMap('precise', { initialParams: LISBON });
    await measureMapCard();
  });

  test('is centered as a labelled pin, with following off', () => {
    expect(screen.getByRole('heading', { name: 'Lisbon' })).toBeOnTheScreen();
    expect(getMapCanvasProps().cameraTarget?.center).toEqual(LISBON.point);
    expect(screen.getByRole('button', { name: 'Recenter' })).not.toBeSelected();
  });

  test('stays closed when the Map tab is pressed later', async () => {
    await pressButton('Remove pin');

    await pressTab('Convert');
    await pressTab('Map');

    expect(getMapCanvasProps().pins.points).toEqual([]);
  });
});
