import { convertFromDms } from '../dms';
import type { Axis } from '../geoPoint';
import type { CoordinateErrorReason } from './parseResult';
import type { Token } from './tokenize';

interface Hemisphere {
  axis: Axis;
  isNegative: boolean;
}

/** One coordinate as it was written, before its values are validated. */
export interface Angle {
  labelAxis: Axis | undefined;
  hemisphere: Hemisphere | undefined;
  /** The number texts of the degrees and, if present, the minutes and seconds. */
  parts: string[];
  hasMarks: boolean;
}

export const AXES_BY_LABEL = new Map<string, Axis>([
  ['lat', 'lat'],
  ['latitude', 'lat'],
  ['lng', 'lon'],
  ['lon', 'lon'],
  ['long', 'lon'],
  ['longitude', 'lon'],
]);

const HEMISPHERES_BY_NAME: Record<string, Hemisphere> = {
  north: { axis: 'lat', isNegative: false },
  south: { axis: 'lat', isNegative: true },
  east: { axis: 'lon', isNegative: false },
  west: { axis: 'lon', isNegative: true },
};

const HEMISPHERES_BY_WORD = new Map(
  Object.entries(HEMISPHERES_BY_NAME).flatMap(([name, hemisphere]) => [
    [name, hemisphere],
    [name.charAt(0), hemisphere],
  ]),
);

/** The marks that may follow the degrees, the minutes and the seconds. */
const MARKS_BY_PART_INDEX = [
  ['°', ':', 'd', 'deg', 'degree', 'degrees'],
  ["'", ':', 'm', 'min', 'minute', 'minutes'],
  ['"', 'sec', 'second', 'seconds'],
];

/** True for a label, a hemisphere or the name of a mark. */
export function isAngleWord(word: string): boolean {
  return (
    AXES_BY_LABEL.has(word) ||
    HEMISPHERES_BY_WORD.has(word) ||
    MARKS_BY_PART_INDEX.some((marks) => marks.includes(word))
  );
}

/** Removes the first or else the last token if it is a key of `valuesByWord`. */
function extractAffix<Value>(
  tokens: Token[],
  valuesByWord: Map<string, Value>,
): [value: Value | undefined, remainingTokens: Token[]] {
  const prefix = valuesByWord.get(tokens[0]?.text ?? '');
  if (prefix !== undefined) return [prefix, tokens.slice(1)];

  const suffix = valuesByWord.get(tokens.at(-1)?.text ?? '');
  return [suffix, suffix === undefined ? tokens : tokens.slice(0, -1)];
}

/** Only the first part may have a sign, and only the last a fraction. */
function canAppendPart(parts: string[], part: string): boolean {
  const previousPart = parts.at(-1);
  if (previousPart === undefined) return true;
  return (
    parts.length < MARKS_BY_PART_INDEX.length && !previousPart.includes('.') && /^\d/.test(part)
  );
}

function readParts(tokens: Token[]): string[] | null {
  const parts: string[] = [];
  for (const { kind, text } of tokens) {
    if (kind === 'number' && canAppendPart(parts, text)) parts.push(text);
    else if (!MARKS_BY_PART_INDEX[parts.length - 1]?.includes(text)) return null;
  }
  return parts.length === 0 || tokens.at(-1)?.text === ':' ? null : parts;
}

/** Returns null unless `tokens` is exactly one angle, with an optional label and hemisphere. */
export function readAngle(tokens: Token[]): Angle | null {
  const [labelAxis, unlabelledTokens] = extractAffix(tokens, AXES_BY_LABEL);
  const [hemisphere, partTokens] = extractAffix(unlabelledTokens, HEMISPHERES_BY_WORD);
  const parts = readParts(partTokens);
  if (parts === null) return null;
  return { labelAxis, hemisphere, parts, hasMarks: partTokens.length > parts.length };
}

export function getStatedAxis(angle: Angle): Axis | undefined {
  return angle.labelAxis ?? angle.hemisphere?.axis;
}

/** True when leading zeros hide excess digits: "0051" is 0°51′, and "51 004" is 51.004′. */
function hasPackedDigits({ parts }: Angle): boolean {
  return parts.some((part, index) => (index === 0 ? /^[-+]?0\d{3}/ : /^0\d{2}/).test(part));
}

export function findAngleError(angle: Angle): CoordinateErrorReason | null {
  if (hasPackedDigits(angle)) return 'packed-digits';

  const [degreesText = '', minutesText = '0', secondsText = '0'] = angle.parts;
  if (Number(minutesText) >= 60) return 'minutes-out-of-range';
  if (Number(secondsText) >= 60) return 'seconds-out-of-range';

  const { hemisphere } = angle;
  if (hemisphere === undefined) return null;
  if (getStatedAxis(angle) !== hemisphere.axis) return 'label-conflict';
  const hasSignConflict =
    degreesText.startsWith('-') || (degreesText.startsWith('+') && hemisphere.isNegative);
  return hasSignConflict ? 'sign-conflict' : null;
}

export function calculateAngleDeg({ hemisphere, parts }: Angle): number {
  const [degreesText = '', minutesText = '0', secondsText = '0'] = parts;
  return convertFromDms({
    // The sign is read from the text, so that it survives in "-0°00′05″".
    isNegative: hemisphere?.isNegative ?? degreesText.startsWith('-'),
    degrees: Math.abs(Number(degreesText)),
    minutes: Number(minutesText),
    seconds: Number(secondsText),
  });
}
