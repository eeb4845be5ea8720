import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'small' | 'large';
}

const ICON_SIZES = { small: 18, large: 36 };

export function IconTile({ icon, tone = 'accent', size = 'small' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 36, height: 36, borderRadius: RADII.tile },
  large: { width: 80, height: 80, borderRadius: RADII.pill },
});
