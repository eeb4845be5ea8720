import { parseCoordinates } from './parseCoordinates';
import { measureErrorM } from '../testing/properties';

test.each([
  ['31 N 448252.00 5411954.91', 48.8584, 2.2945],
  ['31U 448252mE 5411955mN', 48.8584, 2.2945],
  ['31U 0448252E 5411955N', 48.8584, 2.2945],
  ['31 U 448252.00 m E, 5411954.91 m N', 48.8584, 2.2945],
  ['31n 448252,00 5411954,91', 48.8584, 2.2945],
  ['31U 448,252.00 mE 5,411,954.91 mN', 48.8584, 2.2945],
  ['31U 448 252 5 411 955', 48.8584, 2.2945],
  ['31,N,448252,5411955', 48.8584, 2.2945],
  ['UTM Zone 31 North N 5411955 E 448252', 48.8584, 2.2945],
  ['Easting: 448252 Northing: 5411955 Zone: 31U', 48.8584, 2.2945],
  ['56 S 334900.57 6252288.75', -33.8568, 151.2153],
  ['56H 334900.57 6252288.75', -33.8568, 151.2153],
  ['18 South 323394 4307396', -51.357215, -77.536552],
  ['31M 500000 10000000', 0, 3],
  ['1 N 166021.44 0.00', 0, 180],
  ['31 N 465005.34 9329005.18', 84, 0],
  ['31X 465005.34 9329005.18', 84, 0],
  ['31 South 441867.78 1116915.04', -80, 0],
])('reads %j within 1 m of %d, %d', (text, lat, lon) => {
  expect(measureErrorM(parseCoordinates(text), { lat, lon })).toBeLessThan(1);
});

test('offers band S and the southern hemisphere when the northing fits both', () => {
  expect(parseCoordinates('18S 323394 4307396')).toEqual({
    status: 'ambiguous',
    candidates: [
      { lat: expect.closeTo(38.897703, 5), lon: expect.closeTo(-77.036504, 5) },
      { lat: expect.closeTo(-51.357215, 5), lon: expect.closeTo(-77.536552, 5) },
    ],
  });
});

test.each([
  ['31C 448252 5411955', 'band-mismatch'],
  ['31Z 448252 5411955', 'unknown-band'],
  ['61N 448252 5411955', 'zone-out-of-range'],
  ['31N 5411955 448252', 'easting-out-of-range'],
  ['31N 448252 9999999', 'northing-out-of-range'],
  ['448252 5411955', 'incomplete-utm'],
  ['31 448252 5411955', 'incomplete-utm'],
  ['31N 448252', 'incomplete-utm'],
  ['31N 448252E 5411955E', 'incomplete-utm'],
])('rejects the UTM text %j as %s', (text, reason) => {
  expect(parseCoordinates(text)).toEqual({ status: 'invalid', reason });
});
