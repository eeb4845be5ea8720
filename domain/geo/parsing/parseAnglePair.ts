import { type Axis, isAxisValue } from '../geoPoint';
import {
  type Angle,
  AXES_BY_LABEL,
  calculateAngleDeg,
  findAngleError,
  getStatedAxis,
  isAngleWord,
  readAngle,
} from './angle';
import {
  type CoordinateErrorReason,
  type CoordinateParseResult,
  createFailure,
} from './parseResult';
import type { Token } from './tokenize';

type AnglePair = [Angle, Angle];

/** Two angles of a label, a hemisphere and three marked parts each, and a separator. */
const MAX_PAIR_TOKEN_COUNT = 17;

function readPairAt(tokens: Token[], splitIndex: number): AnglePair | null {
  const kind = tokens[splitIndex]?.kind;
  const secondIndex = kind === 'separator' || kind === 'dash' ? splitIndex + 1 : splitIndex;
  const first = readAngle(tokens.slice(0, splitIndex));
  const second = readAngle(tokens.slice(secondIndex));
  if (first === null || second === null) return null;

  const couldDashBeSign =
    kind === 'dash' && tokens[secondIndex]?.kind === 'number' && second.hemisphere === undefined;
  return couldDashBeSign ? null : [first, second];
}

/** Returns every way to read `tokens` as two consecutive angles. */
function findPairs(tokens: Token[]): AnglePair[] {
  if (tokens.length > MAX_PAIR_TOKEN_COUNT) return [];
  return tokens.map((_token, index) => readPairAt(tokens, index)).filter((pair) => pair !== null);
}

function hasEqualPartCounts([first, second]: AnglePair): boolean {
  return first.parts.length === second.parts.length;
}

/** False for "2 35", whose second number could be an altitude instead of minutes. */
function hasExplicitParts(angle: Angle): boolean {
  return angle.parts.length === 1 || angle.hasMarks || angle.hemisphere !== undefined;
}

function selectPair(pairs: AnglePair[]): AnglePair | undefined {
  const isUnique = pairs.length === 1;
  return pairs.find((pair) =>
    isUnique
      ? hasEqualPartCounts(pair) || pair.every(hasExplicitParts)
      : hasEqualPartCounts(pair) && pair.every(hasExplicitParts),
  );
}

/** True for "48°51.504", which would otherwise be split into 48° and 51.504. */
function isSingleAngle(tokens: Token[]): boolean {
  const angle = readAngle(tokens);
  return angle !== null && (hasExplicitParts(angle) || angle.labelAxis !== undefined);
}

function isUnknownToken({ kind, text }: Token): boolean {
  return kind === 'unknown' || (kind === 'word' && !isAngleWord(text));
}

/** True when the numbers form two angles with fractions or minutes, unlike those of an address. */
function hasCoordinateNumbers(tokens: Token[]): boolean {
  const numericTokens = tokens.filter(({ kind }) => kind === 'number' || kind === 'mark');
  const fractionCount = numericTokens.filter(({ text }) => /\.\d\d|'/.test(text)).length;
  return fractionCount >= 2 && findPairs(numericTokens).length > 0;
}

/** Names the reason why `tokens` cannot be read as two angles. */
function diagnoseTokens(tokens: Token[]): CoordinateErrorReason {
  const kinds = tokens.map(({ kind }) => kind);
  if (kinds.includes('ambiguous-number')) return 'ambiguous-comma';
  if (findPairs(tokens.filter(({ kind }) => kind !== 'dash')).length > 0) return 'ambiguous-dash';
  if (tokens.some(isUnknownToken) && hasCoordinateNumbers(tokens)) return 'unknown-word';

  const hasNumberAfterPair = tokens
    .slice(0, Math.min(kinds.lastIndexOf('number'), MAX_PAIR_TOKEN_COUNT) + 1)
    .some((_token, index) => findPairs(tokens.slice(0, index)).length > 0);
  return hasNumberAfterPair ? 'too-many-values' : 'unrecognized';
}

function resolvePair([first, second]: AnglePair, defaultFirstAxis: Axis): CoordinateParseResult {
  const angleError = findAngleError(first) ?? findAngleError(second);
  if (angleError !== null) return createFailure(angleError);
  // A copy that lost its final "W" must not become an eastern longitude.
  if ((first.hemisphere === undefined) !== (second.hemisphere === undefined)) {
    return createFailure('missing-hemisphere');
  }

  const firstAxis = getStatedAxis(first);
  const secondAxis = getStatedAxis(second);
  if (firstAxis !== undefined && firstAxis === secondAxis) return createFailure('duplicate-axis');

  const isLatFirst =
    secondAxis === undefined ? (firstAxis ?? defaultFirstAxis) === 'lat' : secondAxis === 'lon';
  const lat = calculateAngleDeg(isLatFirst ? first : second);
  const lon = calculateAngleDeg(isLatFirst ? second : first);
  if (!isAxisValue(lat, 'lat')) return createFailure('latitude-out-of-range');
  if (!isAxisValue(lon, 'lon')) return createFailure('longitude-out-of-range');
  return { status: 'ok', point: { lat, lon } };
}

/** Reads two leading labels, such as a CSV header or "Lon/Lat:", which give the axis order. */
function readHeader(tokens: Token[]): { firstAxis: Axis; tokenCount: number } | null {
  const secondIndex = tokens[1]?.kind === 'separator' ? 2 : 1;
  const firstAxis = AXES_BY_LABEL.get(tokens[0]?.text ?? '');
  const secondAxis = AXES_BY_LABEL.get(tokens[secondIndex]?.text ?? '');
  if (firstAxis === undefined || secondAxis === undefined || firstAxis === secondAxis) return null;
  return { firstAxis, tokenCount: secondIndex + 1 };
}

/** Parses two angles. `defaultFirstAxis` applies when no label or hemisphere gives their order. */
export function parseAnglePair(tokens: Token[], defaultFirstAxis: Axis): CoordinateParseResult {
  const header = readHeader(tokens);
  const valueTokens = tokens.slice(header?.tokenCount ?? 0);
  if (isSingleAngle(valueTokens)) return createFailure('missing-coordinate');

  const pairs = findPairs(valueTokens);
  if (pairs.length === 0) return createFailure(diagnoseTokens(valueTokens));

  const pair = selectPair(pairs);
  if (pair === undefined) return createFailure('ambiguous-grouping');
  return resolvePair(pair, header?.firstAxis ?? defaultFirstAxis);
}
