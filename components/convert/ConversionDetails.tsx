import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeRate, formatMixedUnits } from '@/domain/units';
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

function RateOrHint(): ReactElement {
  const fromUnit = useAppSelector(selectFromUnit);
  const toUnit = useAppSelector(selectToUnit);
  const tempMode = useAppSelector(selectTempMode);
  const invalidReason = useAppSelector(selectInvalidReason);
  return (
    <AppText variant="caption" color="textSecondary">
      {invalidReason === null
        ? describeRate({ fromUnitId: fromUnit.id, toUnitId: toUnit.id, tempMode })
        : getInputErrorHint(invalidReason, fromUnit)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, flexShrink: 1 },
});
