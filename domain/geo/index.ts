export { evaluateDraft, getDraftPoint } from './draft/evaluateDraft';
export { parseFieldPaste } from './draft/parseFieldPaste';
export {
  createDraftFromPoint,
  createEmptyDraft,
  type DraftField,
  isDraftEmpty,
  type PointDraft,
} from './draft/pointDraft';
export type { FieldError } from './draft/readField';
export {
  editDraftField,
  setDraftHemisphere,
  switchDraftFormat,
  toggleDraftSign,
} from './draft/updateDraft';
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
export { groupThousands } from './formatNumber';
export { formatPointsAsCsv } from './formatPointsAsCsv';
export {
  type Axis,
  convertToRadians,
  type GeoPoint,
  isGeoPoint,
  isSamePoint,
  normalizeLongitude,
} from './geoPoint';
export {
  calculateAntipode,
  calculateDestinationPoint,
  calculateDistanceM,
  calculateInitialBearingDeg,
} from './greatCircle';
export { MAX_COORDINATE_TEXT_LENGTH, parseCoordinates } from './parsing/parseCoordinates';
export type { CoordinateErrorReason, CoordinateParseResult } from './parsing/parseResult';
export {
  evaluateRandomForm,
  isSameRandomRequest,
  type RandomForm,
  type RandomFormEvaluation,
  type RandomRequest,
} from './randomForm';
export {
  generateRandomPoints,
  RANDOM_POINT_COUNT_RANGE,
  RANDOM_RADIUS_RANGE_M,
  type SamplingRegion,
} from './randomPoints';
export { convertFromUtm, convertToUtm, type UtmPosition } from './utm';
