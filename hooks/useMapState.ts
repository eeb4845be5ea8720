import { type Dispatch, useEffect, useReducer } from 'react';

import { getPositionQuality, type Position } from '@/domain/location';
import {
  calculateZoomToFitCircle,
  INITIAL_MAP_STATE,
  type MapEvent,
  type MapState,
  reduceMapState,
} from '@/domain/map';

import { type MapLayout, useMapLayout } from './useMapLayout';

/** The radius to show around a fix that has no accuracy circle. */
const UNKNOWN_ACCURACY_RADIUS_M = 100;

interface MapController {
  mapState: MapState;
  layout: MapLayout;
  dispatch: Dispatch<MapEvent>;
}

function getCardKey({ pin }: MapState, position: Position | null): string {
  if (pin) return 'pin';
  return position ? getPositionQuality(position) : 'no-position';
}

function createPositionEvent(position: Position, { viewportSize, padding }: MapLayout): MapEvent {
  const { lat, lon, accuracyM } = position.fix;
  const center = { lat, lon };
  const radiusM = accuracyM ?? UNKNOWN_ACCURACY_RADIUS_M;
  const zoom = calculateZoomToFitCircle({ center, radiusM, viewportSize, padding });
  const fit = { zoom, bottomPadding: padding.bottom, quality: getPositionQuality(position) };
  return { type: 'position-updated', center, fit };
}

/** The camera and the pin. A position moves the camera only once its card has been measured. */
export function useMapState(position: Position | null, isFocused: boolean): MapController {
  const [mapState, dispatch] = useReducer(reduceMapState, INITIAL_MAP_STATE);
  const layout = useMapLayout(getCardKey(mapState, position));

  if (position && isFocused && layout.isCardMeasured) {
    // Dispatched during render, so that a fix and its camera target share one commit.
    const event = createPositionEvent(position, layout);
    if (reduceMapState(mapState, event) !== mapState) dispatch(event);
  }

  useEffect(() => {
    if (!isFocused) dispatch({ type: 'canvas-unmounted' });
  }, [isFocused]);

  return { mapState, layout, dispatch };
}
