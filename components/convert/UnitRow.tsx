import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { describeUnitSize, type Unit } from '@/domain/units';
import { addFavoriteUnit, removeFavoriteUnit } from '@/stores/favoriteUnitsSlice';
import { useAppDispatch } from '@/stores/hooks';

import { UnitLabel } from './UnitLabel';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

interface UnitRowProps {
  unit: Unit;
  isFavorite: boolean;
  isSelected: boolean;
  onChoose: (unit: Unit) => void;
}

const SYSTEM_LABELS: Record<Unit['system'], string | null> = {
  SI: 'Metric',
  US: 'US',
  imperial: 'UK',
  other: null,
};

export const UnitRow = memo(function UnitRow({
  unit,
  isFavorite,
  isSelected,
  onChoose,
}: UnitRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const systemLabel = SYSTEM_LABELS[unit.system];
  const description = `${unit.symbol} · ${describeUnitSize(unit)}`;
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-label={unit.name}
        aria-checked={isSelected}
        accessibilityHint={description}
        onPress={() => onChoose(unit)}
        style={styles.choice}
      >
        <UnitLabel
          name={unit.name}
          badge={isSelected && <Icon name="checkmark-circle" size={15} color="successText" />}
          description={description}
          style={styles.label}
        />
        {systemLabel !== null && <Tag label={systemLabel} />}
      </Touchable>
      <IconButton
        icon={isFavorite ? 'star' : 'star-outline'}
        iconColor={isFavorite ? 'accent' : 'textSecondary'}
        label={`${isFavorite ? 'Unstar' : 'Star'} ${unit.name}`}
        onPress={() =>
          dispatch(isFavorite ? removeFavoriteUnit(unit.id) : addFavoriteUnit(unit.id))
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: 10,
  },
  label: { flex: 1 },
});
