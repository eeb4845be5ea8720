import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import {
  formatShortDistance,
  RANDOM_POINT_COUNT_RANGE,
  RANDOM_RADIUS_RANGE_M,
  type RandomForm,
  type RandomFormEvaluation,
} from '@/domain/geo';
import { findThousandsAmbiguity } from '@/domain/units';

import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { FieldRow } from '../ui/FieldRow';
import { NumberField } from '../ui/NumberField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ThousandsHint } from '../ui/ThousandsHint';

const REGION_OPTIONS = [
  { value: 'global', label: 'Whole Earth' },
  { value: 'cap', label: 'Around a point' },
] as const;

const UNIT_OPTIONS = [
  { value: 'm', label: 'm', accessibilityLabel: 'Metres' },
  { value: 'km', label: 'km', accessibilityLabel: 'Kilometres' },
  { value: 'mi', label: 'mi', accessibilityLabel: 'Miles' },
] as const;

const COUNT_RANGE_TEXT = `${RANDOM_POINT_COUNT_RANGE.min} to ${RANDOM_POINT_COUNT_RANGE.max}`;
const RADIUS_RANGE_TEXT = [RANDOM_RADIUS_RANGE_M.min, RANDOM_RADIUS_RANGE_M.max]
  .map(formatShortDistance)
  .join(' to ');

interface RandomFormCardProps {
  form: RandomForm;
  evaluation: RandomFormEvaluation;
  onChange: (changes: Partial<RandomForm>) => void;
}

export function RandomFormCard({ form, evaluation, onChange }: RandomFormCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Area"
        options={REGION_OPTIONS}
        value={form.regionKind}
        onChange={(regionKind) => onChange({ regionKind })}
      />
      <FormField
        label="Number of points"
        placeholder={COUNT_RANGE_TEXT}
        keyboardType="number-pad"
        sampleText="100"
        value={form.countText}
        hasError={evaluation.isCountInvalid}
        errorMessage={`Enter a whole number from ${COUNT_RANGE_TEXT}`}
        onChangeText={(countText) => onChange({ countText })}
      />
      {form.regionKind === 'cap' && (
        <FormField
          label="Radius"
          sampleText="20000000"
          value={form.radiusText}
          hasError={evaluation.isRadiusInvalid}
          errorMessage={`Radius must be from ${RADIUS_RANGE_TEXT}`}
          onChangeText={(radiusText) => onChange({ radiusText })}
        >
          <SegmentedControl
            label="Radius unit"
            options={UNIT_OPTIONS}
            value={form.radiusUnit}
            onChange={(radiusUnit) => onChange({ radiusUnit })}
          />
        </FormField>
      )}
    </Card>
  );
}

interface FormFieldProps extends ComponentProps<typeof NumberField> {
  errorMessage: string;
  onChangeText: (text: string) => void;
}

/** A number field and `children` in one row, above the field's error and its thousands hint. */
function FormField({ errorMessage, children, ...fieldProps }: FormFieldProps): ReactElement {
  const ambiguity = findThousandsAmbiguity(fieldProps.value);
  return (
    <>
      <FieldRow>
        <NumberField {...fieldProps} />
        {children}
      </FieldRow>
      {fieldProps.hasError && <FieldError message={errorMessage} />}
      {ambiguity && <ThousandsHint {...ambiguity} onChangeText={fieldProps.onChangeText} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
