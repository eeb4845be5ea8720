/**
 * An exact fraction whose sign is in the numerator. Arithmetic does not reduce its results, because
 * a GCD costs more than the rest of a conversion. Call `reduceRational` where lowest terms matter.
 */
export interface Rational {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

export function createRational(numerator: bigint, denominator = 1n): Rational {
  return { numerator, denominator };
}

export const ZERO = createRational(0n);
export const ONE = createRational(1n);
const HALF = createRational(1n, 2n);

export function addRationals(left: Rational, right: Rational): Rational {
  return {
    numerator: left.numerator * right.denominator + right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
  };
}

export function negateRational(value: Rational): Rational {
  return { numerator: -value.numerator, denominator: value.denominator };
}

export function subtractRationals(left: Rational, right: Rational): Rational {
  return addRationals(left, negateRational(right));
}

export function multiplyRationals(left: Rational, right: Rational): Rational {
  return {
    numerator: left.numerator * right.numerator,
    denominator: left.denominator * right.denominator,
  };
}

/**
 * `divisor` must not be negative. A zero `divisor` gives a zero denominator, which represents
 * infinity; dividing by that gives zero again.
 */
export function divideRationals(dividend: Rational, divisor: Rational): Rational {
  return {
    numerator: dividend.numerator * divisor.denominator,
    denominator: dividend.denominator * divisor.numerator,
  };
}

export function isNegative(value: Rational): boolean {
  return value.numerator < 0n;
}

export function isEqual(left: Rational, right: Rational): boolean {
  return left.numerator * right.denominator === right.numerator * left.denominator;
}

export function isLessThan(left: Rational, right: Rational): boolean {
  return left.numerator * right.denominator < right.numerator * left.denominator;
}

export function getAbsoluteValue(value: Rational): Rational {
  return isNegative(value) ? negateRational(value) : value;
}

/** Splits the absolute value into an integer part and a proper fraction. */
export function splitMixedNumber(value: Rational): { integerPart: bigint; fraction: Rational } {
  const { numerator, denominator } = getAbsoluteValue(value);
  return {
    integerPart: numerator / denominator,
    fraction: { numerator: numerator % denominator, denominator },
  };
}

export function reduceRational(value: Rational): Rational {
  let { numerator: divisor, denominator: remainder } = getAbsoluteValue(value);
  while (remainder !== 0n) {
    [divisor, remainder] = [remainder, divisor % remainder];
  }
  return { numerator: value.numerator / divisor, denominator: value.denominator / divisor };
}

/** Rounds a non-negative `value` to the nearest multiple of 1/`denominator`, ties to even. */
export function roundToDenominator(value: Rational, denominator: bigint): Rational {
  const { integerPart, fraction } = splitMixedNumber(
    multiplyRationals(value, createRational(denominator)),
  );
  const roundsUp = isEqual(fraction, HALF) ? integerPart % 2n === 1n : isLessThan(HALF, fraction);
  return { numerator: roundsUp ? integerPart + 1n : integerPart, denominator };
}
