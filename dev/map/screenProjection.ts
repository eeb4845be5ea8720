import type { GeoPoint } from '@/domain/geo';
import {
  calculateWorldSize,
  projectToWorld,
  unprojectFromWorld,
  type EdgePadding,
  type MapCamera,
  type ViewportSize,
} from '@/domain/map';

/** In points from the top left corner of the canvas. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenProjection extends ViewportSize {
  zoom: number;
  worldSize: number;
  /** The middle of the unpadded area, where the camera's center is drawn. */
  center: ScreenPoint;
  /** The northwest corner of the world. */
  origin: ScreenPoint;
}

export function createScreenProjection(
  camera: MapCamera,
  { width, height }: ViewportSize,
  padding: EdgePadding,
): ScreenProjection {
  const worldSize = calculateWorldSize(camera.zoom);
  const worldCenter = projectToWorld(camera.center);
  const center = {
    x: (padding.left + width - padding.right) / 2,
    y: (padding.top + height - padding.bottom) / 2,
  };
  const origin = {
    x: center.x - worldCenter.x * worldSize,
    y: center.y - worldCenter.y * worldSize,
  };
  return { width, height, zoom: camera.zoom, worldSize, center, origin };
}

/** The world repeats horizontally; the result is the copy of `point` nearest to the center. */
export function projectToScreen(
  point: GeoPoint,
  { center, origin, worldSize }: ScreenProjection,
): ScreenPoint {
  const worldPoint = projectToWorld(point);
  const unwrappedX = origin.x + worldPoint.x * worldSize;
  const wrapCount = Math.round((unwrappedX - center.x) / worldSize);
  return { x: unwrappedX - wrapCount * worldSize, y: origin.y + worldPoint.y * worldSize };
}

export function unprojectFromScreen(
  point: ScreenPoint,
  { origin, worldSize }: ScreenProjection,
): GeoPoint {
  return unprojectFromWorld({
    x: (point.x - origin.x) / worldSize,
    y: (point.y - origin.y) / worldSize,
  });
}
