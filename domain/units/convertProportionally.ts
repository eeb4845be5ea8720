// Units whose factors differ by a power of ten, such as mm, m and km, give the same digits. So a
// keystroke divides and rounds once per distinct mantissa, and each unit only moves the point.
import { CATEGORIES, getCategoryUnits } from './catalog';
import { estimateExponent, roundQuotient, roundToDecimal, scaleByPowerOfTen } from './decimal';
import { formatDecimal, formatSign, SIGNIFICANT_DIGIT_COUNT } from './formatNumber';
import {
  divideRationals,
  getAbsoluteValue,
  isEqual,
  multiplyRationals,
  type Rational,
  reduceRational,
} from './rational';
import type { Category, ConvertedValue, Unit } from './types';

/** Units whose `toBaseFactor` is `mantissa` × 10^`exponent`, with `mantissa` below 10. */
interface MantissaGroup {
  mantissa: Rational;
  members: { unitId: string; unitIndex: number; exponent: number }[];
}

function groupByMantissa(units: readonly Unit[]): MantissaGroup[] {
  const groups: MantissaGroup[] = [];
  units.forEach((unit, unitIndex) => {
    const { exponent } = roundToDecimal(unit.toBaseFactor, SIGNIFICANT_DIGIT_COUNT);
    const mantissa = reduceRational(
      divideRationals(unit.toBaseFactor, scaleByPowerOfTen(1n, exponent)),
    );
    const member = { unitId: unit.id, unitIndex, exponent };
    const group = groups.find((candidate) => isEqual(candidate.mantissa, mantissa));
    if (group) group.members.push(member);
    else groups.push({ mantissa, members: [member] });
  });
  return groups;
}

function isProportional(category: Category): boolean {
  return getCategoryUnits(category.id).every(
    (unit) => !unit.inverse && unit.offset.numerator === 0n,
  );
}

const MANTISSA_GROUPS = new Map(
  CATEGORIES.filter(isProportional).map((category) => [
    category,
    groupByMantissa(getCategoryUnits(category.id)),
  ]),
);

/**
 * Converts `baseValue` to every unit of `category`, in table order. Returns null for zero, which has
 * no significant digits, and for a category with offsets or reciprocal units.
 */
export function convertProportionally(
  baseValue: Rational,
  category: Category,
): ConvertedValue[] | null {
  const groups = MANTISSA_GROUPS.get(category);
  if (!groups || baseValue.numerator === 0n) {
    return null;
  }

  // Scaling once gives every quotient the integer digits that `roundQuotient` needs.
  const shift = SIGNIFICANT_DIGIT_COUNT + 1 - estimateExponent(baseValue);
  const { numerator, denominator } = multiplyRationals(
    getAbsoluteValue(baseValue),
    scaleByPowerOfTen(1n, shift),
  );
  const sign = formatSign(baseValue);

  const values = new Array<ConvertedValue>(getCategoryUnits(category.id).length);
  groups.forEach(({ mantissa, members }) => {
    const { digits, exponent, isExact } = roundQuotient(
      numerator * mantissa.denominator,
      denominator * mantissa.numerator,
      SIGNIFICANT_DIGIT_COUNT,
    );
    members.forEach((member) => {
      const formattedValue = sign + formatDecimal(digits, exponent - shift - member.exponent);
      values[member.unitIndex] = { unitId: member.unitId, formattedValue, isExact };
    });
  });
  return values;
}
