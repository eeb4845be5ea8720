import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

export interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Tag({ label, icon, tone = 'neutral' }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="tag" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  label: { minWidth: 0, flexShrink: 1 },
});
