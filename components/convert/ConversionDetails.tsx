import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeRate, formatMixedUnits, type Unit } from '@/domain/units';
import {
  selectConversionRequest,
  selectInvalidReason,
  selectTempMode,
  selectFromUnit,
  selectToUnit,
} from '@/stores/converterSelectors';
import { useAppSelector } from '@/stores/hooks';

import { getInputErrorHint } from './inputErrorTexts';
import { AppText } from '../ui/AppText';

export function ConversionDetails(): ReactElement {
  return (
    <View style={styles.details}>
      <MixedUnits />
      <RateOrHint />
    </View>
  );
}

function MixedUnits(): ReactElement | null {
  const text = useAppSelector((state) => formatMixedUnits(selectConversionRequest(state)));
  return text === null ? null : <AppText variant="label">{text}</AppText>;
}

/** Uses no-break spaces in a symbol such as "US mpg", so that it stays on one line. */
function preventSymbolWrap(text: string, { symbol }: Unit): string {
  return text.replaceAll(symbol, symbol.replaceAll(' ', '\u00a0'));
}

function RateOrHint(): ReactElement {
  const fromUnit = useAppSelector(selectFromUnit);
  const toUnit = useAppSelector(selectToUnit);
  const tempMode = useAppSelector(selectTempMode);
  const invalidReason = useAppSelector(selectInvalidReason);
  const rateText = describeRate({ fromUnitId: fromUnit.id, toUnitId: toUnit.id, tempMode });
  return (
    <AppText variant="caption" color="textSecondary">
      {invalidReason === null
        ? [fromUnit, toUnit].reduce(preventSymbolWrap, rateText)
        : getInputErrorHint(invalidReason, fromUnit)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, flexShrink: 1 },
});
