export { calculateOverviewCamera, calculateZoomToFitCircle, clampZoom } from './camera';
export type { CameraTarget, EdgePadding, MapCamera, ViewportSize } from './camera';
export { LAND_POLYGONS } from './coastlines';
export { INITIAL_MAP_STATE, reduceMapState } from './mapState';
export type { MapEvent, MapPin, MapState } from './mapState';
export { projectOutlineMap } from './outlineMap';
export {
  calculateWorldSize,
  convertToWorldLength,
  projectToWorld,
  unprojectFromWorld,
} from './webMercator';
