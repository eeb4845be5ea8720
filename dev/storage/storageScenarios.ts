import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { createMemoryStorage } from './memoryStorage';

export const STORAGE_SCENARIOS = ['ok', 'unreadable', 'newer-version', 'write-error'] as const;

export function applyStorageScenario(
  storage: KeyValueStorage,
  scenario: (typeof STORAGE_SCENARIOS)[number],
): KeyValueStorage {
  switch (scenario) {
    case 'ok':
      return storage;
    case 'unreadable':
      return createMemoryStorage({ 'arcmile:favoriteUnits': '{"records":"[{\\"unitId' });
    case 'newer-version':
      return createMemoryStorage({ 'arcmile:favoriteUnits': '{"_persist":"{\\"version\\":99}"}' });
    case 'write-error':
      return {
        ...storage,
        setItem: (key) => Promise.reject(new Error(`No space left to write key "${key}".`)),
      };
  }
}
