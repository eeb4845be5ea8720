import type { Action } from '@reduxjs/toolkit';

import { type Toast, useToast } from '@/context/ToastContext';
import { useAppStore } from '@/stores/hooks';
import { type PointId, restorePoints, selectPointEntry } from '@/stores/pointsSlice';

type DispatchWithUndo = (
  action: Action,
  pointIds: readonly PointId[],
  toast: Omit<Toast, 'onUndo'>,
) => void;

/** Returns a function that dispatches `action` and shows `toast`, whose Undo restores `pointIds`. */
export function useUndoablePointChange(): DispatchWithUndo {
  const store = useAppStore();
  const { showToast } = useToast();

  return (action, pointIds, toast) => {
    const previousEntries = Object.fromEntries(
      pointIds.map((pointId) => [pointId, selectPointEntry(store.getState(), pointId)]),
    );
    store.dispatch(action);
    showToast({ ...toast, onUndo: () => store.dispatch(restorePoints(previousEntries)) });
  };
}
