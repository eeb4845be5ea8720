import {
  convertToDegrees,
  convertToRadians,
  normalizeLongitude,
  type GeoPoint,
} from '../geo/geoPoint';

/** A position on the square Web Mercator world, from (0, 0) northwest to (1, 1) southeast. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** Google's zoom scale: the world is 256 points wide at zoom 0 and doubles with each level. */
const WORLD_SIZE_AT_ZOOM_ZERO = 256;
/** EPSG:3857 projects a sphere whose radius is the WGS84 semi-major axis. */
const EQUATOR_LENGTH_M = 2 * Math.PI * 6_378_137;
/** About 85.05°, the latitude at which the projected world is square. */
const MAX_LATITUDE = convertToDegrees(Math.atan(Math.sinh(Math.PI)));

export const METRES_PER_DEGREE = EQUATOR_LENGTH_M / 360;

function clampLatitude(lat: number): number {
  return Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE);
}

/** A point beyond ±85.05° latitude is projected onto the top or bottom edge. */
export function projectToWorld({ lat, lon }: GeoPoint): WorldPoint {
  const isometricLatitude = Math.asinh(Math.tan(convertToRadians(clampLatitude(lat))));
  return { x: lon / 360 + 0.5, y: 0.5 - isometricLatitude / (2 * Math.PI) };
}

/** Outside 0..1, `x` wraps around the world and `y` is clamped. */
export function unprojectFromWorld({ x, y }: WorldPoint): GeoPoint {
  const isometricLatitude = (0.5 - y) * 2 * Math.PI;
  return {
    lat: clampLatitude(convertToDegrees(Math.atan(Math.sinh(isometricLatitude)))),
    lon: normalizeLongitude((x - 0.5) * 360),
  };
}

/** Converts a ground distance at `lat` to a fraction of the world's width. */
export function convertToWorldLength(distanceM: number, lat: number): number {
  return distanceM / (EQUATOR_LENGTH_M * Math.cos(convertToRadians(clampLatitude(lat))));
}

/** Returns the width of the world at `zoom`, in screen points. */
export function calculateWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
}

/** Returns the zoom at which `worldLength` spans `screenLength` points; Infinity for length 0. */
export function calculateZoomForLength(worldLength: number, screenLength: number): number {
  return Math.log2(screenLength / (worldLength * WORLD_SIZE_AT_ZOOM_ZERO));
}
