import { Platform } from 'react-native';

/** Reads the variables from which app.config.ts gives the native SDK its keys. */
export function hasGoogleMapsKey(): boolean {
  return Boolean(
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY
      : process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  );
}
