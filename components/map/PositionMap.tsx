import type { Dispatch, ReactElement } from 'react';

import type { ColorToken, Palette } from '@/constants/theme';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { GeoPoint } from '@/domain/geo';
import { getPositionQuality, type Position, type PositionQuality } from '@/domain/location';
import type { EdgePadding, MapEvent, MapState } from '@/domain/map';
import { useSystemActions } from '@/hooks/useSystemActions';
import type { PositionOverlay } from '@/services/map/mapCanvas';

const MARKER_COLORS: Record<PositionQuality, ColorToken> = {
  precise: 'positionMarker',
  imprecise: 'warning',
  stale: 'staleMarker',
};
/** 16% opacity, as the alpha digits of a #RRGGBBAA color. */
const CIRCLE_FILL_ALPHA = '29';
const ACCESSIBILITY_ACTIONS = [{ name: 'dropPin', label: 'Drop a pin at the map center' }];

interface PositionMapProps {
  position: Position | null;
  mapState: MapState;
  padding: EdgePadding;
  dispatch: Dispatch<MapEvent>;
}

function createPositionOverlay(position: Position, colors: Palette): PositionOverlay {
  const { lat, lon, accuracyM } = position.fix;
  const markerColor = colors[MARKER_COLORS[getPositionQuality(position)]];
  return {
    point: { lat, lon },
    accuracyM,
    markerColor,
    circleFillColor: markerColor + CIRCLE_FILL_ALPHA,
  };
}

export function PositionMap({
  position,
  mapState,
  padding,
  dispatch,
}: PositionMapProps): ReactElement {
  const { MapCanvas } = useServices();
  const { colorScheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { playHaptic } = useSystemActions();
  const { pin } = mapState;

  function dropPin(point: GeoPoint): void {
    playHaptic();
    dispatch({ type: 'pin-dropped', point });
  }

  return (
    <MapCanvas
      accessibilityLabel="Map of your surroundings"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => dropPin(mapState.camera.center)}
      colorScheme={colorScheme}
      initialCamera={mapState.camera}
      cameraTarget={mapState.cameraTarget}
      padding={padding}
      position={position && createPositionOverlay(position, colors)}
      pins={{ points: pin ? [pin.point] : [], shape: 'pin', color: colors.accent }}
      isInteractive
      shouldAnimate={!isMotionReduced}
      onUserPan={() => dispatch({ type: 'user-panned' })}
      onCameraChange={(camera) => dispatch({ type: 'camera-changed', camera })}
      onLongPress={dropPin}
    />
  );
}
