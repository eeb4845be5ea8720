export { CATEGORIES, findUnit, getCategory, getCategoryUnits, getUnit, UNITS } from './catalog';
export { type CategoryPair, getDefaultPair, isCategoryPair } from './categoryPair';
export { convertInput } from './convert';
export { describeRate, describeUnitSize, formatAbsoluteZero } from './describe';
export { findSelectedFraction, KITCHEN_FRACTIONS, replaceFraction, toggleSign } from './editInput';
export { groupDigits } from './formatNumber';
export { formatMixedUnits } from './mixedUnits';
export { normalizeNumberText } from './normalizeNumberText';
export { MAX_EXPONENT, MAX_INPUT_LENGTH, parseApproximateNumber, parseNumber } from './parseNumber';
export { parseQuantity } from './parseQuantity';
export { findUnitInOtherCategory, searchUnits } from './search';
export { UNIT_SOURCES } from './sources';
export { findThousandsAmbiguity } from './thousandsAmbiguity';
export type {
  Category,
  CategoryId,
  ConversionRequest,
  ConvertedValue,
  InvalidInputReason,
  TempMode,
  Unit,
} from './types';
