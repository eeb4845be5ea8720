import { convertToDegrees, type GeoPoint } from './geoPoint';
import { calculateDestinationPoint, EARTH_RADIUS_M } from './greatCircle';

export const RANDOM_POINT_COUNT_RANGE = { min: 1, max: 100 } as const;
export const RANDOM_RADIUS_RANGE_M = { min: 1, max: 20_000_000 } as const;

export type SamplingRegion =
  { kind: 'global' } | { kind: 'cap'; center: GeoPoint; radiusM: number };

/** Returns a uniform number in 0..1, excluding 1, as `Math.random` does. */
type RandomSource = () => number;

interface InclusiveRange {
  min: number;
  max: number;
}

export function isInRange(value: number, { min, max }: InclusiveRange): boolean {
  return value >= min && value <= max;
}

function assertInRange(name: string, value: number, range: InclusiveRange): void {
  if (!isInRange(value, range)) {
    throw new RangeError(`${name} must be in ${range.min}..${range.max}, got ${value}`);
  }
}

function sampleSphere(getRandomNumber: RandomSource): GeoPoint {
  return {
    lat: convertToDegrees(Math.asin(2 * getRandomNumber() - 1)),
    lon: 360 * getRandomNumber() - 180,
  };
}

/** A cap's area is proportional to sin²(angle / 2), which, unlike 1 - cos(angle), resolves 1 m. */
function sampleCap(center: GeoPoint, radiusM: number, getRandomNumber: RandomSource): GeoPoint {
  const halfAngleSine = Math.sqrt(getRandomNumber()) * Math.sin(radiusM / (2 * EARTH_RADIUS_M));
  const distanceM = 2 * EARTH_RADIUS_M * Math.asin(halfAngleSine);
  return calculateDestinationPoint(center, 360 * getRandomNumber(), distanceM);
}

/** Samples `region` uniformly by area. Throws a RangeError for an invalid count or radius. */
export function generateRandomPoints(
  count: number,
  region: SamplingRegion,
  getRandomNumber: RandomSource,
): GeoPoint[] {
  if (!Number.isInteger(count)) throw new RangeError(`count must be an integer, got ${count}`);
  assertInRange('count', count, RANDOM_POINT_COUNT_RANGE);
  if (region.kind === 'cap') assertInRange('radiusM', region.radiusM, RANDOM_RADIUS_RANGE_M);

  return Array.from({ length: count }, () =>
    region.kind === 'cap'
      ? sampleCap(region.center, region.radiusM, getRandomNumber)
      : sampleSphere(getRandomNumber),
  );
}
