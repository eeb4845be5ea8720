import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

interface RetryableStorage extends KeyValueStorage {
  /** Writes the latest value of each failed key again. Resolves to true if none is left. */
  retryFailedWrites(): Promise<boolean>;
}

/**
 * Tracks failed writes so that they can be reported and repeated. redux-persist itself writes a
 * key again only after its next change.
 */
export function createRetryableStorage(
  storage: KeyValueStorage,
  onFailureChange: (hasFailedWrites: boolean) => void,
): RetryableStorage {
  const latestValues = new Map<string, string>();
  const failedKeys = new Set<string>();

  async function setItem(key: string, value: string): Promise<void> {
    latestValues.set(key, value);
    try {
      await storage.setItem(key, value);
      if (failedKeys.delete(key)) onFailureChange(failedKeys.size > 0);
    } catch (error) {
      console.warn(`Writing storage key "${key}" failed.`, error);
      failedKeys.add(key);
      onFailureChange(true);
    }
  }

  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem,
    async retryFailedWrites() {
      const failedEntries = [...latestValues].filter(([key]) => failedKeys.has(key));
      await Promise.all(failedEntries.map(([key, value]) => setItem(key, value)));
      return failedKeys.size === 0;
    },
  };
}
