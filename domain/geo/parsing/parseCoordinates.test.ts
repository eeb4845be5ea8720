import * as fc from 'fast-check';

import { formatCoordinates } from '../formatCoordinates';
import { formatPointsAsCsv } from '../formatPointsAsCsv';
import { isGeoPoint } from '../geoPoint';
import { parseCoordinates } from './parseCoordinates';
import { createPointArbitrary, measureErrorM, PROPERTY_OPTIONS } from '../testing/properties';

test.each([
  '48.8584, 2.2945',
  '48.8584 2.2945',
  '(48.8584,2.2945)',
  '48.8584;2.2945',
  '48.8584\t2.2945',
  '48.8584\r\n2.2945',
  '48.8584 / 2.2945',
  '+48.8584+002.2945/',
  '\u200e48.8584,\u00a02.2945.',
  '“48.8584, 2.2945”!',
  '"48,8584","2,2945"',
  "lat='48.8584' lon='2.2945'",
  '٤٨٫٨٥٨٤، ٢٫٢٩٤٥',
  '48,8584, 2,2945',
  '48,8584 2,2945',
  '48,8584,2,2945',
  '48.8584° N, 2.2945° E',
  'n48.8584 e2.2945',
  'E 2.2945 N 48.8584',
  '2.2945 East, 48.8584 North',
  '48.8584N2.2945E',
  '48.8584°N – 2.2945°E',
  `48°51'30.24"N 2°17'40.2"E`,
  '48°51’30.24”N 2°17’40.2”E',
  '48º51′30.24″N, 2º17′40.2″E',
  `48° 51' 30,24'' N 2° 17' 40,2'' E`,
  `48°51'30.24" 2°17'40.2"`,
  `"48°51'30.24"N 2°17'40.2"E"`,
  `48 deg 51' 30.24" N, 2 deg 17' 40.20" E`,
  '48 51 30.24 N 2 17 40.2 E',
  '48 51 30.24 2 17 40.2',
  '48:51:30.24N 2:17:40.2E',
  '48-51-30.24N 002-17-40.2E',
  '48d51m30.24s 2d17m40.2s',
  '48d51m30.24sN 2d17m40.2sE',
  'N48°51.504 E2°17.670',
  '48 51.504 2 17.670',
  '48°51′.504N 2°17′.670E',
  'lat: 48.8584 lon: 2.2945',
  'Longitude=2.2945, Latitude=48.8584',
  'Lat. 48.8584 N Long. 2.2945 E',
  '2.2945 lon 48.8584 lat',
  '{"lng":2.2945,"lat":48.8584}',
  'Lon/Lat: 2.2945, 48.8584',
  '📍 48.8584, 2.2945',
  'GPS: 48.8584, 2.2945 (WGS 84)',
])('reads %j as the Eiffel Tower', (text) => {
  expect(measureErrorM(parseCoordinates(text), { lat: 48.8584, lon: 2.2945 })).toBeLessThan(0.001);
});

test.each([
  ['51°28′40.44″N 0°00′05.40″W', 51.4779, -0.0015],
  ['51°28′40.44″ -0°00′05.40″', 51.4779, -0.0015],
  ['−33.8568, –70.5', -33.8568, -70.5],
  ['lat:-33.8568 lon:-70.5', -33.8568, -70.5],
  ['33d30m00s 151d15m00e', -33.5, 151.25],
  ['10, 20', 10, 20],
  ['10,-20', 10, -20],
  ['.5 -.25', 0.5, -0.25],
  ['48°30′N 2°E', 48.5, 2],
  ['-90 180', -90, 180],
  ['[151.2153, -33.8568]', -33.8568, 151.2153],
])('reads %j as %d, %d', (text, lat, lon) => {
  expect(measureErrorM(parseCoordinates(text), { lat, lon })).toBeLessThan(0.001);
});

test('offers both axis orders of an array', () => {
  expect(parseCoordinates('[2.2945, 48.8584]')).toEqual({
    status: 'ambiguous',
    candidates: [
      { lat: 2.2945, lon: 48.8584 },
      { lat: 48.8584, lon: 2.2945 },
    ],
  });
});

