import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';
import { dropPin } from '@/test/map';
import { queryButton, renderPlaces, waitForResponse } from '@/test/places';
import { advanceTimersBy } from '@/test/renderApp';

const NEAR_EIFFEL_TOWER = { lat: 48.8594, lon: 2.2945 };
const ATLANTIC_OCEAN = { lat: 0, lon: -30 };

test("a dropped pin's address opens Place Detail", async () => {
  await renderPlaces('ok', { initialTab: 'Map' });
  await dropPin(NEAR_EIFFEL_TOWER);
  await waitForResponse();
  expect(screen.getByText('111 m from the pin')).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();

  await pressButton(/Eiffel Tower/);

  expect(queryButton('Star Eiffel Tower')).toBeOnTheScreen();
});

test.each([
  ['pending', 100],
  ['visible', 200],
])("a new pin never shows the previous pin's %s address", async (_name, delayMs) => {
  await renderPlaces('ok', { initialTab: 'Map' });
  await dropPin(NEAR_EIFFEL_TOWER);
  await advanceTimersBy(delayMs);

  await dropPin(ATLANTIC_OCEAN);
  await advanceTimersBy(100);
  expect(screen.getByText('Looking up the address…')).toBeOnTheScreen();

  await waitForResponse();
  expect(screen.getByText('No address found here')).toBeOnTheScreen();
});

test('a failed lookup succeeds on Retry', async () => {
  const { placeProvider } = await renderPlaces('ok', { initialTab: 'Map' });
  placeProvider.reverse.mockRejectedValueOnce(new Error('Connection reset'));
  await dropPin(NEAR_EIFFEL_TOWER);
  await waitForResponse();

  await pressButton('Retry');
  await waitForResponse();

  expect(queryButton(/Eiffel Tower/)).toBeOnTheScreen();
});

test('the pin sheet has no address row in a build without a provider', async () => {
  await renderPlaces('ok', { initialTab: 'Map', placeProvider: null });

  await dropPin(NEAR_EIFFEL_TOWER);

  expect(screen.queryByText(/address|set up/)).toBeNull();
});

test("showing the user's position on the map sends it only on request", async () => {
  const { placeProvider } = await renderPlaces('ok', { initialTab: 'Coordinates' });
  await pressButton('Use my location');
  await waitForResponse();
  await pressButton('Show on map');
  await waitForResponse();
  expect(placeProvider.reverse).not.toHaveBeenCalled();

  await pressButton('Look up address');
  await waitForResponse();

  expect(queryButton(/Eiffel Tower/)).toBeOnTheScreen();
});
