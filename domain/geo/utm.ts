import type { GeoPoint } from './geoPoint';
import { projectPoint, unprojectOffset } from './transverseMercator';

/** A WGS84 UTM position. `hemisphere` is not a latitude band; distances are in metres. */
export interface UtmPosition {
  zone: number;
  hemisphere: 'N' | 'S';
  easting: number;
  northing: number;
}

export type UtmErrorReason = `${'zone' | 'easting' | 'northing'}-out-of-range`;

type UtmInverseResult =
  { status: 'ok'; point: GeoPoint } | { status: 'invalid'; reason: UtmErrorReason };

export const UTM_ZONE_COUNT = 60;
export const MIN_EASTING_M = 100_000;
export const MAX_EASTING_M = 900_000;
export const FALSE_NORTHING_M = 10_000_000;
export const MIN_UTM_LAT = -80;
export const MAX_UTM_LAT = 84;

const FALSE_EASTING_M = 500_000;
const ZONE_WIDTH_DEG = 6;
/** About 1 m of latitude, so that a rounded position on a latitude limit still converts. */
const LAT_TOLERANCE_DEG = 9e-6;

function roundToMicrodegrees(angleDeg: number): number {
  return Math.round(angleDeg * 1e6) / 1e6;
}

/** Uses the displayed degrees, so that a point on a zone edge keeps its zone when pasted back. */
function findZone(point: GeoPoint): number {
  const lat = roundToMicrodegrees(point.lat);
  const lon = roundToMicrodegrees(point.lon);
  const isSouthwestNorway = lat >= 56 && lat < 64 && lon >= 3 && lon < 12;
  if (isSouthwestNorway) return 32;

  // Around Svalbard, zones 31, 33, 35 and 37 meet at 9°, 21° and 33° east.
  const isSvalbard = lat >= 72 && lon >= 0 && lon < 42;
  if (isSvalbard) return 31 + 2 * Math.floor((lon + 3) / 12);

  return (Math.floor((lon + 180) / ZONE_WIDTH_DEG) % UTM_ZONE_COUNT) + 1;
}

function getCentralMeridianDeg(zone: number): number {
  return (zone - 0.5) * ZONE_WIDTH_DEG - 180;
}

/** Returns null when `point.lat` is outside -80..84, where UTM is undefined. */
export function convertToUtm(point: GeoPoint): UtmPosition | null {
  if (!(point.lat >= MIN_UTM_LAT && point.lat <= MAX_UTM_LAT)) return null;

  const zone = findZone(point);
  const { eastM, northM } = projectPoint(point, getCentralMeridianDeg(zone));
  const isSouth = point.lat < 0;
  return {
    zone,
    hemisphere: isSouth ? 'S' : 'N',
    easting: FALSE_EASTING_M + eastM,
    northing: (isSouth ? FALSE_NORTHING_M : 0) + northM,
  };
}

/** Accepts positions beyond the edge of `zone`, because national grids extend their zones. */
export function convertFromUtm(position: UtmPosition): UtmInverseResult {
  const { zone, hemisphere, easting, northing } = position;
  if (!(Number.isInteger(zone) && zone >= 1 && zone <= UTM_ZONE_COUNT)) {
    return { status: 'invalid', reason: 'zone-out-of-range' };
  }
  if (!(easting >= MIN_EASTING_M && easting <= MAX_EASTING_M)) {
    return { status: 'invalid', reason: 'easting-out-of-range' };
  }
  if (!(northing >= 0 && northing <= FALSE_NORTHING_M)) {
    return { status: 'invalid', reason: 'northing-out-of-range' };
  }

  const eastM = easting - FALSE_EASTING_M;
  const northM = hemisphere === 'S' ? northing - FALSE_NORTHING_M : northing;
  const { lat, lon } = unprojectOffset({ eastM, northM }, getCentralMeridianDeg(zone));
  // Clamping keeps every returned point convertible back to UTM.
  const clampedLat = Math.min(Math.max(lat, MIN_UTM_LAT), MAX_UTM_LAT);
  if (Math.abs(lat - clampedLat) > LAT_TOLERANCE_DEG) {
    return { status: 'invalid', reason: 'northing-out-of-range' };
  }
  return { status: 'ok', point: { lat: clampedLat, lon } };
}
