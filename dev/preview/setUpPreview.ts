import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '@/services/appServices';

import { emulatePhone } from './emulatePhone';
import { readScenario } from './readScenario';
import { applyStorageScenario, STORAGE_SCENARIOS } from '../storage/storageScenarios';
import { previewSystemService } from '../system/previewSystemService';

/** Prepares the browser page and creates the services that its query string selects. */
export function setUpPreview(): AppServices {
  emulatePhone();
  return {
    systemService: previewSystemService,
    storage: applyStorageScenario(AsyncStorage, readScenario('storage', STORAGE_SCENARIOS)),
  };
}
