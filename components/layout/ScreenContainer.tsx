import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

/** Keeps a screen below the status bar and above the keyboard. */
export function ScreenContainer({
  isModal = false,
  children,
}: PropsWithChildren<{ isModal?: boolean }>): ReactElement {
  const statusBarInset = useSafeAreaInsets().top;
  // An iOS modal is a sheet that already starts below the status bar.
  const topInset = isModal && Platform.OS === 'ios' ? 0 : statusBarInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingTop: Math.max(topInset, SPACING.sm) }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
