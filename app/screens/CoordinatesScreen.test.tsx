import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressOption } from '@/test/interactions';
import { getMapCanvasProps } from '@/test/mapCanvas';
import { enterPoint, getPointTexts, renderCoordinates } from '@/test/points';

function enterFields(textsByLabel: Record<string, string>) {
  Object.entries(textsByLabel).forEach(([label, text]) => enterText(label, text));
}

test('shows DD 48.8584, 2.2945 as DMS and as UTM zone 31 N', async () => {
  await renderCoordinates();

  enterPoint('48.8584', '2.2945');

  expect(screen.getByText('48°51′30.24″N 2°17′40.20″E')).toBeOnTheScreen();
  expect(screen.getByText('31 N 448252.00 5411954.91')).toBeOnTheScreen();
});

test('reads a decimal comma, and ± negates its own field', async () => {
  await renderCoordinates();
  enterPoint('33,8568', '151,2153');

  await pressButton('Change sign of Latitude');

  expect(screen.getByText('-33.856800, 151.215300')).toBeOnTheScreen();
});

test('reads DMS with empty seconds and a western hemisphere', async () => {
  await renderCoordinates();
  await pressOption('DMS');

  enterFields({ 'Latitude degrees': '40', 'Latitude minutes': '30', 'Longitude degrees': '74' });
  await pressOption('West');

  expect(screen.getByText('40.500000, -74.000000')).toBeOnTheScreen();
});

test('reads UTM in the southern hemisphere', async () => {
  await renderCoordinates();
  await pressOption('UTM');

  enterFields({ Zone: '56', Easting: '334900.57', Northing: '6252288.75' });
  await pressOption('South');

  expect(screen.getByText('-33.856800, 151.215300')).toBeOnTheScreen();
});

test('keeps the typed digits through a cycle of formats', async () => {
  await renderCoordinates();
  enterPoint('48.85841234', '2.29451234');

  await pressOption('DMS');
  await pressOption('UTM');
  await pressOption('DD');

  expect(getPointTexts()).toEqual(['48.85841234', '2.29451234']);
});

test.each([
  ['DD', { Latitude: '91' }, 'Latitude must be from -90 to 90'],
  ['DD', { Longitude: 'abc' }, 'Longitude must be a number from -180 to 180'],
  ['DMS', { 'Latitude minutes': '60' }, 'Latitude minutes must be from 0 to under 60'],
  ['DMS', { 'Latitude degrees': '90', 'Latitude seconds': '1' }, /together must be from 0 to 90°/],
  ['UTM', { Zone: '1.5' }, 'Zone must be a whole number from 1 to 60'],
  ['UTM', { Easting: '950000' }, 'Easting must be from 100,000 to 900,000'],
])('names the valid range for %s input %j', async (format, textsByLabel, expectedMessage) => {
  await renderCoordinates();
  await pressOption(format);

  enterFields(textsByLabel);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('shows neither an error nor a result for an unfinished field', async () => {
  await renderCoordinates();

  enterPoint('48', '-');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Show on map' })).toBeDisabled();
});

test('offers no copy action for a point outside the UTM range', async () => {
  await renderCoordinates();

  enterPoint('84.000001', '0');

  expect(screen.getByText('Outside UTM range')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Copy UTM/ })).toBeNull();
});

test('"Show on map" opens Map with a pin on the point', async () => {
  await renderCoordinates();
  enterPoint('40', '-74');

  await pressButton('Show on map');

  expect(getMapCanvasProps().pins.points).toEqual([{ lat: 40, lon: -74 }]);
});

test.each([
  ['heading', 'Coordinates'],
  ['button', 'Antipode'],
])('a keystroke does not re-render the %s "%s"', async (role, name) => {
  await renderCoordinates();
  enterPoint('40', '-74');
  const propsBeforeKeystroke = screen.getByRole(role, { name }).props;

  enterText('Latitude', '4');

  expect(screen.getByRole(role, { name }).props).toBe(propsBeforeKeystroke);
});

test('Undo restores a cleared point', async () => {
  await renderCoordinates();
  enterPoint('40', '-74');
  await pressButton('Clear point');
  expect(getPointTexts()).toEqual(['', '']);

  await pressButton('Undo');

  expect(getPointTexts()).toEqual(['40', '-74']);
});
