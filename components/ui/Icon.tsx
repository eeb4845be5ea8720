import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
