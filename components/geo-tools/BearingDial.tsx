import type { ReactElement } from 'react';
import Svg, { Circle, G as Group, Line, Polygon, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const DIAL_SIZE = 108;
const TICK_ANGLES_DEG = Array.from({ length: 36 }, (_, tickIndex) => tickIndex * 10);

/** A compass rose with north at the top. A null `bearingDeg` draws no needle. */
export function BearingDial({ bearingDeg }: { bearingDeg: number | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-50 -50 100 100">
      {TICK_ANGLES_DEG.map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={-49}
          y2={angleDeg % 90 === 0 ? -41 : -45}
          stroke={colors.textSecondary}
          transform={`rotate(${angleDeg})`}
        />
      ))}
      <SvgText
        y={-30}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={11}
        fill={colors.text}
      >
        N
      </SvgText>
      {bearingDeg === null ? (
        <Circle r={3} fill={colors.staleMarker} />
      ) : (
        <Group transform={`rotate(${bearingDeg})`}>
          <Polygon points="-6,0 0,-29 6,0" fill={colors.accent} />
          <Polygon points="-6,0 0,24 6,0" fill={colors.staleMarker} fillOpacity={0.4} />
        </Group>
      )}
    </Svg>
  );
}
