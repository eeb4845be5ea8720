import { formatAccuracy, formatFixAge, formatFixForSharing } from './formatFix';

test.each([
  [0.2, '±1 m'],
  [100, '±100 m'],
  [100.01, '±101 m'],
  [5000, '±5,000 m'],
  [null, 'Unknown'],
])('formats an accuracy of %p as %s', (accuracyM, expectedText) => {
  expect(formatAccuracy(accuracyM)).toBe(expectedText);
});

test.each([
  [999, 'just now'],
  [59_999, '59 s ago'],
  [120_000, '2 min ago'],
  [3_600_000, '1 h ago'],
  [172_800_000, '2 d ago'],
])('formats an age of %i ms as %s', (ageMs, expectedText) => {
  expect(formatFixAge(ageMs)).toBe(expectedText);
});

test('shares an unknown accuracy in words, with the date of the fix', () => {
  const fix = { lat: 1, lon: 2, accuracyM: null, timestamp: Date.UTC(2027, 0, 9, 21, 5, 7) + 0.5 };

  expect(formatFixForSharing(fix, '1, 2')).toBe(
    '1, 2\nAccuracy: unknown\nTime of fix: 2027-01-09 21:05:07 UTC',
  );
});
