import { formatDistances, formatShortDistance } from './formatDistance';

test.each([
  [0, '0 m'],
  [143.4, '143 m'],
  [999.6, '1 km'],
  [2440, '2.4 km'],
  [10_000, '10 km'],
  [99_960, '100 km'],
  [1_250_300, '1,250 km'],
])('the short form of %d m is %s', (distanceM, expected) => {
  expect(formatShortDistance(distanceM)).toBe(expected);
});

test('groups the display text and leaves the copy text ungrouped', () => {
  expect(formatDistances(10_007_557.22)).toEqual({
    km: { unit: 'km', displayText: '10,007.557', copyText: '10007.557' },
    mi: { unit: 'mi', displayText: '6,218.408', copyText: '6218.408' },
    nmi: { unit: 'nmi', displayText: '5,403.649', copyText: '5403.649' },
    m: null,
  });
});

test.each([
  [0, '0.000', '0'],
  [143.26, '0.143', '143.3'],
  [999.96, '1.000', undefined],
  [20_015_114.44, '20,015.114', undefined],
])('%d m reads %s km and %s m', (distanceM, expectedKm, expectedMetres) => {
  const distances = formatDistances(distanceM);

  expect(distances.km.displayText).toBe(expectedKm);
  expect(distances.m?.displayText).toBe(expectedMetres);
});
