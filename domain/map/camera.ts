import {
  calculateZoomForLength,
  convertToWorldLength,
  METRES_PER_DEGREE,
  projectToWorld,
  unprojectFromWorld,
} from './webMercator';
import type { GeoPoint } from '../geo/geoPoint';

/** `center` is shown in the middle of the unpadded area; `zoom` is on Google's scale. */
export interface MapCamera {
  center: GeoPoint;
  zoom: number;
}

/** Without `zoom`, the camera keeps its current zoom. */
export interface CameraTarget {
  center: GeoPoint;
  zoom?: number;
}

/** The edges of the viewport that other views cover, in screen points. */
export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** In screen points. */
export interface ViewportSize {
  width: number;
  height: number;
}

interface Viewport {
  viewportSize: ViewportSize;
  padding: EdgePadding;
}

/** A range of one world coordinate. */
interface Interval {
  start: number;
  length: number;
}

const MIN_ZOOM = 0;
const MAX_ZOOM = 21;
/** Keeps the surrounding streets in view when the circle is only a few metres wide. */
const MAX_CIRCLE_ZOOM = 19;
export const SINGLE_POINT_ZOOM = 15;
/** The circle's diameter as a fraction of the shorter side of the unpadded area. */
const CIRCLE_FILL_RATIO = 0.56;
/** In screen points; leaves room for a pin above the topmost point. */
const POINT_MARGIN = 44;
/** In screen points; keeps the zoom useful when the padding covers the whole viewport. */
const MIN_UNPADDED_LENGTH = 64;

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

function calculateUnpaddedSize({ viewportSize, padding }: Viewport): ViewportSize {
  return {
    width: Math.max(viewportSize.width - padding.left - padding.right, MIN_UNPADDED_LENGTH),
    height: Math.max(viewportSize.height - padding.top - padding.bottom, MIN_UNPADDED_LENGTH),
  };
}

/** Returns the zoom at which a camera on `center` shows the whole circle in the unpadded area. */
export function calculateZoomToFitCircle({
  center,
  radiusM,
  ...viewport
}: Viewport & { center: GeoPoint; radiusM: number }): number {
  const { width, height } = calculateUnpaddedSize(viewport);
  // The projection's scale grows with latitude, so its poleward edge bounds the circle's size.
  const polewardLat = Math.abs(center.lat) + radiusM / METRES_PER_DEGREE;
  const worldDiameter = convertToWorldLength(2 * radiusM, polewardLat);
  const zoom = calculateZoomForLength(worldDiameter, Math.min(width, height) * CIRCLE_FILL_RATIO);
  return clampZoom(Math.min(zoom, MAX_CIRCLE_ZOOM));
}

function findBoundingInterval(values: readonly number[]): Interval {
  const start = Math.min(...values);
  return { start, length: Math.max(...values) - start };
}

/** Returns the shortest interval that contains all `values` on an axis that wraps from 1 to 0. */
function findWrappedBoundingInterval(values: readonly number[]): Interval {
  return values
    .map((start) =>
      findBoundingInterval(values.map((value) => (value < start ? value + 1 : value))),
    )
    .reduce((shortest, interval) => (interval.length < shortest.length ? interval : shortest));
}

function calculateZoomToFitInterval(interval: Interval, screenLength: number): number {
  const margin = Math.min(POINT_MARGIN, screenLength / 4);
  return calculateZoomForLength(interval.length, screenLength - 2 * margin);
}

/** Returns the camera that shows all `points` in the unpadded area, within the zoom limits. */
export function calculateCameraToFitPoints({
  points,
  ...viewport
}: Viewport & { points: readonly GeoPoint[] }): MapCamera {
  const [firstPoint] = points;
  if (!firstPoint) throw new RangeError('points must not be empty');

  const { width, height } = calculateUnpaddedSize(viewport);
  const worldPoints = points.map(projectToWorld);
  const xInterval = findWrappedBoundingInterval(worldPoints.map((point) => point.x));
  const yInterval = findBoundingInterval(worldPoints.map((point) => point.y));
  const zoom = Math.min(
    calculateZoomToFitInterval(xInterval, width),
    calculateZoomToFitInterval(yInterval, height),
  );
  // The zoom is infinite when all points coincide.
  if (!Number.isFinite(zoom)) return { center: firstPoint, zoom: SINGLE_POINT_ZOOM };

  return {
    center: unprojectFromWorld({
      x: xInterval.start + xInterval.length / 2,
      y: yInterval.start + yInterval.length / 2,
    }),
    zoom: clampZoom(zoom),
  };
}

/**
 * Like `calculateCameraToFitPoints`, but never repeats the world horizontally: points that need a
 * lower zoom get one centered copy of it, which a square viewport shows completely.
 */
export function calculateOverviewCamera({
  maxZoom = MAX_ZOOM,
  ...fitOptions
}: Viewport & { points: readonly GeoPoint[]; maxZoom?: number }): MapCamera {
  const { center, zoom } = calculateCameraToFitPoints(fitOptions);
  const worldZoom = clampZoom(calculateZoomForLength(1, calculateUnpaddedSize(fitOptions).width));
  if (zoom <= worldZoom) return { center: { lat: 0, lon: 0 }, zoom: worldZoom };
  return { center, zoom: Math.min(zoom, maxZoom) };
}
