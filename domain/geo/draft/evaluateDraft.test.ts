import { evaluateDraft } from './evaluateDraft';
import { setDraftHemisphere } from './updateDraft';
import { createTypedDraft } from '../testing/createTypedDraft';
import { measureErrorM } from '../testing/properties';

function evaluateSouthernUtm(northingText: string) {
  const draft = createTypedDraft('utm', ['56', '334900.57', northingText]);
  return evaluateDraft(setDraftHemisphere(draft, 'utm', 'S'));
}

test.each([
  ['dd', ['48,8584', '2.2945'], 48.8584, 2.2945],
  ['dd', ['−90', '180.'], -90, 180],
  ['dd', ['48,858', '2,294'], 48.858, 2.294],
  ['dd', ['33.8568° S', '151.2153E'], -33.8568, 151.2153],
  ['dms', ['48', '51', '30,24', '2', '17', '40.2'], 48.8584, 2.2945],
  ['dms', ['48', '', '', '2', '', '36'], 48, 2.01],
  ['dms', ['48', '51.504', '', '2.2945', '0', '0'], 48.8584, 2.2945],
  ['dms', ['48°', '51′', '30.24″', '2°', "17'", '40.2"'], 48.8584, 2.2945],
  ['dms', ['90', '0', '0', '180'], 90, 180],
  ['utm', ['31', '448252', '5411954.91'], 48.8584, 2.2945],
  ['utm', ['31', '448252.00 m E', '5411954.91mN'], 48.8584, 2.2945],
  ['utm', ['31', '448 252', '5,411,954.91'], 48.8584, 2.2945],
] as const)('%s %j is the point %d, %d', (format, texts, lat, lon) => {
  const evaluation = evaluateDraft(createTypedDraft(format, texts));

  expect(measureErrorM(evaluation, { lat, lon })).toBeLessThan(0.01);
});

test.each([
  ['dd', []],
  ['dd', ['48']],
  ['dd', ['48', '-']],
  ['dd', [',', '2']],
  ['dms', ['', '51', '30', '2']],
  ['utm', ['0', '448252', '5411955']],
  ['utm', ['31', '44', '5411955']],
  ['utm', ['31', '044825', '5411955']],
  ['utm', ['31', '448252']],
] as const)('%s %j is incomplete', (format, texts) => {
  expect(evaluateDraft(createTypedDraft(format, texts))).toEqual({ status: 'incomplete' });
});

test.each([
  ['dd', ['91'], 'lat', 'out-of-range', -90, 90],
  ['dd', ['0', '-180.1'], 'lon', 'out-of-range', -180, 180],
  ['dd', ['abc', '2'], 'lat', 'not-a-number', -90, 90],
  ['dd', ['2° W', '2'], 'lat', 'not-a-number', -90, 90],
  ['dd', ['2.29E', '2'], 'lat', 'not-a-number', -90, 90],
  ['dd', ['48d51m30s', '2'], 'lat', 'not-a-number', -90, 90],
  ['dd', ['0030.5N', '2'], 'lat', 'not-a-number', -90, 90],
  ['dms', ['-0', '30'], 'latDegrees', 'out-of-range', 0, 90],
  ['dms', ['48', '60'], 'latMinutes', 'out-of-range', 0, 60],
  ['dms', ['48.5', '30'], 'latDegrees', 'not-an-integer', 0, 90],
  ['dms', ['48', '30.5', '1'], 'latMinutes', 'not-an-integer', 0, 60],
  ['dms', ['90', '00', '01'], 'latSeconds', 'angle-out-of-range', 0, 90],
  ['dms', ['0', '', '', '180', '1'], 'lonMinutes', 'angle-out-of-range', 0, 180],
  ['utm', ['61'], 'zone', 'out-of-range', 1, 60],
  ['utm', ['3.5'], 'zone', 'not-an-integer', 1, 60],
  ['utm', ['31', '44.5'], 'easting', 'out-of-range', 100_000, 900_000],
  ['utm', ['31', '5411955'], 'easting', 'out-of-range', 100_000, 900_000],
  ['utm', ['31', '411955mN'], 'easting', 'not-a-number', 100_000, 900_000],
  ['utm', ['31', '448,252'], 'easting', 'ambiguous-separator', 100_000, 900_000],
  ['utm', ['31', '448252', '9500000'], 'northing', 'out-of-range', 0, 9_328_000],
  ['utm', ['31', '448252', '411,955'], 'northing', 'ambiguous-separator', 0, 10_000_000],
] as const)('%s %j has an error at %s: %s', (format, texts, field, reason, min, max) => {
  expect(evaluateDraft(createTypedDraft(format, texts))).toEqual({
    status: 'invalid',
    errors: { [field]: { reason, range: expect.objectContaining({ min, max }) } },
  });
});

test('the DMS toggles give the signs, also at 0 degrees', () => {
  const draft = createTypedDraft('dms', ['33', '30', '', '0', '15']);
  const southwestDraft = setDraftHemisphere(setDraftHemisphere(draft, 'lat', 'S'), 'lon', 'W');

  expect(evaluateDraft(southwestDraft)).toEqual({
    status: 'ok',
    point: { lat: -33.5, lon: -0.25 },
  });
});

test('the UTM toggle S is the southern hemisphere', () => {
  const evaluation = evaluateSouthernUtm('6252288.75');

  expect(measureErrorM(evaluation, { lat: -33.8568, lon: 151.2153 })).toBeLessThan(0.01);
});

test.each([
  ['62', 'incomplete'],
  ['625228', 'incomplete'],
  ['1050000', 'invalid'],
])('southern northing %s is %s', (northingText, expectedStatus) => {
  expect(evaluateSouthernUtm(northingText).status).toBe(expectedStatus);
});
