import { parseNumber } from '../parseNumber';
import { divideRationals, multiplyRationals, type Rational } from '../rational';

/** An exact number in a unit definition: a rational, or a literal such as '0.0254' or '5/9'. */
export type Factor = Rational | string;

export function resolveFactor(factor: Factor): Rational {
  if (typeof factor !== 'string') {
    return factor;
  }
  const parsed = parseNumber(factor);
  if (parsed.status !== 'ok') {
    throw new SyntaxError(`factor must be a number literal, received "${factor}"`);
  }
  return parsed.value;
}

export function multiplyFactors(...factors: Factor[]): Rational {
  return factors.map(resolveFactor).reduce(multiplyRationals);
}

export function divideFactors(dividend: Factor, divisor: Factor): Rational {
  return divideRationals(resolveFactor(dividend), resolveFactor(divisor));
}

/** `exponent` must be a positive integer. */
export function raiseFactor(base: Factor, exponent: number): Rational {
  return multiplyFactors(...Array.from({ length: exponent }, () => base));
}
