import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';

import type { SystemService } from './systemService';

export const nativeSystemService: SystemService = {
  writeClipboardText: (text) => Clipboard.setStringAsync(text),
  readClipboardText: () => Clipboard.getStringAsync(),
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public URL for the Location Services page.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  openWebPage: async (url) => {
    await WebBrowser.openBrowserAsync(url);
  },
  playLightHaptic: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
