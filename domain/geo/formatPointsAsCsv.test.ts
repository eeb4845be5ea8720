import { formatPointsAsCsv } from './formatPointsAsCsv';

test('writes a header and one row of plain decimals for each point', () => {
  const csv = formatPointsAsCsv([
    { lat: -33.856812341, lon: 151.2153 },
    { lat: 1e-7, lon: -1e-12 },
  ]);

  expect(csv.split('\r\n')).toEqual([
    'latitude,longitude',
    '-33.85681234,151.21530000',
    '0.00000010,0.00000000',
  ]);
});
