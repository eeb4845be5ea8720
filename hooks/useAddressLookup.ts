import { useMemo } from 'react';

import type { GeoPoint } from '@/domain/geo';

import { type PlaceRequestState, usePlaceRequest } from './usePlaceRequest';

/** Looks up the address nearest to `point`, again for each new `point` object. Null sends nothing. */
export function useAddressLookup(point: GeoPoint | null): PlaceRequestState {
  return usePlaceRequest(useMemo(() => point && ({ kind: 'reverse', point } as const), [point]));
}
