import {
  formatAbsoluteZero,
  getCategory,
  type InvalidInputReason,
  MAX_EXPONENT,
  MAX_INPUT_LENGTH,
  type Unit,
} from '@/domain/units';

export const INPUT_ERROR_TITLES: Record<InvalidInputReason, string> = {
  'not-a-number': 'Enter a number',
  negative: "Can't be negative",
  'below-absolute-zero': 'Below absolute zero',
  'out-of-range': 'Out of range',
};

export function getInputErrorHint(reason: InvalidInputReason, fromUnit: Unit): string {
  switch (reason) {
    case 'not-a-number':
      return 'Just the number, such as 1.5, 3/4 or 2e6';
    case 'negative':
      return `${getCategory(fromUnit.categoryId).name} starts at 0`;
    case 'below-absolute-zero':
      return `Lowest reading: ${formatAbsoluteZero(fromUnit)}`;
    case 'out-of-range':
      return `Use up to ${MAX_INPUT_LENGTH} characters and an exponent within ±${MAX_EXPONENT}`;
  }
}
