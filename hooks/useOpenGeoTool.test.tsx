import { useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { pressButton, pressOption } from '@/test/interactions';
import { renderMap } from '@/test/map';
import { getMapCanvasProps } from '@/test/mapCanvas';
import { enterPoint, getPointTexts, renderGeoTool } from '@/test/points';

import { useOpenGeoTool } from './useOpenGeoTool';

describe('from the pin sheet', () => {
  async function sendPin(lat: number, expectedHint: string) {
    await act(async () => getMapCanvasProps().onLongPress?.({ lat, lon: 0 }));
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    await pressButton('Use in Geo Tools');
  }

  const getLatitudes = () => [getPointTexts('A')[0], getPointTexts('B')[0]];

  beforeEach(async () => {
    await renderMap();
    await sendPin(1, 'Opens as point A');
    await pressButton('Back');
    await sendPin(2, 'Opens as point B');
  });

  test('two pins become A and B', () => {
    expect(getLatitudes()).toEqual(['1', '2']);
  });

  test('a dropped pin has no data attribution', () => {
    expect(screen.getAllByText('Dropped pin')).toHaveLength(2);
    expect(screen.queryByText('© OpenStreetMap contributors')).toBeNull();
  });

  test('a repeated pin replaces nothing', async () => {
    await pressButton('Back');

    await sendPin(1, 'Opens as point A');

    expect(getLatitudes()).toEqual(['1', '2']);
  });

  test('a third pin replaces B, which Undo restores even after a swap', async () => {
    await pressButton('Back');
    await sendPin(3, 'Replaces point B');
    expect(getLatitudes()).toEqual(['1', '3']);

    await pressButton('Swap A and B');
    await pressButton('Undo');

    expect(getLatitudes()).toEqual(['1', '2']);
  });
});

test('a tile keeps unfinished input in A and opens its tool on B', async () => {
  await renderGeoTool('Distance');
  enterPoint('12', '', 'A');
  await pressButton('Back');
  enterPoint('40', '-74');

  await pressButton('Antipode');
  expect(screen.getByText('-40.000000, 106.000000')).toBeOnTheScreen();

  await pressOption('Use point A');
  expect(getPointTexts('A')).toEqual(['12', '']);
});

describe('with a named place as point B', () => {
  const request = {
    toolId: 'antipode',
    pointId: 'B',
    point: { lat: 38.7223, lon: -9.1393 },
    origin: { kind: 'place', name: 'Lisbon' },
  };

  async function renderPlace() {
    const reportHooks = jest.fn();
    function HookConsumer() {
      reportHooks({ openGeoTool: useOpenGeoTool(), navigation: useNavigation().getParent() });
      return null;
    }
    await renderMap('precise', { MapCanvas: HookConsumer });
    const [hooks] = reportHooks.mock.lastCall;
    await act(async () => hooks.openGeoTool(request));
    return { ...hooks, queryMap: () => screen.UNSAFE_queryByType(HookConsumer) };
  }

  test('shows the name until the point is edited', async () => {
    await renderPlace();
    expect(screen.getByText('Lisbon')).toBeOnTheScreen();

    await pressButton('Change sign of Point B longitude');

    expect(screen.queryByText('Lisbon')).toBeNull();
  });

  test('attributes the name to OpenStreetMap', async () => {
    await renderPlace();

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('returns to the Geo Tools screen that is already in the stack', async () => {
    const { navigation, openGeoTool } = await renderPlace();
    await act(async () => navigation.navigate('AboutSources'));

    await act(async () => openGeoTool(request));

    expect(navigation.getState().routes).toMatchObject([{ name: 'Tabs' }, { name: 'GeoTools' }]);
  });

  test('unmounts the small map while another screen covers it', async () => {
    const { navigation, queryMap } = await renderPlace();
    expect(queryMap()).not.toBeNull();

    await act(async () => navigation.navigate('AboutSources'));

    expect(queryMap()).toBeNull();
  });
});
