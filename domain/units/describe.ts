import { getCategory, getUnit } from './catalog';
import { convertFromBase, convertToBase, resolvePair } from './convert';
import { formatNumber, groupDigits } from './formatNumber';
import { formatFraction, formatMixedNumber } from './fractions';
import {
  divideRationals,
  getAbsoluteValue,
  isEqual,
  isLessThan,
  isNegative,
  negateRational,
  ONE,
  type Rational,
  ZERO,
} from './rational';
import type { Unit, UnitPair } from './types';

function formatAddend(value: Rational): string {
  const operator = isNegative(value) ? '−' : '+';
  return `${operator} ${formatNumber(getAbsoluteValue(value)).formattedValue}`;
}

function formatReadingExpression(fromUnit: Unit, toUnit: Unit): string {
  const slope = divideRationals(fromUnit.toBaseFactor, toUnit.toBaseFactor);
  const intercept = convertFromBase(convertToBase(ZERO, fromUnit, true), toUnit, true);
  const multiplier = isEqual(slope, ONE) ? '' : ` × ${formatFraction(slope)}`;
  if (isEqual(intercept, ZERO)) {
    return `${fromUnit.symbol}${multiplier}`;
  }
  // With a slope of 5/9 the constant is a finite decimal only if it is added before multiplying.
  return isLessThan(slope, ONE)
    ? `(${fromUnit.symbol} ${formatAddend(divideRationals(intercept, slope))})${multiplier}`
    : `${fromUnit.symbol}${multiplier} ${formatAddend(intercept)}`;
}

/** Returns "1 US gal = 3.785411784 L", or a formula where the units are not proportional. */
export function describeRate(pair: UnitPair): string {
  const { fromUnit, toUnit, isReading } = resolvePair(pair);
  if (isReading && fromUnit !== toUnit) {
    return `${toUnit.symbol} = ${formatReadingExpression(fromUnit, toUnit)}`;
  }
  const rate = formatNumber(convertFromBase(convertToBase(ONE, fromUnit, false), toUnit, false));
  const rateText = `${rate.isExact ? '=' : '≈'} ${groupDigits(rate.formattedValue)}`;
  return fromUnit.inverse === toUnit.inverse
    ? `1 ${fromUnit.symbol} ${rateText} ${toUnit.symbol}`
    : `${toUnit.symbol} ${rateText} ${formatDivisor(fromUnit)}`;
}

function formatDivisor({ symbol }: Unit): string {
  return symbol.includes('/') ? `÷ (${symbol})` : `÷ ${symbol}`;
}

/** Returns the size of `unit` in its category's base unit, such as "1609.344 m". */
export function describeUnitSize(unit: Unit): string {
  const category = getCategory(unit.categoryId);
  if (unit.id === category.baseUnitId) {
    return 'Base unit';
  }
  const baseUnit = getUnit(category.baseUnitId);
  if (category.hasDifferenceMode) {
    return `${formatMixedNumber(unit.toBaseFactor)} ${baseUnit.symbol} per degree`;
  }
  const { formattedValue, isExact } = formatNumber(unit.toBaseFactor);
  const suffix = unit.inverse ? formatDivisor(baseUnit) : baseUnit.symbol;
  return `${isExact ? '' : '≈ '}${groupDigits(formattedValue)} ${suffix}`;
}

/** Returns the lowest reading of a temperature unit, such as "-273.15 °C". */
export function formatAbsoluteZero(unit: Unit): string {
  return `${formatNumber(negateRational(unit.offset)).formattedValue} ${unit.symbol}`;
}
