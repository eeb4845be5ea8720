import { convertFromDms } from '../dms';
import type { Axis, GeoPoint } from '../geoPoint';
import { convertFromUtm, FALSE_NORTHING_M } from '../utm';
import { DRAFT_FIELDS, type DraftField, type PointDraft } from './pointDraft';
import {
  FIELD_RANGES,
  type FieldError,
  type FieldRange,
  needsMoreDigits,
  readField,
} from './readField';

type FieldErrors = Partial<Record<DraftField, FieldError>>;

type DraftEvaluation =
  | { status: 'incomplete' }
  | { status: 'invalid'; errors: FieldErrors }
  | { status: 'ok'; point: GeoPoint };

/** The values of the valid fields. Unfinished and invalid fields are absent. */
type FieldValues = Partial<Record<DraftField, number>>;

/**
 * The northings that lie within 80° south to 84° north at every easting, in whole kilometres. They
 * are for messages only: `convertFromUtm` applies the exact limit, which depends on the easting.
 */
const NORTHING_RANGES: Record<'N' | 'S', FieldRange> = {
  N: { min: 0, max: 9_328_000 },
  S: { min: 1_119_000, max: FALSE_NORTHING_M },
};

function readFields({ format, texts }: PointDraft): { values: FieldValues; errors: FieldErrors } {
  const values: FieldValues = {};
  const errors: FieldErrors = {};
  for (const field of DRAFT_FIELDS[format]) {
    const reading = readField(field, texts[field]);
    if (reading.status === 'ok') values[field] = reading.value;
    if (reading.status === 'invalid') errors[field] = reading.error;
  }
  return { values, errors };
}

/** Checks the rules that span the degrees, minutes and seconds of `axis`. */
function findDmsErrors(values: FieldValues, axis: Axis): FieldErrors {
  const degreesField = `${axis}Degrees` as const;
  const fields = [degreesField, `${axis}Minutes`, `${axis}Seconds`] as const;
  const nonZeroFields = fields.filter((field) => (values[field] ?? 0) > 0);

  const fractionalField = nonZeroFields
    .slice(0, -1)
    .find((field) => !Number.isInteger(values[field]));
  if (fractionalField !== undefined) {
    return {
      [fractionalField]: { reason: 'not-an-integer', range: FIELD_RANGES[fractionalField] },
    };
  }

  const range = FIELD_RANGES[degreesField];
  const excessField = values[degreesField] === range.max ? nonZeroFields[1] : undefined;
  return excessField ? { [excessField]: { reason: 'angle-out-of-range', range } } : {};
}

function calculateDmsDeg(values: FieldValues, axis: Axis, isNegative: boolean): number | undefined {
  const degrees = values[`${axis}Degrees`];
  if (degrees === undefined) return undefined;

  const minutes = values[`${axis}Minutes`] ?? 0;
  const seconds = values[`${axis}Seconds`] ?? 0;
  return convertFromDms({ isNegative, degrees, minutes, seconds });
}

function evaluateAxes(lat: number | undefined, lon: number | undefined): DraftEvaluation {
  if (lat === undefined || lon === undefined) return { status: 'incomplete' };
  return { status: 'ok', point: { lat, lon } };
}

function evaluateUtm(draft: PointDraft, { zone, easting, northing }: FieldValues): DraftEvaluation {
  if (zone === undefined || easting === undefined || northing === undefined) {
    return { status: 'incomplete' };
  }
  const hemisphere = draft.hemispheres.utm;
  const result = convertFromUtm({ zone, hemisphere, easting, northing });
  if (result.status === 'ok') return result;

  // `readField` has accepted the zone and the easting, so the northing caused the failure.
  const range = NORTHING_RANGES[hemisphere];
  if (needsMoreDigits(draft.texts.northing, range)) return { status: 'incomplete' };
  return { status: 'invalid', errors: { northing: { reason: 'out-of-range', range } } };
}

/** Evaluates the current format. An invalid field is reported even while others are unfinished. */
export function evaluateDraft(draft: PointDraft): DraftEvaluation {
  if (draft.sourcePoint !== null) return { status: 'ok', point: draft.sourcePoint };

  const { values, errors: fieldErrors } = readFields(draft);
  const errors = {
    ...findDmsErrors(values, 'lat'),
    ...findDmsErrors(values, 'lon'),
    ...fieldErrors,
  };
  if (Object.keys(errors).length > 0) return { status: 'invalid', errors };

  switch (draft.format) {
    case 'dd':
      return evaluateAxes(values.lat, values.lon);
    case 'dms':
      return evaluateAxes(
        calculateDmsDeg(values, 'lat', draft.hemispheres.lat === 'S'),
        calculateDmsDeg(values, 'lon', draft.hemispheres.lon === 'W'),
      );
    case 'utm':
      return evaluateUtm(draft, values);
  }
}

/** Returns null while `draft` is unfinished or invalid. */
export function getDraftPoint(draft: PointDraft): GeoPoint | null {
  const evaluation = evaluateDraft(draft);
  return evaluation.status === 'ok' ? evaluation.point : null;
}