test.each([
  [' \n', 'empty'],
  ['Eiffel Tower', 'unrecognized'],
  ['10 Downing Street 2', 'unrecognized'],
  ['1° de Mayo, 2° piso', 'unrecognized'],
  ['1.2.3, 4', 'unrecognized'],
  ['POINT(2.2945 48.8584)', 'unknown-word'],
  ['48.85 N 2.29 O', 'unknown-word'],
  ['40° 42′ 46″ nord, 74° 00′ 22″ ouest', 'unknown-word'],
  ['55°45′21″ с. ш. 37°37′04″ в. д.', 'unknown-word'],
  ['Meet at 48.8584, 2.2945', 'unknown-word'],
  ['48.8584', 'missing-coordinate'],
  ['48,8584', 'missing-coordinate'],
  ['48°51′30.24″N', 'missing-coordinate'],
  ['48°51.504', 'missing-coordinate'],
  ['N 48 51.504', 'missing-coordinate'],
  ['12:30', 'missing-coordinate'],
  ['48.8584, 2.2945, 35', 'too-many-values'],
  ['latitude,longitude\r\n1.5,2.5\r\n3.5,4.5', 'too-many-values'],
  ['10,20', 'ambiguous-comma'],
  ['(-10,20)', 'ambiguous-comma'],
  ['48,5,2', 'ambiguous-comma'],
  ['48,51,2,17', 'ambiguous-comma'],
  ['48.85 - 2.29', 'ambiguous-dash'],
  ['- 48.85, 2.29', 'ambiguous-dash'],
  ['48.85–2.29', 'ambiguous-dash'],
  ['48 51 2', 'ambiguous-grouping'],
  ['48 2.2945 35', 'ambiguous-grouping'],
  ['10 20 30 40', 'ambiguous-grouping'],
  ['48 51.504', 'ambiguous-minutes'],
  ['4851.504,N,00217.670,E', 'packed-digits'],
  ['485130N 0021740E', 'packed-digits'],
  ['N0030 W00100', 'packed-digits'],
  ['N 48 51 004 E 002 17 030', 'packed-digits'],
  ['48N 2S', 'duplicate-axis'],
  ['lat 48 lat 2', 'duplicate-axis'],
  ['lat 48E lon 2N', 'label-conflict'],
  ['-48S 2E', 'sign-conflict'],
  ['+48S 2E', 'sign-conflict'],
  ['40°42′46″N 74°00′22″', 'missing-hemisphere'],
  ['91, 0', 'latitude-out-of-range'],
  ['90°00′01″N 0°E', 'latitude-out-of-range'],
  ['0, -180.1', 'longitude-out-of-range'],
  ['48°60′00″N 2°00′00″E', 'minutes-out-of-range'],
  ['48°00′00″N 2°00′60″E', 'seconds-out-of-range'],
  ['8FW4V75V+8Q', 'unsupported-plus-code'],
  ['V75V+8Q Paris, France', 'unsupported-plus-code'],
  ['31U DQ 48252 11954', 'unsupported-mgrs'],
  ['31UDQ4825211954', 'unsupported-mgrs'],
])('rejects %j as %s', (text, reason) => {
  expect(parseCoordinates(text)).toEqual({ status: 'invalid', reason });
});

test('accepts 500 characters and rejects 501', () => {
  expect(parseCoordinates('1, 2'.padEnd(500)).status).toBe('ok');
  expect(parseCoordinates('1, 2'.padEnd(501))).toEqual({ status: 'invalid', reason: 'too-long' });
});

describe.each([
  ['dd', 0.08, createPointArbitrary()],
  ['dms', 0.22, createPointArbitrary()],
  ['utm', 0.008, createPointArbitrary(-80, 84)],
] as const)('%s output parses back within %d m', (format, toleranceM, points) => {
  test.each([
    '',
    '\nAccuracy: ±24 m\nTime of fix: 14:32:05',
    '\nAccuracy: unknown\nTime of fix: Jan 9, 2027, 2:32 PM',
  ])('when followed by %j', (details) => {
    const property = fc.property(points, (point) => {
      const result = parseCoordinates(formatCoordinates(point, format) + details);

      expect(measureErrorM(result, point)).toBeLessThan(toleranceM);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ['with', 0],
  ['without', 1],
])('one CSV row %s the header parses back within 1 mm', (_description, firstRowIndex) => {
  const property = fc.property(createPointArbitrary(), (point) => {
    const text = formatPointsAsCsv([point]).split('\n').slice(firstRowIndex).join('\n');

    expect(measureErrorM(parseCoordinates(text), point)).toBeLessThan(0.001);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

const FRAGMENTS = [
  ...` ,.-+:°'"%@[]/NSEW`,
  ...'0 48 2.5 181 448252 lat geo: https:// ?q= !3d \ud800'.split(' '),
];

test.each([
  ['arbitrary characters', fc.string({ unit: 'binary', maxLength: 500 })],
  ['coordinate fragments', fc.string({ unit: fc.constantFrom(...FRAGMENTS) })],
])('never throws or returns an invalid point for %s', (_description, texts) => {
  const property = fc.property(texts, (text) => {
    const result = parseCoordinates(text);

    expect(result.status !== 'ok' || isGeoPoint(result.point)).toBe(true);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10_000 });
});
