import { createRational, getAbsoluteValue, multiplyRationals, type Rational } from './rational';

/** A positive decimal number: `digits` "125" with `exponent` -2 is 1.25e-2. */
export interface Decimal {
  /** Significant digits, without leading or trailing zeros. */
  readonly digits: string;
  /** Power of ten of the first digit. */
  readonly exponent: number;
}

interface RoundedDecimal extends Decimal {
  readonly isExact: boolean;
}

const ODD_DIGITS = '13579';

const powersOfTen: bigint[] = [];

function getPowerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= BigInt(`1${'0'.repeat(exponent)}`));
}

/** Returns `integer` × 10^`exponent`. */
export function scaleByPowerOfTen(integer: bigint, exponent: number): Rational {
  return exponent < 0
    ? createRational(integer, getPowerOfTen(-exponent))
    : createRational(integer * getPowerOfTen(exponent));
}

/** Returns the power of ten of the first digit of `value`, or one less. */
export function estimateExponent(value: Rational): number {
  const { numerator, denominator } = getAbsoluteValue(value);
  return numerator.toString().length - denominator.toString().length - 1;
}

/** Returns the length of the first `length` digits without any trailing run of `digit`. */
function getTrimmedLength(digits: string, length: number, digit: string): number {
  let trimmedLength = length;
  while (trimmedLength > 0 && digits[trimmedLength - 1] === digit) {
    trimmedLength -= 1;
  }
  return trimmedLength;
}

function roundUp(digits: string, digitCount: number, exponent: number): RoundedDecimal {
  const lastIndex = getTrimmedLength(digits, digitCount, '9') - 1;
  if (lastIndex < 0) {
    return { digits: '1', exponent: exponent + 1, isExact: false };
  }
  const incrementedDigit = String.fromCharCode(digits.charCodeAt(lastIndex) + 1);
  return { digits: digits.slice(0, lastIndex) + incrementedDigit, exponent, isExact: false };
}

/**
 * Rounds `dividend` / `divisor` to `digitCount` significant digits, ties to even. The quotient must
 * have more than `digitCount` integer digits.
 */
export function roundQuotient(
  dividend: bigint,
  divisor: bigint,
  digitCount: number,
): RoundedDecimal {
  const digits = (dividend / divisor).toString();
  const exponent = digits.length - 1;

  const significantLength = getTrimmedLength(digits, digits.length, '0');
  if (significantLength <= digitCount) {
    return {
      digits: digits.slice(0, significantLength),
      exponent,
      isExact: dividend % divisor === 0n,
    };
  }

  const roundingDigit = digits.charAt(digitCount);
  const isTie =
    roundingDigit === '5' && significantLength === digitCount + 1 && dividend % divisor === 0n;
  if (isTie ? ODD_DIGITS.includes(digits.charAt(digitCount - 1)) : roundingDigit >= '5') {
    return roundUp(digits, digitCount, exponent);
  }
  return {
    digits: digits.slice(0, getTrimmedLength(digits, digitCount, '0')),
    exponent,
    isExact: false,
  };
}

/** Rounds a positive rational to `digitCount` significant digits, ties to even. */
export function roundToDecimal(value: Rational, digitCount: number): RoundedDecimal {
  const shift = digitCount - estimateExponent(value);
  const { numerator, denominator } = multiplyRationals(value, scaleByPowerOfTen(1n, shift));
  const { digits, exponent, isExact } = roundQuotient(numerator, denominator, digitCount);
  return { digits, exponent: exponent - shift, isExact };
}

export function formatPositional(digits: string, exponent: number): string {
  if (exponent < 0) {
    return `0.${'0'.repeat(-exponent - 1)}${digits}`;
  }
  const integerLength = exponent + 1;
  return digits.length <= integerLength
    ? digits.padEnd(integerLength, '0')
    : `${digits.slice(0, integerLength)}.${digits.slice(integerLength)}`;
}

export function formatScientific({ digits, exponent }: Decimal, writtenExponent: number): string {
  return `${formatPositional(digits, exponent - writtenExponent)}e${writtenExponent}`;
}
