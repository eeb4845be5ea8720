import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Arcmile',
  slug: 'arcmile',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
      },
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
  ],
};

export default config;
