import type { ExpoConfig } from 'expo/config';

import BACKGROUND_COLORS from './constants/backgroundColors.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.arcmile';

const MAP_KEY_VARIABLES = {
  android: 'EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY',
  ios: 'EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY',
};

/** Throws in a release build for `platform` that has no key, since its map would stay blank. */
function readMapKey(platform: 'android' | 'ios'): string | undefined {
  const environment = process.env;
  const variableName = MAP_KEY_VARIABLES[platform];
  // Only EAS names the target platform, so any other release build needs both keys.
  const isRequired = environment.EAS_BUILD_PLATFORM
    ? environment.EAS_BUILD_PLATFORM === platform
    : environment.NODE_ENV === 'production';
  if (isRequired && !environment[variableName]) {
    throw new Error(`A release build needs the environment variable ${variableName}.`);
  }
  return environment[variableName];
}

const config: ExpoConfig = {
  name: 'Arcmile',
  slug: 'arcmile',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icons/icon.png', dark: './assets/icons/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // AsyncStorage is excluded from backups by default, so a restored phone would lose saved items.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BACKGROUND_COLORS.light,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: readMapKey('android'), iosGoogleMapsApiKey: readMapKey('ios') },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Arcmile shows your position and its accuracy on the map, and fills in your coordinates when you ask.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links CoreMotion, and the App Store rejects such a build without this text.
        motionUsagePermission:
          "Arcmile's location library includes motion features. Arcmile does not read your motion activity.",
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/launch-light.png',
        imageWidth: 128,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/icons/launch-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
};

export default config;
