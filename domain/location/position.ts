import type { Fix } from './fix';
import { isFixStale, isWatchState, type LocationState } from './locationState';

const MAX_GOOD_ACCURACY_M = 100;

export type AccuracyLevel = 'good' | 'low' | 'approximate' | 'unknown';

/** The last fix with its derived properties. Any accuracy level can also be stale. */
export interface Position {
  fix: Fix;
  accuracyLevel: AccuracyLevel;
  isStale: boolean;
  /** Kept current only while `isStale` is true. */
  ageMs: number;
}

function getAccuracyLevel({ accuracyM }: Fix, isApproximate: boolean): AccuracyLevel {
  if (isApproximate) return 'approximate';
  if (accuracyM === null) return 'unknown';
  return accuracyM > MAX_GOOD_ACCURACY_M ? 'low' : 'good';
}

export function getPosition(state: LocationState): Position | null {
  if (!isWatchState(state) || !state.lastFix) return null;
  const { fix, ageMs } = state.lastFix;
  return {
    fix,
    accuracyLevel: getAccuracyLevel(fix, state.isApproximate),
    isStale: isFixStale(state.status, ageMs),
    ageMs,
  };
}

export function isImprecise({ accuracyLevel }: Position): boolean {
  return accuracyLevel === 'low' || accuracyLevel === 'approximate';
}

export type PositionQuality = 'stale' | 'imprecise' | 'precise';

export function getPositionQuality(position: Position): PositionQuality {
  if (position.isStale) return 'stale';
  return isImprecise(position) ? 'imprecise' : 'precise';
}
