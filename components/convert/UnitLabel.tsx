import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from '../ui/AppText';

interface UnitLabelProps {
  name: string;
  /** A small icon after the name. */
  badge: ReactNode;
  description: string;
  style: StyleProp<ViewStyle>;
}

export function UnitLabel({ name, badge, description, style }: UnitLabelProps): ReactElement {
  return (
    <View style={style}>
      <View style={styles.nameRow}>
        <AppText style={styles.name}>{name}</AppText>
        {badge}
      </View>
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
