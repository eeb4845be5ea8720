import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer } from 'redux-persist';

import { isRecord } from '@/domain/validation';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

const STORAGE_VERSION = 1;
export const STORAGE_KEY_PREFIX = 'arcmile:';

export interface SlicePersistence<State> {
  /** The storage key, without `STORAGE_KEY_PREFIX`. */
  key: string;
  /** Validates the stored fields. Throwing marks the key as unreadable and leaves it untouched. */
  restoreState: (storedFields: Record<string, unknown>) => Partial<State>;
  /** Fields that are kept in memory only. */
  transientFields?: (keyof State & string)[];
}

export class NewerVersionError extends Error {}

function assertSupportedVersion(key: string, metadata: unknown): void {
  const version = isRecord(metadata) ? metadata.version : undefined;
  if (version === STORAGE_VERSION) return;

  const message = `Storage key "${key}" has version ${String(version)}; expected ${STORAGE_VERSION}.`;
  const isNewer = typeof version === 'number' && version > STORAGE_VERSION;
  throw isNewer ? new NewerVersionError(message) : new Error(message);
}

/** Persists one slice under its own key, so that changing it rewrites no other slice. */
export function persistSlice<State extends object>(
  reducer: Reducer<State>,
  { key, restoreState, transientFields }: SlicePersistence<State>,
  storage: KeyValueStorage,
): Reducer<State> {
  // redux-persist never rehydrates if `migrate` throws synchronously, so this must be async.
  async function migrate(storedState: PersistedState): Promise<PersistedState> {
    if (storedState === undefined) return undefined;
    assertSupportedVersion(key, storedState._persist);
    return { ...restoreState(storedState), _persist: storedState._persist };
  }

  const persistedReducer = persistReducer(
    {
      key,
      keyPrefix: STORAGE_KEY_PREFIX,
      version: STORAGE_VERSION,
      storage,
      blacklist: transientFields,
      migrate,
      // When a timeout expires, redux-persist overwrites the stored value with the initial state.
      timeout: 0,
    },
    reducer,
  );
  // Hides the `_persist` field, which only redux-persist reads.
  return persistedReducer as unknown as Reducer<State>;
}
