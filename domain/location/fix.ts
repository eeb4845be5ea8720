import type { GeoPoint } from '../geo/geoPoint';

export interface Fix extends GeoPoint {
  /** The radius of uncertainty; null when the phone reports none. */
  accuracyM: number | null;
  /** Epoch milliseconds on the location provider's clock, which can differ from the device's. */
  timestamp: number;
}

/** A fix with its times on the device clock, in epoch milliseconds. */
export interface TimedFix {
  fix: Fix;
  receivedAt: number;
  measuredAt: number;
  ageMs: number;
}

/** Cached fixes can arrive in a burst, with shorter intervals than this. */
const MIN_LIVE_INTERVAL_MS = 400;
const MAX_DELIVERY_JITTER_MS = 2000;

/** True if the timestamps advance at the rate of the device clock, whatever their offset from it. */
function isLiveSuccessor(previous: TimedFix, fix: Fix, now: number): boolean {
  const deliveryIntervalMs = now - previous.receivedAt;
  const timestampIntervalMs = fix.timestamp - previous.fix.timestamp;
  return (
    deliveryIntervalMs >= MIN_LIVE_INTERVAL_MS &&
    Math.abs(timestampIntervalMs - deliveryIntervalMs) <= MAX_DELIVERY_JITTER_MS
  );
}

function estimateMeasurementTime(previous: TimedFix | null, fix: Fix, now: number): number {
  if (previous?.fix.timestamp === fix.timestamp) return previous.measuredAt;
  if (previous && isLiveSuccessor(previous, fix, now)) return now;
  // One fix cannot distinguish a cached position from clock skew, so it is assumed to be cached.
  return Math.min(fix.timestamp, now);
}

export function createTimedFix(previous: TimedFix | null, fix: Fix, now: number): TimedFix {
  const measuredAt = estimateMeasurementTime(previous, fix, now);
  return { fix, receivedAt: now, measuredAt, ageMs: now - measuredAt };
}
