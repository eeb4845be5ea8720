export { calculateCameraToFitPoints, calculateZoomToFitCircle, clampZoom } from './camera';
export type { EdgePadding, MapCamera, ViewportSize } from './camera';
export {
  calculateWorldSize,
  convertToWorldLength,
  projectToWorld,
  unprojectFromWorld,
} from './webMercator';
export type { WorldPoint } from './webMercator';
