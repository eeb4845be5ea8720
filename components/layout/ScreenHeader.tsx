import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from '@/constants/theme';

import { AppText } from '../ui/AppText';

interface ScreenHeaderProps {
  title: string;
  titleLayout?: 'large' | 'centered';
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  titleLayout = 'large',
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const isLarge = titleLayout === 'large';
  return (
    <View style={[styles.header, isLarge && styles.largeHeader]}>
      {leading}
      <AppText
        role="heading"
        variant={isLarge ? 'title' : 'value'}
        maxFontSizeMultiplier={1.5}
        style={[styles.title, !isLarge && styles.centeredTitle]}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  largeHeader: { paddingLeft: SCREEN_GUTTER + SPACING.xs },
  title: { flex: 1 },
  centeredTitle: { textAlign: 'center' },
  trailing: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
});
