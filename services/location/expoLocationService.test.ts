import * as Location from 'expo-location';

import { createExpoLocationService } from './expoLocationService';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const watchPositionAsync = Location.watchPositionAsync as jest.Mock;
const remove = jest.fn();
const listener = { onFix: jest.fn(), onError: jest.fn() };

async function startWatch(service = createExpoLocationService()) {
  const stopWatch = service.watchPosition(listener);
  await jest.advanceTimersByTimeAsync(0);
  return stopWatch;
}

function emitLocation(accuracy: number | null) {
  const [, onLocation] = watchPositionAsync.mock.lastCall;
  onLocation({ coords: { latitude: 1, longitude: 2, accuracy }, timestamp: 3 });
}

beforeEach(() => {
  watchPositionAsync.mockResolvedValue({ remove });
});

test.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('converts the foreground permission %j to %s', async (response, expectedPermission) => {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);
  const service = createExpoLocationService();

  expect(await service.getPermission()).toBe(expectedPermission);
  expect(await service.requestPermission()).toBe(expectedPermission);
});

test('requests a fix every second, without a distance filter or a system dialog', async () => {
  await startWatch();

  expect(watchPositionAsync.mock.lastCall[0]).toEqual({
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  [12.5, 12.5],
  [0, null],
  [null, null],
])('converts a native accuracy of %p to %p', async (accuracy, accuracyM) => {
  await startWatch();

  emitLocation(accuracy);

  expect(listener.onFix).toHaveBeenCalledWith({ lat: 1, lon: 2, accuracyM, timestamp: 3 });
});

test('drops a fix with a negative accuracy', async () => {
  await startWatch();

  emitLocation(-1);

  expect(listener.onFix).not.toHaveBeenCalled();
});

test('reports a rejected start', async () => {
  watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

  await startWatch();

  expect(listener.onError).toHaveBeenCalledWith(new Error('Not authorized'));
});

test('reports an error from a running watch', async () => {
  await startWatch();

  watchPositionAsync.mock.lastCall[2]('denied');

  expect(listener.onError).toHaveBeenCalledWith('denied');
});

test('removes a running watch immediately', async () => {
  const stopWatch = await startWatch();

  stopWatch();

  expect(remove).toHaveBeenCalledTimes(1);
});

describe('a watch that is stopped before its promise resolves', () => {
  let service: ReturnType<typeof createExpoLocationService>;

  beforeEach(async () => {
    watchPositionAsync.mockReturnValueOnce(
      new Promise((resolve) => setTimeout(() => resolve({ remove }), 100)),
    );
    service = createExpoLocationService();
    const stopWatch = await startWatch(service);
    stopWatch();
  });

  test('reports no fix', () => {
    emitLocation(5);

    expect(listener.onFix).not.toHaveBeenCalled();
  });

  test('is removed after a delay', async () => {
    await jest.advanceTimersByTimeAsync(100);
    expect(remove).not.toHaveBeenCalled();

    await jest.runAllTimersAsync();
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('delays the next watch until its removal', async () => {
    await startWatch(service);
    expect(watchPositionAsync).toHaveBeenCalledTimes(1);

    await jest.runAllTimersAsync();
    expect(watchPositionAsync).toHaveBeenCalledTimes(2);
  });
});
