import { type Decimal, formatPositional, formatScientific, roundToDecimal } from './decimal';
import { isNegative, negateRational, type Rational } from './rational';

const SIGNIFICANT_DIGIT_COUNT = 10;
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
export function formatDecimal(decimal: Decimal): string {
  const { digits, exponent } = decimal;
  const isPositional =
    (exponent >= MIN_POSITIONAL_EXPONENT && exponent < MAX_POSITIONAL_EXPONENT) ||
    (exponent === MAX_POSITIONAL_EXPONENT && digits === '1');
  return isPositional ? formatPositional(decimal) : formatScientific(decimal, exponent);
}

/** The only rounding step of a conversion. See `roundToDecimal` for `minExponent`. */
export function formatNumber(value: Rational, minExponent?: number): FormattedNumber {
  if (value.denominator === 0n) {
    return { formattedValue: '∞', isExact: true };
  }
  if (value.numerator === 0n) {
    return { formattedValue: '0', isExact: true };
  }
  if (isNegative(value)) {
    const { formattedValue, isExact } = formatNumber(negateRational(value), minExponent);
    return { formattedValue: `-${formattedValue}`, isExact };
  }
  const decimal = roundToDecimal(value, SIGNIFICANT_DIGIT_COUNT, minExponent);
  return { formattedValue: formatDecimal(decimal), isExact: decimal.isExact };
}

/** Groups an integer part of five or more digits in threes. For display only. */
export function groupDigits(formattedValue: string): string {
  return formattedValue.replace(/^-?\d{5,}/, (integerPart) =>
    integerPart.replace(/\d(?=(?:\d{3})+$)/g, `$&${NARROW_NO_BREAK_SPACE}`),
  );
}
