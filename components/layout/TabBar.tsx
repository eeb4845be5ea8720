import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { Animated, Platform, View } from 'react-native';

import {
  FONT_FAMILIES,
  RADII,
  SCREEN_GUTTER,
  SHADOWS,
  SPACING,
  TAB_BAR_HEIGHT,
} from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { useAnimatedTarget } from '@/hooks/useAnimation';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useTabBarInset } from '@/hooks/useTabBarInset';

import { AppText } from '../ui/AppText';
import { EdgeFade } from '../ui/EdgeFade';
import { Touchable } from '../ui/Touchable';

/** iOS has no trait for a single tab. VoiceOver derives it from the container's `tabbar` trait. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
const LONG_LABEL_LENGTH = 9;
const LONG_LABEL_WEIGHT = 1.4;

/** A tab's share of the bar. Equal shares would clip "Coordinates" on a 360-point screen. */
function getTabWeight(route: { name: string }): number {
  return route.name.length >= LONG_LABEL_LENGTH ? LONG_LABEL_WEIGHT : 1;
}

function sumTabWeights(routes: readonly { name: string }[]): number {
  return routes.reduce((sum, route) => sum + getTabWeight(route), 0);
}

/** The floating pill. It is hidden while the keyboard is open. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const tabBarInset = useTabBarInset();
  const [rowWidth, setRowWidth] = useState(0);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  if (isKeyboardOpen) return null;

  const { routes, index: focusedIndex } = state;
  const widthPerWeight = rowWidth / sumTabWeights(routes);

  return (
    <>
      {routes[focusedIndex]?.name !== 'Map' && <EdgeFade edge="bottom" height={tabBarInset} />}
      <View style={[styles.bar, { bottom: tabBarInset - TAB_BAR_HEIGHT }]}>
        <View
          accessibilityRole={TAB_BAR_ROLE}
          style={styles.row}
          onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
        >
          {rowWidth > 0 && (
            <TabIndicator
              offset={widthPerWeight * sumTabWeights(routes.slice(0, focusedIndex))}
              width={widthPerWeight * sumTabWeights(routes.slice(focusedIndex, focusedIndex + 1))}
            />
          )}
          {routes.map((route, routeIndex) => {
            const focused = routeIndex === focusedIndex;
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-label={route.name}
                aria-selected={focused}
                onPress={() => navigation.navigate(route.name)}
                style={[styles.tab, { flex: getTabWeight(route) }]}
              >
                {descriptors[route.key]?.options.tabBarIcon?.({
                  focused,
                  color: colors.text,
                  size: 22,
                })}
                <AppText
                  variant="tabLabel"
                  color={focused ? 'text' : 'textSecondary'}
                  maxFontSizeMultiplier={1.15}
                  style={focused && styles.focusedLabel}
                >
                  {route.name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}

function TabIndicator({ offset, width }: { offset: number; width: number }): ReactElement {
  const styles = useStyles();
  const translateX = useAnimatedTarget(offset);
  return <Animated.View style={[styles.indicator, { width, transform: [{ translateX }] }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    height: TAB_BAR_HEIGHT,
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  row: { flex: 1, flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 1 },
  focusedLabel: { fontFamily: FONT_FAMILIES.semibold },
}));
