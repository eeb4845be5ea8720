import { normalizeNumericText } from '../../text/normalizeNumericText';
import type { Axis } from '../geoPoint';
import { calculateAngleDeg, findAngleError, getStatedAxis, readAngle } from './angle';
import { tokenizeText } from './tokenize';

/** The last letter of "48d51m30s" can mean seconds or south. */
const AMBIGUOUS_SUFFIX_PATTERN = /\d ?m ?[\d.,]+ ?s\W*$/i;

/**
 * Parses one coordinate of `axis` that has a degree mark, a hemisphere or a label, such as
 * "33.8568° S", to signed degrees. Returns null for any other text, including a plain number.
 */
export function parseSingleAngle(text: string, axis: Axis): number | null {
  const normalizedText = normalizeNumericText(text);
  if (AMBIGUOUS_SUFFIX_PATTERN.test(normalizedText)) return null;

  const tokens = tokenizeText(normalizedText);
  const angle = readAngle(tokens);
  if (angle === null || findAngleError(angle) !== null) return null;

  const statedAxis = getStatedAxis(angle);
  const isAxisAngle =
    statedAxis === undefined ? tokens.some((token) => token.text === '°') : statedAxis === axis;
  return isAxisAngle ? calculateAngleDeg(angle) : null;
}
