import { type Decimal, formatPositional, formatScientific, roundToDecimal } from './decimal';
import { formatDecimal, formatSign } from './formatNumber';
import { formatFraction, formatMixedNumberWithGlyph } from './fractions';
import { MAX_EXPONENT, MAX_INPUT_LENGTH, parseNumber } from './parseNumber';
import { getAbsoluteValue, type Rational } from './rational';

/** Uses the notation of results, unless an exponent saves nothing, as in a 20-digit byte count. */
function formatReadableDecimal(decimal: Decimal): string {
  return findShortestText([
    formatPositional(decimal.digits, decimal.exponent),
    formatDecimal(decimal.digits, decimal.exponent),
  ]);
}

/** For values at the input limits: tries every allowed exponent and omits a leading zero. */
function formatShortestDecimal(decimal: Decimal): string {
  const scientificTexts = Array.from({ length: 2 * MAX_EXPONENT + 1 }, (_element, index) =>
    formatScientific(decimal, index - MAX_EXPONENT),
  );
  const texts = [formatPositional(decimal.digits, decimal.exponent), ...scientificTexts];
  return findShortestText(texts.map((text) => text.replace(/^0\./, '.')));
}

function findShortestText(texts: readonly string[]): string {
  return texts.reduce((shortest, text) => (text.length < shortest.length ? text : shortest));
}

function formatCanonicalText(value: Rational): string {
  if (value.numerator === 0n) {
    return '0';
  }
  const sign = formatSign(value);
  const decimal = roundToDecimal(getAbsoluteValue(value), MAX_INPUT_LENGTH);
  const decimalFormatters = decimal.isExact ? [formatReadableDecimal, formatShortestDecimal] : [];
  for (const formatText of [...decimalFormatters, () => formatMixedNumberWithGlyph(value)]) {
    const text = sign + formatText(decimal);
    if (parseNumber(text).status === 'ok') {
      return text;
    }
  }
  // Only a value entered as an improper fraction is left, and reducing it cannot lengthen it.
  return sign + formatFraction(getAbsoluteValue(value));
}

/**
 * Returns one text per numeric value, or null when `inputText` is not a number. The text is the
 * most readable notation that parses back to the same value within the input limits.
 */
export function normalizeNumberText(inputText: string): string | null {
  const parsed = parseNumber(inputText);
  return parsed.status === 'ok' ? formatCanonicalText(parsed.value) : null;
}
