import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

interface CardProps extends ViewProps {
  /** `floating` has a stronger shadow, for a card above other content. */
  variant?: 'resting' | 'floating';
}

export function Card({ variant = 'resting', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surface },
  resting: { boxShadow: SHADOWS.card },
  // The shadow alone does not separate a dark card from a dark background.
  floating: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: SHADOWS.floating,
  },
}));
