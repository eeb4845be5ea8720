import type { Place } from '@/domain/places';

export const MAX_RESULT_COUNT = 15;

export type PlaceErrorReason = 'offline' | 'timeout' | 'busy' | 'empty' | 'unavailable';

export type PlaceResponse =
  | { status: 'ok'; places: [Place, ...Place[]] }
  | { status: 'error'; reason: PlaceErrorReason; cause?: unknown };

/** A geocoder. Call it through `sendPlaceRequest`, which maps a rejection to `unavailable`. */
export interface PlaceProvider {
  search: (query: string, signal: AbortSignal) => Promise<PlaceResponse>;
  /** The nearest place comes first. */
  reverse: (lat: number, lon: number, signal: AbortSignal) => Promise<PlaceResponse>;
}

export function createErrorResponse(reason: PlaceErrorReason): PlaceResponse {
  return { status: 'error', reason };
}

export function createPlacesResponse([firstPlace, ...otherPlaces]: Place[]): PlaceResponse {
  if (firstPlace === undefined) return createErrorResponse('empty');
  return { status: 'ok', places: [firstPlace, ...otherPlaces] };
}
