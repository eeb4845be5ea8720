import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const ANDROID_KEY = { EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: 'android-test-key' };
const IOS_KEY = { EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: 'ios-test-key' };

/** Runs every config plugin and returns the config with the native files they would write. */
async function introspectConfig(variables) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', ...variables } },
  );
  return JSON.parse(stdout);
}

describe('native files', () => {
  let infoPlist;
  let manifest;

  const getPermissions = (toolsNode) =>
    manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] === toolsNode)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort();

  beforeAll(async () => {
    const { modResults } = (await introspectConfig({ ...ANDROID_KEY, ...IOS_KEY }))._internal;
    infoPlist = modResults.ios.infoPlist;
    manifest = modResults.android.manifest.manifest;
  });

  test('Android requests only foreground location, the network and vibration', () => {
    expect(getPermissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test("Android blocks the template's storage and overlay permissions", () => {
    expect(getPermissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('iOS requests only foreground location', () => {
    const locationKeys = Object.keys(infoPlist).filter((key) =>
      /^NSLocation|BackgroundModes/.test(key),
    );

    expect(locationKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('iOS explains why the app needs the location', () => {
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/shows your position/);
  });

  test('iOS includes stored data in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('each platform gets its map key', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-test-key');
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-test-key' },
    });
  });
});

describe('map keys', () => {
  test.each([
    [{ EAS_BUILD_PLATFORM: 'android', ...IOS_KEY }, 'EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY'],
    [{ EAS_BUILD_PLATFORM: 'ios', ...ANDROID_KEY }, 'EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY'],
    [{ NODE_ENV: 'production', ...ANDROID_KEY }, 'EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY'],
  ])('a release build with %j stops and names %s', async (variables, expectedVariableName) => {
    await expect(introspectConfig(variables)).rejects.toThrow(expectedVariableName);
  });

  test.each([
    ['development needs no key', {}],
    ['an EAS build needs only the key of its platform', { EAS_BUILD_PLATFORM: 'ios', ...IOS_KEY }],
  ])('%s', async (_name, variables) => {
    await expect(introspectConfig(variables)).resolves.toMatchObject({ name: 'Arcmile' });
  });
});
