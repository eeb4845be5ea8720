/** A WGS84 position in degrees: `lat` in -90..90, `lon` in -180..180. */
export interface GeoPoint {
  lat: number;
  lon: number;
}

export type Axis = keyof GeoPoint;

/** The largest magnitude of each axis, in degrees. */
export const AXIS_LIMITS_DEG: Readonly<Record<Axis, number>> = { lat: 90, lon: 180 };

export function isAxisValue(value: unknown, axis: Axis): boolean {
  return typeof value === 'number' && Math.abs(value) <= AXIS_LIMITS_DEG[axis];
}

/** Validates untrusted data, such as a stored record or a route parameter. */
export function isGeoPoint(value: unknown): value is GeoPoint {
  if (typeof value !== 'object' || value === null) return false;
  if (!('lat' in value && 'lon' in value)) return false;
  return isAxisValue(value.lat, 'lat') && isAxisValue(value.lon, 'lon');
}

export function isSamePoint(first: GeoPoint, second: GeoPoint): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps `lon` into -180..180. A value that is already in that range is returned unchanged. */
export function normalizeLongitude(lon: number): number {
  if (Math.abs(lon) <= 180) return lon;
  return lon - 360 * Math.round(lon / 360);
}
