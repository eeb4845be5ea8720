import { MIN_QUERY_LENGTH } from './parseSearchInput';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { hasStringFields } from '../validation';

export const MAX_RECENT_SEARCH_COUNT = 20;

export interface RecentSearch {
  id: string;
  query: string;
  /** The `StoredPlace` that was last opened from the results of `query`. */
  placeId: string | null;
  searchedAt: string;
}

export function isRecentSearch(value: unknown): value is RecentSearch {
  return (
    hasStringFields(value, ['id', 'query', 'searchedAt']) &&
    (value.placeId === null || typeof value.placeId === 'string')
  );
}

export function isSameQuery(firstQuery: string, secondQuery: string): boolean {
  return normalizeSearchText(firstQuery) === normalizeSearchText(secondQuery);
}

export function hasQueryPrefix(query: string, prefix: string): boolean {
  return normalizeSearchText(query).startsWith(normalizeSearchText(prefix));
}

/** True if `query` extends or corrects `previousQuery`, and false if it replaces the whole text. */
export function isQueryEdit(previousQuery: string, query: string): boolean {
  return hasQueryPrefix(query, previousQuery.slice(0, MIN_QUERY_LENGTH));
}
