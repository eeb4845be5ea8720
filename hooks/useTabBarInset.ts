import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';

/** The distance from the bottom of the window to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md) + TAB_BAR_HEIGHT;
}
