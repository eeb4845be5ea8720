import * as fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import type { GeoPoint } from '../geoPoint';

export const PROPERTY_OPTIONS = { seed: 20_110_801, numRuns: 2000 };

const REFERENCE_SPHERE = new Geodesic.Geodesic(6_371_008.8, 0);

/** `fc.double` alone clusters around zero, so it is mixed with evenly spread values. */
function createDegreesArbitrary(min: number, max: number): fc.Arbitrary<number> {
  const uniform = fc.noBias(fc.integer({ min: min * 1e7, max: max * 1e7 }));
  return fc.oneof(
    { weight: 8, arbitrary: uniform.map((value) => value / 1e7) },
    { weight: 1, arbitrary: fc.integer({ min, max }) },
    { weight: 1, arbitrary: fc.double({ min, max, noNaN: true }) },
  );
}

export function createPointArbitrary(minLat = -90, maxLat = 90): fc.Arbitrary<GeoPoint> {
  return fc
    .tuple(createDegreesArbitrary(minLat, maxLat), createDegreesArbitrary(-180, 180))
    .map(([lat, lon]) => ({ lat, lon }));
}

/** Solves the great circle between two points with GeographicLib. */
export function solveReferenceGeodesic(
  start: GeoPoint,
  end: GeoPoint,
): { distanceM: number; bearingDeg: number } {
  const solution = REFERENCE_SPHERE.Inverse(start.lat, start.lon, end.lat, end.lon);
  return { distanceM: solution.s12 ?? NaN, bearingDeg: solution.azi1 ?? NaN };
}

/** Returns the distance from `result.point` to `expectedPoint`, or Infinity without a point. */
export function measureErrorM(
  result: { status?: string; point?: GeoPoint } | null,
  expectedPoint: GeoPoint,
): number {
  return result?.point ? solveReferenceGeodesic(result.point, expectedPoint).distanceM : Infinity;
}
