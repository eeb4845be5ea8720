import { formatTrimmed } from './formatNumber';
import { normalizeBearing } from './greatCircle';

const COMPASS_LABELS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const SECTOR_WIDTH_DEG = 360 / COMPASS_LABELS.length;

/** Returns the nearest of the 16 compass points. */
export function getCompassLabel(bearingDeg: number): string {
  const sectorIndex = Math.round(normalizeBearing(bearingDeg) / SECTOR_WIDTH_DEG);
  const label = COMPASS_LABELS[sectorIndex % COMPASS_LABELS.length];
  if (label === undefined) throw new RangeError(`bearingDeg must be finite, got ${bearingDeg}`);
  return label;
}

/** Returns text such as "90°" or "47.3°". A bearing that rounds to 360° is "0°". */
export function formatBearing(bearingDeg: number): string {
  const roundedDeg = Math.round(bearingDeg * 10) / 10;
  return `${formatTrimmed(normalizeBearing(roundedDeg), 1)}°`;
}
