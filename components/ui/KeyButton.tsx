import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface KeyButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
}

/** A button that edits a number field. It looks small but has a full-size touch target. */
export function KeyButton({ label, ...touchableProps }: KeyButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.target}>
      <View style={styles.key}>
        <AppText variant="label">{label}</AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center' },
  key: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
  },
}));
