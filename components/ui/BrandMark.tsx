import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

const TICK_ANGLES_DEG = Array.from({ length: 12 }, (_, tickIndex) => tickIndex * 30);

/** The Arcmile mark: an accuracy ring with ruler ticks around a coral dot. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={44} fill="none" stroke={colors.text} strokeWidth={7} />
      {TICK_ANGLES_DEG.map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={-42}
          y2={angleDeg % 90 === 0 ? -26 : -33}
          stroke={colors.text}
          strokeWidth={5}
          strokeLinecap="round"
          transform={`rotate(${angleDeg})`}
        />
      ))}
      <Circle r={14} fill={colors.accent} />
    </Svg>
  );
}
