import type { ExpoConfig } from 'expo/config';

function loadPlugins() {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY = 'android-key';
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY = 'ios-key';
  return jest.requireActual<{ default: ExpoConfig }>('./app.config').default.plugins;
}

test('gives the maps plugin each key from the environment', () => {
  expect(loadPlugins()).toContainEqual([
    'react-native-maps',
    { androidGoogleMapsApiKey: 'android-key', iosGoogleMapsApiKey: 'ios-key' },
  ]);
});

test('declares no background location permission', () => {
  expect(loadPlugins()).toContainEqual([
    'expo-location',
    expect.objectContaining({
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
    }),
  ]);
});
