import { screen } from '@testing-library/react-native';

import { createFakeNetworkMonitor } from '@/dev/network/fakeNetworkMonitor';
import {
  createFakePlaceProvider,
  FAKE_LATENCY_MS,
  type FakeProviderMode,
} from '@/dev/places/fakePlaceProvider';

import { enterText, pressButton } from './interactions';
import { advanceTimersBy, renderApp } from './renderApp';

export const SEARCH_FIELD_LABEL = 'Search places and addresses';
export const SEARCH_DEBOUNCE_MS = 300;

/** Opens the app on Places, with spies on the fake provider. */
export async function renderPlaces(
  mode: FakeProviderMode = 'ok',
  options: Parameters<typeof renderApp>[0] = {},
) {
  const { search, reverse } = createFakePlaceProvider(mode);
  const fakes = {
    placeProvider: { search: jest.fn(search), reverse: jest.fn(reverse) },
    networkMonitor: createFakeNetworkMonitor(),
  };
  return { ...(await renderApp({ initialTab: 'Places', ...fakes, ...options })), ...fakes };
}

export const waitForResponse = () => advanceTimersBy(SEARCH_DEBOUNCE_MS + FAKE_LATENCY_MS);
export const enterQuery = (text: string) => enterText(SEARCH_FIELD_LABEL, text);
export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

/** Enters each of `texts` in turn and waits for its response. */
export async function searchPlaces(...texts: string[]) {
  for (const text of texts) {
    enterQuery(text);
    await waitForResponse();
  }
}

export async function openSearchResult(name: string) {
  await searchPlaces(name);
  await pressButton(new RegExp(`^${name}`));
}
