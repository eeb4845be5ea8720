import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

/** Removes `children` while the open keyboard leaves less than `requiredHeight` points free. */
export function KeyboardCollapsible({
  requiredHeight,
  children,
}: PropsWithChildren<{ requiredHeight: number }>): ReactNode {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  // Android's `keyboardHeight` excludes the navigation bar under the keyboard.
  const bottomInset = Platform.OS === 'android' ? insets.bottom : 0;
  const freeHeight = windowHeight - insets.top - keyboardHeight - bottomInset;
  const isCollapsed = keyboardHeight > 0 && freeHeight < requiredHeight * Math.max(fontScale, 1);
  return isCollapsed ? null : children;
}
