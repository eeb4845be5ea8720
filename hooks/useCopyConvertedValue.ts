import type { Unit } from '@/domain/units';
import { selectFormattedValue } from '@/stores/converterSelectors';
import { useAppStore } from '@/stores/hooks';

import { useSystemActions } from './useSystemActions';

/** Returns a handler that copies Convert's current value in `unit`, ungrouped, with its symbol. */
export function useCopyConvertedValue(unit: Unit): () => void {
  const store = useAppStore();
  const { copyText } = useSystemActions();
  return () => {
    const formattedValue = selectFormattedValue(store.getState(), unit.id);
    if (formattedValue !== null) copyText(`${formattedValue} ${unit.symbol}`);
  };
}
