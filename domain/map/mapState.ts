import { type CameraTarget, type MapCamera, SINGLE_POINT_ZOOM } from './camera';
import type { GeoPoint } from '../geo/geoPoint';
import type { PositionQuality } from '../location';

export interface MapPin {
  point: GeoPoint;
  label?: string;
}

export interface MapState {
  /** Where the camera rests or is moving to. A remounted map starts here. */
  camera: MapCamera;
  cameraTarget: CameraTarget | null;
  isFollowing: boolean;
  /** The last zoom that was fitted to an accuracy circle. Null requests a new fit. */
  lastFit: { zoom: number; quality: PositionQuality } | null;
  pin: MapPin | null;
}

interface PositionUpdate {
  center: GeoPoint;
  quality: PositionQuality;
  /** The zoom that shows the whole accuracy circle. */
  fitZoom: number;
}

export type MapEvent =
  | ({ type: 'position-updated' } & PositionUpdate)
  | { type: 'recenter-pressed' }
  | { type: 'user-panned' }
  | { type: 'camera-changed'; camera: MapCamera }
  | { type: 'canvas-unmounted' }
  | { type: 'pin-dropped'; point: GeoPoint }
  | { type: 'pin-shown'; pin: MapPin }
  | { type: 'pin-closed' };

export const INITIAL_MAP_STATE: MapState = {
  camera: { center: { lat: 25, lon: 0 }, zoom: 2 },
  cameraTarget: null,
  isFollowing: true,
  lastFit: null,
  pin: null,
};

const QUALITY_RANKS: Record<PositionQuality, number> = { stale: 0, imprecise: 1, precise: 2 };
/** The native map reports its zoom in single precision. */
const ZOOM_TOLERANCE = 0.01;

/** A first fix is often cached or coarse, so a better one is fitted again unless the user zoomed. */
function shouldFitCircle({ lastFit, camera }: MapState, quality: PositionQuality): boolean {
  if (lastFit === null) return true;
  const hasUserZoomed = Math.abs(camera.zoom - lastFit.zoom) > ZOOM_TOLERANCE;
  return !hasUserZoomed && QUALITY_RANKS[quality] > QUALITY_RANKS[lastFit.quality];
}

function moveCamera(state: MapState, cameraTarget: CameraTarget): MapState {
  return { ...state, cameraTarget, camera: { ...state.camera, ...cameraTarget } };
}

function followPosition(state: MapState, { center, quality, fitZoom }: PositionUpdate): MapState {
  if (shouldFitCircle(state, quality)) {
    return { ...moveCamera(state, { center, zoom: fitZoom }), lastFit: { zoom: fitZoom, quality } };
  }
  const targetCenter = state.cameraTarget?.center;
  const isStationary = targetCenter?.lat === center.lat && targetCenter.lon === center.lon;
  return isStationary ? state : moveCamera(state, { center });
}

export function reduceMapState(state: MapState, event: MapEvent): MapState {
  switch (event.type) {
    case 'position-updated':
      return state.isFollowing ? followPosition(state, event) : state;
    case 'recenter-pressed':
      return { ...state, isFollowing: true, lastFit: null };
    case 'user-panned':
      return { ...state, isFollowing: false, cameraTarget: null };
    case 'camera-changed':
      return { ...state, camera: event.camera };
    case 'canvas-unmounted':
      return { ...state, cameraTarget: null };
    case 'pin-dropped':
      return { ...state, pin: { point: event.point } };
    case 'pin-shown': {
      const cameraTarget = { center: event.pin.point, zoom: SINGLE_POINT_ZOOM };
      return { ...moveCamera(state, cameraTarget), isFollowing: false, pin: event.pin };
    }
    case 'pin-closed':
      return { ...state, pin: null };
  }
}
