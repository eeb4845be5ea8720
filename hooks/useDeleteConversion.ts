import { useCallback } from 'react';

import { useToast } from '@/context/ToastContext';
import type { SavedConversion } from '@/domain/saved/savedConversion';
import { useAppStore } from '@/stores/hooks';
import {
  deleteConversion,
  restoreConversion,
  selectSavedConversions,
} from '@/stores/savedConversionsSlice';

/** Returns a stable handler that deletes `conversion` and offers to restore it at its index. */
export function useDeleteConversion(conversion: SavedConversion): () => void {
  const store = useAppStore();
  const { showToast } = useToast();

  return useCallback(() => {
    const index = selectSavedConversions(store.getState()).indexOf(conversion);
    store.dispatch(deleteConversion(conversion.id));
    showToast({
      message: `Deleted “${conversion.label}”`,
      icon: 'trash-outline',
      onUndo: () => store.dispatch(restoreConversion({ conversion, index })),
    });
  }, [conversion, showToast, store]);
}
