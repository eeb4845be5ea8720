import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/storage/memoryStorage';
import { pressButton } from '@/test/interactions';
import { getMapCanvasProps } from '@/test/mapCanvas';
import {
  openSearchResult,
  queryButton,
  renderPlaces,
  searchPlaces,
  waitForResponse,
} from '@/test/places';
import { getPointTexts } from '@/test/points';
import { STORAGE_V1 } from '@/test/storedData';

test('shows the address, the coordinates, the map and the data credit', async () => {
  await renderPlaces();

  await openSearchResult('Eiffel Tower');

  expect(screen.getByText('5 Avenue Anatole France\n75007 Paris, France')).toBeOnTheScreen();
  expect(screen.getByText('48°51′30.24″N 2°17′40.20″E')).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  expect(getMapCanvasProps().pins.points).toEqual([{ lat: 48.8584, lon: 2.2945 }]);
});

test('copies the name and the address', async () => {
  const { systemService } = await renderPlaces();
  await openSearchResult('Suva');

  await pressButton('Copy name and address');

  expect(systemService.writeClipboardText).toHaveBeenCalledWith('Suva\nCentral Division, Fiji');
});

test('stars only one of two addresses that share a provider ID', async () => {
  await renderPlaces();
  await openSearchResult('Rua Augusta 24');
  await pressButton('Star Rua Augusta 24');
  await pressButton('Back');

  await searchPlaces('Rua Augusta');

  expect(queryButton(/^Rua Augusta 24.*favorite$/)).toBeOnTheScreen();
  expect(queryButton(/^Rua Augusta 26.*Portugal$/)).toBeOnTheScreen();
});

test('stays open after unstarring, and can star the place again', async () => {
  await renderPlaces('ok', { storage: createMemoryStorage(STORAGE_V1) });
  await pressButton(/^Sydney Opera House/);

  await pressButton('Unstar Sydney Opera House');
  await pressButton('Star Sydney Opera House');
  await pressButton('Back');

  expect(screen.getAllByRole('button', { name: /favorite$/ })[0]).toHaveTextContent(/Sydney/);
});

test('two places become the named points A and B', async () => {
  await renderPlaces();
  await openSearchResult('Suva');
  await pressButton('Use as point B');
  await pressButton('Back');
  await pressButton('Back');
  await openSearchResult('Uluru');

  await pressButton('Use as point A');

  expect(getPointTexts('A')).toEqual(['-25.3444', '131.0369']);
  expect(getPointTexts('B')).toEqual(['-18.1416', '178.4419']);
  expect(screen.getAllByText(/^(Uluru|Suva)$/)).toHaveLength(2);
});

test('"Show on map" opens a named pin without an address lookup', async () => {
  const { placeProvider } = await renderPlaces();
  await openSearchResult('Uluru');

  await pressButton('Show on map');
  await waitForResponse();

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Uluru' })).toBeOnTheScreen();
  expect(placeProvider.reverse).not.toHaveBeenCalled();
});

test('the pin of a favorite shows its stored address and the data credit offline', async () => {
  const { networkMonitor } = await renderPlaces('ok', { storage: createMemoryStorage(STORAGE_V1) });
  networkMonitor.setOffline(true);
  await pressButton(/^Sydney Opera House/);

  await pressButton('Show on map');

  expect(queryButton(/Australia/)).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  expect(queryButton('Look up address')).toBeNull();
});

test('the pin of pasted coordinates offers a lookup and has no data credit', async () => {
  await renderPlaces();
  await openSearchResult('48.858400, 2.294500');

  await pressButton('Show on map');

  expect(queryButton('Look up address')).toBeOnTheScreen();
  expect(screen.queryByText(/OpenStreetMap/)).toBeNull();
});
