import {
  AppState,
  type AppStateStatus,
  type NativeEventSubscription,
  Platform,
} from 'react-native';

import {
  type Fix,
  INITIAL_LOCATION_STATE,
  type LocationEvent,
  type LocationState,
  reduceLocationState,
} from '@/domain/location';

import type { LocationPermission, LocationService } from './locationService';

const FIX_TIMEOUT_MS = 15_000;
const CLOCK_INTERVAL_MS = 1000;

const trackers = new WeakMap<LocationService, LocationTracker>();

/** Returns the one tracker of `service`, so that all consumers share a watch. */
export function getLocationTracker(service: LocationService): LocationTracker {
  const tracker = trackers.get(service) ?? new LocationTracker(service);
  trackers.set(service, tracker);
  return tracker;
}

/** Owns the location watch, which runs from the first subscription until the last one ends. */
class LocationTracker {
  private state: LocationState = INITIAL_LOCATION_STATE;
  private readonly listeners = new Set<() => void>();
  private watch: { stop: () => void; isApproximate: boolean } | null = null;
  private pendingRequest: Promise<LocationPermission> | null = null;
  private hasPrompted = false;
  /** Incremented to discard the result of an access check that is in flight. */
  private checkId = 0;
  private appStateSubscription?: NativeEventSubscription;
  private clockIntervalId?: ReturnType<typeof setInterval>;
  private fixTimeoutId?: ReturnType<typeof setTimeout>;

  constructor(private readonly service: LocationService) {}

  getState = (): LocationState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    if (this.listeners.size === 1) this.startTracking();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) this.stopTracking();
    };
  };

  /** Reads the services switch and the permission, then starts or stops the watch to match. */
  refreshAccess = (): void => {
    if (this.listeners.size === 0) return;
    const checkId = ++this.checkId;
    const isCurrent = (): boolean => checkId === this.checkId;
    this.checkAccess(isCurrent).catch((error: unknown) => {
      if (isCurrent()) this.handleError(error);
    });
  };

  /** Resolves to null if the request fails, which the state reports as `failed`. */
  async requestAccess(): Promise<LocationPermission | null> {
    try {
      const permission = await this.requestPermission();
      this.refreshAccess();
      return permission;
    } catch (error) {
      this.handleError(error);
      return null;
    }
  }

  private dispatch(event: LocationEvent): void {
    const nextState = reduceLocationState(this.state, event);
    if (nextState === this.state) return;
    this.state = nextState;
    this.listeners.forEach((listener) => listener());
  }

  private startTracking(): void {
    this.appStateSubscription = AppState.addEventListener('change', this.handleAppStateChange);
    this.clockIntervalId = setInterval(this.handleClockTick, CLOCK_INTERVAL_MS);
    this.resumeTracking();
  }

  private resumeTracking(): void {
    this.dispatch({ type: 'clock-ticked', now: Date.now() });
    this.refreshAccess();
  }

  private pauseTracking(): void {
    this.checkId++;
    clearTimeout(this.fixTimeoutId);
    this.dispatch({ type: 'watch-paused' });
  }

  private stopTracking(): void {
    this.appStateSubscription?.remove();
    clearInterval(this.clockIntervalId);
    this.stopWatch();
    this.pauseTracking();
  }

  /** Shares a request in flight, since on iOS a second one leaves the first pending forever. */
  private requestPermission(): Promise<LocationPermission> {
    this.hasPrompted = true;
    this.pendingRequest ??= this.service.requestPermission().finally(() => {
      this.pendingRequest = null;
    });
    return this.pendingRequest;
  }

  private async checkAccess(isCurrent: () => boolean): Promise<void> {
    const [areServicesEnabled, permission] = await Promise.all([
      this.service.areServicesEnabled(),
      this.pendingRequest ?? this.service.getPermission(),
    ]);
    if (!isCurrent() || AppState.currentState === 'background') return;

    // The switch comes first because iOS reports a denied permission while it is off.
    if (!areServicesEnabled) {
      this.stopWatch();
      this.dispatch({ type: 'services-disabled' });
    } else if (permission === 'precise' || permission === 'approximate') {
      this.ensureWatch(permission === 'approximate');
    } else if (permission === 'undetermined' && !this.hasPrompted) {
      await this.requestAccess();
    } else {
      this.stopWatch();
      this.dispatch({ type: 'permission-denied', canAskAgain: permission !== 'blocked' });
    }
  }

  private ensureWatch(isApproximate: boolean): void {
    if (this.watch?.isApproximate !== isApproximate) {
      this.stopWatch();
      const stop = this.service.watchPosition({ onFix: this.handleFix, onError: this.handleError });
      this.watch = { stop, isApproximate };
      this.dispatch({ type: 'watch-started', isApproximate });
    }
    this.restartFixTimeout();
  }

  private stopWatch(): void {
    clearTimeout(this.fixTimeoutId);
    this.watch?.stop();
    this.watch = null;
  }

  private restartFixTimeout(): void {
    clearTimeout(this.fixTimeoutId);
    this.fixTimeoutId = setTimeout(() => {
      this.dispatch({ type: 'fix-timed-out' });
      // Android reports no error when location services are turned off during a watch.
      this.refreshAccess();
    }, FIX_TIMEOUT_MS);
  }

  private handleFix = (fix: Fix): void => {
    this.restartFixTimeout();
    this.dispatch({ type: 'fix-received', fix, now: Date.now() });
  };

  private handleError = (error: unknown): void => {
    console.warn('LocationService call failed.', error);
    this.stopWatch();
    this.dispatch({ type: 'watch-failed' });
  };

  private handleClockTick = (): void => {
    this.dispatch({ type: 'clock-ticked', now: Date.now() });
    // Android's quick settings turn location services on without an AppState change.
    if (this.state.status === 'services-off') this.refreshAccess();
  };

  private handleAppStateChange = (appState: AppStateStatus): void => {
    if (appState === 'active') this.resumeTracking();
    if (appState !== 'background') return;
    // Backgrounding ends an iOS watch with an error. Android pauses and resumes it natively.
    if (Platform.OS === 'ios') this.stopWatch();
    this.pauseTracking();
  };
}
