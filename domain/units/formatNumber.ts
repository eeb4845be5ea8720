import { formatPositional, formatScientific, roundToDecimal } from './decimal';
import { isNegative, negateRational, type Rational } from './rational';

export const SIGNIFICANT_DIGIT_COUNT = 10;
const MIN_POSITIONAL_EXPONENT = -6;
const MAX_POSITIONAL_EXPONENT = 12;
const NARROW_NO_BREAK_SPACE = '\u202f';

interface FormattedNumber {
  formattedValue: string;
  isExact: boolean;
}

export function formatSign(value: Rational): string {
  return isNegative(value) ? '-' : '';
}

/** Uses positional notation from 1e-6 to 1e12 inclusive, and scientific notation outside. */
export function formatDecimal(digits: string, exponent: number): string {
  const isPositional =
    (exponent >= MIN_POSITIONAL_EXPONENT && exponent < MAX_POSITIONAL_EXPONENT) ||
    (exponent === MAX_POSITIONAL_EXPONENT && digits === '1');
  return isPositional
    ? formatPositional(digits, exponent)
    : formatScientific({ digits, exponent }, exponent);
}

/** Rounds `value` to `SIGNIFICANT_DIGIT_COUNT` digits and formats it. */
export function formatNumber(value: Rational): FormattedNumber {
  if (value.denominator === 0n) {
    return { formattedValue: '∞', isExact: true };
  }
  if (value.numerator === 0n) {
    return { formattedValue: '0', isExact: true };
  }
  if (isNegative(value)) {
    const { formattedValue, isExact } = formatNumber(negateRational(value));
    return { formattedValue: `-${formattedValue}`, isExact };
  }
  const { digits, exponent, isExact } = roundToDecimal(value, SIGNIFICANT_DIGIT_COUNT);
  return { formattedValue: formatDecimal(digits, exponent), isExact };
}

/** Groups an integer part of five or more digits in threes. For display only. */
export function groupDigits(formattedValue: string): string {
  return formattedValue.replace(/^-?\d{5,}/, (integerPart) =>
    integerPart.replace(/\d(?=(?:\d{3})+$)/g, `$&${NARROW_NO_BREAK_SPACE}`),
  );
}
