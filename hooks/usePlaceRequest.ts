import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Place } from '@/domain/places';
import type { PlaceErrorReason, PlaceResponse } from '@/services/places/placeProvider';
import { type PlaceRequest, sendPlaceRequest } from '@/services/places/sendPlaceRequest';

const DEBOUNCE_MS: Record<PlaceRequest['kind'], number> = { search: 300, reverse: 0 };

export interface PlaceFailure {
  status: 'error';
  reason: PlaceErrorReason;
  /** Null if repeating the request would give the same response. */
  retryRequest: (() => void) | null;
}

export type PlaceRequestState<Request = PlaceRequest> =
  | { status: 'unconfigured' }
  | { status: 'idle' }
  | { status: 'loading' }
  | { status: 'ok'; places: [Place, ...Place[]]; request: Request }
  | PlaceFailure;

/**
 * Sends `request`, which must be memoized, and cancels it when it changes. Null sends nothing.
 * While a search is pending, the state keeps the places and the `request` of the previous one.
 */
export function usePlaceRequest<Request extends PlaceRequest>(
  request: Request | null,
): PlaceRequestState<Request> {
  const { placeProvider, networkMonitor } = useServices();
  const [result, setResult] = useState<{ request: Request; response: PlaceResponse } | null>(null);
  const isPending = request !== null && result?.request !== request;
  if (request === null && result !== null) setResult(null);

  useEffect(() => {
    if (!isPending || placeProvider === null) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(async () => {
      const response = await sendPlaceRequest({ placeProvider, networkMonitor }, request, signal);
      if (!signal.aborted) setResult({ request, response });
    }, DEBOUNCE_MS[request.kind]);

    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isPending, request, placeProvider, networkMonitor]);

  if (placeProvider === null) return { status: 'unconfigured' };
  if (request === null) return { status: 'idle' };
  if (result === null) return { status: 'loading' };

  const { response } = result;
  const canKeepPlaces = request.kind === 'search' && response.status === 'ok';
  if (isPending && !canKeepPlaces) return { status: 'loading' };
  if (response.status === 'ok') return { ...response, request: result.request };
  return { ...response, retryRequest: response.reason === 'empty' ? null : () => setResult(null) };
}
