import { createPhotonProvider } from './places/photonProvider';
import type { PlaceProvider } from './places/placeProvider';

/** Returns null if the build has no `EXPO_PUBLIC_PLACE_API_URL`. */
export function createConfiguredPlaceProvider(): PlaceProvider | null {
  const baseUrl = process.env.EXPO_PUBLIC_PLACE_API_URL?.trim();
  return baseUrl ? createPhotonProvider(baseUrl) : null;
}
