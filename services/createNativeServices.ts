import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from './appServices';
import { nativeSystemService } from './system/nativeSystemService';

export function createNativeServices(): AppServices {
  return { systemService: nativeSystemService, storage: AsyncStorage };
}
