import { createRational, type Rational, roundQuotient } from './rational';

/** A positive decimal number: `digits` "125" with `exponent` -2 is 1.25e-2. */
export interface Decimal {
  /** Significant digits, without leading or trailing zeros. */
  readonly digits: string;
  /** Power of ten of the first digit. */
  readonly exponent: number;
}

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

function trimTrailingZeros(digits: string): string {
  let length = digits.length;
  while (digits[length - 1] === '0') {
    length -= 1;
  }
  return digits.slice(0, length);
}

/** Rounds a positive rational to `digitCount` significant digits, ties to even. */
export function roundToDecimal(
  { numerator, denominator }: Rational,
  digitCount: number,
): Decimal & { isExact: boolean } {
  // The difference in length equals the exponent or exceeds it by one.
  let exponent = numerator.toString().length - denominator.toString().length;
  let dividend = exponent < 0 ? numerator * getPowerOfTen(-exponent) : numerator;
  const divisor = exponent > 0 ? denominator * getPowerOfTen(exponent) : denominator;
  if (dividend < divisor) {
    dividend *= 10n;
    exponent -= 1;
  }
  const { quotient, isExact } = roundQuotient(dividend * getPowerOfTen(digitCount - 1), divisor);
  const digits = quotient.toString();
  // Rounding 9.99… up adds a digit.
  const carry = digits.length - digitCount;
  return { digits: trimTrailingZeros(digits), exponent: exponent + carry, isExact };
}

export function formatPositional({ digits, exponent }: Decimal): string {
  if (exponent < 0) {
    return `0.${'0'.repeat(-exponent - 1)}${digits}`;
  }
  const integerLength = exponent + 1;
  return digits.length <= integerLength
    ? digits.padEnd(integerLength, '0')
    : `${digits.slice(0, integerLength)}.${digits.slice(integerLength)}`;
}

export function formatScientific({ digits, exponent }: Decimal, writtenExponent: number): string {
  return `${formatPositional({ digits, exponent: exponent - writtenExponent })}e${writtenExponent}`;
}
