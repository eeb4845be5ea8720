import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { groupDigits, type Unit } from '@/domain/units';
import { useCopyConvertedValue } from '@/hooks/useCopyConvertedValue';
import { selectFormattedValue, selectHasResult } from '@/stores/converterSelectors';
import { selectFavoriteUnitIds } from '@/stores/favoriteUnitsSlice';
import { useAppSelector } from '@/stores/hooks';

import { UnitLabel } from './UnitLabel';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Touchable } from '../ui/Touchable';

export function RelatedUnitsHeader(): ReactElement {
  const hasResult = useAppSelector(selectHasResult);
  const hint = (
    <AppText variant="caption" color="textSecondary">
      Tap to copy
    </AppText>
  );
  return <SectionHeader title="Related units" accessory={hasResult && hint} />;
}

export function RelatedUnitRow({ unit }: { unit: Unit }): ReactElement {
  const hasResult = useAppSelector(selectHasResult);
  const isFavorite = useAppSelector((state) => selectFavoriteUnitIds(state).has(unit.id));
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

/** The only part of a row that a keystroke re-renders. */
function RelatedValue({ unitId }: { unitId: string }): ReactElement {
  const formattedValue = useAppSelector((state) => selectFormattedValue(state, unitId));
  return (
    <AppText
      isTabular
      variant="label"
      color={formattedValue === null ? 'textSecondary' : 'text'}
      style={styles.value}
    >
      {formattedValue === null ? '–' : groupDigits(formattedValue)}
    </AppText>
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
  value: { marginLeft: 'auto' },
});
