import { createMemoryStorage } from '@/dev/storage/memoryStorage';
import {
  decodeStoredValue,
  encodeStoredValue,
  SAVED_CONVERSIONS_KEY,
  STORAGE_V1,
} from '@/test/storedData';

import { setInputText } from './converterSlice';
import { loadAppStore } from './loadAppStore';
import { saveConversion, selectSavedConversions } from './savedConversionsSlice';
import { selectStorageFault } from './storageStatusSlice';

const FIXTURE_CONVERSIONS = decodeStoredValue(STORAGE_V1[SAVED_CONVERSIONS_KEY]).records;
const NEW_CONVERSION = { ...FIXTURE_CONVERSIONS[0], id: 'new', label: 'Marathon', value: '42.195' };

const readSavedFields = (storage) => decodeStoredValue(storage.values.get(SAVED_CONVERSIONS_KEY));

async function saveNewConversion({ store, flushWrites }) {
  store.dispatch(saveConversion(NEW_CONVERSION));
  await flushWrites();
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('the version 1 fixture', () => {
  test('opens with its saved conversions', async () => {
    const { store } = await loadAppStore(createMemoryStorage(STORAGE_V1));

    const labels = selectSavedConversions(store.getState()).map(({ label }) => label);
    expect(labels).toEqual(['Morning run', 'Oven', 'Backup drive']);
  });

  test('covers every stored key, and each is written back unchanged', async () => {
    const storage = createMemoryStorage(STORAGE_V1);
    const { flushWrites } = await loadAppStore(storage);
    storage.values.clear();

    await flushWrites();

    expect(Object.fromEntries(storage.values)).toEqual(STORAGE_V1);
  });
});

test('a keystroke writes only the last state', async () => {
  const storage = createMemoryStorage(STORAGE_V1);
  const { store, flushWrites } = await loadAppStore(storage);
  await flushWrites();
  const setItem = jest.spyOn(storage, 'setItem');

  store.dispatch(setInputText('7'));
  await flushWrites();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['arcmile:lastState']);
});

describe('read faults', () => {
  test.each([
    ['truncated JSON', '{"records":"[{', 'unreadable'],
    ['corrupt JSON in one field', '{"records":"[{","_persist":"{\\"version\\":1}"}', 'unreadable'],
    ['a value without a version', '{"records":"[]"}', 'unreadable'],
    ['a value that makes the migration throw', encodeStoredValue({ records: null }), 'unreadable'],
    ['a newer version', encodeStoredValue({ records: [] }, 2), 'newer-version'],
  ])('%s is reported and left intact', async (_name, rawValue, expectedFault) => {
    // redux-persist logs a throwing migration.
    jest.spyOn(console, 'error').mockImplementation();
    const storage = createMemoryStorage({ [SAVED_CONVERSIONS_KEY]: rawValue });
    const loadedStore = await loadAppStore(storage);

    await saveNewConversion(loadedStore);

    expect(selectStorageFault(loadedStore.store.getState())).toBe(expectedFault);
    expect(storage.values.get(SAVED_CONVERSIONS_KEY)).toBe(rawValue);
  });

  test('a rejected read leaves every key intact', async () => {
    const storage = createMemoryStorage(STORAGE_V1);
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

    await saveNewConversion(await loadAppStore(storage));

    expect(Object.fromEntries(storage.values)).toEqual(STORAGE_V1);
  });

  test('a read that takes a minute leaves every key intact', async () => {
    const storage = createMemoryStorage(STORAGE_V1);
    const getItem = (key) => new Promise((resolve) => setTimeout(resolve, 60_000, STORAGE_V1[key]));

    const loadPromise = loadAppStore({ ...storage, getItem });
    await jest.advanceTimersByTimeAsync(61_000);
    await (await loadPromise).flushWrites();

    expect(Object.fromEntries(storage.values)).toEqual(STORAGE_V1);
  });
});

describe.each([
  ['an unknown unit ID', { ...NEW_CONVERSION, toUnitId: 'length.parsec' }],
  ['units of two categories', { ...NEW_CONVERSION, toUnitId: 'weight.gram' }],
  ['a value that is not a number', { ...NEW_CONVERSION, value: 'five' }],
  ['no fields', null],
])('a saved record with %s', (_name, invalidRecord) => {
  const rawValue = encodeStoredValue({ records: [invalidRecord, ...FIXTURE_CONVERSIONS] });

  test('does not hide the other records', async () => {
    const { store } = await loadAppStore(
      createMemoryStorage({ [SAVED_CONVERSIONS_KEY]: rawValue }),
    );

    expect(selectSavedConversions(store.getState())).toEqual(FIXTURE_CONVERSIONS);
  });

  test('stays in storage', async () => {
    const storage = createMemoryStorage({ [SAVED_CONVERSIONS_KEY]: rawValue });

    await saveNewConversion(await loadAppStore(storage));

    expect(readSavedFields(storage).invalidRecords).toEqual([invalidRecord]);
  });
});

test('a last state with an unknown unit keeps its input and uses the default pair', async () => {
  const rawValue = encodeStoredValue({ fromUnitId: 'length.parsec', inputText: '12' });

  const { store } = await loadAppStore(createMemoryStorage({ 'arcmile:lastState': rawValue }));

  expect(store.getState().converter).toMatchObject({
    fromUnitId: 'volume.us-gallon',
    inputText: '12',
  });
});

test('a failed write is repeated by the next flush', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = createMemoryStorage(STORAGE_V1);
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  const loadedStore = await loadAppStore(storage);
  await saveNewConversion(loadedStore);
  setItem.mockRestore();

  await loadedStore.flushWrites();

  expect(readSavedFields(storage).records).toEqual([NEW_CONVERSION, ...FIXTURE_CONVERSIONS]);
});
