/** Like `toFixed`, but a value that rounds to zero has no sign. */
export function formatFixed(value: number, decimalCount: number): string {
  const text = value.toFixed(decimalCount);
  return Number(text) === 0 ? text.replace('-', '') : text;
}

/** Formats `value` without trailing zeros. `maxDecimalCount` must be at least 1. */
export function formatTrimmed(value: number, maxDecimalCount: number): string {
  return formatFixed(value, maxDecimalCount).replace(/\.?0+$/, '');
}

/** Inserts commas into the integer part: "10007.557" becomes "10,007.557". */
export function groupThousands(decimalText: string): string {
  return decimalText.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}
