export type { Fix } from './fix';
export { formatAccuracy, formatFixAge, formatFixForSharing, formatFixTime } from './formatFix';
export { INITIAL_LOCATION_STATE, reduceLocationState } from './locationState';
export type { LocationEvent, LocationState } from './locationState';
export { getPosition, getPositionQuality, isImprecise } from './position';
export type { AccuracyLevel, Position, PositionQuality } from './position';
