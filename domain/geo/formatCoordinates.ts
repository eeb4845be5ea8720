import { convertToDms } from './dms';
import { formatFixed } from './formatNumber';
import type { GeoPoint } from './geoPoint';
import { convertToUtm } from './utm';

export const COORDINATE_FORMATS = ['dd', 'dms', 'utm'] as const;

export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

/** Returns text such as "48.858400, 2.294500". */
export function formatDecimalDegrees(point: GeoPoint): string {
  return `${formatFixed(point.lat, 6)}, ${formatFixed(point.lon, 6)}`;
}

function formatDmsAngle(angleDeg: number, positiveLetter: string, negativeLetter: string): string {
  const { isNegative, degrees, minutes, seconds } = convertToDms(angleDeg);
  const minutesText = String(minutes).padStart(2, '0');
  const secondsText = seconds.toFixed(2).padStart(5, '0');
  return `${degrees}°${minutesText}′${secondsText}″${isNegative ? negativeLetter : positiveLetter}`;
}

/** Returns text such as "48°51′30.24″N 2°17′40.20″E". */
export function formatDms(point: GeoPoint): string {
  return `${formatDmsAngle(point.lat, 'N', 'S')} ${formatDmsAngle(point.lon, 'E', 'W')}`;
}

/** Returns text such as "31 N 448252.00 5411954.91", or null outside the UTM range. */
export function formatUtm(point: GeoPoint): string | null {
  const position = convertToUtm(point);
  if (position === null) return null;

  const { zone, hemisphere, easting, northing } = position;
  // Many apps read "S" as latitude band S, which is in the northern hemisphere.
  const hemisphereText = hemisphere === 'S' ? 'South' : 'N';
  return `${zone} ${hemisphereText} ${formatFixed(easting, 2)} ${formatFixed(northing, 2)}`;
}

const FORMATTERS = { dd: formatDecimalDegrees, dms: formatDms, utm: formatUtm };

/** Returns null only when `format` is 'utm' and `point` is outside the UTM range. */
export function formatCoordinates(point: GeoPoint, format: CoordinateFormat): string | null {
  return FORMATTERS[format](point);
}
