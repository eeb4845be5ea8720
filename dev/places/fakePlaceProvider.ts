import { calculateDistanceM, type GeoPoint } from '@/domain/geo';
import type { Place } from '@/domain/places';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';
import {
  createErrorResponse,
  createPlacesResponse,
  MAX_RESULT_COUNT,
  type PlaceProvider,
  type PlaceResponse,
} from '@/services/places/placeProvider';

import { SAMPLE_PLACES } from './samplePlaces';

export const FAKE_PROVIDER_MODES = ['ok', 'slow', 'busy', 'empty', 'unavailable'] as const;

export type FakeProviderMode = (typeof FAKE_PROVIDER_MODES)[number];

export const FAKE_LATENCY_MS = 150;
/** Longer than the request timeout. */
const SLOW_LATENCY_MS = 10_000;
const REVERSE_RADIUS_M = 1_000;

function findMatchingPlaces(query: string): Place[] {
  const words = normalizeSearchText(query).split(/[ ,]+/);
  return SAMPLE_PLACES.filter(({ name, addressLine }) => {
    const placeText = normalizeSearchText(`${name} ${addressLine}`);
    return words.every((word) => placeText.includes(word));
  }).slice(0, MAX_RESULT_COUNT);
}

function findNearbyPlaces(point: GeoPoint): Place[] {
  const getDistanceM = (place: Place): number => calculateDistanceM(point, place);
  return SAMPLE_PLACES.filter((place) => getDistanceM(place) <= REVERSE_RADIUS_M).sort(
    (first, second) => getDistanceM(first) - getDistanceM(second),
  );
}

/** Ignores the abort signal, so that callers are exposed to late responses. */
export function createFakePlaceProvider(mode: FakeProviderMode = 'ok'): PlaceProvider {
  async function sendResponse(places: Place[]): Promise<PlaceResponse> {
    const latencyMs = mode === 'slow' ? SLOW_LATENCY_MS : FAKE_LATENCY_MS;
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    return mode === 'ok' || mode === 'slow'
      ? createPlacesResponse(places)
      : createErrorResponse(mode);
  }

  return {
    search: (query) => sendResponse(findMatchingPlaces(query)),
    reverse: (lat, lon) => sendResponse(findNearbyPlaces({ lat, lon }).slice(0, 1)),
  };
}
