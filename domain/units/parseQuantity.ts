import { getCategoryUnits } from './catalog';
import { parseNumber } from './parseNumber';
import type { CategoryId } from './types';
import { normalizeNumericText } from '../text/normalizeNumericText';

interface Quantity {
  numberText: string;
  unitId: string;
}

/**
 * Splits text such as "3.78 L" into a number and a unit of `categoryId`. The symbol is
 * case-sensitive, since "Mb" and "MB" mean different amounts.
 */
export function parseQuantity(text: string, categoryId: CategoryId): Quantity | null {
  const normalizedText = normalizeNumericText(text);
  const candidates = getCategoryUnits(categoryId)
    .filter(({ symbol }) => normalizedText.endsWith(symbol))
    .map(({ id, symbol }) => ({
      numberText: normalizedText.slice(0, -symbol.length).trim(),
      unitId: id,
    }));
  return candidates.find(({ numberText }) => parseNumber(numberText).status === 'ok') ?? null;
}
