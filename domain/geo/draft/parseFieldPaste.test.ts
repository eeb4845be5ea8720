import { parseFieldPaste } from './parseFieldPaste';
import { createEmptyDraft } from './pointDraft';
import { createTypedDraft } from '../testing/createTypedDraft';

test.each([
  ['lat', '48.8584, 2.2945', 'ok'],
  ['lon', '48.8584,2.2945', 'ok'],
  ['lat', '48 123', 'ok'],
  ['lat', '48.8584/2.2945', 'ok'],
  ['latMinutes', '48°51′30.24″N 2°17′40.20″E', 'ok'],
  ['easting', 'geo:48.8584,2.2945', 'ok'],
  ['zone', '18S 323394 4307396', 'ambiguous'],
  ['lat', '91, 0', 'invalid'],
  ['lat', 'https://maps.app.goo.gl/a1B2c3', 'invalid'],
] as const)('in %s, %j is a whole point with status %s', (field, text, expectedStatus) => {
  expect(parseFieldPaste(createEmptyDraft(), field, text)?.status).toBe(expectedStatus);
});

test.each([
  ['lat', '48,85'],
  ['lat', '148,85'],
  ['lat', '-48.8584'],
  ['lat', '48.8584° N'],
  ['lat', '48°51.504'],
  ['lat', '-.'],
  ['lat', 'abc'],
  ['easting', '448 252'],
  ['northing', '5,411,955'],
  ['northing', '54 119'],
] as const)('in %s, %j is the value of that field', (field, text) => {
  expect(parseFieldPaste(createEmptyDraft(), field, text)).toBeNull();
});

test.each([
  ['48.85, ', '48.85, 2'],
  ['48.85, 22', '48.85, 2'],
  ['48.852', '48.85,2'],
  ['48.85', ''],
])('the change from %j to %j is an edit', (previousText, text) => {
  expect(parseFieldPaste(createTypedDraft('dd', [previousText]), 'lat', text)).toBeNull();
});

test.each([
  ['lat', '-33 51'],
  ['lon', '002 17.670'],
  ['latDegrees', '48 51,504'],
] as const)('in %s, %j is refused, since it may be degrees and minutes', (field, text) => {
  expect(parseFieldPaste(createEmptyDraft(), field, text)).toEqual({
    status: 'invalid',
    reason: 'ambiguous-minutes',
  });
});

test.each([
  ['before', '4.5, 7.2512'],
  ['inside', '14.5, 7.252'],
])('a pair inserted %s the previous text is a candidate', (_position, text) => {
  expect(parseFieldPaste(createTypedDraft('dd', ['12']), 'lat', text)).toEqual({
    status: 'ambiguous',
    candidates: expect.arrayContaining([{ lat: 4.5, lon: 7.25 }]),
  });
});

test('a pair that replaces a selected text of equal length is a paste', () => {
  expect(parseFieldPaste(createTypedDraft('dd', ['48.8584']), 'lat', '40, -74')).toEqual({
    status: 'ok',
    point: { lat: 40, lon: -74 },
  });
});

test('a pair appended to a filled field is read without the previous text', () => {
  expect(parseFieldPaste(createTypedDraft('dd', ['48.8584']), 'lat', '48.858440.7, -74')).toEqual({
    status: 'ok',
    point: { lat: 40.7, lon: -74 },
  });
});

test('text that is a pair both as a replacement and as an appended paste is ambiguous', () => {
  expect(parseFieldPaste(createTypedDraft('dd', ['48.8']), 'lat', '48.841, -74')).toEqual({
    status: 'ambiguous',
    candidates: [
      { lat: 48.841, lon: -74 },
      { lat: 41, lon: -74 },
    ],
  });
});
