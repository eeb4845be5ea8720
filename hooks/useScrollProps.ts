import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '@/constants/theme';

import { useTabBarInset } from './useTabBarInset';

interface ScrollProps {
  contentContainerStyle: { paddingHorizontal: number; paddingBottom: number };
  keyboardDismissMode: 'on-drag';
  keyboardShouldPersistTaps: 'handled';
}

/** Props for a screen's main ScrollView or FlashList: gutters, bottom inset, keyboard handling. */
export function useScrollProps(screenKind: 'tab' | 'stack'): ScrollProps {
  const tabBarInset = useTabBarInset();
  const safeAreaInset = useSafeAreaInsets().bottom;
  const paddingBottom = (screenKind === 'tab' ? tabBarInset : safeAreaInset) + SPACING.lg;

  return useMemo(
    () => ({
      contentContainerStyle: { paddingHorizontal: SCREEN_GUTTER, paddingBottom },
      keyboardDismissMode: 'on-drag',
      keyboardShouldPersistTaps: 'handled',
    }),
    [paddingBottom],
  );
}
