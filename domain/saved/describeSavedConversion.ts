import { convertInput, getUnit, groupDigits } from '../units';
import { getConversionRequest, type SavedConversion } from './savedConversion';

/** Joins with no-break spaces, so that a line never ends inside a quantity. */
function formatQuantity(valueText: string, unitId: string): string {
  return `${groupDigits(valueText)} ${getUnit(unitId).symbol}`.replaceAll(' ', '\u00a0');
}

/** For example "5 km → 3.106855961 mi" or "Difference: 10 °C → 18 °F". */
export function describeSavedConversion(conversion: SavedConversion): string {
  const result = convertInput(getConversionRequest(conversion));
  const resultText = result.status === 'ok' ? result.targetValue.formattedValue : '–';
  const source = formatQuantity(conversion.value, conversion.fromUnitId);
  const target = formatQuantity(resultText, conversion.toUnitId);
  const prefix = conversion.tempMode === 'difference' ? 'Difference: ' : '';
  return `${prefix}${source} → ${target}`;
}
