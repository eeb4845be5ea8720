import { getUnit } from './catalog';
import { describeRate, describeUnitSize, formatAbsoluteZero } from './describe';

test.each([
  ['volume.us-gallon', 'volume.litre', '1 US gal = 3.785411784 L'],
  ['length.kilometre', 'length.statute-mile', '1 km ≈ 0.6213711922 mi'],
  ['time.day', 'time.second', '1 d = 86\u202f400 s'],
  ['temperature.celsius', 'temperature.fahrenheit', '°F = °C × 9/5 + 32'],
  ['temperature.fahrenheit', 'temperature.celsius', '°C = (°F − 32) × 5/9'],
  ['temperature.fahrenheit', 'temperature.kelvin', 'K = (°F + 459.67) × 5/9'],
  ['temperature.kelvin', 'temperature.celsius', '°C = K − 273.15'],
  ['temperature.rankine', 'temperature.kelvin', 'K = °R × 5/9'],
  ['temperature.celsius', 'temperature.celsius', '1 °C = 1 °C'],
  [
    'fuel-economy.us-mpg',
    'fuel-economy.litre-per-100-kilometres',
    'L/100 km ≈ 235.2145833 ÷ US mpg',
  ],
  ['fuel-economy.mile-per-litre', 'fuel-economy.kilometre-per-litre', '1 mi/L = 1.609344 km/L'],
])('describes %s to %s as %s', (fromUnitId, toUnitId, expected) => {
  expect(describeRate({ fromUnitId, toUnitId, tempMode: null })).toBe(expected);
});

test('describes a temperature difference as a rate', () => {
  const pair = { fromUnitId: 'temperature.celsius', toUnitId: 'temperature.fahrenheit' };

  expect(describeRate({ ...pair, tempMode: 'difference' })).toBe('1 °C = 1.8 °F');
});

test.each([
  ['length.metre', 'Base unit'],
  ['length.statute-mile', '1609.344 m'],
  ['length.us-survey-mile', '≈ 1609.347219 m'],
  ['temperature.celsius', '1 K per degree'],
  ['temperature.fahrenheit', '5/9 K per degree'],
  ['fuel-economy.kilometre-per-litre', '100 ÷ (L/100 km)'],
])('describes the size of %s as %s', (unitId, expected) => {
  expect(describeUnitSize(getUnit(unitId))).toBe(expected);
});

test.each([
  ['temperature.celsius', '-273.15 °C'],
  ['temperature.fahrenheit', '-459.67 °F'],
  ['temperature.kelvin', '0 K'],
])('absolute zero in %s is %s', (unitId, expected) => {
  expect(formatAbsoluteZero(getUnit(unitId))).toBe(expected);
});
