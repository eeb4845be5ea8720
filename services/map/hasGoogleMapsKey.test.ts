import { Platform } from 'react-native';

import { hasGoogleMapsKey } from './hasGoogleMapsKey';

test.each([
  { iosKey: '', androidKey: '', expected: { ios: false, android: false } },
  { iosKey: 'key', androidKey: '', expected: { ios: true, android: false } },
  { iosKey: '', androidKey: 'key', expected: { ios: false, android: true } },
])('reads only the key of the current platform from %j', ({ iosKey, androidKey, expected }) => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY = iosKey;
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY = androidKey;

  expect(hasGoogleMapsKey()).toBe(Platform.select(expected));
});
