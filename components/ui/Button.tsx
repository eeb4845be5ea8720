import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { type ColorToken, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText, type AppTextProps } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'accent' | 'link';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  shape?: 'block' | 'pill';
  labelProps?: Pick<AppTextProps, 'variant' | 'maxFontSizeMultiplier'>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'textInverse',
  secondary: 'text',
  surface: 'text',
  accent: 'accentText',
  link: 'accentText',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  shape = 'block',
  labelProps,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  // A translucent primary fill would still be the most prominent element on the screen.
  const appearance = variant === 'primary' && touchableProps.disabled ? 'secondary' : variant;
  const contentColor = CONTENT_COLORS[appearance];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, styles[shape], styles[appearance], style]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="label" color={contentColor} {...labelProps} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  block: { minHeight: 48, borderRadius: RADII.button },
  pill: { borderRadius: RADII.pill },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surfaceMuted },
  surface: { backgroundColor: colors.surface },
  accent: { backgroundColor: colors.accentMuted },
  link: { paddingHorizontal: 0 },
}));
