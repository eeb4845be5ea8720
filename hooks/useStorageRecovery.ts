import { useState } from 'react';

import { useToast } from '@/context/ToastContext';
import { useStorageControls } from '@/stores/StoreProvider';

interface StorageRecovery {
  isRecovering: boolean;
  retryRead: () => void;
  retryWrites: () => void;
  startFresh: () => void;
}

/** The storage banner's actions. Each reports a failed attempt in a toast. */
export function useStorageRecovery(): StorageRecovery {
  const controls = useStorageControls();
  const { showToast } = useToast();
  const [isRecovering, setIsRecovering] = useState(false);

  async function runRecovery(
    recover: () => Promise<boolean>,
    failureMessage: string,
  ): Promise<void> {
    setIsRecovering(true);
    const isRecovered = await recover();
    setIsRecovering(false);
    if (!isRecovered) showToast({ message: failureMessage, icon: 'alert-circle-outline' });
  }

  return {
    isRecovering,
    retryRead: () => runRecovery(controls.reloadStore, "Still can't read your saved data"),
    retryWrites: () => runRecovery(controls.flushWrites, "Still can't save your changes"),
    startFresh: () =>
      runRecovery(controls.resetUnreadableData, "Couldn't make a backup, so nothing was erased"),
  };
}
