import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressOption } from '@/test/interactions';
import { getMapCanvasProps } from '@/test/mapCanvas';
import { enterPoint, renderCoordinates, renderGeoTool } from '@/test/points';

test('lists, maps and copies 100 points of the whole Earth', async () => {
  const { systemService } = await renderGeoTool('Random');
  enterText('Number of points', '100');

  await pressButton('Generate points');
  await pressButton('Copy all as CSV');

  expect(screen.getByText('Point 100')).toBeOnTheScreen();
  expect(screen.getAllByTestId('outline-map-dot')).toHaveLength(100);
  expect(systemService.writeClipboardText).toHaveBeenCalledWith(
    expect.stringMatching(/^latitude,longitude(\r\n-?[\d.]+,-?[\d.]+){100}$/),
  );
});

describe('around a point from Coordinates', () => {
  beforeEach(async () => {
    await renderCoordinates();
    enterPoint('10', '20');
    await pressButton('Random');
  });

  test('a radius of 1 m keeps the points at the center', async () => {
    enterText('Radius', '1');
    await pressOption('Metres');

    await pressButton('Generate points');

    const expectedPoint = { lat: expect.closeTo(10, 4), lon: expect.closeTo(20, 4) };
    expect(getMapCanvasProps().pins.points).toEqual(Array(10).fill(expectedPoint));
  });

  test.each([
    ['Number of points', '101', 'Enter a whole number from 1 to 100'],
    ['Radius', '20001', 'Radius must be from 1 m to 20,000 km'],
  ])('%s of %s is refused', (label, text, expectedMessage) => {
    enterText(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Generate points' })).toBeDisabled();
  });

  test('a radius of "20,000" shows its reading and offers 20000', async () => {
    enterText('Radius', '20,000');
    expect(screen.getByText('Read as 20')).toBeOnTheScreen();

    await pressButton('Use 20000');

    expect(screen.getByLabelText('Radius')).toHaveDisplayValue('20000');
  });

  test.each(['Number of points', 'Radius', 'Point A latitude'])(
    'results are out of date only while %s differs',
    async (label) => {
      await pressButton('Generate points');

      enterText(label, '1');
      expect(screen.getByText('Out of date')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /^Copy/ })).toBeNull();

      enterText(label, '10');
      expect(screen.queryByText('Out of date')).toBeNull();
    },
  );

  test('a keystroke does not re-render the rows', async () => {
    await pressButton('Generate points');
    const getRowProps = () => screen.getByText('Point 1', { includeHiddenElements: true }).props;
    const propsBeforeKeystroke = getRowProps();

    enterText('Radius', '1');

    expect(getRowProps()).toBe(propsBeforeKeystroke);
  });
});
