import { parsePhotonBody } from './parsePhotonBody';
import {
  createErrorResponse,
  createPlacesResponse,
  MAX_RESULT_COUNT,
  type PlaceProvider,
  type PlaceResponse,
} from './placeProvider';

const HTTP_TOO_MANY_REQUESTS = 429;
/** About 0.1 m. A fixed count also keeps a value near zero out of exponent notation. */
const COORDINATE_DECIMAL_COUNT = 6;

/** The adapter for a server that runs Photon (github.com/komoot/photon). */
export function createPhotonProvider(baseUrl: string): PlaceProvider {
  async function fetchPlaces(
    endpoint: 'api' | 'reverse',
    parameters: Record<string, string>,
    signal: AbortSignal,
  ): Promise<PlaceResponse> {
    const url = `${baseUrl.replace(/\/+$/, '')}/${endpoint}?${new URLSearchParams(parameters)}`;
    const response = await fetch(url, { signal });
    if (response.status === HTTP_TOO_MANY_REQUESTS) return createErrorResponse('busy');

    const places = response.ok ? parsePhotonBody(await response.json()) : null;
    return places ? createPlacesResponse(places) : createErrorResponse('unavailable');
  }

  return {
    search: (query, signal) =>
      fetchPlaces('api', { q: query, limit: String(MAX_RESULT_COUNT) }, signal),
    reverse: (lat, lon, signal) =>
      fetchPlaces(
        'reverse',
        { lat: lat.toFixed(COORDINATE_DECIMAL_COUNT), lon: lon.toFixed(COORDINATE_DECIMAL_COUNT) },
        signal,
      ),
  };
}
