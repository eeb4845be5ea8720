import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { type ColorToken, RADII, SHADOWS } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'plain' | 'surface' | 'muted' | 'primary' | 'floating';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Spoken by screen readers, since the button has no visible text. */
  label: string;
  variant?: IconButtonVariant;
  iconColor?: ColorToken;
}

const ICON_COLORS: Record<IconButtonVariant, ColorToken> = {
  plain: 'textSecondary',
  surface: 'text',
  muted: 'text',
  primary: 'textInverse',
  floating: 'text',
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  iconColor = ICON_COLORS[variant],
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} color={iconColor} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  plain: {},
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.text },
  floating: {
    width: 48,
    height: 48,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
