import { configure, refresh } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './networkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // By default, NetInfo on iOS polls a Google server to test reachability.
  configure({ reachabilityShouldRun: () => false });
  return {
    // NetInfo's `fetch` returns a cached state, which on iOS misses changes in the background.
    isOffline: async () => (await refresh()).isConnected === false,
  };
}
