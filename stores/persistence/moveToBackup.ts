import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { STORAGE_KEY_PREFIX } from './persistSlice';

/** Copies each key's raw value to a new backup key. Removes the originals only after all copies. */
export async function moveToBackup(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<void> {
  const timestamp = new Date().toISOString();
  for (const key of keys) {
    const rawValue = await storage.getItem(STORAGE_KEY_PREFIX + key);
    if (rawValue !== null) {
      await storage.setItem(`${STORAGE_KEY_PREFIX}backup:${key}:${timestamp}`, rawValue);
    }
  }
  await Promise.all(keys.map((key) => storage.removeItem(STORAGE_KEY_PREFIX + key)));
}
