/** Code point of the digit zero in each supported script. Digits 1 to 9 follow it. */
const ZERO_CODE_POINTS = Object.values({
  arabic: 0x0660,
  persian: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  thai: 0x0e50,
  myanmar: 0x1040,
});

const NON_PRINTABLE_ASCII_PATTERN = /[^ -~]/;
/** Unicode separates the integer part of a mixed number with a zero-width character. */
const MIXED_NUMBER_SEPARATOR_PATTERN = /[\u200b-\u200d\u2060\u2064](?=\d+\u2044)/g;
/** Soft hyphen, zero-width characters, direction marks and isolates, byte order mark. */
const INVISIBLE_PATTERN = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const MINUS_PATTERN = /[\u2010-\u2015\u2212\ufe58\ufe63]/g;
const SLASH_PATTERN = /[\u2044\u2215]/g;
const ARABIC_DECIMAL_MARK_PATTERN = /\u066b/g;
const ARABIC_GROUP_SEPARATOR_PATTERN = /\u066c/g;
const ARABIC_COMMA_PATTERN = /\u060c/g;

function normalizeDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/**
 * Maps digits, signs, separators and whitespace to ASCII, removes invisible marks, collapses each
 * run of whitespace to one space and trims. Quotes, primes and fraction glyphs are left unchanged.
 * NFKC is applied to full-width forms only, because it would turn "10²" into "102".
 */
export function normalizeNumericText(text: string): string {
  const mappedText = NON_PRINTABLE_ASCII_PATTERN.test(text) ? mapToAscii(text) : text;
  return mappedText.replace(/\s+/g, ' ').trim();
}

function mapToAscii(text: string): string {
  return text
    .replace(MIXED_NUMBER_SEPARATOR_PATTERN, ' ')
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(MINUS_PATTERN, '-')
    .replace(SLASH_PATTERN, '/')
    .replace(ARABIC_DECIMAL_MARK_PATTERN, '.')
    .replace(ARABIC_GROUP_SEPARATOR_PATTERN, "'")
    .replace(ARABIC_COMMA_PATTERN, ',')
    .replace(/[^ -~]/g, normalizeDigit);
}
