import type { NetworkMonitor } from '@/services/network/networkMonitor';

interface FakeNetworkMonitor extends NetworkMonitor {
  setOffline: (isOffline: boolean) => void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  let isOffline = false;
  return {
    isOffline: async () => isOffline,
    setOffline: (nextIsOffline) => {
      isOffline = nextIsOffline;
    },
  };
}
