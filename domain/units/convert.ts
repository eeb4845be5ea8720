import { getCategory, getCategoryUnits, getUnit, UNITS } from './catalog';
import { estimateExponent } from './decimal';
import { formatNumber } from './formatNumber';
import { parseNumber } from './parseNumber';
import {
  addRationals,
  divideRationals,
  isNegative,
  multiplyRationals,
  type Rational,
  subtractRationals,
} from './rational';
import type {
  Category,
  ConversionRequest,
  ConversionResult,
  ConvertedValue,
  Unit,
  UnitPair,
} from './types';

interface ResolvedPair {
  category: Category;
  fromUnit: Unit;
  toUnit: Unit;
  /** True for a temperature reading, the only case in which offsets apply. */
  isReading: boolean;
}

type BaseValueResult =
  Exclude<ConversionResult, { status: 'ok' }> | { status: 'ok'; baseValue: Rational };

/** For each unit proportional to its base unit, an exponent such that `toBaseFactor` < 10^exponent. */
const FACTOR_EXPONENT_BOUNDS = new Map(
  UNITS.filter((unit) => !unit.inverse && unit.offset.numerator === 0n).map((unit) => [
    unit,
    estimateExponent(unit.toBaseFactor) + 2,
  ]),
);

export function resolvePair({ fromUnitId, toUnitId, tempMode }: UnitPair): ResolvedPair {
  const fromUnit = getUnit(fromUnitId);
  const toUnit = getUnit(toUnitId);
  if (fromUnit.categoryId !== toUnit.categoryId) {
    throw new RangeError(
      `fromUnitId "${fromUnitId}" and toUnitId "${toUnitId}" are in different categories`,
    );
  }
  const category = getCategory(fromUnit.categoryId);
  const isReading = category.hasDifferenceMode && tempMode !== 'difference';
  return { category, fromUnit, toUnit, isReading };
}

export function convertToBase(value: Rational, unit: Unit, isReading: boolean): Rational {
  if (unit.inverse) {
    return divideRationals(unit.toBaseFactor, value);
  }
  return multiplyRationals(isReading ? addRationals(value, unit.offset) : value, unit.toBaseFactor);
}

export function convertFromBase(baseValue: Rational, unit: Unit, isReading: boolean): Rational {
  if (unit.inverse) {
    return divideRationals(unit.toBaseFactor, baseValue);
  }
  const value = divideRationals(baseValue, unit.toBaseFactor);
  return isReading ? subtractRationals(value, unit.offset) : value;
}

/** Parses and validates `inputText`, and converts it to the category's base unit. */
export function parseBaseValue(inputText: string, pair: ResolvedPair): BaseValueResult {
  const parsed = parseNumber(inputText);
  if (parsed.status !== 'ok') {
    return parsed;
  }
  if (!pair.category.allowsNegative && isNegative(parsed.value)) {
    return { status: 'invalid', reason: 'negative' };
  }
  const baseValue = convertToBase(parsed.value, pair.fromUnit, pair.isReading);
  if (pair.isReading && isNegative(baseValue)) {
    return { status: 'invalid', reason: 'below-absolute-zero' };
  }
  return { status: 'ok', baseValue };
}

/**
 * Returns a lower bound on the exponent of a proportional conversion from the base unit. It saves
 * counting the digits of each result's numerator and denominator, the slowest step of a keystroke.
 */
function findMinExponent(baseExponent: number, unit: Unit): number | undefined {
  const factorExponent = FACTOR_EXPONENT_BOUNDS.get(unit);
  return factorExponent === undefined ? undefined : baseExponent - factorExponent;
}

/** Converts typed text to the target unit and to every unit of its category. */
export function convertInput(request: ConversionRequest): ConversionResult {
  const pair = resolvePair(request);
  const parsed = parseBaseValue(request.inputText, pair);
  if (parsed.status !== 'ok') {
    return parsed;
  }
  const baseExponent = estimateExponent(parsed.baseValue);
  const convertToUnit = (unit: Unit): ConvertedValue => {
    const value = convertFromBase(parsed.baseValue, unit, pair.isReading);
    const { formattedValue, isExact } = formatNumber(value, findMinExponent(baseExponent, unit));
    return { unitId: unit.id, formattedValue, isExact };
  };
  const targetValue = convertToUnit(pair.toUnit);
  const relatedValues = getCategoryUnits(pair.category.id).map((unit) =>
    unit === pair.toUnit ? targetValue : convertToUnit(unit),
  );
  return { status: 'ok', targetValue, relatedValues };
}
