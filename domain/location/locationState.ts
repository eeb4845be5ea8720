import { createTimedFix, type Fix, type TimedFix } from './fix';

const STALE_AGE_MS = 30_000;

interface WatchState {
  /** `locating` and `timed-out` precede the first fix of a watch, and `tracking` follows it. */
  status: 'locating' | 'timed-out' | 'tracking' | 'failed';
  isApproximate: boolean;
  lastFix: TimedFix | null;
}

export type LocationState =
  { status: 'denied'; canAskAgain: boolean } | { status: 'services-off' } | WatchState;

export type LocationEvent =
  | { type: 'permission-denied'; canAskAgain: boolean }
  | { type: 'services-disabled' }
  | { type: 'watch-started'; isApproximate: boolean }
  | { type: 'watch-failed' }
  | { type: 'watch-paused' }
  | { type: 'fix-received'; fix: Fix; now: number }
  | { type: 'fix-timed-out' }
  | { type: 'clock-ticked'; now: number };

export const INITIAL_LOCATION_STATE: WatchState = {
  status: 'locating',
  isApproximate: false,
  lastFix: null,
};

export function isWatchState(state: LocationState): state is WatchState {
  return 'lastFix' in state;
}

/** A fix from a watch that has since paused or failed is stale at any age. */
export function isFixStale(status: WatchState['status'], ageMs: number): boolean {
  return status !== 'tracking' || ageMs >= STALE_AGE_MS;
}

function updateFixAge(state: WatchState, now: number): WatchState {
  if (!state.lastFix) return state;
  // The absolute value lets a fix expire even after the device clock is set back.
  const ageMs = Math.abs(now - state.lastFix.measuredAt);
  // The age of a live fix is not displayed, so an unchanged state avoids a render.
  if (!isFixStale(state.status, ageMs)) return state;
  return { ...state, lastFix: { ...state.lastFix, ageMs } };
}

export function reduceLocationState(state: LocationState, event: LocationEvent): LocationState {
  const watchState = isWatchState(state) ? state : INITIAL_LOCATION_STATE;
  switch (event.type) {
    case 'permission-denied':
      return { status: 'denied', canAskAgain: event.canAskAgain };
    case 'services-disabled':
      return state.status === 'services-off' ? state : { status: 'services-off' };
    case 'watch-started':
      return { ...watchState, status: 'locating', isApproximate: event.isApproximate };
    case 'watch-failed':
      return { ...watchState, status: 'failed' };
    case 'watch-paused':
      return isWatchState(state) ? { ...state, status: 'locating' } : state;
    case 'fix-received': {
      const lastFix = createTimedFix(watchState.lastFix, event.fix, event.now);
      return { ...watchState, status: 'tracking', lastFix };
    }
    case 'fix-timed-out':
      return state.status === 'locating' ? { ...state, status: 'timed-out' } : state;
    case 'clock-ticked':
      return isWatchState(state) ? updateFixAge(state, event.now) : state;
  }
}
