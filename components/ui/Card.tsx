import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

interface CardProps extends ViewProps {
  /** `floating` has a stronger shadow, for a card above the map. */
  variant?: 'resting' | 'floating';
}

export function Card({ variant = 'resting', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surface },
  resting: { boxShadow: SHADOWS.card },
  floating: { boxShadow: SHADOWS.floating },
}));
