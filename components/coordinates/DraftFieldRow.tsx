import type { PropsWithChildren, ReactElement } from 'react';

import { type DraftField, evaluateDraft, toggleDraftSign } from '@/domain/geo';
import type { PointInputController } from '@/hooks/usePointInput';

import { describeFieldError, FIELD_TEXTS, qualifyLabel } from './fieldTexts';
import { FieldError } from '../ui/FieldError';
import { FieldRow } from '../ui/FieldRow';
import { NumberField } from '../ui/NumberField';

interface DraftFieldRowProps {
  input: PointInputController;
  fields: readonly DraftField[];
}

/** A row of `fields`, then `children`, with the errors of those fields below it. */
export function DraftFieldRow({
  input,
  fields,
  children,
}: PropsWithChildren<DraftFieldRowProps>): ReactElement {
  const evaluation = evaluateDraft(input.draft);
  const errors = evaluation.status === 'invalid' ? evaluation.errors : {};
  return (
    <>
      <FieldRow>
        {fields.map((field) => (
          <DraftNumberField key={field} input={input} field={field} hasError={field in errors} />
        ))}
        {children}
      </FieldRow>
      {fields.map((field) => {
        const error = errors[field];
        return error && <FieldError key={field} message={describeFieldError(field, error)} />;
      })}
    </>
  );
}

interface DraftNumberFieldProps {
  input: PointInputController;
  field: DraftField;
  hasError: boolean;
}

function DraftNumberField({ input, field, hasError }: DraftNumberFieldProps): ReactElement {
  const { pointId, draft, changeDraft, changeField } = input;
  const { name, label, sampleText } = FIELD_TEXTS[field];
  const accessibilityLabel = qualifyLabel(pointId, name);
  const signButton =
    field === 'lat' || field === 'lon'
      ? {
          label: `Change sign of ${accessibilityLabel}`,
          onPress: () => changeDraft(toggleDraftSign(draft, field)),
        }
      : undefined;
  return (
    <NumberField
      label={label}
      aria-label={accessibilityLabel}
      sampleText={sampleText}
      value={draft.texts[field]}
      hasError={hasError}
      signButton={signButton}
      onChangeText={(text) => changeField(field, text)}
    />
  );
}
