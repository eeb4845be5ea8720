import {
  createEmptyDraft,
  DRAFT_FIELDS,
  type DraftField,
  type PointDraft,
} from '../draft/pointDraft';
import { editDraftField } from '../draft/updateDraft';
import type { CoordinateFormat } from '../formatCoordinates';

/** Types `texts` into the fields of `format`, in input order. */
export function createTypedDraft(format: CoordinateFormat, texts: readonly string[]): PointDraft {
  const fields: readonly DraftField[] = DRAFT_FIELDS[format];
  return fields.reduce(
    (draft, field, index) => editDraftField(draft, field, texts[index] ?? ''),
    createEmptyDraft(format),
  );
}
