/** A WGS84 position in degrees: `lat` in -90..90, `lon` in -180..180. */
export interface GeoPoint {
  lat: number;
  lon: number;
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
