import type { NetworkMonitor } from '@/services/network/networkMonitor';

/** Follows the browser's offline mode. */
export const browserNetworkMonitor: NetworkMonitor = {
  isOffline: async () => !navigator.onLine,
};
