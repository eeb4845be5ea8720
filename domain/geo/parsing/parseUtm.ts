import { convertFromUtm, MAX_UTM_LAT, MIN_UTM_LAT, type UtmPosition } from '../utm';
import { type CoordinateParseResult, createFailure, mergeInterpretations } from './parseResult';
import type { Token } from './tokenize';

type GridPosition = Omit<UtmPosition, 'hemisphere'>;

/** Latitude bands from 80° south. Each spans 8°, except X, which extends to 84° north. */
const BAND_LETTERS = [...'cdefghjklmnpqrstuvwx'];
const BAND_HEIGHT_DEG = 8;
/** About 100 m, so that a rounded northing on the edge of its band is accepted. */
const BAND_TOLERANCE_DEG = 0.001;

const EASTING_LABELS = ['e', 'me', 'east', 'easting', 'x'];
const NORTHING_LABELS = ['n', 'mn', 'north', 'northing', 'y'];

/** An easting and a northing with the same thousands separator: "448,252 5,411,955". */
const GROUPED_DISTANCES_PATTERN = /\b(\d{3})([,. '])(\d{3}\D.*?\b\d)\2(\d{3})\2(\d{3})(?!\d)/;

export function ungroupUtmDigits(text: string): string {
  return text.replace(GROUPED_DISTANCES_PATTERN, '$1$3$4$5');
}

/** Every easting has six integer digits, and no angle does. */
export function isUtmLike(tokens: Token[]): boolean {
  const numbers = tokens.filter(({ kind }) => kind === 'number');
  return numbers.length >= 2 && numbers.some(({ text }) => /^\d{6}/.test(text));
}

/** Reads two distances. The easting is first unless labels state the opposite order. */
function readDistances(tokens: Token[]): Omit<GridPosition, 'zone'> | null {
  const values = tokens.filter(({ kind }) => kind === 'number').map(({ text }) => Number(text));
  const [first, second] = values;
  if (first === undefined || second === undefined || values.length > 2) return null;

  const labels = tokens.filter(({ kind }) => kind !== 'number').map(({ text }) => text);
  if (labels.length === 0 || matchesLabels(labels, [EASTING_LABELS, NORTHING_LABELS])) {
    return { easting: first, northing: second };
  }
  const isNorthingFirst = matchesLabels(labels, [NORTHING_LABELS, EASTING_LABELS]);
  return isNorthingFirst ? { easting: second, northing: first } : null;
}

function matchesLabels(labels: string[], expectedLabels: string[][]): boolean {
  return (
    labels.length === expectedLabels.length &&
    labels.every((label, index) => expectedLabels[index]?.includes(label))
  );
}

function convertInBand(position: GridPosition, letter: string): CoordinateParseResult {
  const bandIndex = BAND_LETTERS.indexOf(letter);
  if (bandIndex === -1) return createFailure('unknown-band');

  const southLat = MIN_UTM_LAT + bandIndex * BAND_HEIGHT_DEG;
  const northLat = letter === 'x' ? MAX_UTM_LAT : southLat + BAND_HEIGHT_DEG;
  const result = convertFromUtm({ ...position, hemisphere: southLat < 0 ? 'S' : 'N' });
  if (result.status === 'invalid') return result;

  const { lat } = result.point;
  const isInBand = lat >= southLat - BAND_TOLERANCE_DEG && lat <= northLat + BAND_TOLERANCE_DEG;
  return isInBand ? result : createFailure('band-mismatch');
}

/** `designator` is the word after the zone: a hemisphere or a latitude band. */
function convertPosition(position: GridPosition, designator: string): CoordinateParseResult {
  switch (designator) {
    // Band N is in the northern hemisphere, so both meanings of "N" give the same point.
    case 'n':
    case 'north':
      return convertFromUtm({ ...position, hemisphere: 'N' });
    case 'south':
      return convertFromUtm({ ...position, hemisphere: 'S' });
    // Band S is in the northern hemisphere too, so the two meanings of "S" give different points.
    case 's':
      return mergeInterpretations([
        convertInBand(position, designator),
        convertPosition(position, 'south'),
      ]);
    default:
      return convertInBand(position, designator);
  }
}

/** Parses a zone and its designator, written before or after the easting and the northing. */
export function parseUtm(allTokens: Token[]): CoordinateParseResult {
  const tokens = allTokens.filter(({ kind }) => kind !== 'separator');
  const zoneIndex = [0, tokens.length - 2].find(
    (index) => /^\d{1,2}$/.test(tokens[index]?.text ?? '') && tokens[index + 1]?.kind === 'word',
  );
  if (zoneIndex === undefined) return createFailure('incomplete-utm');

  const [zoneText = '', designator = ''] = tokens.splice(zoneIndex, 2).map(({ text }) => text);
  const distances = readDistances(tokens.filter(({ text }) => text !== 'm'));
  if (distances === null) return createFailure('incomplete-utm');
  return convertPosition({ zone: Number(zoneText), ...distances }, designator);
}
