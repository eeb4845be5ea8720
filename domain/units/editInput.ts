import { formatMixedNumberWithGlyph } from './fractions';
import { MAX_INPUT_LENGTH, parseNumber } from './parseNumber';
import { splitMixedNumber } from './rational';
import { normalizeNumericText } from '../text/normalizeNumericText';

export const KITCHEN_FRACTIONS = ['¼', '⅓', '½', '⅔', '¾'] as const;
type KitchenFraction = (typeof KITCHEN_FRACTIONS)[number];

/** An unfinished fraction, an unfinished exponent, or a decimal mark on its own. */
const UNFINISHED_SUFFIX_PATTERN = /(?:[ -]?\d+\/\d*|e[+-]?|^[.,])$/i;

function splitSign(inputText: string): { sign: '' | '-'; unsignedText: string } {
  const text = normalizeNumericText(inputText);
  return { sign: text.startsWith('-') ? '-' : '', unsignedText: text.replace(/^[+-] ?/, '') };
}

export function toggleSign(inputText: string): string {
  const { sign, unsignedText } = splitSign(inputText);
  return sign === '-' ? unsignedText : `-${unsignedText}`;
}

/**
 * Keeps the integer part of `inputText` and replaces the rest: "1.5" with ⅓ gives "1⅓". Returns
 * `inputText` unchanged when it is not a number or the result would exceed the length limit.
 */
export function replaceFraction(inputText: string, fraction: KitchenFraction): string {
  const { status } = parseNumber(inputText);
  const { sign, unsignedText } = splitSign(inputText);
  const finishedText =
    status === 'empty' ? unsignedText.replace(UNFINISHED_SUFFIX_PATTERN, '') : unsignedText;
  const parsed = parseNumber(finishedText || '0');
  if (status === 'invalid' || parsed.status !== 'ok') {
    return inputText;
  }
  const { integerPart } = splitMixedNumber(parsed.value);
  const editedText = `${sign}${integerPart === 0n ? '' : integerPart}${fraction}`;
  return editedText.length > MAX_INPUT_LENGTH ? inputText : editedText;
}

/** Returns the kitchen fraction equal to the fractional part of `inputText`, in any notation. */
export function findSelectedFraction(inputText: string): KitchenFraction | null {
  const parsed = parseNumber(inputText);
  if (parsed.status !== 'ok') {
    return null;
  }
  const mixedNumberText = formatMixedNumberWithGlyph(parsed.value);
  return KITCHEN_FRACTIONS.find((fraction) => mixedNumberText.endsWith(fraction)) ?? null;
}
