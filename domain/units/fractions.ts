import { type Rational, reduceRational, splitMixedNumber } from './rational';

const FRACTION_GLYPHS = '¼½¾⅐⅑⅒⅓⅔⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞↉';
const FRACTION_GLYPH_PATTERN = new RegExp(`(\\d?)([${FRACTION_GLYPHS}])$`);
const SUPERSCRIPT_FRACTION_PATTERN = /(\d?)((?:[⁰¹²³⁴-⁹]+\/|⅟)[₀-₉]+)$/;

function decomposeFraction(fraction: string): string {
  return fraction.normalize('NFKD').replace('\u2044', '/');
}

const GLYPHS_BY_FRACTION = new Map(
  Array.from(FRACTION_GLYPHS, (glyph) => [decomposeFraction(glyph), glyph]),
);

function expandFraction(_match: string, precedingDigit: string, fraction: string): string {
  return `${precedingDigit} ${decomposeFraction(fraction)}`.trim();
}

/** "1½" becomes "1 1/2". Only a final glyph is expanded, so "½5" never reads as 1/25. */
export function expandFractionGlyph(text: string): string {
  return text.replace(FRACTION_GLYPH_PATTERN, expandFraction);
}

/** "1⁵/₁₆" becomes "1 5/16". */
export function expandSuperscriptFraction(text: string): string {
  return text.replace(SUPERSCRIPT_FRACTION_PATTERN, expandFraction);
}

/** Formats `value` in lowest terms, as in "9/5". */
export function formatFraction(value: Rational): string {
  const { numerator, denominator } = reduceRational(value);
  return `${numerator}/${denominator}`;
}

/** Formats the absolute value as "10 7/8", "7/8" or "10". */
export function formatMixedNumber(value: Rational): string {
  const { integerPart, fraction } = splitMixedNumber(value);
  if (fraction.numerator === 0n) {
    return integerPart.toString();
  }
  const fractionText = formatFraction(fraction);
  return integerPart === 0n ? fractionText : `${integerPart} ${fractionText}`;
}

/** Like `formatMixedNumber`, but gives "21⅓" where Unicode has a glyph for the fraction. */
export function formatMixedNumberWithGlyph(value: Rational): string {
  return formatMixedNumber(value).replace(
    / ?\d+\/\d+$/,
    (fractionText) => GLYPHS_BY_FRACTION.get(fractionText.trim()) ?? fractionText,
  );
}
