import { nativeSystemService } from '@/services/system/nativeSystemService';
import type { SystemService } from '@/services/system/systemService';

/** The real clipboard and browser, with a dialog in place of each phone-only screen. */
export const previewSystemService: SystemService = {
  ...nativeSystemService,
  shareText: async (text) => window.alert(`A phone opens its share sheet with:\n\n${text}`),
  openAppSettings: async () => window.alert("A phone opens Arcmile's settings."),
  openLocationSettings: async () => window.alert('A phone opens its location settings.'),
};
