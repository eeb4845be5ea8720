import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { GeoPoint } from '@/domain/geo';
import { type MapCamera, projectOutlineMap, type ViewportSize } from '@/domain/map';

interface OutlineMapProps {
  label: string;
  points: readonly GeoPoint[];
  camera: MapCamera;
  viewportSize: ViewportSize;
}

/** Draws `points` as dots on schematic continents. */
export function OutlineMap({ label, points, camera, viewportSize }: OutlineMapProps): ReactElement {
  const { colors } = useTheme();
  const { landPath, dots } = projectOutlineMap(points, camera, viewportSize);
  return (
    <View accessible role="img" aria-label={label} style={{ backgroundColor: colors.surface }}>
      <Svg {...viewportSize}>
        <Rect {...viewportSize} fill={colors.positionMarker} fillOpacity={0.16} />
        <Path
          d={landPath}
          fill={colors.surfaceSelected}
          stroke={colors.surfaceSelected}
          strokeLinejoin="round"
        />
        {dots.map(([left, top], index) => (
          <Circle
            key={index}
            testID="outline-map-dot"
            cx={left}
            cy={top}
            r={4.5}
            fill={colors.accent}
            stroke={colors.markerOutline}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}
