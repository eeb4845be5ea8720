import { fireEvent, screen, within } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/storage/memoryStorage';
import { pressButton, restartApp } from '@/test/interactions';
import {
  openSearchResult,
  queryButton,
  renderPlaces,
  SEARCH_FIELD_LABEL,
  searchPlaces,
  waitForResponse,
} from '@/test/places';
import { STORAGE_V1 } from '@/test/storedData';

const getRecentQueries = () =>
  screen
    .queryAllByHintText(/again$/)
    .map((row) => within(row).getAllByText(/\w/)[0].props.children);

test.each([
  ['typing onward', ['Lis', 'Lisb', 'Lisbon'], ['Lisbon']],
  ['deleting backward', ['Lisbon', 'Lisb', 'Lis'], ['Lisbon']],
  ['deleting a typo', ['Lisbonx', 'Lisbon'], ['Lisbon']],
  ['correcting the last word', ['Paris Fra', 'Paris Texas'], ['Paris Texas']],
  ['pasting over the text', ['Lisbon', 'Uluru'], ['Uluru', 'Lisbon']],
  ['clearing the field', ['Paris', '', 'Paris Texas'], ['Paris Texas', 'Paris']],
])('%s (%j) records %j', async (_name, texts, expectedQueries) => {
  await renderPlaces();

  await searchPlaces(...texts, '');

  expect(getRecentQueries()).toEqual(expectedQueries);
});

test.each([
  ['Paris Texas', ['Paris Texas', 'Paris']],
  ['Par', ['Paris']],
])(
  'returning to the field and changing "Paris" to "%s" records %j',
  async (text, expectedQueries) => {
    await renderPlaces();
    await searchPlaces('Paris');

    fireEvent(screen.getByLabelText(SEARCH_FIELD_LABEL), 'focus');
    await searchPlaces(text, '');

    expect(getRecentQueries()).toEqual(expectedQueries);
  },
);

test('typing through an older query keeps its entry and its place', async () => {
  await renderPlaces();
  await searchPlaces('Paris');
  await pressButton(/^Paris, Île-de-France/);
  await pressButton('Back');

  await searchPlaces('', 'Par', 'Paris', 'Paris Texas', '');

  expect(getRecentQueries()).toEqual(['Paris Texas', 'Paris']);
  expect(screen.getByHintText('Opens the place again')).toHaveTextContent(/Île-de-France/);
});

test('shows five entries until "Show all"', async () => {
  await renderPlaces();
  await searchPlaces('Lisbon', 'Paris', 'Uluru', 'Suva', 'Zurich', 'Ushuaia', '');
  expect(getRecentQueries()).toEqual(['Ushuaia', 'Zurich', 'Suva', 'Uluru', 'Paris']);

  await pressButton('Show all');

  expect(getRecentQueries()).toHaveLength(6);
});

test('a favorite and a recent search survive a restart', async () => {
  const { storage } = await renderPlaces();
  await openSearchResult('Uluru');
  await pressButton('Star Uluru');

  await restartApp({ storage, initialTab: 'Places' });

  expect(getRecentQueries()).toEqual(['Uluru']);
  expect(queryButton(/^Uluru.*favorite$/)).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

describe('offline with stored records', () => {
  beforeEach(async () => {
    const { networkMonitor } = await renderPlaces('ok', {
      storage: createMemoryStorage(STORAGE_V1),
    });
    networkMonitor.setOffline(true);
  });

  test('a favorite opens', async () => {
    await pressButton(/^Sydney Opera House/);

    expect(screen.getByText('-33.856800, 151.215300')).toBeOnTheScreen();
  });

  test('an entry without a place searches again', async () => {
    await pressButton(/Ben Nevis/);
    await waitForResponse();

    expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveDisplayValue('Ben Nevis');
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('Clear leaves the favorites', async () => {
    await pressButton('Clear recent searches');

    expect(getRecentQueries()).toEqual([]);
    expect(screen.getAllByRole('button', { name: /favorite$/ })).toHaveLength(2);
  });

  test('Undo restores the entries with their places', async () => {
    await pressButton('Clear recent searches');

    await pressButton('Undo');
    expect(getRecentQueries()).toEqual(['Lisbon', 'Eiffel Tower', 'Ben Nevis']);

    await pressButton(/Lisbon/);
    expect(screen.getByText('38.722300, -9.139300')).toBeOnTheScreen();
  });
});
