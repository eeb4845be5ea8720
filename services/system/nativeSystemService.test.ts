import * as Haptics from 'expo-haptics';
import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';

import { nativeSystemService } from './nativeSystemService';

jest.mock('expo-haptics');
jest.mock('expo-web-browser');

test('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSystemService.shareText('48.858400, 2.294500');

  expect(Share.share).toHaveBeenCalledWith({ message: '48.858400, 2.294500' });
});

test('opens a web page in the in-app browser', async () => {
  await nativeSystemService.openWebPage('https://example.com/');

  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://example.com/');
});

test('plays a light impact', async () => {
  await nativeSystemService.playLightHaptic();

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

test('opens the location page on Android and the app page on iOS', async () => {
  const { linkingMethod, expectedArguments } = Platform.select({
    android: {
      linkingMethod: Linking.sendIntent,
      expectedArguments: ['android.settings.LOCATION_SOURCE_SETTINGS'],
    },
    ios: { linkingMethod: Linking.openSettings, expectedArguments: [] },
  });

  await nativeSystemService.openLocationSettings();

  expect(linkingMethod).toHaveBeenCalledWith(...expectedArguments);
});
