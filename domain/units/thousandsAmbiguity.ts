import { normalizeNumberText } from './normalizeNumberText';
import { normalizeNumericText } from '../text/normalizeNumericText';

const AMBIGUOUS_PATTERN = /^[+-]? ?[1-9]\d{0,2}(?:,\d{3}|\.000)(?:e[+-]?\d+)?$/i;

/** Returns both readings of text whose decimal mark could be a thousands separator. */
export function findThousandsAmbiguity(
  inputText: string,
): { decimalText: string; thousandsText: string } | null {
  const text = normalizeNumericText(inputText);
  if (!AMBIGUOUS_PATTERN.test(text)) {
    return null;
  }
  const decimalText = normalizeNumberText(text);
  const thousandsText = normalizeNumberText(text.replace(/[.,]/, ''));
  return decimalText && thousandsText ? { decimalText, thousandsText } : null;
}
