import { METRES_PER_UNIT } from './formatDistance';
import { type GeoPoint, isSamePoint } from './geoPoint';
import {
  isInRange,
  RANDOM_POINT_COUNT_RANGE,
  RANDOM_RADIUS_RANGE_M,
  type SamplingRegion,
} from './randomPoints';
import { parseApproximateNumber } from '../units';

/** The serializable state of the Random Points form, without its center. */
export interface RandomForm {
  countText: string;
  regionKind: SamplingRegion['kind'];
  radiusText: string;
  radiusUnit: 'm' | 'km' | 'mi';
}

/** Arguments that `generateRandomPoints` accepts. */
export interface RandomRequest {
  count: number;
  region: SamplingRegion;
}

export interface RandomFormEvaluation {
  isCountInvalid?: boolean;
  isRadiusInvalid?: boolean;
  /** The first unfinished input of a form that has no invalid field. */
  missingInput?: 'count' | 'radius' | 'center';
  /** Null while a required input is unfinished or invalid. */
  request: RandomRequest | null;
}

interface NumberReading {
  value: number | null;
  isInvalid: boolean;
}

function readNumber(text: string, isValid: (value: number) => boolean): NumberReading {
  const parsed = parseApproximateNumber(text);
  if (parsed.status === 'ok' && isValid(parsed.value))
    return { value: parsed.value, isInvalid: false };
  return { value: null, isInvalid: parsed.status !== 'empty' };
}

function readCount({ countText }: RandomForm): NumberReading {
  return readNumber(
    countText,
    (count) => Number.isInteger(count) && isInRange(count, RANDOM_POINT_COUNT_RANGE),
  );
}

/** "0" and "0.0" precede a radius such as "0.05". */
const LEADING_ZEROS_PATTERN = /^0?(?:[.,]0*)?$/;

function readRadiusM({ radiusText, radiusUnit }: RandomForm): NumberReading {
  const metresPerUnit = METRES_PER_UNIT[radiusUnit];
  const { value, isInvalid } = readNumber(radiusText, (radius) =>
    isInRange(radius * metresPerUnit, RANDOM_RADIUS_RANGE_M),
  );
  return {
    value: value === null ? null : value * metresPerUnit,
    isInvalid: isInvalid && !LEADING_ZEROS_PATTERN.test(radiusText),
  };
}

export function evaluateRandomForm(
  form: RandomForm,
  center: GeoPoint | null,
): RandomFormEvaluation {
  const { regionKind: kind } = form;
  const count = readCount(form);
  const radiusM = readRadiusM(form);
  const rejection = {
    isCountInvalid: count.isInvalid,
    isRadiusInvalid: kind === 'cap' && radiusM.isInvalid,
    request: null,
  };
  if (rejection.isCountInvalid || rejection.isRadiusInvalid) return rejection;
  if (count.value === null) return { ...rejection, missingInput: 'count' };
  if (kind === 'global') return { request: { count: count.value, region: { kind } } };
  if (radiusM.value === null) return { ...rejection, missingInput: 'radius' };
  if (center === null) return { ...rejection, missingInput: 'center' };
  return { request: { count: count.value, region: { kind, center, radiusM: radiusM.value } } };
}

function isSameRegion(first: SamplingRegion, second: SamplingRegion): boolean {
  if (first.kind === 'global' || second.kind === 'global') return first.kind === second.kind;
  return first.radiusM === second.radiusM && isSamePoint(first.center, second.center);
}

export function isSameRandomRequest(first: RandomRequest, second: RandomRequest): boolean {
  return first.count === second.count && isSameRegion(first.region, second.region);
}
