import type { DraftField, PointDraft } from './pointDraft';
import { readField } from './readField';
import { normalizeNumericText } from '../../text/normalizeNumericText';
import { parseApproximateNumber } from '../../units';
import { parseCoordinates } from '../parsing/parseCoordinates';
import {
  type CoordinateErrorReason,
  type CoordinateParseResult,
  createFailure,
  mergeInterpretations,
} from '../parsing/parseResult';

/** Failures that give no evidence that the text was meant as a whole point. */
const SINGLE_VALUE_REASONS: CoordinateErrorReason[] = [
  'empty',
  'unrecognized',
  'missing-coordinate',
];

/** In the field of one axis, "48 51" is as likely to be 48°51′ as a pair. */
const WHOLE_MINUTES_PATTERN = /^[-+]?\d{1,3} [0-5]\d$/;

/** True when one text is the other with at most one character inserted. */
function isSingleKeystroke(previousText: string, text: string): boolean {
  const [shorter, longer] =
    previousText.length < text.length ? [previousText, text] : [text, previousText];
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) index += 1;
  return shorter.slice(index) === longer.slice(index + 1);
}

/** Returns each text whose insertion at some index of `previousText` gives `text`. */
function findInsertions(previousText: string, text: string): string[] {
  const insertedLength = text.length - previousText.length;
  if (insertedLength <= 0) return [];
  return Array.from({ length: previousText.length + 1 }, (_value, index) => index)
    .filter((index) => text.slice(0, index) + text.slice(index + insertedLength) === previousText)
    .map((index) => text.slice(index, index + insertedLength));
}

/** A paste replaces a selection or is inserted at the cursor, and `text` does not show which. */
function parsePastedText(previousText: string, text: string): CoordinateParseResult {
  if (WHOLE_MINUTES_PATTERN.test(normalizeNumericText(text))) {
    return createFailure('ambiguous-minutes');
  }
  return mergeInterpretations([text, ...findInsertions(previousText, text)].map(parseCoordinates));
}

/**
 * Decides what the new `text` of `field` is. Returns the parse result of a pasted whole point, or
 * null for a value of that field alone, which belongs in `editDraftField`. A keystroke is never a
 * paste, because "48.85, 2" would replace the point before the user finished typing "2.29".
 */
export function parseFieldPaste(
  draft: PointDraft,
  field: DraftField,
  text: string,
): CoordinateParseResult | null {
  const previousText = draft.texts[field];
  if (isSingleKeystroke(previousText, text)) return null;
  if (readField(field, text).status === 'ok') return null;

  const result = parsePastedText(previousText, text);
  if (result.status !== 'invalid') return result;

  const isNumber = parseApproximateNumber(text).status !== 'invalid';
  return isNumber || SINGLE_VALUE_REASONS.includes(result.reason) ? null : result;
}
