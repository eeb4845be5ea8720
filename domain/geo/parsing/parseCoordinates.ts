import { parseAnglePair } from './parseAnglePair';
import { findLink, parseLink } from './parseLink';
import { type CoordinateParseResult, createFailure, mergeInterpretations } from './parseResult';
import { isUtmLike, parseUtm, ungroupUtmDigits } from './parseUtm';
import { tokenizeText } from './tokenize';
import { normalizeNumericText } from '../../text/normalizeNumericText';

export const MAX_COORDINATE_TEXT_LENGTH = 500;

/** The lines that follow the coordinates in a position shared from Map. */
const FIX_DETAILS_PATTERN = / (?:accuracy|time of fix):.*/i;
const PLUS_CODE_PATTERN = /\b[2-9cfghjmpqrvwx]{4,8}\+[2-9cfghjmpqrvwx]{2,7}(?![\w.])/i;
const MGRS_PATTERN = /^(?:mgrs:? ?)?\d{1,2} ?[c-x] ?[a-z][a-v] ?\d{2,5} ?\d{2,5}$/i;
const LONE_COMMA_PATTERN = /^\W*\d+,\d{1,3}\W*$/;
const DECIMAL_MINUTES_PATTERN = /^[-+]?\d{1,3} [0-5]?\d[.,]\d+$/;
/** NMEA and aviation notation: "4851.504,N,00217.670,E" and "485130N 0021740E". */
const PACKED_PAIR_PATTERN = /\b\d{4,6}(?:\.\d+)?[ ,]?[ns][ ,/]*[01]\d{4,6}(?:\.\d+)?[ ,]?[ew]\b/i;
const ARRAY_PATTERN = /\[[^\]]*\d[^\]]*\]/;

function parsePlainText(text: string): CoordinateParseResult {
  if (PLUS_CODE_PATTERN.test(text)) return createFailure('unsupported-plus-code');
  if (MGRS_PATTERN.test(text)) return createFailure('unsupported-mgrs');
  if (LONE_COMMA_PATTERN.test(text)) return createFailure('ambiguous-comma');
  if (DECIMAL_MINUTES_PATTERN.test(text)) return createFailure('ambiguous-minutes');
  if (PACKED_PAIR_PATTERN.test(text)) return createFailure('packed-digits');

  const tokens = tokenizeText(ungroupUtmDigits(text));
  if (isUtmLike(tokens)) return parseUtm(tokens);
  if (!ARRAY_PATTERN.test(text)) return parseAnglePair(tokens, 'lat');
  // An array is [lon, lat] in GeoJSON, but [lat, lon] in many map libraries.
  return mergeInterpretations([parseAnglePair(tokens, 'lat'), parseAnglePair(tokens, 'lon')]);
}

/** Parses one pasted point in any notation listed in docs/coordinates.md. Never throws. */
export function parseCoordinates(text: string): CoordinateParseResult {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) return createFailure('too-long');

  const normalizedText = normalizeNumericText(text).replace(FIX_DETAILS_PATTERN, '');
  if (normalizedText === '') return createFailure('empty');

  const link = findLink(normalizedText);
  return link === undefined ? parsePlainText(normalizedText) : parseLink(link);
}
