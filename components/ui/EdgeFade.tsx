import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

/** Fades content into the background color toward one edge of the screen. */
export function EdgeFade({
  edge,
  height,
}: {
  edge: 'top' | 'bottom';
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <View aria-hidden style={[styles.fade, { [edge]: 0, height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={edgeY} y2={1 - edgeY}>
            <Stop offset={0.45} stopColor={colors.background} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
