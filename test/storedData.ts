import storageFixture from './fixtures/storage-v1.json';

/** Every key of format version 1, as a release wrote it. Add to it; never change existing values. */
export const STORAGE_V1: Record<string, string> = storageFixture;
export const SAVED_CONVERSIONS_KEY = 'arcmile:savedConversions';

function mapValues(object: object, mapValue: (value: never) => unknown) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

/** Encodes `fields` as redux-persist does: a JSON object whose values are JSON strings. */
export function encodeStoredValue(fields: object, version = 1) {
  const _persist = { version, rehydrated: true };
  return JSON.stringify(mapValues({ ...fields, _persist }, JSON.stringify));
}

export function decodeStoredValue(rawValue: string) {
  return mapValues(JSON.parse(rawValue), JSON.parse);
}
