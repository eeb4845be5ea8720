import {
  type CategoryPair,
  type ConversionRequest,
  getUnit,
  isCategoryPair,
  normalizeNumberText,
  parseNumber,
  type TempMode,
} from '../units';
import { hasStringFields } from '../validation';

export const MAX_LABEL_LENGTH = 40;

export interface SavedConversion extends CategoryPair {
  id: string;
  label: string;
  /** Normalized numeric text, because a double cannot hold ⅓ or a 20-digit byte count. */
  value: string;
  tempMode: TempMode | null;
  createdAt: string;
  updatedAt: string;
}

const TEMP_MODES: readonly unknown[] = ['reading', 'difference', null];

export function isSavedConversion(entry: unknown): entry is SavedConversion {
  return (
    hasStringFields(entry, ['id', 'label', 'value', 'createdAt', 'updatedAt']) &&
    TEMP_MODES.includes(entry.tempMode) &&
    parseNumber(entry.value).status === 'ok' &&
    isCategoryPair(entry)
  );
}

/** Counts the code points of the trimmed label, so an emoji is not two characters. */
export function getLabelLength(label: string): number {
  return [...label.trim()].length;
}

function createDefaultLabel({ fromUnitId, toUnitId }: ConversionRequest): string {
  const fromUnit = getUnit(fromUnitId);
  const toUnit = getUnit(toUnitId);
  const label = `${fromUnit.name} to ${toUnit.name}`;
  return getLabelLength(label) <= MAX_LABEL_LENGTH
    ? label
    : `${fromUnit.symbol} to ${toUnit.symbol}`;
}

export function createSavedConversion(
  request: ConversionRequest,
  id: string,
  timestamp: string,
): SavedConversion {
  const { inputText, fromUnitId, toUnitId, tempMode } = request;
  const value = normalizeNumberText(inputText);
  if (value === null) throw new RangeError(`inputText "${inputText}" is not a number.`);
  return {
    id,
    label: createDefaultLabel(request),
    categoryId: getUnit(fromUnitId).categoryId,
    fromUnitId,
    toUnitId,
    value,
    tempMode,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function getConversionRequest(conversion: SavedConversion): ConversionRequest {
  const { value, fromUnitId, toUnitId, tempMode } = conversion;
  return { inputText: value, fromUnitId, toUnitId, tempMode };
}

/** Equal for conversions with the same units, temperature mode and normalized value. */
export function getDuplicateKey({
  fromUnitId,
  toUnitId,
  tempMode,
  value,
}: Pick<SavedConversion, 'fromUnitId' | 'toUnitId' | 'tempMode' | 'value'>): string {
  return [fromUnitId, toUnitId, tempMode, value].join('|');
}
