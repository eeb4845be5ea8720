import { createCoordinatesPlace, type Place } from './place';
import { type CoordinateErrorReason, parseCoordinates } from '../geo';

export const MIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 200;

/** A decimal fraction, degrees or a link. Bare digits are not enough: "114 55" is a postcode. */
const COORDINATE_SYNTAX_PATTERN = /\d\.\d|\d°|:\/\//;
/** Also matches coordinates that are partly typed, such as "38.72, -". */
const NUMERIC_TEXT_PATTERN = /^[\d\s.,;+−-]+$/;

export type SearchInput =
  | { kind: 'empty' }
  | { kind: 'too-short' }
  | { kind: 'query'; query: string }
  | { kind: 'coordinates'; places: Place[] }
  | { kind: 'invalid-coordinates'; reason: CoordinateErrorReason };

function parseCoordinatesInput(text: string): SearchInput | null {
  const result = parseCoordinates(text);
  if (result.status === 'invalid') {
    const isAddress = result.reason === 'unrecognized' && !NUMERIC_TEXT_PATTERN.test(text);
    const isCoordinates = !isAddress && COORDINATE_SYNTAX_PATTERN.test(text);
    return isCoordinates ? { kind: 'invalid-coordinates', reason: result.reason } : null;
  }
  const points = result.status === 'ok' ? [result.point] : result.candidates;
  return { kind: 'coordinates', places: points.map(createCoordinatesPlace) };
}

/**
 * Classifies the text of the search field. Only a `query` may be sent to the provider.
 * `isSubmitted` lifts `MIN_QUERY_LENGTH`, because a whole name can be shorter: "東京".
 */
export function parseSearchInput(text: string, isSubmitted = false): SearchInput {
  // Code points, so that truncation cannot split a surrogate pair.
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  if (characters.length === 0) return { kind: 'empty' };
  if (characters.length < MIN_QUERY_LENGTH && !isSubmitted) return { kind: 'too-short' };

  const query = characters.slice(0, MAX_QUERY_LENGTH).join('');
  return parseCoordinatesInput(text) ?? { kind: 'query', query };
}
