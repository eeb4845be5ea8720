import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { RADII, SCREEN_GUTTER, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { type Toast, useToast, useVisibleToast } from '@/context/ToastContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useTabBarInset } from '@/hooks/useTabBarInset';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';

/**
 * Shows the current toast above the tab bar or the keyboard. A native modal covers the root host,
 * so a modal that shows toasts must render its own.
 */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const toast = useVisibleToast();
  const tabBarInset = useTabBarInset();
  const bottomInset = useKeyboardHeight() > 0 ? 0 : tabBarInset;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toast && <ToastCard key={toast.message} toast={toast} bottomInset={bottomInset} />}
    </KeyboardAvoidingView>
  );
}

function ToastCard({ toast, bottomInset }: { toast: Toast; bottomInset: number }): ReactElement {
  const styles = useStyles();
  const { dismissToast } = useToast();
  const { message, icon, onUndo } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <SlideIn
      style={[
        styles.toast,
        !onUndo && styles.passiveToast,
        { marginBottom: bottomInset + SPACING.md },
      ]}
    >
      <Icon name={icon} color="textInverse" />
      <AppText color="textInverse" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Button
          label="Undo"
          onPress={() => {
            dismissToast(toast);
            onUndo();
          }}
        />
      )}
    </SlideIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_GUTTER,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  passiveToast: { paddingRight: SPACING.lg, pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));
