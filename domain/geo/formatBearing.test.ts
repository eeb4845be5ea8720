import { formatBearing, getCompassLabel } from './formatBearing';

test.each([
  [0, '0°', 'N'],
  [11.24, '11.2°', 'N'],
  [11.26, '11.3°', 'NNE'],
  [90, '90°', 'E'],
  [100.04, '100°', 'E'],
  [202.5, '202.5°', 'SSW'],
  [348.7, '348.7°', 'NNW'],
  [359.94, '359.9°', 'N'],
  [359.96, '0°', 'N'],
  [-45, '315°', 'NW'],
])('bearing %d reads %s %s', (bearingDeg, expectedText, expectedLabel) => {
  expect(formatBearing(bearingDeg)).toBe(expectedText);
  expect(getCompassLabel(bearingDeg)).toBe(expectedLabel);
});

test('getCompassLabel rejects a bearing that is not finite', () => {
  expect(() => getCompassLabel(NaN)).toThrow('bearingDeg must be finite, got NaN');
});
