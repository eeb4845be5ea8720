import { type Dispatch, useEffect, useReducer } from 'react';

import { type Fix, getPositionQuality, type Position } from '@/domain/location';
import {
  calculateZoomToFitCircle,
  INITIAL_MAP_STATE,
  type MapEvent,
  type MapState,
  reduceMapState,
} from '@/domain/map';

import type { MapLayout } from './useMapLayout';

/** The radius to show around a fix that has no accuracy circle. */
const UNKNOWN_ACCURACY_RADIUS_M = 100;

function calculateFitZoom(fix: Fix, { viewportSize, padding }: MapLayout): number {
  const radiusM = fix.accuracyM ?? UNKNOWN_ACCURACY_RADIUS_M;
  return calculateZoomToFitCircle({ center: fix, radiusM, viewportSize, padding });
}

/** The camera and the pin. A position moves the camera only once its card has been measured. */
export function useMapState(
  position: Position | null,
  layout: MapLayout,
  isFocused: boolean,
): [MapState, Dispatch<MapEvent>] {
  const [state, dispatch] = useReducer(reduceMapState, INITIAL_MAP_STATE);
  const fix = isFocused && layout.isCardMeasured ? position?.fix : undefined;
  const fitZoom = fix && calculateFitZoom(fix, layout);
  const quality = position && getPositionQuality(position);
  const isFitRequested = state.isFollowing && state.lastFit === null;

  // `isFitRequested` is a dependency so that Recenter does not wait for the next fix.
  useEffect(() => {
    if (!fix || !quality || fitZoom === undefined) return;
    const center = { lat: fix.lat, lon: fix.lon };
    dispatch({ type: 'position-updated', center, quality, fitZoom });
  }, [fix, quality, fitZoom, isFitRequested]);

  useEffect(() => {
    if (!isFocused) dispatch({ type: 'canvas-unmounted' });
  }, [isFocused]);

  return [state, dispatch];
}
