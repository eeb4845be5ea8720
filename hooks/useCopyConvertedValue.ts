import type { Unit } from '@/domain/units';
import { selectRelatedValues } from '@/stores/converterSelectors';
import { useAppStore } from '@/stores/hooks';

import { useSystemActions } from './useSystemActions';

/** Returns a handler that copies Convert's current value in `unit`, ungrouped, with its symbol. */
export function useCopyConvertedValue(unit: Unit): () => void {
  const store = useAppStore();
  const { copyText } = useSystemActions();
  return () => {
    const value = selectRelatedValues(store.getState())?.find(({ unitId }) => unitId === unit.id);
    if (value) copyText(`${value.formattedValue} ${unit.symbol}`);
  };
}
