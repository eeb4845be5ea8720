import { screen } from '@testing-library/react-native';

import { createFakePlaceProvider } from '@/dev/places/fakePlaceProvider';
import { pressButton } from '@/test/interactions';
import {
  enterQuery,
  queryButton,
  renderPlaces,
  SEARCH_DEBOUNCE_MS,
  searchPlaces,
  waitForResponse,
} from '@/test/places';
import { advanceTimersBy } from '@/test/renderApp';

const LISBON_ROW = 'Lisbon, Lisbon, Portugal';

test('an offline search succeeds on Retry and enters Recent searches', async () => {
  const { networkMonitor, placeProvider } = await renderPlaces();
  networkMonitor.setOffline(true);
  await searchPlaces('Lisbon');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(placeProvider.search).not.toHaveBeenCalled();

  networkMonitor.setOffline(false);
  await pressButton('Retry');
  await waitForResponse();
  expect(queryButton(LISBON_ROW)).toBeOnTheScreen();

  await pressButton('Clear search');
  expect(screen.getByHintText('Searches again')).toHaveTextContent(/Lisbon/);
});

test('sends one request 300 ms after the last keystroke', async () => {
  const { placeProvider } = await renderPlaces();
  for (const text of ['Lis', 'Lisb']) {
    enterQuery(text);
    await advanceTimersBy(299);
  }
  expect(placeProvider.search).not.toHaveBeenCalled();

  await advanceTimersBy(1);

  expect(placeProvider.search.mock.calls).toEqual([['Lisb', expect.anything()]]);
});

test('two characters show a hint and are sent only on request', async () => {
  const { placeProvider } = await renderPlaces();
  await searchPlaces('東京');
  expect(placeProvider.search).not.toHaveBeenCalled();

  await pressButton(/Suggestions start at 3 characters/);
  await waitForResponse();

  expect(queryButton(/^東京タワー/)).toBeOnTheScreen();
});

test('shows skeleton rows on the first load after the field was cleared', async () => {
  await renderPlaces();
  await searchPlaces('Lisbon', '');

  enterQuery('Paris');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('keeps the old results until the new ones arrive', async () => {
  await renderPlaces();
  await searchPlaces('Lisbon');

  enterQuery('SAO paulo');
  await advanceTimersBy(SEARCH_DEBOUNCE_MS);
  expect(queryButton(LISBON_ROW)).toBeOnTheScreen();

  await waitForResponse();
  expect(queryButton(LISBON_ROW)).toBeNull();
  expect(queryButton(/^São Paulo/)).toBeOnTheScreen();
});

test('cancels an older query and ignores its late response', async () => {
  const { placeProvider } = await renderPlaces();
  placeProvider.search.mockImplementationOnce(async (query, signal) => {
    await new Promise((resolve) => setTimeout(resolve, 5_000));
    return createFakePlaceProvider().search(query, signal);
  });

  await searchPlaces('Lisbon', 'Uluru');
  await advanceTimersBy(5_000);

  expect(placeProvider.search.mock.calls[0][1].aborted).toBe(true);
  expect(queryButton(/^Uluru/)).toBeOnTheScreen();
});

test('times out after 8 s and offers Retry', async () => {
  await renderPlaces('slow');
  enterQuery('Lisbon');
  await advanceTimersBy(SEARCH_DEBOUNCE_MS + 7_999);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await advanceTimersBy(1);

  expect(screen.getByText('Search timed out')).toBeOnTheScreen();
  expect(queryButton('Retry')).toBeOnTheScreen();
});

test.each([
  ['busy', 'Search busy, try again shortly', 'Retry'],
  ['unavailable', 'Search is unavailable', 'Retry'],
  ['empty', 'No places found', 'New search'],
] as const)(
  'the %s response shows "%s" with %s and is not recorded',
  async (mode, title, action) => {
    await renderPlaces(mode);

    await searchPlaces('Lisbon');
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(queryButton(action)).toBeOnTheScreen();

    await pressButton('Clear search');
    expect(screen.getByText('Find any place')).toBeOnTheScreen();
  },
);

test('a build without a provider says so even offline, without Retry', async () => {
  const { networkMonitor } = await renderPlaces('ok', { placeProvider: null });
  networkMonitor.setOffline(true);

  await searchPlaces('Lisbon');

  expect(screen.getByText("Place search isn't set up")).toBeOnTheScreen();
  expect(queryButton('Retry')).toBeNull();
});

test('pasted coordinates open without a request or a data credit', async () => {
  const { placeProvider } = await renderPlaces();
  await searchPlaces('48°51′30.24″N 2°17′40.20″E');

  await pressButton('48.858400, 2.294500');

  expect(queryButton('Use as point A')).toBeOnTheScreen();
  expect(screen.queryByText(/OpenStreetMap/)).toBeNull();
  expect(placeProvider.search).not.toHaveBeenCalled();
});

test('invalid coordinates show the cause and are not sent', async () => {
  const { placeProvider } = await renderPlaces();

  await searchPlaces('91.5, 2.5');

  expect(screen.getByText(/latitude must be from -90 to 90/)).toBeOnTheScreen();
  expect(placeProvider.search).not.toHaveBeenCalled();
});

test('each reading of ambiguous coordinates shows its hemispheres', async () => {
  await renderPlaces();

  await searchPlaces('[-9.5, 38.5]');

  expect(screen.getByText('9°30′00.00″S 38°30′00.00″E')).toBeOnTheScreen();
  expect(screen.getByText('38°30′00.00″N 9°30′00.00″W')).toBeOnTheScreen();
});
