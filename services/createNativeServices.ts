import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from './appServices';
import { createConfiguredPlaceProvider } from './createConfiguredPlaceProvider';
import { createExpoLocationService } from './location/expoLocationService';
import { BlankMapCanvas } from './map/BlankMapCanvas';
import { GoogleMapCanvas } from './map/GoogleMapCanvas';
import { hasGoogleMapsKey } from './map/hasGoogleMapsKey';
import { createNetInfoMonitor } from './network/netInfoMonitor';
import { nativeSystemService } from './system/nativeSystemService';

export function createNativeServices(): AppServices {
  return {
    locationService: createExpoLocationService(),
    placeProvider: createConfiguredPlaceProvider(),
    networkMonitor: createNetInfoMonitor(),
    systemService: nativeSystemService,
    storage: AsyncStorage,
    MapCanvas: hasGoogleMapsKey() ? GoogleMapCanvas : BlankMapCanvas,
  };
}
