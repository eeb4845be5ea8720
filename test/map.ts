import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeLocationService } from '@/dev/location/fakeLocationService';
import { createFix, type LocationScenario } from '@/dev/location/locationScenarios';
import type { GeoPoint } from '@/domain/geo';
import type { Fix } from '@/domain/location';

import { getMapCanvasProps } from './mapCanvas';
import { advanceTimersBy, renderApp } from './renderApp';

/** Opens the app on Map, with the location scenario's first update delivered. */
export async function renderMap(
  scenario: LocationScenario = 'precise',
  options: Parameters<typeof renderApp>[0] = {},
) {
  const locationService = createFakeLocationService(scenario);
  const services = await renderApp({ initialTab: 'Map', locationService, ...options });
  await advanceTimersBy(0);

  async function emitFix(overrides?: Partial<Fix>) {
    await act(async () => locationService.emitUpdate(createFix(overrides)));
  }

  return { ...services, locationService, emitFix };
}

export async function dropPin(point: GeoPoint) {
  await act(async () => getMapCanvasProps().onLongPress?.(point));
}

/** Reports the card's height, since Jest has no layout engine. */
export async function measureMapCard(height = 230) {
  await fireEventAsync(screen.getByTestId('map-card-bounds'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 358, height } },
  });
}
