import { normalizeNumericText } from '../../text/normalizeNumericText';
import type { Axis } from '../geoPoint';
import { parseAnglePair } from './parseAnglePair';
import { type CoordinateParseResult, createFailure, mergeInterpretations } from './parseResult';
import { tokenizeText } from './tokenize';

/** Returns the texts in one part of `link` that may be coordinate pairs. */
type PairExtractor = (link: string) => string[];

const LINK_PATTERN = /\bgeo:|^@-?\d|[a-z]:\/\/|[a-z]\.[a-z]{2,}[/?]/i;
const LAT_FIRST_LINK_PATTERN =
  /\bgeo:|^@|\b(?:google|apple|openstreetmap|osm|bing|waze)\.[a-z.]+[/?]/;
const LON_FIRST_LINK_PATTERN = /\byandex\.[a-z.]+[/?]/;
/** Absent from numeric names and addresses, such as "24/7" and "50 E 20 N". */
const PAIR_SYNTAX_PATTERN = /[,.°~]/;

function findCaptures(link: string, pattern: RegExp): string[] {
  return [...link.matchAll(pattern)].map((match) => match.slice(1).join(', '));
}

/** `names` is a regular expression alternation, such as "q|query". */
function findParameters(link: string, names: string): string[] {
  return findCaptures(link, new RegExp(`[?&#](?:${names})=([^&#]*)`, 'g'));
}

function findAxisParameters(link: string, latNames: string, lonNames: string): string[] {
  const [latText] = findParameters(link, latNames);
  const [lonText] = findParameters(link, lonNames);
  return latText && lonText ? [`lat ${latText}, lon ${lonText}`] : [];
}

function findPathSegments(link: string): string[] {
  return findCaptures(link, /\/(?:place|search|dir)\/([^?#@]*)/g).flatMap((path) =>
    path.split('/'),
  );
}

function findGeoUriPath(link: string): string[] {
  // Android writes "geo:0,0?q=…" when the position is in the query or unknown.
  const isPlaceholder = /geo:[0.]+,[0.]+\?(?:.*&)?q=/.test(link);
  const hasOtherDatum = /;crs=(?!wgs84)/.test(link);
  if (isPlaceholder || hasOtherDatum) return [];
  // An optional third value is the altitude.
  return findCaptures(link, /geo:([^,]+),([^,;?]+)(?:,[^,;?]*)?(?:[;?]|$)/g);
}

function findViewport(link: string, pattern: RegExp): string[] {
  // The viewport center of a route is none of its stops.
  return /\/dir(?:ections)?[/?]/.test(link) ? [] : findCaptures(link, pattern);
}

/** In order of precedence: a marked place comes before the center of the viewport. */
const PAIR_EXTRACTORS: PairExtractor[] = [
  (link) => findCaptures(link, /!3d(-?[\d.]+)!4d(-?[\d.]+)/g),
  (link) => findAxisParameters(link, 'mlat', 'mlon'),
  (link) => findParameters(link, 'q|query|coordinate|destination|daddr|pt'),
  (link) => findCaptures(link, /whatshere\[point\]=([^&#]*)/g),
  (link) => findCaptures(link, /sp=point\.(-?[\d.]+)_(-?[\d.]+)/g),
  (link) => findParameters(link, 'route').flatMap((route) => route.split(';')),
  findPathSegments,
  findGeoUriPath,
  (link) => findAxisParameters(link, 'lat|latitude', 'lon|lng|longitude'),
  (link) => findParameters(link, 'll|center|cp'),
  (link) => findViewport(link, /@(-?[\d.]+),(-?[\d.]+)/g),
  (link) => findViewport(link, /[#&]map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/g),
];

/** Returns null when `link` has a malformed percent escape. */
function decodeLink(link: string): string | null {
  try {
    return decodeURIComponent(link.replace(/\+/g, ' ').replace(/&amp;/g, '&'));
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

/** The axes that can come first in a pair of `link`: both, if its service is unknown. */
function getFirstAxes(link: string): Axis[] {
  if (LON_FIRST_LINK_PATTERN.test(link)) return ['lon'];
  return LAT_FIRST_LINK_PATTERN.test(link) ? ['lat'] : ['lat', 'lon'];
}

function parsePairText(pairText: string, firstAxis: Axis): CoordinateParseResult {
  const unlabelledText = pairText.replace(/(\d) ?\(.*/, '$1');
  // In a link, a lone comma always separates the two coordinates.
  const separatedText = unlabelledText.replace(/^([^,]*),([^,]*)$/, '$1, $2');
  return parseAnglePair(tokenizeText(separatedText), firstAxis);
}

/** False for the result of parsing a place name or an address. */
function isCoordinateResult(result: CoordinateParseResult): boolean {
  return result.status !== 'invalid' || result.reason.endsWith('out-of-range');
}

/** Returns the first URL or geo URI in `normalizedText`. */
export function findLink(normalizedText: string): string | undefined {
  if (/^geo:/i.test(normalizedText)) return normalizedText;
  // An unescaped space in "?q=48.85, 2.29" does not end the link.
  const words = normalizedText.replace(/(\d), (?=-?\d)/g, '$1,').split(' ');
  return words.find((word) => LINK_PATTERN.test(word));
}

export function parseLink(encodedLink: string): CoordinateParseResult {
  const decodedLink = decodeLink(encodedLink);
  if (decodedLink === null) return createFailure('malformed-link');

  const link = normalizeNumericText(decodedLink).toLowerCase();
  const firstAxes = getFirstAxes(link);
  for (const extractPairs of PAIR_EXTRACTORS) {
    const results = extractPairs(link)
      .filter((pairText) => PAIR_SYNTAX_PATTERN.test(pairText))
      .flatMap((pairText) => firstAxes.map((firstAxis) => parsePairText(pairText, firstAxis)))
      .filter(isCoordinateResult);
    if (results.length > 0) return mergeInterpretations(results);
  }
  return createFailure('link-without-coordinates');
}
