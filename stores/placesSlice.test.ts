import { createMemoryStorage } from '@/dev/storage/memoryStorage';
import { encodeStoredValue } from '@/test/storedData';

import { loadAppStore } from './loadAppStore';
import {
  clearRecentSearches,
  recordSearch,
  restoreRecentSearches,
  selectFavoritePlaces,
  selectRecentEntries,
  starPlace,
  unstarPlace,
} from './placesSlice';
import { selectStorageFault } from './storageStatusSlice';

const TIMESTAMP = '2027-01-09T09:41:07.000Z';
const LISBON = {
  id: 'lisbon',
  providerId: 'node1',
  name: 'Lisbon',
  addressLine: '',
  lat: 38,
  lon: -9,
};

let store;

async function loadStore(storedValues = {}) {
  ({ store } = await loadAppStore(createMemoryStorage(storedValues)));
}

function recordQuery(query, openedPlace?) {
  store.dispatch(
    recordSearch({ search: { id: query, query, searchedAt: TIMESTAMP }, openedPlace }),
  );
}

const getEntries = () => selectRecentEntries(store.getState());
const getStoredPlaces = () => store.getState().places.places.records;

beforeEach(async () => {
  jest.useFakeTimers();
  await loadStore();
});

test('a repeat in another case moves to the top and keeps its place', () => {
  recordQuery('Lisbon', LISBON);
  recordQuery('Paris');

  recordQuery('LISBON');

  expect(getEntries()).toMatchObject([
    { search: { query: 'LISBON' }, place: LISBON },
    { search: { query: 'Paris' } },
  ]);
});

test('the 21st search removes the oldest one and its place', () => {
  recordQuery('Lisbon', LISBON);

  for (let index = 0; index < 20; index++) recordQuery(`Street ${index}`);

  expect(getEntries()).toHaveLength(20);
  expect(getStoredPlaces()).toEqual([]);
});

test.each([
  ['unstarring', [unstarPlace(LISBON)], 1],
  ['clearing', [clearRecentSearches()], 1],
  ['unstarring and clearing', [unstarPlace(LISBON), clearRecentSearches()], 0],
  ['clearing and unstarring', [clearRecentSearches(), unstarPlace(LISBON)], 0],
])('a place is stored only while it is starred or recent: %s', (_name, actions, expectedCount) => {
  recordQuery('Lisbon', LISBON);
  store.dispatch(starPlace({ place: { ...LISBON, id: 'unused' }, savedAt: TIMESTAMP }));

  actions.forEach((action) => store.dispatch(action));

  expect(getStoredPlaces()).toHaveLength(expectedCount);
});

test('restoring cleared searches keeps newer searches and a newer unstar', () => {
  recordQuery('Tokyo');
  recordQuery('Lisbon', LISBON);
  store.dispatch(starPlace({ place: LISBON, savedAt: TIMESTAMP }));
  const clearedEntries = getEntries();
  store.dispatch(clearRecentSearches());
  store.dispatch(unstarPlace(LISBON));
  recordQuery('lisbon');

  store.dispatch(restoreRecentSearches(clearedEntries));

  expect(getEntries()).toMatchObject([
    { search: { query: 'lisbon' }, place: LISBON },
    { search: { query: 'Tokyo' } },
  ]);
  expect(selectFavoritePlaces(store.getState())).toEqual([]);
});

test('a search whose stored place is invalid loads without a place', async () => {
  const search = { id: 'search', query: 'Lisbon', placeId: LISBON.id, searchedAt: TIMESTAMP };
  const places = { records: [{ ...LISBON, lat: 91, favorite: false, savedAt: null }] };

  await loadStore({
    'arcmile:places': encodeStoredValue({ places, recentSearches: { records: [search] } }),
  });

  expect(getEntries()).toEqual([{ search }]);
});

test('a stored value without both lists is reported as unreadable', async () => {
  // redux-persist logs a throwing migration.
  jest.spyOn(console, 'error').mockImplementationOnce(jest.fn());

  await loadStore({ 'arcmile:places': encodeStoredValue({ places: { records: [] } }) });

  expect(selectStorageFault(store.getState())).toBe('unreadable');
});
