import { useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '@/test/interactions';
import { renderMap } from '@/test/map';

import { useShowOnMap } from './useShowOnMap';

const POINT = { lat: 38.7223, lon: -9.1393 };

/** Calls the hook inside the app's navigators, from a component that replaces the map canvas. */
async function renderShowOnMap() {
  const reportHooks = jest.fn();
  function HookConsumer() {
    reportHooks(useShowOnMap(), useNavigation());
    return null;
  }
  await renderMap('precise', { MapCanvas: HookConsumer });
  await pressTab('Convert');
  const [showOnMap, navigation] = reportHooks.mock.lastCall;
  return {
    navigation,
    showPoint: () => act(async () => showOnMap({ point: POINT, label: 'Lisbon' })),
  };
}

test('shows the same point again after its pin was closed, but not on a tab press', async () => {
  const { showPoint } = await renderShowOnMap();
  await showPoint();
  await pressButton('Remove pin');
  await pressTab('Convert');
  await pressTab('Map');
  expect(screen.queryByText('Lisbon')).toBeNull();

  await showPoint();

  expect(screen.getByText('Lisbon')).toBeOnTheScreen();
});

test('pops the screens above the tabs', async () => {
  const { navigation, showPoint } = await renderShowOnMap();
  await pressButton(/^Convert to /);

  await showPoint();

  expect(navigation.getParent().getState().routes).toMatchObject([{ name: 'Tabs' }]);
  expect(screen.getByText('Lisbon')).toBeOnTheScreen();
});
