import { isGeoPoint, normalizeLongitude } from './geoPoint';

test.each([
  [{ lat: 90, lon: -180 }, true],
  [{ lat: 90.1, lon: 0 }, false],
  [{ lat: 0, lon: 180.1 }, false],
  [{ lat: NaN, lon: 0 }, false],
  [{ lat: '1', lon: 2 }, false],
  [{ lat: 1 }, false],
  [null, false],
  ['1, 2', false],
])('isGeoPoint(%j) is %s', (value, expected) => {
  expect(isGeoPoint(value)).toBe(expected);
});

test.each([
  [180, 180],
  [-180, -180],
  [181, -179],
  [-541, 179],
])('normalizes longitude %d to %d', (lon, expected) => {
  expect(normalizeLongitude(lon)).toBe(expected);
});
