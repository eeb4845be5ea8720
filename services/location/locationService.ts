import type { Fix } from '@/domain/location';

/** After `denied` the system can prompt again; after `blocked` only Settings can grant access. */
export type LocationPermission = 'undetermined' | 'denied' | 'blocked' | 'approximate' | 'precise';

export interface WatchListener {
  onFix: (fix: Fix) => void;
  /** The watch could not start, or has ended. */
  onError: (error: unknown) => void;
}

/** Foreground location. Screens reach it only through `LocationTracker`. */
export interface LocationService {
  areServicesEnabled(): Promise<boolean>;
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Calls `listener` asynchronously, until the returned function stops the watch. */
  watchPosition(listener: WatchListener): () => void;
}
