import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
 * Shows the current toast above the tab bar, or at the top while the keyboard is open, where it
 * cannot cover a result. A native modal covers this host, so it would need one of its own.
 */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const toast = useVisibleToast();
  const tabBarInset = useTabBarInset();
  const statusBarInset = useSafeAreaInsets().top;
  const position = useKeyboardHeight() > 0 ? { top: statusBarInset } : { bottom: tabBarInset };
  return (
    <View testID="toast-host" style={[styles.host, position]}>
      {toast && <ToastCard key={toast.message} toast={toast} />}
    </View>
  );
}

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { dismissToast } = useToast();
  const { message, icon, onUndo } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <SlideIn style={[styles.toast, !onUndo && styles.passiveToast]}>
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
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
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
