export interface NetworkMonitor {
  /** Resolves to true only if the system reports no connection. An unknown state is not offline. */
  isOffline: () => Promise<boolean>;
}
