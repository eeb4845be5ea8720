import { convertToDegrees, convertToRadians, type GeoPoint, normalizeLongitude } from './geoPoint';

/** The mean Earth radius. Every function in this module models the Earth as this sphere. */
export const EARTH_RADIUS_M = 6_371_008.8;

const ANTIPODAL_DISTANCE_M = Math.PI * EARTH_RADIUS_M;
/** Points closer than this differ only by floating-point error. */
const COINCIDENCE_TOLERANCE_M = 1e-6;

function calculateHaversine(angleDeg: number): number {
  return Math.sin(convertToRadians(angleDeg) / 2) ** 2;
}

/** Wraps `bearingDeg` into 0..360, excluding 360. */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceM(startPoint: GeoPoint, endPoint: GeoPoint): number {
  const lonDeltaDeg = endPoint.lon - startPoint.lon;
  const cosLatProduct =
    Math.cos(convertToRadians(startPoint.lat)) * Math.cos(convertToRadians(endPoint.lat));
  const haversine =
    calculateHaversine(endPoint.lat - startPoint.lat) +
    cosLatProduct * calculateHaversine(lonDeltaDeg);
  // Equal to 1 - haversine, without the cancellation that costs decimetres near the antipode.
  const antipodeHaversine =
    calculateHaversine(endPoint.lat + startPoint.lat) +
    cosLatProduct * calculateHaversine(180 - lonDeltaDeg);

  const angleRad = 2 * Math.atan2(Math.sqrt(haversine), Math.sqrt(antipodeHaversine));
  const distanceM = angleRad * EARTH_RADIUS_M;
  return distanceM < COINCIDENCE_TOLERANCE_M ? 0 : distanceM;
}

/**
 * Returns degrees clockwise from true north, in 0..360 excluding 360, or null for coincident or
 * antipodal points, which no unique great circle joins.
 */
export function calculateInitialBearingDeg(
  startPoint: GeoPoint,
  endPoint: GeoPoint,
): number | null {
  const distanceM = calculateDistanceM(startPoint, endPoint);
  if (distanceM === 0 || ANTIPODAL_DISTANCE_M - distanceM < COINCIDENCE_TOLERANCE_M) return null;
  // Every route from a pole follows a meridian, whatever `startPoint.lon` is.
  if (startPoint.lat === 90) return 180;
  if (startPoint.lat === -90) return 0;

  const lonDeltaDeg = normalizeLongitude(endPoint.lon - startPoint.lon);
  const sinStartLat = Math.sin(convertToRadians(startPoint.lat));
  const cosEndLat = Math.cos(convertToRadians(endPoint.lat));
  const east = cosEndLat * Math.sin(convertToRadians(lonDeltaDeg));
  const north =
    Math.sin(convertToRadians(endPoint.lat - startPoint.lat)) +
    2 * sinStartLat * cosEndLat * calculateHaversine(lonDeltaDeg);
  return normalizeBearing(convertToDegrees(Math.atan2(east, north)));
}

/**
 * Rotates a unit vector, since the usual arcsine formula loses precision near the poles. At a pole,
 * `bearingDeg` is measured as on the meridian `startPoint.lon` next to that pole.
 */
export function calculateDestinationPoint(
  startPoint: GeoPoint,
  bearingDeg: number,
  distanceM: number,
): GeoPoint {
  const angleRad = distanceM / EARTH_RADIUS_M;
  const bearingRad = convertToRadians(bearingDeg);
  const up = Math.cos(angleRad);
  const north = Math.sin(angleRad) * Math.cos(bearingRad);
  const east = Math.sin(angleRad) * Math.sin(bearingRad);

  const latRad = convertToRadians(startPoint.lat);
  const polar = up * Math.sin(latRad) + north * Math.cos(latRad);
  const equatorial = up * Math.cos(latRad) - north * Math.sin(latRad);
  return {
    lat: convertToDegrees(Math.atan2(polar, Math.hypot(equatorial, east))),
    lon: normalizeLongitude(startPoint.lon + convertToDegrees(Math.atan2(east, equatorial))),
  };
}

export function calculateAntipode({ lat, lon }: GeoPoint): GeoPoint {
  // Unlike -lat, 0 - lat is never negative zero.
  return { lat: 0 - lat, lon: lon > 0 ? lon - 180 : lon + 180 };
}
