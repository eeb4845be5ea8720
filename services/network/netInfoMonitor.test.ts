import { configure, refresh } from '@react-native-community/netinfo';

import { createNetInfoMonitor } from './netInfoMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

test('turns off the reachability request', () => {
  createNetInfoMonitor();

  expect(jest.mocked(configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: false, isInternetReachable: false }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: null, isInternetReachable: null }, false],
])('for the state %j, isOffline resolves to %s', async (state, expectedIsOffline) => {
  jest.mocked(refresh).mockResolvedValue(state);

  await expect(createNetInfoMonitor().isOffline()).resolves.toBe(expectedIsOffline);
});
