import * as fc from 'fast-check';

import {
  calculateAntipode,
  calculateDestinationPoint,
  calculateDistanceM,
  calculateInitialBearingDeg,
} from './greatCircle';
import {
  createPointArbitrary,
  measureErrorM,
  PROPERTY_OPTIONS,
  solveReferenceGeodesic,
} from './testing/properties';

const ROUTES = fc
  .tuple(createPointArbitrary(), createPointArbitrary())
  .map(([start, end]) => ({ start, end, ...solveReferenceGeodesic(start, end) }));
const ROUTES_WITH_BEARING = ROUTES.filter(
  ({ start, distanceM }) => Math.abs(start.lat) < 90 && distanceM > 1 && distanceM < 20_015_000,
);

test('the distance agrees with GeographicLib within 0.01 mm', () => {
  const property = fc.property(ROUTES, ({ start, end, distanceM }) => {
    expect(Math.abs(calculateDistanceM(start, end) - distanceM)).toBeLessThan(1e-5);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the distance stays precise 1 cm from the antipode', () => {
  const start = { lat: -12, lon: -94 };
  const end = { lat: 12.0000001, lon: 86 };

  expect(calculateDistanceM(start, end)).toBeCloseTo(
    solveReferenceGeodesic(start, end).distanceM,
    5,
  );
});

test('the bearing agrees with GeographicLib and is in 0..360', () => {
  const property = fc.property(ROUTES_WITH_BEARING, ({ start, end, bearingDeg }) => {
    const actualDeg = calculateInitialBearingDeg(start, end)!;

    expect((actualDeg - bearingDeg + 180) % 360).toBeCloseTo(180, 6);
    expect(actualDeg).toBeGreaterThanOrEqual(0);
    expect(actualDeg).toBeLessThan(360);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the destination point agrees with GeographicLib within 1 mm', () => {
  const property = fc.property(ROUTES, ({ start, end, bearingDeg, distanceM }) => {
    const point = calculateDestinationPoint(start, bearingDeg, distanceM);

    expect(measureErrorM({ point }, end)).toBeLessThan(0.001);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [0, 0, 0, 90, 10_007_557, 90],
  [-12, -94, 12, 86, 20_015_114, null],
  [90, 0, -90, 30, 20_015_114, null],
  [90, 0, 0, 90, 10_007_557, 180],
  [-90, 0, 0, 90, 10_007_557, 0],
])('%d, %d to %d, %d is %d m at bearing %s', (lat, lon, endLat, endLon, distanceM, bearingDeg) => {
  const end = { lat: endLat, lon: endLon };

  expect(calculateDistanceM({ lat, lon }, end)).toBeCloseTo(distanceM, 0);
  expect(calculateInitialBearingDeg({ lat, lon }, end)).toBe(bearingDeg);
});

test.each([
  [48, 2, 2],
  [0, 180, -180],
  [90, 0, 50],
])('at latitude %d, longitudes %d and %d coincide', (lat, startLon, endLon) => {
  const points = [
    { lat, lon: startLon },
    { lat, lon: endLon },
  ] as const;

  expect(calculateDistanceM(...points)).toBe(0);
  expect(calculateInitialBearingDeg(...points)).toBeNull();
});

test.each([
  [40, -74, -40, 106],
  [0, 0, 0, 180],
  [0, 180, 0, 0],
  [90, -180, -90, 0],
  [-33, 151, 33, -29],
])('the antipode of %d, %d is %d, %d', (lat, lon, expectedLat, expectedLon) => {
  expect(calculateAntipode({ lat, lon })).toEqual({ lat: expectedLat, lon: expectedLon });
});
