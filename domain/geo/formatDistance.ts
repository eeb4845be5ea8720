import { formatFixed, formatTrimmed, groupThousands } from './formatNumber';

export const METRES_PER_UNIT = { m: 1, km: 1000, mi: 1609.344, nmi: 1852 };

type DistanceUnit = keyof typeof METRES_PER_UNIT;

export interface FormattedDistance {
  unit: DistanceUnit;
  /** The grouped number without its unit: "10,007.557". */
  displayText: string;
  /** The ungrouped number without its unit: "10007.557". */
  copyText: string;
}

interface FormattedDistances {
  km: FormattedDistance;
  mi: FormattedDistance;
  nmi: FormattedDistance;
  /** Null from 1 km upward. */
  m: FormattedDistance | null;
}

function formatInUnit(distanceM: number, unit: DistanceUnit): FormattedDistance {
  const value = distanceM / METRES_PER_UNIT[unit];
  const copyText = unit === 'm' ? formatTrimmed(value, 1) : formatFixed(value, 3);
  return { unit, displayText: groupThousands(copyText), copyText };
}

/** Formats km, mi and nmi to three decimals, and metres to at most one. */
export function formatDistances(distanceM: number): FormattedDistances {
  const metres = formatInUnit(distanceM, 'm');
  return {
    km: formatInUnit(distanceM, 'km'),
    mi: formatInUnit(distanceM, 'mi'),
    nmi: formatInUnit(distanceM, 'nmi'),
    m: Number(metres.copyText) < METRES_PER_UNIT.km ? metres : null,
  };
}

/** Returns whole metres below 1 km, at most one decimal below 100 km, then whole kilometres. */
export function formatShortDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  if (roundedM < METRES_PER_UNIT.km) return `${roundedM} m`;

  const distanceKm = distanceM / METRES_PER_UNIT.km;
  const text = distanceKm < 100 ? formatTrimmed(distanceKm, 1) : formatFixed(distanceKm, 0);
  return `${groupThousands(text)} km`;
}
