import type { Fix } from './fix';
import { groupThousands } from '../geo/formatNumber';

const AGE_UNITS = [
  { symbol: 'd', durationMs: 86_400_000 },
  { symbol: 'h', durationMs: 3_600_000 },
  { symbol: 'min', durationMs: 60_000 },
  { symbol: 's', durationMs: 1000 },
];

/** Rounds up, so that the text never claims a better accuracy than the fix has. */
export function formatAccuracy(accuracyM: number | null): string {
  return accuracyM === null ? 'Unknown' : `±${groupThousands(String(Math.ceil(accuracyM)))} m`;
}

/** Returns text such as "2 min ago", in the largest whole unit. */
export function formatFixAge(ageMs: number): string {
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit ? `${Math.floor(ageMs / unit.durationMs)} ${unit.symbol} ago` : 'just now';
}

/** Uses the device's locale and time zone. */
export function formatFixTime({ timestamp }: Fix): string {
  return new Date(timestamp).toLocaleTimeString();
}

/** The time is in UTC, since the recipient's locale and time zone are unknown. */
export function formatFixForSharing(fix: Fix, coordinatesText: string): string {
  const isoTime = new Date(fix.timestamp).toISOString();
  return [
    coordinatesText,
    `Accuracy: ${formatAccuracy(fix.accuracyM).toLowerCase()}`,
    `Time of fix: ${isoTime.replace('T', ' ').replace(/\.\d+Z$/, ' UTC')}`,
  ].join('\n');
}
