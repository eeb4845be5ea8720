import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';
import { queryButton, renderPlaces, waitForResponse } from '@/test/places';
import { enterPoint } from '@/test/points';

async function pressAndWait(buttonName: string) {
  await pressButton(buttonName);
  await waitForResponse();
}

/** Enters a point 0.001° of latitude, or 111 m, north of the Eiffel Tower. */
async function renderWithPoint(options = {}) {
  const services = await renderPlaces('ok', { initialTab: 'Coordinates', ...options });
  enterPoint('48.8594', '2.2945');
  return services;
}

test('the Reverse tile looks up its point', async () => {
  await renderWithPoint();

  await pressAndWait('Reverse');

  expect(queryButton(/^Eiffel Tower/)).toBeOnTheScreen();
  expect(screen.getByText('111 m away')).toBeOnTheScreen();
});

test('"Use my location" sends nothing until "Look up address"', async () => {
  const { placeProvider } = await renderPlaces('ok', { initialTab: 'Coordinates' });
  await pressButton('Reverse');

  await pressAndWait('Use my location for point A');
  expect(placeProvider.reverse).not.toHaveBeenCalled();

  await pressAndWait('Look up address');
  expect(placeProvider.reverse.mock.calls).toEqual([[48.8584, 2.2945, expect.anything()]]);
});

test('editing the point removes the address and sends nothing', async () => {
  const { placeProvider } = await renderWithPoint();
  await pressAndWait('Reverse');

  enterPoint('48.859', '2.2945', 'A');
  expect(queryButton(/^Eiffel Tower/)).toBeNull();

  enterPoint('48.8594', '2.2945', 'A');
  await waitForResponse();
  expect(placeProvider.reverse).toHaveBeenCalledTimes(1);
});

test('a point in the ocean has no address', async () => {
  await renderWithPoint();
  enterPoint('0', '-30');

  await pressAndWait('Reverse');

  expect(screen.getByText('No address found here')).toBeOnTheScreen();
});

test('an offline lookup succeeds on Retry', async () => {
  const { networkMonitor } = await renderWithPoint();
  networkMonitor.setOffline(true);
  await pressAndWait('Reverse');
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  networkMonitor.setOffline(false);
  await pressAndWait('Retry');

  expect(queryButton(/^Eiffel Tower/)).toBeOnTheScreen();
});

test('a build without a provider says so', async () => {
  await renderWithPoint({ placeProvider: null });

  await pressAndWait('Reverse');

  expect(screen.getByText("Place search isn't set up")).toBeOnTheScreen();
});

test('"Show on map" passes the address to the pin without another request', async () => {
  const { placeProvider } = await renderWithPoint();
  await pressAndWait('Reverse');

  await pressAndWait('Show on map');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  expect(screen.getByText(/5 Avenue Anatole France/)).toBeOnTheScreen();
  expect(placeProvider.reverse).toHaveBeenCalledTimes(1);
});

test('using the address as a point returns to the same Geo Tools screen', async () => {
  await renderWithPoint();
  await pressAndWait('Reverse');
  await pressButton(/^Eiffel Tower/);

  await pressButton('Use as point A');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Coordinates' })).toBeOnTheScreen();
});
