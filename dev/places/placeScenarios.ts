import { createConfiguredPlaceProvider } from '@/services/createConfiguredPlaceProvider';
import type { PlaceProvider } from '@/services/places/placeProvider';

import { createFakePlaceProvider, FAKE_PROVIDER_MODES } from './fakePlaceProvider';

export const PLACE_SCENARIOS = [...FAKE_PROVIDER_MODES, 'unconfigured'] as const;

/** The `ok` scenario uses the configured server if there is one. */
export function createScenarioProvider(
  scenario: (typeof PLACE_SCENARIOS)[number],
): PlaceProvider | null {
  if (scenario === 'unconfigured') return null;
  if (scenario === 'ok') return createConfiguredPlaceProvider() ?? createFakePlaceProvider();
  return createFakePlaceProvider(scenario);
}
