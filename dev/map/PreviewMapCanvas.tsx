import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { PALETTES, RADII, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import {
  calculateWorldSize,
  clampZoom,
  projectToWorld,
  unprojectFromWorld,
  type CameraTarget,
  type MapCamera,
  type ViewportSize,
} from '@/domain/map';
import type { MapCanvasProps } from '@/services/map/mapCanvas';

import { PinLayer, PositionLayer } from './OverlayLayers';
import { PREVIEW_COLORS } from './previewColors';
import { createScreenProjection, unprojectFromScreen, type ScreenPoint } from './screenProjection';
import { StreetLayer } from './StreetLayer';
import { useMapGestures } from './useMapGestures';
import { WorldLayer } from './WorldLayer';

const MIN_STREET_ZOOM = 7;
const CAMERA_IDLE_DELAY_MS = 100;
/** Prevents a browser from selecting text or zooming the page during a map gesture. */
const BROWSER_GESTURE_STYLE = Platform.select({
  web: { userSelect: 'none', touchAction: 'none' } as const,
});

function panCamera({ center, zoom }: MapCamera, offset: ScreenPoint): MapCamera {
  const worldCenter = projectToWorld(center);
  const worldSize = calculateWorldSize(zoom);
  return {
    center: unprojectFromWorld({
      x: worldCenter.x - offset.x / worldSize,
      y: worldCenter.y - offset.y / worldSize,
    }),
    zoom,
  };
}

/** A schematic map at true Web Mercator scale. It needs no network and never animates. */
export function PreviewMapCanvas(props: MapCanvasProps): ReactElement {
  const { accessibilityLabel, colorScheme, cameraTarget, padding, position, pins } = props;
  const [viewportSize, setViewportSize] = useState<ViewportSize | null>(null);
  const [camera, setCamera] = useState(props.initialCamera);
  const [appliedTarget, setAppliedTarget] = useState<CameraTarget | null>(null);

  if (cameraTarget && cameraTarget !== appliedTarget) {
    setAppliedTarget(cameraTarget);
    setCamera(({ zoom }) => ({ center: cameraTarget.center, zoom: cameraTarget.zoom ?? zoom }));
  }

  const reportCamera = useEffectEvent(() => props.onCameraChange?.(camera));
  useEffect(() => {
    const timeoutId = setTimeout(() => reportCamera(), CAMERA_IDLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [camera]);

  const projection = viewportSize && createScreenProjection(camera, viewportSize, padding);
  const gestureHandlers = useMapGestures({
    onDragStart: () => props.onUserPan?.(),
    onDrag: (offset) => setCamera((current) => panCamera(current, offset)),
    onZoom: (zoomDelta) =>
      setCamera(({ center, zoom }) => ({ center, zoom: clampZoom(zoom + zoomDelta) })),
    onLongPress: (point) =>
      projection && props.onLongPress?.(unprojectFromScreen(point, projection)),
  });

  const { markerOutline, surface, textSecondary } = PALETTES[colorScheme];
  const colors = PREVIEW_COLORS[colorScheme];
  const BaseLayer = camera.zoom < MIN_STREET_ZOOM ? WorldLayer : StreetLayer;

  return (
    <View
      testID="map-canvas"
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      accessibilityActions={props.accessibilityActions}
      onAccessibilityAction={props.onAccessibilityAction}
      style={[styles.canvas, { backgroundColor: colors.block }]}
      onLayout={(event) => setViewportSize(event.nativeEvent.layout)}
      {...(props.isInteractive && gestureHandlers)}
    >
      {projection && (
        <Svg width={projection.width} height={projection.height} style={StyleSheet.absoluteFill}>
          <BaseLayer projection={projection} colors={colors} />
          {position && (
            <PositionLayer
              position={position}
              projection={projection}
              outlineColor={markerOutline}
            />
          )}
          <PinLayer pins={pins} projection={projection} outlineColor={markerOutline} />
        </Svg>
      )}
      <View
        style={[
          styles.badge,
          { left: padding.left, bottom: padding.bottom, backgroundColor: surface },
        ]}
      >
        <Text allowFontScaling={false} style={[TEXT_VARIANTS.tabLabel, { color: textSecondary }]}>
          Preview map
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, touch locations are relative to the canvas and never to an SVG shape.
  canvas: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only', ...BROWSER_GESTURE_STYLE },
  badge: {
    position: 'absolute',
    margin: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
