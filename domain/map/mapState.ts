import { type CameraTarget, type MapCamera, SINGLE_POINT_ZOOM } from './camera';
import type { GeoPoint } from '../geo/geoPoint';
import type { PositionQuality } from '../location';
import type { Place } from '../places';

export interface MapPin {
  point: GeoPoint;
  /** Absent on a pin that the user dropped. */
  label?: string;
  /** The provider's record of `point`, which makes an address lookup unnecessary. */
  place?: Place;
}

interface CircleFit {
  /** The zoom that shows the whole accuracy circle above `bottomPadding`. */
  zoom: number;
  bottomPadding: number;
  quality: PositionQuality;
}

export interface MapState {
  /** Where the camera rests or is moving to. A remounted map starts here. */
  camera: MapCamera;
  cameraTarget: CameraTarget | null;
  /** A dropped pin changes `on` to `paused` until the pin is closed. */
  followMode: 'on' | 'paused' | 'off';
  /** Null requests a new fit. */
  lastFit: CircleFit | null;
  pin: MapPin | null;
}

export type MapEvent =
  | { type: 'position-updated'; center: GeoPoint; fit: CircleFit }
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
  followMode: 'on',
  lastFit: null,
  pin: null,
};

const QUALITY_RANKS: Record<PositionQuality, number> = { stale: 0, imprecise: 1, precise: 2 };
/** The native map reports its zoom in single precision. */
const ZOOM_TOLERANCE = 0.01;
/** In screen points; exceeds the difference in card height between coordinate formats. */
const PADDING_TOLERANCE = 24;

function shouldFitCircle({ lastFit, camera }: MapState, fit: CircleFit): boolean {
  if (lastFit === null) return true;
  const hasUserZoomed = Math.abs(camera.zoom - lastFit.zoom) > ZOOM_TOLERANCE;
  // A first fix is often cached or coarse.
  const hasQualityImproved = QUALITY_RANKS[fit.quality] > QUALITY_RANKS[lastFit.quality];
  const hasCardGrown = fit.bottomPadding - lastFit.bottomPadding > PADDING_TOLERANCE;
  return !hasUserZoomed && (hasQualityImproved || hasCardGrown);
}

function moveCamera(state: MapState, cameraTarget: CameraTarget): MapState {
  return { ...state, cameraTarget, camera: { ...state.camera, ...cameraTarget } };
}

/** Idempotent: a repeated call with the same `center` and `fit` returns `state` itself. */
function followPosition(state: MapState, center: GeoPoint, fit: CircleFit): MapState {
  if (shouldFitCircle(state, fit)) {
    return { ...moveCamera(state, { center, zoom: fit.zoom }), lastFit: fit };
  }
  const targetCenter = state.cameraTarget?.center;
  const isStationary = targetCenter?.lat === center.lat && targetCenter.lon === center.lon;
  return isStationary ? state : moveCamera(state, { center });
}

export function reduceMapState(state: MapState, event: MapEvent): MapState {
  switch (event.type) {
    case 'position-updated':
      return state.followMode === 'on' ? followPosition(state, event.center, event.fit) : state;
    case 'recenter-pressed':
      return { ...state, followMode: 'on', lastFit: null };
    case 'user-panned':
      return { ...state, followMode: 'off', cameraTarget: null };
    case 'camera-changed':
      return { ...state, camera: event.camera };
    case 'canvas-unmounted':
      return { ...state, cameraTarget: null };
    case 'pin-dropped':
      // Only the center stays visible for every height of the pin sheet.
      return {
        ...moveCamera(state, { center: event.point }),
        followMode: state.followMode === 'off' ? 'off' : 'paused',
        pin: { point: event.point },
      };
    case 'pin-shown': {
      const cameraTarget = { center: event.pin.point, zoom: SINGLE_POINT_ZOOM };
      return { ...moveCamera(state, cameraTarget), followMode: 'off', pin: event.pin };
    }
    case 'pin-closed':
      return { ...state, followMode: state.followMode === 'off' ? 'off' : 'on', pin: null };
  }
}
