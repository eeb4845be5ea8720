import { isRunningInExpoGo } from 'expo';

import type { AppServices } from '@/services/appServices';
import { createNativeServices } from '@/services/createNativeServices';
import { hasGoogleMapsKey } from '@/services/map/hasGoogleMapsKey';

import { PreviewMapCanvas } from './map/PreviewMapCanvas';
import { createFakePlaceProvider } from './places/fakePlaceProvider';

/** The production services, with a fake in place of each one that is not configured. */
export function createPhoneServices(): AppServices {
  const services = createNativeServices();
  // Expo Go is built without this app's map keys.
  const hasGoogleMaps = hasGoogleMapsKey() && !isRunningInExpoGo();
  return {
    ...services,
    placeProvider: services.placeProvider ?? createFakePlaceProvider(),
    MapCanvas: hasGoogleMaps ? services.MapCanvas : PreviewMapCanvas,
  };
}
