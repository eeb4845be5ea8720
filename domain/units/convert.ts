import { getCategory, getCategoryUnits, getUnit } from './catalog';
import { convertProportionally } from './convertProportionally';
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

function convertToEachUnit(
  baseValue: Rational,
  { category, isReading }: ResolvedPair,
): ConvertedValue[] {
  return getCategoryUnits(category.id).map((unit) => {
    const { formattedValue, isExact } = formatNumber(convertFromBase(baseValue, unit, isReading));
    return { unitId: unit.id, formattedValue, isExact };
  });
}

/** Converts typed text to the target unit and to every unit of its category. */
export function convertInput(request: ConversionRequest): ConversionResult {
  const pair = resolvePair(request);
  const parsed = parseBaseValue(request.inputText, pair);
  if (parsed.status !== 'ok') {
    return parsed;
  }
  const relatedValues =
    convertProportionally(parsed.baseValue, pair.category) ??
    convertToEachUnit(parsed.baseValue, pair);
  const targetValue = relatedValues.find(({ unitId }) => unitId === pair.toUnit.id);
  if (!targetValue) {
    throw new Error(`toUnitId "${request.toUnitId}" is missing from the table of its category`);
  }
  return { status: 'ok', targetValue, relatedValues };
}
