import type { Fix } from '@/domain/location';
import type {
  LocationPermission,
  LocationService,
  WatchListener,
} from '@/services/location/locationService';

import { getScenarioConfig, type LocationScenario } from './locationScenarios';

const UPDATE_INTERVAL_MS = 1000;

interface FakeLocationService extends LocationService {
  /** The system settings. A test assigns to them as a user would change them. */
  settings: { areServicesEnabled: boolean; permission: LocationPermission };
  emitUpdate(update: Fix | Error): void;
  getWatchCount(): number;
}

function notifyListener(listener: WatchListener, update: Fix | Error | null): void {
  if (update instanceof Error) listener.onError(update);
  else if (update) listener.onFix(update);
}

export function createFakeLocationService(
  scenario: LocationScenario = 'precise',
): FakeLocationService {
  const { areServicesEnabled, promptAnswers, createUpdate } = getScenarioConfig(scenario);
  const settings: FakeLocationService['settings'] = {
    areServicesEnabled,
    permission: 'undetermined',
  };
  const remainingAnswers = [...promptAnswers];
  const listeners = new Set<WatchListener>();
  let startedWatchCount = 0;

  function watchPosition(listener: WatchListener): () => void {
    const watchIndex = startedWatchCount++;
    let timeoutId = setTimeout(() => reportUpdate(0), 0);

    function reportUpdate(elapsedSeconds: number): void {
      timeoutId = setTimeout(() => reportUpdate(elapsedSeconds + 1), UPDATE_INTERVAL_MS);
      notifyListener(listener, createUpdate(elapsedSeconds, watchIndex));
    }

    listeners.add(listener);
    return () => {
      clearTimeout(timeoutId);
      listeners.delete(listener);
    };
  }

  return {
    settings,
    areServicesEnabled: async () => settings.areServicesEnabled,
    getPermission: async () => settings.permission,
    requestPermission: async () => {
      settings.permission = remainingAnswers.shift() ?? settings.permission;
      return settings.permission;
    },
    watchPosition,
    emitUpdate: (update) => listeners.forEach((listener) => notifyListener(listener, update)),
    getWatchCount: () => listeners.size,
  };
}
