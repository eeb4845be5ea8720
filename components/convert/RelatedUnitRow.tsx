import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Unit } from '@/domain/units';
import { useCopyConvertedValue } from '@/hooks/useCopyConvertedValue';

import { RelatedValue } from './RelatedValue';
import { UnitLabel } from './UnitLabel';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface RelatedUnitRowProps {
  unit: Unit;
  isFavorite: boolean;
  hasResult: boolean;
}

export function RelatedUnitRow({ unit, isFavorite, hasResult }: RelatedUnitRowProps): ReactElement {
  const copyValue = useCopyConvertedValue(unit);
  return (
    <Touchable
      accessibilityHint="Copies the value"
      disabled={!hasResult}
      onPress={copyValue}
      style={[styles.row, !hasResult && styles.rowWithoutValue]}
    >
      <View style={styles.content}>
        <UnitLabel
          name={unit.name}
          badge={isFavorite && <Icon name="star" size={13} color="accent" />}
          description={unit.symbol}
          style={styles.label}
        />
        <RelatedValue unitId={unit.id} />
      </View>
      {hasResult && <Icon name="copy-outline" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  // The names remain useful without a value, so the disabled row keeps its contrast.
  rowWithoutValue: { opacity: 1 },
  // A value that does not fit beside the name moves to its own line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  label: { flexGrow: 1, flexBasis: 112 },
});
