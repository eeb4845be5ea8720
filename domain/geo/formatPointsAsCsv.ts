import { unparse } from 'papaparse';

import { formatFixed } from './formatNumber';
import type { GeoPoint } from './geoPoint';

/** Eight decimals resolve about 1 mm, so points within a 1 m radius stay distinct. */
const CSV_DECIMAL_COUNT = 8;

export function formatPointsAsCsv(points: readonly GeoPoint[]): string {
  return unparse({
    fields: ['latitude', 'longitude'],
    data: points.map(({ lat, lon }) => [
      formatFixed(lat, CSV_DECIMAL_COUNT),
      formatFixed(lon, CSV_DECIMAL_COUNT),
    ]),
  });
}
