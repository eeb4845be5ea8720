export { formatBearing, getCompassLabel } from './formatBearing';
export {
  COORDINATE_FORMATS,
  type CoordinateFormat,
  formatCoordinates,
  formatDecimalDegrees,
  formatDms,
  formatUtm,
} from './formatCoordinates';
export { formatDistances, formatShortDistance, type FormattedDistance } from './formatDistance';
export { formatPointsAsCsv } from './formatPointsAsCsv';
export {
  convertToDegrees,
  convertToRadians,
  type GeoPoint,
  isGeoPoint,
  normalizeLongitude,
} from './geoPoint';
export {
  calculateAntipode,
  calculateDestinationPoint,
  calculateDistanceM,
  calculateInitialBearingDeg,
  EARTH_RADIUS_M,
} from './greatCircle';
export {
  generateRandomPoints,
  RANDOM_POINT_COUNT_RANGE,
  RANDOM_RADIUS_RANGE_M,
  type SamplingRegion,
} from './randomPoints';
export { convertFromUtm, convertToUtm, type UtmPosition } from './utm';
