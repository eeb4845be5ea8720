import { normalizeNumericText } from '../../text/normalizeNumericText';
import { parseApproximateNumber } from '../../units';
import { AXIS_LIMITS_DEG } from '../geoPoint';
import { parseSingleAngle } from '../parsing/parseSingleAngle';
import { FALSE_NORTHING_M, MAX_EASTING_M, MIN_EASTING_M, UTM_ZONE_COUNT } from '../utm';
import type { DraftField } from './pointDraft';

export interface FieldRange {
  min: number;
  max: number;
  /** Set for minutes and seconds, which must be below `max`. */
  isMaxExclusive?: true;
}

export interface FieldError {
  reason:
    | 'not-a-number'
    | 'out-of-range'
    | 'not-an-integer' // a zone, or degrees or minutes that a smaller unit follows
    | 'angle-out-of-range' // 90°00′01″; `range` is that of the whole angle, in degrees
    | 'ambiguous-separator'; // a northing of "411,955": 411.955 m or 411955 m
  range: FieldRange;
}

type FieldReading =
  | { status: 'incomplete' }
  | { status: 'invalid'; error: FieldError }
  | { status: 'ok'; value: number };

const SEXAGESIMAL_RANGE: FieldRange = { min: 0, max: 60, isMaxExclusive: true };

export const FIELD_RANGES: Record<DraftField, FieldRange> = {
  lat: { min: -AXIS_LIMITS_DEG.lat, max: AXIS_LIMITS_DEG.lat },
  lon: { min: -AXIS_LIMITS_DEG.lon, max: AXIS_LIMITS_DEG.lon },
  latDegrees: { min: 0, max: AXIS_LIMITS_DEG.lat },
  latMinutes: SEXAGESIMAL_RANGE,
  latSeconds: SEXAGESIMAL_RANGE,
  lonDegrees: { min: 0, max: AXIS_LIMITS_DEG.lon },
  lonMinutes: SEXAGESIMAL_RANGE,
  lonSeconds: SEXAGESIMAL_RANGE,
  zone: { min: 1, max: UTM_ZONE_COUNT },
  easting: { min: MIN_EASTING_M, max: MAX_EASTING_M },
  northing: { min: 0, max: FALSE_NORTHING_M },
};

/** The unit that is often copied with a value, as in "448252.00 m E". */
const UNIT_SUFFIX_PATTERNS: Partial<Record<DraftField, RegExp>> = {
  latDegrees: /[°º]$/,
  latMinutes: /['′’]$/,
  latSeconds: /["″”]$/,
  lonDegrees: /[°º]$/,
  lonMinutes: /['′’]$/,
  lonSeconds: /["″”]$/,
  easting: /m? ?e?$/i,
  northing: /m? ?n?$/i,
};

const POSSIBLY_GROUPED_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** True when `text` is an integer that is below a positive `range.min` only for lack of digits. */
export function needsMoreDigits(text: string, range: FieldRange): boolean {
  const digits = normalizeNumericText(text).replace(/ /g, '');
  if (!/^\d+$/.test(digits) || range.min <= 0) return false;
  return digits.replace(/^0+/, '').length < String(range.min).length;
}

function normalizeFieldText(field: DraftField, text: string): string {
  return normalizeNumericText(text)
    .replace(UNIT_SUFFIX_PATTERNS[field] ?? '', '')
    .trim();
}

function parseFieldNumber(
  field: DraftField,
  text: string,
): ReturnType<typeof parseApproximateNumber> {
  // "2.29E" is a longitude, not an unfinished exponent.
  if (field === 'lat' && text.endsWith('E')) return { status: 'invalid', reason: 'not-a-number' };

  const angleDeg = field === 'lat' || field === 'lon' ? parseSingleAngle(text, field) : null;
  return angleDeg === null ? parseApproximateNumber(text) : { status: 'ok', value: angleDeg };
}

function findValueError(
  field: DraftField,
  text: string,
  value: number,
): FieldError['reason'] | null {
  const isDistance = field === 'easting' || field === 'northing';
  if (isDistance && POSSIBLY_GROUPED_PATTERN.test(text)) return 'ambiguous-separator';

  const { min, max, isMaxExclusive } = FIELD_RANGES[field];
  // The sign of "-0" degrees would otherwise be dropped.
  const hasForbiddenSign = min >= 0 && text.startsWith('-');
  const isAboveMax = isMaxExclusive ? value >= max : value > max;
  if (hasForbiddenSign || value < min || isAboveMax) return 'out-of-range';
  if (field === 'zone' && !Number.isInteger(value)) return 'not-an-integer';
  return null;
}

/** Validates one field by the rules that do not depend on any other field. */
export function readField(field: DraftField, rawText: string): FieldReading {
  const text = normalizeFieldText(field, rawText);
  const range = FIELD_RANGES[field];
  const parsed = parseFieldNumber(field, text);
  if (parsed.status === 'empty' || needsMoreDigits(text, range)) return { status: 'incomplete' };
  if (parsed.status === 'invalid') {
    return { status: 'invalid', error: { reason: parsed.reason, range } };
  }

  const reason = findValueError(field, text, parsed.value);
  if (reason !== null) return { status: 'invalid', error: { reason, range } };
  return { status: 'ok', value: parsed.value };
}
