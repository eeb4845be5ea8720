import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

/** The gap between the status bar and the top of an iOS sheet. */
const SHEET_TOP_MARGIN = 10;

/** Keeps a screen below the status bar and above the keyboard. */
export function ScreenContainer({
  isModal = false,
  children,
}: PropsWithChildren<{ isModal?: boolean }>): ReactElement {
  const statusBarInset = useSafeAreaInsets().top;
  const isSheet = isModal && Platform.OS === 'ios';
  const topInset = isSheet ? 0 : statusBarInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The view measures itself inside the sheet, but the keyboard is in window coordinates.
      keyboardVerticalOffset={isSheet ? statusBarInset + SHEET_TOP_MARGIN : 0}
      style={{ flex: 1, paddingTop: Math.max(topInset, SPACING.sm) }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
