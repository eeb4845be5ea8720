import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** Fades the map under the status bar, so that map labels do not mix with the clock and icons. */
export function StatusBarScrim(): ReactElement {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().top + SPACING.lg;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.9} />
            <Stop offset={0.55} stopColor={colors.background} stopOpacity={0.65} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
