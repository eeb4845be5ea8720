import {
  INITIAL_LOCATION_STATE,
  type LocationEvent,
  type LocationState,
  reduceLocationState,
} from './locationState';
import { getPosition } from './position';

const HOUR_MS = 3_600_000;

function createFixEvent(
  now: number,
  timestamp = now,
  accuracyM: number | null = 24,
): LocationEvent {
  return { type: 'fix-received', fix: { lat: 1, lon: 2, accuracyM, timestamp }, now };
}

function reduceToPosition(...events: LocationEvent[]) {
  return getPosition(events.reduce<LocationState>(reduceLocationState, INITIAL_LOCATION_STATE));
}

test.each([
  [100, 'good'],
  [100.01, 'low'],
  [null, 'unknown'],
])('classifies an accuracy of %p m as %s', (accuracyM, expectedLevel) => {
  expect(reduceToPosition(createFixEvent(0, 0, accuracyM))?.accuracyLevel).toBe(expectedLevel);
});

test.each([
  [29_999, false],
  [30_000, true],
  [-HOUR_MS, true],
])('%i ms after a fix on the device clock, isStale is %p', (now, expected) => {
  expect(reduceToPosition(createFixEvent(0), { type: 'clock-ticked', now })?.isStale).toBe(
    expected,
  );
});

test.each([
  ['an old first fix', [createFixEvent(HOUR_MS, 0)]],
  ['a burst of cached fixes', [createFixEvent(HOUR_MS, 0), createFixEvent(HOUR_MS + 5, 1000)]],
  [
    'two unrelated cached fixes',
    [createFixEvent(HOUR_MS, 0), createFixEvent(HOUR_MS + 1000, 600_000)],
  ],
  [
    'a fix that is delivered again',
    [createFixEvent(0), createFixEvent(29_000, 0), createFixEvent(30_000, 0)],
  ],
])('treats %s as stale', (_description, events) => {
  expect(reduceToPosition(...events)?.isStale).toBe(true);
});

test('is live from the second fix when the device clock is an hour ahead', () => {
  const position = reduceToPosition(
    createFixEvent(HOUR_MS, 0),
    createFixEvent(HOUR_MS + 1000, 1000),
  );

  expect(position?.isStale).toBe(false);
});

test('expires a fix after 30 s when the device clock is an hour behind', () => {
  const position = reduceToPosition(createFixEvent(0, HOUR_MS), {
    type: 'clock-ticked',
    now: 30_000,
  });

  expect(position).toMatchObject({ isStale: true, ageMs: 30_000 });
});

test.each<LocationEvent>([
  { type: 'permission-denied', canAskAgain: false },
  { type: 'services-disabled' },
])('discards the position on $type', (event) => {
  expect(reduceToPosition(createFixEvent(0), event)).toBeNull();
});
