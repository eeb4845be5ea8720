import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_NUMERAL_FONT_SCALE, SPACING } from '@/constants/theme';
import {
  findSelectedFraction,
  KITCHEN_FRACTIONS,
  replaceFraction,
  type TempMode,
} from '@/domain/units';
import { useInputEditor } from '@/hooks/useInputEditor';
import { selectCategory, selectInputText, selectTempMode } from '@/stores/converterSelectors';
import { setTempMode } from '@/stores/converterSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';

import { Chip } from '../ui/Chip';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';

const TEMP_MODE_OPTIONS: SegmentOption<TempMode>[] = [
  { value: 'reading', label: 'Reading' },
  { value: 'difference', label: 'Difference' },
];

/** The extra row of controls that Cooking and Temperature have above the converter. */
export function CategoryOptions(): ReactElement | null {
  const dispatch = useAppDispatch();
  const category = useAppSelector(selectCategory);
  const tempMode = useAppSelector(selectTempMode);

  if (category.id === 'cooking') return <FractionChips />;
  if (tempMode === null) return null;
  return (
    <SegmentedControl
      label="Temperature mode"
      options={TEMP_MODE_OPTIONS}
      value={tempMode}
      onChange={(mode) => dispatch(setTempMode(mode))}
      style={styles.options}
    />
  );
}

function FractionChips(): ReactElement {
  const editInput = useInputEditor();
  const selectedFraction = useAppSelector((state) => findSelectedFraction(selectInputText(state)));
  return (
    <View role="radiogroup" aria-label="Fraction" style={[styles.options, styles.fractions]}>
      {KITCHEN_FRACTIONS.map((fraction) => (
        <Chip
          key={fraction}
          label={fraction}
          labelProps={{ variant: 'fraction', maxFontSizeMultiplier: MAX_NUMERAL_FONT_SCALE }}
          isSelected={fraction === selectedFraction}
          onPress={() => editInput((text) => replaceFraction(text, fraction))}
          style={styles.fraction}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginBottom: SPACING.md },
  fractions: { flexDirection: 'row', gap: SPACING.sm },
  fraction: { flex: 1, paddingHorizontal: 0 },
});
