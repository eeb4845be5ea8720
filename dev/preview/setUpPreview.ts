import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '@/services/appServices';
import { BlankMapCanvas } from '@/services/map/BlankMapCanvas';

import { emulateBackButton } from './emulateBackButton';
import { emulatePhone } from './emulatePhone';
import { readScenario } from './readScenario';
import { ThrowingMapCanvas } from './ThrowingMapCanvas';
import { createFakeLocationService } from '../location/fakeLocationService';
import { LOCATION_SCENARIOS } from '../location/locationScenarios';
import { PreviewMapCanvas } from '../map/PreviewMapCanvas';
import { browserNetworkMonitor } from '../network/browserNetworkMonitor';
import { createScenarioProvider, PLACE_SCENARIOS } from '../places/placeScenarios';
import { applyStorageScenario, STORAGE_SCENARIOS } from '../storage/storageScenarios';
import { previewSystemService } from '../system/previewSystemService';

const MAP_CANVASES = { ok: PreviewMapCanvas, blank: BlankMapCanvas, error: ThrowingMapCanvas };

/** Prepares the browser page and creates the services that its query string selects. */
export function setUpPreview(): AppServices {
  emulatePhone();
  emulateBackButton();
  return {
    locationService: createFakeLocationService(readScenario('location', LOCATION_SCENARIOS)),
    placeProvider: createScenarioProvider(readScenario('places', PLACE_SCENARIOS)),
    networkMonitor: browserNetworkMonitor,
    systemService: previewSystemService,
    storage: applyStorageScenario(AsyncStorage, readScenario('storage', STORAGE_SCENARIOS)),
    MapCanvas: MAP_CANVASES[readScenario('map', ['ok', 'blank', 'error'])],
  };
}
