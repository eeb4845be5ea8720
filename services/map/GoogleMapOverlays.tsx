import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { Circle, Marker } from 'react-native-maps';

import { PALETTES, RADII, SHADOWS, SPACING } from '@/constants/theme';
import type { GeoPoint } from '@/domain/geo';

import { convertToLatLng } from './coordinates';
import type { MapCanvasProps } from './mapCanvas';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CIRCLE_STROKE_WIDTH = 1.5;
/** The map redraws a tracked marker's bitmap continuously, so tracking ends after its layout. */
const VIEW_TRACKING_DURATION_MS = 1000;
const Z_INDEXES = { position: 1, dot: 2, pin: 2 };

interface DotMarkerProps {
  point: GeoPoint;
  variant: 'position' | 'dot';
  color: string;
  outlineColor: string;
}

/** The bitmap is drawn on mount, so a new color or variant needs a new `key`. */
function DotMarker({ point, variant, color, outlineColor }: DotMarkerProps): ReactElement {
  const [isTrackingView, setIsTrackingView] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTrackingView(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(point)}
      anchor={CENTER_ANCHOR}
      zIndex={Z_INDEXES[variant]}
      tracksViewChanges={isTrackingView}
      // iOS ignores `moveOnMarkerPress` and centers the camera on a tapped marker.
      tappable={false}
    >
      <View collapsable={false} style={styles.bitmapBounds}>
        <View
          style={[
            styles.disc,
            styles[variant],
            { backgroundColor: color, borderColor: outlineColor },
          ]}
        />
      </View>
    </Marker>
  );
}

type OverlayProps = Pick<MapCanvasProps, 'colorScheme' | 'position' | 'pins'>;

function Markers({ colorScheme, position, pins }: OverlayProps): ReactElement {
  const outlineColor = PALETTES[colorScheme].markerOutline;
  return (
    <>
      {position && (
        <DotMarker
          point={position.point}
          variant="position"
          color={position.markerColor}
          outlineColor={outlineColor}
        />
      )}
      {pins.points.map((point, index) =>
        pins.shape === 'dot' ? (
          <DotMarker
            key={index}
            point={point}
            variant="dot"
            color={pins.color}
            outlineColor={outlineColor}
          />
        ) : (
          <Marker
            key={index}
            coordinate={convertToLatLng(point)}
            pinColor={pins.color}
            zIndex={Z_INDEXES.pin}
            tappable={false}
          />
        ),
      )}
    </>
  );
}

export function GoogleMapOverlays(props: OverlayProps): ReactElement {
  const { position, pins } = props;
  const radiusM = position?.accuracyM ?? 0;
  const hasCircle = position !== null && Number.isFinite(radiusM) && radiusM > 0;
  // On Android, a child inserted before another overwrites it. Any change that would insert one,
  // or alter a bitmap, remounts all markers instead, so that children are only ever appended.
  const markersKey = [hasCircle, position?.markerColor, pins.shape, pins.color].join();
  // Android takes the circle's stroke width in pixels, iOS in points.
  const strokeScale = Platform.OS === 'android' ? PixelRatio.get() : 1;

  return (
    <>
      {hasCircle && (
        <Circle
          center={convertToLatLng(position.point)}
          radius={radiusM}
          fillColor={position.circleFillColor}
          strokeColor={position.markerColor}
          strokeWidth={CIRCLE_STROKE_WIDTH * strokeScale}
        />
      )}
      <Markers key={markersKey} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  // Android clips the bitmap to the layout, which must therefore include the shadow.
  bitmapBounds: { padding: SPACING.xs },
  disc: { borderRadius: RADII.pill, boxShadow: SHADOWS.selectedSegment },
  position: { width: 22, height: 22, borderWidth: 3 },
  dot: { width: 11, height: 11, borderWidth: 1.5 },
});
