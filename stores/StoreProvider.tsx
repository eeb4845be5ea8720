import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import { useRequiredContext } from '@/context/useRequiredContext';

import { loadAppStore, type LoadedStore } from './loadAppStore';
import { moveToBackup } from './persistence/moveToBackup';
import { selectUnreadableKeys } from './storageStatusSlice';

/** Each function resolves to true if it cleared the storage fault. */
interface StorageControls {
  flushWrites: () => Promise<boolean>;
  reloadStore: () => Promise<boolean>;
  resetUnreadableData: () => Promise<boolean>;
}

const StorageControlsContext = createContext<StorageControls | null>(null);

/** Renders `children` only after stored data has loaded, so that defaults never flash. */
export function StoreProvider({ children }: PropsWithChildren): ReactElement | null {
  const { storage } = useServices();
  const [loadedStore, setLoadedStore] = useState<LoadedStore | null>(null);

  useEffect(() => {
    void loadAppStore(storage).then(setLoadedStore);
  }, [storage]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void loadedStore?.flushWrites();
    });
    return () => subscription.remove();
  }, [loadedStore]);

  if (loadedStore === null) return null;
  const { store, transferActions, flushWrites } = loadedStore;

  // Resuming the paused persistor would write without reading again, so this needs a new store.
  async function reloadStore(): Promise<boolean> {
    const reloaded = await loadAppStore(storage);
    transferActions(reloaded.store);
    setLoadedStore(reloaded);
    return selectUnreadableKeys(reloaded.store.getState()).length === 0;
  }

  async function resetUnreadableData(): Promise<boolean> {
    try {
      await moveToBackup(storage, selectUnreadableKeys(store.getState()));
    } catch (error) {
      console.warn('Backing up the unreadable storage keys failed.', error);
      return false;
    }
    return reloadStore();
  }

  return (
    <StorageControlsContext value={{ flushWrites, reloadStore, resetUnreadableData }}>
      <Provider store={store}>{children}</Provider>
    </StorageControlsContext>
  );
}

export function useStorageControls(): StorageControls {
  return useRequiredContext(StorageControlsContext, 'StorageControlsContext');
}
