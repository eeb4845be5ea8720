import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { selectUnit } from '@/stores/converterSelectors';
import type { UnitSide } from '@/stores/converterSlice';
import { useAppSelector } from '@/stores/hooks';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function UnitButton({ side }: { side: UnitSide }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const unit = useAppSelector((state) => selectUnit(state, side));

  function openPicker(): void {
    Keyboard.dismiss();
    navigation.navigate('UnitPicker', { side });
  }

  return (
    <Touchable
      aria-label={`Convert ${side} ${unit.name}`}
      onPress={openPicker}
      style={styles.target}
    >
      <View style={styles.button}>
        <AppText variant="label" style={styles.name}>
          {unit.name}
        </AppText>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexShrink: 1, paddingVertical: SPACING.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceMuted,
  },
  name: { flexShrink: 1 },
}));
