import { act, renderAsync } from '@testing-library/react-native';

import { AppProviders } from '@/app/AppProviders';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import type { TabParamList } from '@/app/navigation/routes';
import { createFakeLocationService } from '@/dev/location/fakeLocationService';
import { FakeMapCanvas } from '@/dev/map/FakeMapCanvas';
import { createFakeNetworkMonitor } from '@/dev/network/fakeNetworkMonitor';
import { createFakePlaceProvider } from '@/dev/places/fakePlaceProvider';
import { createMemoryStorage } from '@/dev/storage/memoryStorage';
import type { AppServices } from '@/services/appServices';

interface RenderAppOptions extends Partial<AppServices> {
  initialTab?: keyof TabParamList;
  initialParams?: object;
  wrapper?: React.ComponentType<React.PropsWithChildren>;
}

function createSystemServiceMock() {
  return {
    writeClipboardText: jest.fn().mockResolvedValue(true),
    readClipboardText: jest.fn().mockResolvedValue(''),
    shareText: jest.fn().mockResolvedValue(undefined),
    openAppSettings: jest.fn().mockResolvedValue(undefined),
    openLocationSettings: jest.fn().mockResolvedValue(undefined),
    openWebPage: jest.fn().mockResolvedValue(undefined),
    playLightHaptic: jest.fn().mockResolvedValue(undefined),
  };
}

export function createTestServices(): AppServices {
  return {
    locationService: createFakeLocationService(),
    placeProvider: createFakePlaceProvider(),
    networkMonitor: createFakeNetworkMonitor(),
    systemService: createSystemServiceMock(),
    storage: createMemoryStorage(),
    MapCanvas: FakeMapCanvas,
  };
}

export async function advanceTimersBy(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fakes and returns the services that it uses. */
export async function renderApp({
  initialTab = 'Convert',
  initialParams,
  wrapper,
  ...serviceOverrides
}: RenderAppOptions = {}) {
  const services = { ...createTestServices(), ...serviceOverrides };
  const tabState = { routes: [{ name: initialTab, params: initialParams }] };

  await renderAsync(
    <AppProviders services={services}>
      <RootNavigator initialState={{ routes: [{ name: 'Tabs', state: tabState }] }} />
    </AppProviders>,
    { wrapper },
  );
  await advanceTimersBy(0);
  return services;
}
