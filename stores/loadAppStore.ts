import {
  type Action,
  configureStore,
  isAction,
  type Middleware,
  type Store,
} from '@reduxjs/toolkit';
import { persistStore, REHYDRATE, type RehydrateAction } from 'redux-persist';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { NewerVersionError } from './persistence/persistSlice';
import { createRetryableStorage } from './persistence/retryableStorage';
import { createRootReducer, type RootState } from './rootReducer';
import {
  markKeyUnreadable,
  selectUnreadableKeys,
  setHasFailedWrites,
  storageStatusSlice,
} from './storageStatusSlice';

export interface LoadedStore {
  store: Store<RootState>;
  /**
   * Replays on `nextStore` the user's actions since saving was paused, and forwards later ones,
   * such as the Undo of a toast that is still on screen.
   */
  transferActions: (nextStore: Store<RootState>) => void;
  /** Writes pending and previously failed changes. Resolves to true if every write succeeded. */
  flushWrites: () => Promise<boolean>;
}

function isFailedRehydration(action: unknown): action is RehydrateAction {
  return isAction(action) && action.type === REHYDRATE && 'err' in action && Boolean(action.err);
}

function isUserAction(action: unknown): action is Action {
  const internalPrefixes = ['persist/', `${storageStatusSlice.name}/`];
  return isAction(action) && !internalPrefixes.some((prefix) => action.type.startsWith(prefix));
}

/** Creates a store and its persistor, and resolves once every key of `storage` has been read. */
export function loadAppStore(storage: KeyValueStorage): Promise<LoadedStore> {
  return new Promise((resolve) => {
    const unsavedActions: Action[] = [];
    let handleUnsavedAction = (action: Action): unknown => unsavedActions.push(action);
    const retryableStorage = createRetryableStorage(storage, (hasFailedWrites) => {
      store.dispatch(setHasFailedWrites(hasFailedWrites));
    });

    // The pause must precede the reducer, which would overwrite the key with the initial state.
    const pauseOnReadFailure: Middleware = () => (next) => (action) => {
      if (isFailedRehydration(action)) {
        persistor.pause();
        const isNewerVersion = action.err instanceof NewerVersionError;
        store.dispatch(markKeyUnreadable({ key: action.key, isNewerVersion }));
      }
      return next(action);
    };

    const recordWhilePaused: Middleware = () => (next) => (action) => {
      const isPaused = selectUnreadableKeys(store.getState()).length > 0;
      if (isPaused && isUserAction(action)) handleUnsavedAction(action);
      return next(action);
    };

    const store: Store<RootState> = configureStore({
      reducer: createRootReducer(retryableStorage),
      // Both development checks traverse every stored record on each keystroke.
      middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).concat(
          pauseOnReadFailure,
          recordWhilePaused,
        ),
    });

    function transferActions(nextStore: Store<RootState>): void {
      handleUnsavedAction = (action) => nextStore.dispatch(action);
      unsavedActions.forEach(handleUnsavedAction);
    }

    async function flushWrites(): Promise<boolean> {
      await persistor.flush();
      return retryableStorage.retryFailedWrites();
    }

    const persistor = persistStore(store, null, () =>
      resolve({ store, transferActions, flushWrites }),
    );
  });
}
