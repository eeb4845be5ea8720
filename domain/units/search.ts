import { getCategoryUnits, UNITS } from './catalog';
import type { CategoryId, Unit } from './types';
import { normalizeSearchText } from '../text/normalizeSearchText';

/** A key is a term's words joined without spaces, so "fl. oz" and "floz" are equal. */
interface SearchEntry {
  unit: Unit;
  symbolKey: string;
  keys: readonly string[];
  words: readonly string[];
}

interface SearchQuery {
  text: string;
  key: string;
  words: readonly string[];
}

const ALTERNATIVE_WORDS = new Map([
  ['foot', ['feet']],
  ['inch', ['inches']],
  ['square', ['squared']],
  ['cubic', ['cubed']],
  ['uk', ['imperial', 'british']],
]);

/** Ordered from best match to worst. Case decides only between terms such as "MB" and "Mb". */
const MATCHERS: readonly ((entry: SearchEntry, query: SearchQuery) => boolean)[] = [
  (entry, query) => entry.unit.symbol === query.text,
  (entry, query) => entry.unit.aliases.includes(query.text),
  (entry, query) => entry.symbolKey === query.key,
  (entry, query) => entry.keys.includes(query.key),
  (entry, query) => query.words.every((word) => entry.words.includes(word)),
  (entry, query) => entry.keys.some((key) => key.startsWith(query.key)),
  (entry, query) =>
    query.words.every((prefix) => entry.words.some((word) => word.startsWith(prefix))),
  (entry, query) => entry.words.some((word) => word.includes(query.key)),
  (entry, query) => entry.unit.symbol.includes(query.text),
];

const entryCache = new Map<Unit, SearchEntry>();

function splitWords(text: string): string[] {
  // The ordinal indicator is often typed for a degree sign, and would be folded to "o".
  return normalizeSearchText(text.replace(/º/g, ''))
    .replace(/\u03bc/g, 'u')
    .replace(/[.°^]/g, '')
    .replace(/\//g, ' per ')
    .split(/[ ,()·*-]/)
    .filter((word) => word !== '');
}

function createEntry(unit: Unit): SearchEntry {
  const terms = [unit.symbol, unit.name, ...unit.aliases].map(splitWords);
  const words = terms.flat();
  return {
    unit,
    symbolKey: splitWords(unit.symbol).join(''),
    keys: terms.map((termWords) => termWords.join('')),
    words: [...words, ...words.flatMap((word) => ALTERNATIVE_WORDS.get(word) ?? [])],
  };
}

function getEntry(unit: Unit): SearchEntry {
  const entry = entryCache.get(unit) ?? createEntry(unit);
  entryCache.set(unit, entry);
  return entry;
}

function createQuery(text: string): SearchQuery {
  const words = splitWords(text);
  // Punctuation alone has no words. It is matched as typed, since an empty key matches everything.
  return words.length === 0
    ? { text, key: text, words: [text] }
    : { text, key: words.join(''), words };
}

function rankUnits(queryText: string, units: readonly Unit[]): Unit[] {
  const singularText = queryText.replace(/([a-z]{2})s\b/gi, '$1');
  const queries = [queryText, singularText].map(createQuery);
  return units
    .map(getEntry)
    .map((entry, index) => ({
      unit: entry.unit,
      index,
      rank: MATCHERS.findIndex((isMatch) => queries.some((query) => isMatch(entry, query))),
    }))
    .filter(({ rank }) => rank !== -1)
    .sort((left, right) => left.rank - right.rank || left.index - right.index)
    .map(({ unit }) => unit);
}

/** Returns the category's units that match `query`, best first. A blank query matches all. */
export function searchUnits(query: string, categoryId: CategoryId): readonly Unit[] {
  const units = getCategoryUnits(categoryId);
  const queryText = query.trim();
  return queryText === '' ? units : rankUnits(queryText, units);
}

/** Returns the best match for `query` outside the category. */
export function findUnitInOtherCategory(query: string, categoryId: CategoryId): Unit | null {
  const otherUnits = UNITS.filter((unit) => unit.categoryId !== categoryId);
  const queryText = query.trim();
  return queryText === '' ? null : (rankUnits(queryText, otherUnits)[0] ?? null);
}
