import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADII, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import type { GeoPoint } from '@/domain/geo';
import { calculateOverviewCamera, type EdgePadding } from '@/domain/map';

import { OutlineMap } from './OutlineMap';

interface SmallMapProps {
  /** Must not be empty. One point is drawn as a pin; several are dots on a square map. */
  points: readonly GeoPoint[];
  /** Spoken by screen readers. */
  label: string;
  maxZoom?: number;
}

const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };
/** Moves the Google logo out of the rounded corner without moving the center. */
const LOGO_PADDING: EdgePadding = { ...NO_PADDING, right: SPACING.sm, left: SPACING.sm };
const SINGLE_POINT_ASPECT_RATIO = 1.8;
/** Google's SDKs enforce a device-dependent minimum zoom, which would crop a wide set. */
const MIN_CANVAS_ZOOM = 3;

/** A map without gestures that frames `points`, for use inside a scroll view. */
export function SmallMap({ points, label, maxZoom }: SmallMapProps): ReactElement {
  const styles = useStyles();
  const { MapCanvas } = useServices();
  const { colorScheme, colors } = useTheme();
  const isFocused = useIsFocused();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SCREEN_GUTTER);
  const isSinglePoint = points.length === 1;
  const aspectRatio = isSinglePoint ? SINGLE_POINT_ASPECT_RATIO : 1;
  const viewportSize = useMemo(
    () => ({ width, height: width / aspectRatio }),
    [aspectRatio, width],
  );
  const camera = useMemo(
    () => calculateOverviewCamera({ points, maxZoom, viewportSize, padding: NO_PADDING }),
    [maxZoom, points, viewportSize],
  );
  const isOutline = !isSinglePoint && camera.zoom < MIN_CANVAS_ZOOM;

  return (
    <View
      style={[styles.frame, { aspectRatio }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {isOutline && (
        <OutlineMap label={label} points={points} camera={camera} viewportSize={viewportSize} />
      )}
      {/* An Android map that is detached and reattached restores overlays that were removed. */}
      {!isOutline && isFocused && (
        <MapCanvas
          accessibilityLabel={label}
          colorScheme={colorScheme}
          initialCamera={camera}
          cameraTarget={camera}
          padding={LOGO_PADDING}
          position={null}
          pins={{ points, shape: isSinglePoint ? 'pin' : 'dot', color: colors.accent }}
          isInteractive={false}
          shouldAnimate={false}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surfaceMuted },
}));
