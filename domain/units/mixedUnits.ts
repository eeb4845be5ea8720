import { getUnit } from './catalog';
import { convertFromBase, parseBaseValue, resolvePair } from './convert';
import { KITCHEN_FRACTIONS } from './editInput';
import { formatNumber, formatSign } from './formatNumber';
import { formatMixedNumber, formatMixedNumberWithGlyph } from './fractions';
import {
  addRationals,
  createRational,
  divideRationals,
  getAbsoluteValue,
  isEqual,
  isLessThan,
  multiplyRationals,
  type Rational,
  roundToDenominator,
  splitMixedNumber,
  subtractRationals,
  ZERO,
} from './rational';
import { resolveFactor } from './tables/factor';
import type { ConversionRequest, Unit } from './types';

/** How to round and write a non-negative amount of the smallest unit shown. */
interface AmountNotation {
  roundAmount: (amount: Rational) => Rational;
  formatAmount: (amount: Rational) => string;
}

interface MixedUnitRule {
  notation: AmountNotation;
  /** The unit of the remainder. Without it, the whole amount stays in the target unit. */
  minorUnitId?: string;
}

/** Exclusive limit, in the target unit. Above it a remainder is of no practical use. */
const MAX_AMOUNT = createRational(10_000n);
/** Without this limit, 15 mL would read as ⅛ US cup, which is twice as much. */
const MAX_RELATIVE_ERROR = createRational(1n, 5n);
/** The sizes in a set of measuring cups and spoons. */
const KITCHEN_STEPS = ['0', '⅛', ...KITCHEN_FRACTIONS, '1'].map(resolveFactor);
const KITCHEN_UNIT_ID_PATTERN = /^cooking\..*(?:cup|spoon)$/;

function roundToKitchenStep(amount: Rational): Rational {
  const { integerPart, fraction } = splitMixedNumber(amount);
  const getError = (step: Rational): Rational =>
    getAbsoluteValue(subtractRationals(step, fraction));
  const nearestStep = KITCHEN_STEPS.reduce((nearest, step) =>
    isLessThan(getError(step), getError(nearest)) ? step : nearest,
  );
  return addRationals(createRational(integerPart), nearestStep);
}

const SIXTEENTHS: AmountNotation = {
  roundAmount: (amount) => roundToDenominator(amount, 16n),
  formatAmount: formatMixedNumber,
};
const TENTHS: AmountNotation = {
  roundAmount: (amount) => roundToDenominator(amount, 10n),
  formatAmount: (amount) => formatNumber(amount).formattedValue,
};
const KITCHEN_RULE: MixedUnitRule = {
  notation: { roundAmount: roundToKitchenStep, formatAmount: formatMixedNumberWithGlyph },
};
const RULES_BY_UNIT_ID: Readonly<Record<string, MixedUnitRule>> = {
  'length.foot': { notation: SIXTEENTHS, minorUnitId: 'length.inch' },
  'length.inch': { notation: SIXTEENTHS },
  'weight.pound': { notation: TENTHS, minorUnitId: 'weight.ounce' },
  'weight.stone': { notation: TENTHS, minorUnitId: 'weight.pound' },
};

function findRule(unit: Unit): MixedUnitRule | undefined {
  return KITCHEN_UNIT_ID_PATTERN.test(unit.id) ? KITCHEN_RULE : RULES_BY_UNIT_ID[unit.id];
}

/** Returns the non-zero terms of a positive `amount`, such as ["5 ft", "6 in"]. */
function formatTerms(
  amount: Rational,
  unit: Unit,
  { notation, minorUnitId }: MixedUnitRule,
): { terms: string[]; relativeError: Rational } {
  const minorUnit = minorUnitId ? getUnit(minorUnitId) : unit;
  const minorUnitsPerUnit = divideRationals(unit.toBaseFactor, minorUnit.toBaseFactor);
  const total = multiplyRationals(amount, minorUnitsPerUnit);
  // Rounding the total before splitting it carries 12 in into the next foot.
  const roundedTotal = notation.roundAmount(total);
  const majorCount = minorUnitId
    ? splitMixedNumber(divideRationals(roundedTotal, minorUnitsPerUnit)).integerPart
    : 0n;
  const majorTotal = multiplyRationals(createRational(majorCount), minorUnitsPerUnit);
  const remainder = subtractRationals(roundedTotal, majorTotal);

  const terms = majorCount === 0n ? [] : [`${majorCount} ${unit.symbol}`];
  if (!isEqual(remainder, ZERO)) {
    terms.push(`${notation.formatAmount(remainder)} ${minorUnit.symbol}`);
  }
  const roundingError = getAbsoluteValue(subtractRationals(roundedTotal, total));
  return { terms, relativeError: divideRationals(roundingError, total) };
}

/**
 * Returns the result as people say it, such as "≈ 5 ft 10 7/8 in". Returns null when the target
 * unit has no mixed form, or the result is a whole number, is too large or rounds too coarsely.
 */
export function formatMixedUnits(request: ConversionRequest): string | null {
  const pair = resolvePair(request);
  const rule = findRule(pair.toUnit);
  if (!rule) {
    return null;
  }
  const parsed = parseBaseValue(request.inputText, pair);
  if (parsed.status !== 'ok') {
    return null;
  }
  const value = convertFromBase(parsed.baseValue, pair.toUnit, pair.isReading);
  const amount = getAbsoluteValue(value);
  const isDisplayedAsInteger = /^\d+$/.test(formatNumber(amount).formattedValue);
  if (isDisplayedAsInteger || !isLessThan(amount, MAX_AMOUNT)) {
    return null;
  }
  const { terms, relativeError } = formatTerms(amount, pair.toUnit, rule);
  if (isLessThan(MAX_RELATIVE_ERROR, relativeError)) {
    return null;
  }
  return `${isEqual(relativeError, ZERO) ? '' : '≈ '}${formatSign(value)}${terms.join(' ')}`;
}
