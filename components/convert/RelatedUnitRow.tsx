import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Unit } from '@/domain/units';
import { useCopyConvertedValue } from '@/hooks/useCopyConvertedValue';

import { RelatedValue } from './RelatedValue';
import { UnitLabel } from './UnitLabel';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const COPY_ICON_SIZE = 18;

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
      <UnitLabel
        name={unit.name}
        badge={isFavorite && <Icon name="star" size={13} color="accent" />}
        description={unit.symbol}
        style={styles.label}
      />
      <RelatedValue unitId={unit.id} />
      {hasResult && (
        <View style={styles.copyIcon}>
          <Icon name="copy-outline" size={COPY_ICON_SIZE} color="textSecondary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside the name wraps to its own line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: 10,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md + COPY_ICON_SIZE + SPACING.lg,
  },
  // The names remain useful without a value, so the disabled row keeps its contrast.
  rowWithoutValue: { paddingRight: SPACING.lg, opacity: 1 },
  label: { flexGrow: 1, flexBasis: 112 },
  copyIcon: {
    position: 'absolute',
    top: 0,
    right: SPACING.lg,
    bottom: 0,
    justifyContent: 'center',
  },
});
