import { Platform } from 'react-native';

import { createFakeLocationService } from '@/dev/location/fakeLocationService';
import { createFix, type LocationScenario } from '@/dev/location/locationScenarios';
import { getPosition } from '@/domain/location';
import { changeAppState } from '@/test/deviceEvents';

import { getLocationTracker } from './locationTracker';

const PROMPT_DURATION_MS = 20_000;

function createTracker(scenario?: LocationScenario) {
  const service = createFakeLocationService(scenario);
  const answerPrompt = service.requestPermission;
  const requestPermission = jest
    .spyOn(service, 'requestPermission')
    .mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS));
      return answerPrompt();
    });
  const tracker = getLocationTracker(service);
  return { service, tracker, requestPermission, unsubscribe: tracker.subscribe(jest.fn()) };
}

const waitForPrompt = () => jest.advanceTimersByTimeAsync(0);
const waitForAnswer = () => jest.advanceTimersByTimeAsync(PROMPT_DURATION_MS + 10);

test('two subscribers share one watch until both unsubscribe', async () => {
  const { service, unsubscribe } = createTracker();
  const unsubscribeSecond = getLocationTracker(service).subscribe(jest.fn());
  await waitForAnswer();
  expect(service.getWatchCount()).toBe(1);

  unsubscribe();
  expect(service.getWatchCount()).toBe(1);

  unsubscribeSecond();
  expect(service.getWatchCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('starts no watch if the subscriber leaves during the prompt', async () => {
  const { service, unsubscribe } = createTracker();
  await waitForPrompt();

  unsubscribe();
  await waitForAnswer();

  expect(service.getWatchCount()).toBe(0);
});

test('prompts once although the prompt sends the app to the background', async () => {
  const { tracker, requestPermission } = createTracker();
  await waitForPrompt();

  await changeAppState('background');
  await changeAppState('active');
  void tracker.requestAccess();
  await waitForAnswer();

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(tracker.getState().status).toBe('tracking');
});

test('excludes the time spent in the prompt from the fix timeout', async () => {
  const { tracker } = createTracker('no-fix');

  await waitForAnswer();

  expect(tracker.getState().status).toBe('locating');
});

test('removes the watch in the background on iOS only, and has one on return', async () => {
  const { service } = createTracker();
  await waitForAnswer();

  await changeAppState('background');
  expect(service.getWatchCount()).toBe(Platform.select({ ios: 0, android: 1 }));

  await changeAppState('active');
  expect(service.getWatchCount()).toBe(1);
});

test('marks the last fix stale on return from the background', async () => {
  const { service, tracker } = createTracker('no-fix');
  await waitForAnswer();
  service.emitUpdate(createFix());

  await changeAppState('background');
  jest.setSystemTime(Date.now() + 10_000);
  await changeAppState('active');

  expect(getPosition(tracker.getState())).toMatchObject({ isStale: true, ageMs: 10_000 });
});

test('follows the location switch without an error or an AppState change', async () => {
  const { service, tracker } = createTracker('no-fix');
  await waitForAnswer();

  service.settings.areServicesEnabled = false;
  await jest.advanceTimersByTimeAsync(15_000);
  expect(tracker.getState().status).toBe('services-off');

  service.settings.areServicesEnabled = true;
  await jest.advanceTimersByTimeAsync(1000);
  expect(tracker.getState().status).toBe('locating');
});

test('reports a rejected permission request as a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { tracker, requestPermission } = createTracker();
  requestPermission.mockRejectedValue(new Error('No current activity'));

  await waitForPrompt();

  expect(tracker.getState().status).toBe('failed');
});
