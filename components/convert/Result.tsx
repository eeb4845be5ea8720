import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { groupDigits } from '@/domain/units';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyConvertedValue } from '@/hooks/useCopyConvertedValue';
import {
  selectHasResult,
  selectInvalidReason,
  selectTargetValue,
  selectToUnit,
} from '@/stores/converterSelectors';
import { useAppSelector } from '@/stores/hooks';

import { INPUT_ERROR_TITLES } from './inputErrorTexts';
import { AppText } from '../ui/AppText';
import { FittedNumber } from '../ui/FittedNumber';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';

/** Screen gutters, card padding and the copy button. */
const RESERVED_WIDTH = 116;

export function ResultValue(): ReactElement {
  const targetValue = useAppSelector(selectTargetValue);
  const invalidReason = useAppSelector(selectInvalidReason);
  const unit = useAppSelector(selectToUnit);
  const errorTitle = invalidReason && INPUT_ERROR_TITLES[invalidReason];
  const spokenResult = targetValue && `${targetValue.formattedValue} ${unit.name}`;
  useAnnouncement(errorTitle ?? spokenResult);

  if (errorTitle !== null) {
    return (
      <View style={[styles.result, styles.error]}>
        <Icon name="alert-circle" size={22} color="errorText" />
        <AppText role="alert" variant="value" color="errorText" style={styles.result}>
          {errorTitle}
        </AppText>
      </View>
    );
  }
  if (targetValue === null) {
    return (
      <AppText variant="paragraph" color="textSecondary" style={styles.result}>
        The result appears as you type
      </AppText>
    );
  }
  return (
    <FittedNumber
      aria-label={`Result: ${spokenResult}`}
      text={groupDigits(targetValue.formattedValue)}
      suffix={unit.symbol}
      reservedWidth={RESERVED_WIDTH}
      style={styles.result}
    />
  );
}

export function ExactnessTag(): ReactElement | null {
  const isExact = useAppSelector((state) => selectTargetValue(state)?.isExact);
  const isInfinite = useAppSelector((state) => selectTargetValue(state)?.formattedValue === '∞');
  if (isExact === undefined || isInfinite) return null;
  return isExact ? (
    <Tag label="Exact" icon="checkmark" tone="success" />
  ) : (
    <Tag label="≈ Rounded" />
  );
}

export function CopyResultButton(): ReactElement | null {
  const hasResult = useAppSelector(selectHasResult);
  const copyResult = useCopyConvertedValue(useAppSelector(selectToUnit));
  if (!hasResult) return null;
  return (
    <IconButton icon="copy-outline" label="Copy result" variant="muted" onPress={copyResult} />
  );
}

const styles = StyleSheet.create({
  result: { flex: 1 },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
