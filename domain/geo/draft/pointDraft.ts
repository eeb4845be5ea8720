import { convertToDms } from '../dms';
import type { CoordinateFormat } from '../formatCoordinates';
import { formatTrimmed } from '../formatNumber';
import type { GeoPoint } from '../geoPoint';
import { convertToUtm } from '../utm';

/** The text fields of each format, in input order. */
export const DRAFT_FIELDS = {
  dd: ['lat', 'lon'],
  dms: ['latDegrees', 'latMinutes', 'latSeconds', 'lonDegrees', 'lonMinutes', 'lonSeconds'],
  utm: ['zone', 'easting', 'northing'],
} as const;

export type DraftField = (typeof DRAFT_FIELDS)[CoordinateFormat][number];

/** The hemisphere toggles: `lat` and `lon` belong to DMS. */
export interface DraftHemispheres {
  lat: 'N' | 'S';
  lon: 'E' | 'W';
  utm: 'N' | 'S';
}

/** The serializable state of the point-input form. */
export interface PointDraft {
  format: CoordinateFormat;
  texts: Record<DraftField, string>;
  hemispheres: DraftHemispheres;
  /** The unrounded point that the texts of every format show. Null once the user edits one. */
  sourcePoint: GeoPoint | null;
}

export function createEmptyDraft(format: CoordinateFormat = 'dd'): PointDraft {
  return {
    format,
    texts: {
      lat: '',
      lon: '',
      latDegrees: '',
      latMinutes: '',
      latSeconds: '',
      lonDegrees: '',
      lonMinutes: '',
      lonSeconds: '',
      zone: '',
      easting: '',
      northing: '',
    },
    hemispheres: { lat: 'N', lon: 'E', utm: 'N' },
    sourcePoint: null,
  };
}

export function isDraftEmpty({ texts }: PointDraft): boolean {
  return Object.values(texts).every((text) => text === '');
}

/** Fills the fields of every format. The UTM fields stay empty outside the UTM range. */
export function createDraftFromPoint(point: GeoPoint, format: CoordinateFormat = 'dd'): PointDraft {
  const { lat, lon } = point;
  const latDms = convertToDms(lat);
  const lonDms = convertToDms(lon);
  const utm = convertToUtm(point);
  return {
    format,
    texts: {
      lat: formatTrimmed(lat, 6),
      lon: formatTrimmed(lon, 6),
      latDegrees: String(latDms.degrees),
      latMinutes: String(latDms.minutes),
      latSeconds: String(latDms.seconds),
      lonDegrees: String(lonDms.degrees),
      lonMinutes: String(lonDms.minutes),
      lonSeconds: String(lonDms.seconds),
      zone: utm ? String(utm.zone) : '',
      easting: utm ? formatTrimmed(utm.easting, 2) : '',
      northing: utm ? formatTrimmed(utm.northing, 2) : '',
    },
    hemispheres: {
      lat: latDms.isNegative ? 'S' : 'N',
      lon: lonDms.isNegative ? 'W' : 'E',
      utm: lat < 0 ? 'S' : 'N',
    },
    sourcePoint: { lat, lon },
  };
}
