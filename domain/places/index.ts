export { describeAddress } from './describeAddress';
export { MIN_QUERY_LENGTH, parseSearchInput, type SearchInput } from './parseSearchInput';
export {
  getAddressLines,
  getPlaceKey,
  isProviderPlace,
  isStoredPlace,
  type Place,
  type StoredPlace,
} from './place';
export {
  hasQueryPrefix,
  isQueryEdit,
  isRecentSearch,
  isSameQuery,
  MAX_RECENT_SEARCH_COUNT,
  type RecentSearch,
} from './recentSearch';
