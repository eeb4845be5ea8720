import type { MapCamera, ViewportSize } from './camera';
import { LAND_POLYGONS } from './coastlines';
import { calculateWorldSize, projectToWorld, type WorldPoint } from './webMercator';
import type { GeoPoint } from '../geo/geoPoint';

/** In screen points from the top left corner of the viewport. */
type ScreenPosition = [left: number, top: number];

interface OutlineMapShapes {
  /** SVG path data. */
  landPath: string;
  dots: ScreenPosition[];
}

/** A viewport across the antimeridian also shows a neighboring copy of the world. */
const WORLD_COPY_OFFSETS = [-1, 0, 1];

/** Projects the continents and `points`. The view stops at the world's top and bottom edges. */
export function projectOutlineMap(
  points: readonly GeoPoint[],
  camera: MapCamera,
  { width, height }: ViewportSize,
): OutlineMapShapes {
  const worldSize = calculateWorldSize(camera.zoom);
  const center = projectToWorld(camera.center);
  const worldLeft = width / 2 - center.x * worldSize;
  const worldTop = Math.min(Math.max(height / 2 - center.y * worldSize, height - worldSize), 0);

  function projectToScreen(point: WorldPoint, copyOffset: number): ScreenPosition {
    return [worldLeft + (point.x + copyOffset) * worldSize, worldTop + point.y * worldSize];
  }

  const polygons = WORLD_COPY_OFFSETS.flatMap((copyOffset) =>
    LAND_POLYGONS.map((polygon) => polygon.map((vertex) => projectToScreen(vertex, copyOffset))),
  );
  return {
    landPath: polygons.map((vertices) => `M${vertices.join('L')}Z`).join(''),
    dots: points
      .map(projectToWorld)
      .map((point) => projectToScreen(point, Math.round(center.x - point.x))),
  };
}
