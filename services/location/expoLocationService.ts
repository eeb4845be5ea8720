import * as Location from 'expo-location';

import type { Fix } from '@/domain/location';

import type { LocationPermission, LocationService, WatchListener } from './locationService';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default distance filter suppresses every fix on a stationary phone.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

/** On iOS, an immediate `remove()` can precede the native start, which leaks the watch. */
const LATE_REMOVAL_DELAY_MS = 250;

function convertToPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) {
    const isApproximate =
      response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'precise';
  }
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

/** iOS marks invalid coordinates with a negative accuracy; Android reports a missing one as 0. */
function convertToFix({ coords, timestamp }: Location.LocationObject): Fix | null {
  const { latitude, longitude, accuracy } = coords;
  if (accuracy !== null && accuracy < 0) return null;
  return { lat: latitude, lon: longitude, accuracyM: accuracy || null, timestamp };
}

export function createExpoLocationService(): LocationService {
  // A start waits for the removal of a cancelled predecessor, so native watches never overlap.
  let startQueue = Promise.resolve();

  function watchPosition({ onFix, onError }: WatchListener): () => void {
    let isCancelled = false;
    let subscription: Location.LocationSubscription | undefined;

    function handleLocation(location: Location.LocationObject): void {
      const fix = convertToFix(location);
      if (fix && !isCancelled) onFix(fix);
    }

    function handleError(error: unknown): void {
      if (!isCancelled) onError(error);
    }

    async function startWatch(): Promise<void> {
      if (isCancelled) return;
      const started = await Location.watchPositionAsync(WATCH_OPTIONS, handleLocation, handleError);
      if (isCancelled) {
        await new Promise((resolve) => setTimeout(resolve, LATE_REMOVAL_DELAY_MS));
        started.remove();
      } else {
        subscription = started;
      }
    }

    startQueue = startQueue.then(startWatch).catch(handleError);
    return () => {
      isCancelled = true;
      subscription?.remove();
    };
  }

  return {
    areServicesEnabled: () => Location.hasServicesEnabledAsync(),
    getPermission: () => Location.getForegroundPermissionsAsync().then(convertToPermission),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertToPermission),
    watchPosition,
  };
}
