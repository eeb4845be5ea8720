import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  getPlaceKey,
  isRecentSearch,
  isSameQuery,
  isStoredPlace,
  MAX_RECENT_SEARCH_COUNT,
  type Place,
  type RecentSearch,
  type StoredPlace,
} from '@/domain/places';
import { isRecord } from '@/domain/validation';

import type { SlicePersistence } from './persistence/persistSlice';
import {
  createEmptyRecordList,
  type RecordList,
  restoreRecordList,
} from './persistence/recordList';

interface PlacesState {
  places: RecordList<StoredPlace>;
  /** Newest first. */
  recentSearches: RecordList<RecentSearch>;
}

/** `id` is used only if the place is not stored yet. */
type PlaceWithId = Place & Pick<StoredPlace, 'id'>;

export interface RecentEntry {
  search: RecentSearch;
  place?: StoredPlace;
}

interface RecordedSearch {
  search: Omit<RecentSearch, 'placeId'>;
  /** The ID of an entry that `search` supersedes. */
  replacedId?: string;
  openedPlace?: PlaceWithId;
}

const initialState: PlacesState = {
  places: createEmptyRecordList(),
  recentSearches: createEmptyRecordList(),
};

function findPlace(state: PlacesState, place: Place): StoredPlace | undefined {
  const key = getPlaceKey(place);
  return state.places.records.find((record) => getPlaceKey(record) === key);
}

function findOrAddPlace(state: PlacesState, place: PlaceWithId): StoredPlace {
  const existingPlace = findPlace(state, place);
  if (existingPlace) return existingPlace;

  const newPlace = { ...place, favorite: false, savedAt: null };
  state.places.records.unshift(newPlace);
  return newPlace;
}

function findSearch(state: PlacesState, query: string): RecentSearch | undefined {
  return state.recentSearches.records.find((record) => isSameQuery(record.query, query));
}

function removeSearch({ recentSearches }: PlacesState, searchId: string): void {
  recentSearches.records = recentSearches.records.filter(({ id }) => id !== searchId);
}

/** Removes the searches over the limit, then each place that is neither starred nor referenced. */
function pruneRecords({ places, recentSearches }: PlacesState): void {
  recentSearches.records.splice(MAX_RECENT_SEARCH_COUNT);
  const referencedIds = new Set(recentSearches.records.map(({ placeId }) => placeId));
  places.records = places.records.filter(({ id, favorite }) => favorite || referencedIds.has(id));
}

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    starPlace(state, { payload }: PayloadAction<{ place: PlaceWithId; savedAt: string }>) {
      const { place, savedAt } = payload;
      Object.assign(findOrAddPlace(state, place), { favorite: true, savedAt });
    },
    unstarPlace(state, { payload }: PayloadAction<Place>) {
      const storedPlace = findPlace(state, payload);
      if (storedPlace) Object.assign(storedPlace, { favorite: false, savedAt: null });
      pruneRecords(state);
    },
    recordSearch(state, { payload }: PayloadAction<RecordedSearch>) {
      const { search, replacedId, openedPlace } = payload;
      if (replacedId) removeSearch(state, replacedId);

      // A repeated query keeps its old ID, so a later `replacedId` of `search.id` cannot remove it.
      const { id, placeId } = findSearch(state, search.query) ?? { id: search.id, placeId: null };
      removeSearch(state, id);
      state.recentSearches.records.unshift({
        ...search,
        id,
        placeId: openedPlace ? findOrAddPlace(state, openedPlace).id : placeId,
      });
      pruneRecords(state);
    },
    clearRecentSearches(state) {
      state.recentSearches.records = [];
      pruneRecords(state);
    },
    /** Appends cleared entries after the searches that were made since. */
    restoreRecentSearches(state, { payload: entries }: PayloadAction<RecentEntry[]>) {
      for (const { search, place } of entries) {
        const placeId = place ? findOrAddPlace(state, place).id : null;
        const newerSearch = findSearch(state, search.query);
        if (newerSearch) newerSearch.placeId ??= placeId;
        else state.recentSearches.records.push({ ...search, placeId });
      }
      pruneRecords(state);
    },
  },
  selectors: {
    selectIsFavoritePlace: (state, place: Place) => findPlace(state, place)?.favorite ?? false,
    /** Most recently starred first. */
    selectFavoritePlaces: createSelector(
      (state: PlacesState) => state.places.records,
      (places) =>
        places
          .filter(({ favorite }) => favorite)
          .sort((first, second) => (second.savedAt ?? '').localeCompare(first.savedAt ?? '')),
    ),
    /** An entry whose `placeId` matches no valid record has no `place`. */
    selectRecentEntries: createSelector(
      (state: PlacesState) => state.recentSearches.records,
      (state: PlacesState) => state.places.records,
      (searches, places): RecentEntry[] =>
        searches.map((search) => ({
          search,
          place: places.find(({ id }) => id === search.placeId),
        })),
    ),
  },
});

export const { starPlace, unstarPlace, recordSearch, clearRecentSearches, restoreRecentSearches } =
  placesSlice.actions;
export const { selectIsFavoritePlace, selectFavoritePlaces, selectRecentEntries } =
  placesSlice.selectors;

/** Both lists share one key, so a search and the place that it refers to are written atomically. */
export const placesPersistence: SlicePersistence<PlacesState> = {
  key: 'places',
  restoreState({ places, recentSearches }) {
    if (!isRecord(places) || !isRecord(recentSearches)) {
      throw new TypeError(
        `Stored places and recentSearches must be objects; got ${typeof places} and ${typeof recentSearches}.`,
      );
    }
    return {
      places: restoreRecordList(places, isStoredPlace),
      recentSearches: restoreRecordList(recentSearches, isRecentSearch),
    };
  },
};
