import { createConfiguredPlaceProvider } from './createConfiguredPlaceProvider';

test.each([
  ['', false],
  [' ', false],
  ['http://127.0.0.1', true],
])('with the base URL %j, a provider exists: %s', (baseUrl, expectedHasProvider) => {
  process.env.EXPO_PUBLIC_PLACE_API_URL = baseUrl;

  expect(createConfiguredPlaceProvider() !== null).toBe(expectedHasProvider);
});
