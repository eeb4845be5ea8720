import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { openKeyboard } from '@/test/deviceEvents';
import { pressButton } from '@/test/interactions';
import { getMapCanvasProps } from '@/test/mapCanvas';
import { enterPoint, getPointTexts, renderGeoTool } from '@/test/points';

describe('Antipode', () => {
  beforeEach(async () => {
    await renderGeoTool('Antipode');
    enterPoint('40', '−74', 'A');
  });

  test('of 40, −74 is -40, 106, as text and on the map', () => {
    expect(screen.getByText('-40.000000, 106.000000')).toBeOnTheScreen();
    expect(getMapCanvasProps().pins.points).toEqual([{ lat: -40, lon: 106 }]);
  });

  test('opens on Map as a labelled pin', async () => {
    await pressButton('Show on map');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    expect(screen.getByRole('heading', { name: 'Antipode' })).toBeOnTheScreen();
  });
});

describe('Distance & Bearing from 0, 0', () => {
  async function renderDistanceTo(lat: string, lon: string) {
    const services = await renderGeoTool('Distance', 'no-fix');
    enterPoint('0', '0', 'A');
    enterPoint(lat, lon, 'B');
    return services;
  }

  test.each([
    ['0', '90', ['10,007.557 km', '6,218.408 mi', '5,403.649 nmi', '90° E']],
    ['0.001', '0', ['111.2 m', '0.111 km', '0° N']],
    ['0', '0', ['0 m', '—', 'A and B are the same point']],
    ['0', '180', ['20,015.114 km', '—', 'Every direction from A leads to B']],
  ])('to %s, %s shows %j', async (lat, lon, expectedTexts) => {
    await renderDistanceTo(lat, lon);

    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test.each([
    ['Copy distance', '10007.557 km'],
    [/^Copy Nautical miles/, '5403.649 nmi'],
  ])('%s copies the ungrouped "%s"', async (buttonName, expectedText) => {
    const { systemService } = await renderDistanceTo('0', '90');

    await pressButton(buttonName);

    expect(systemService.writeClipboardText).toHaveBeenCalledWith(expectedText);
  });

  test('a swap reverses the bearing', async () => {
    await renderDistanceTo('0', '90');

    await pressButton('Swap A and B');

    expect(screen.getByText('270° W')).toBeOnTheScreen();
  });

  test('a late fix does not overwrite a swapped point', async () => {
    const { emitFix } = await renderDistanceTo('0', '90');
    await pressButton('Use my location for point A');

    await pressButton('Swap A and B');
    await emitFix();

    expect(getPointTexts('A')).toEqual(['0', '90']);
  });

  test('Paste changes only its own point', async () => {
    const { pasteText } = await renderDistanceTo('0', '90');

    await pasteText('geo:40,-74', 'Paste point B');

    expect(getPointTexts('A')).toEqual(['0', '0']);
    expect(getPointTexts('B')).toEqual(['40', '-74']);
  });
});

test.each([
  [400, [[{ y: 268 }]]],
  [60, []],
])(
  'with 200 points above the keyboard, an input at y = %d causes the scrolls %j',
  async (top, expectedCalls) => {
    await renderGeoTool('Distance');
    jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({});
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_hostView, onSuccess) => onSuccess(0, top, 100, 20),
    });
    await openKeyboard();

    fireEvent(screen.getByLabelText('Point B latitude'), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });

    expect(jest.mocked(ScrollView.prototype.scrollTo).mock.calls).toEqual(expectedCalls);
  },
);
