import * as fc from 'fast-check';

import { COORDINATE_FORMATS, type CoordinateFormat } from '../formatCoordinates';
import { evaluateDraft } from './evaluateDraft';
import { createDraftFromPoint, type PointDraft } from './pointDraft';
import {
  editDraftField,
  setDraftHemisphere,
  switchDraftFormat,
  toggleDraftSign,
} from './updateDraft';
import { createTypedDraft } from '../testing/createTypedDraft';
import { createPointArbitrary, measureErrorM, PROPERTY_OPTIONS } from '../testing/properties';

const FORMATS = fc.constantFrom(...COORDINATE_FORMATS);
const SYDNEY_DRAFT = createTypedDraft('dd', ['-33,8568', '151.21530']);

function switchFormats(draft: PointDraft, formats: CoordinateFormat[]) {
  return formats.reduce(switchDraftFormat, draft);
}

test('switching fills the other formats and keeps the typed texts', () => {
  expect(switchDraftFormat(SYDNEY_DRAFT, 'utm')).toMatchObject({
    format: 'utm',
    texts: {
      lat: '-33,8568',
      lon: '151.21530',
      latDegrees: '33',
      latMinutes: '51',
      latSeconds: '24.48',
      zone: '56',
      easting: '334900.57',
      northing: '6252288.75',
    },
    hemispheres: { lat: 'S', lon: 'E', utm: 'S' },
  });
});

test('no sequence of switches moves a typed point', () => {
  const property = fc.property(createPointArbitrary(), fc.array(FORMATS), (point, formats) => {
    const draft = createTypedDraft('dd', [point.lat.toFixed(12), point.lon.toFixed(12)]);

    expect(evaluateDraft(switchFormats(draft, formats))).toEqual({
      ...evaluateDraft(draft),
      status: 'ok',
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the texts of every format describe the source point within their rounding', () => {
  const property = fc.property(createPointArbitrary(-80, 84), FORMATS, (point, format) => {
    const draft = { ...createDraftFromPoint(point, format), sourcePoint: null };

    expect(measureErrorM(evaluateDraft(draft), point)).toBeLessThan(0.22);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a point outside the UTM range survives a switch to empty UTM fields', () => {
  const draft = switchDraftFormat(createTypedDraft('dd', ['89', '10']), 'utm');

  expect(draft.texts).toMatchObject({ zone: '', easting: '', northing: '' });
  expect(evaluateDraft(draft)).toEqual({ status: 'ok', point: { lat: 89, lon: 10 } });
});

test('a southern UTM position on the equator keeps its hemisphere', () => {
  const draft = setDraftHemisphere(
    createTypedDraft('utm', ['31', '500000', '10000000']),
    'utm',
    'S',
  );

  expect(switchFormats(draft, ['dd', 'utm']).hemispheres.utm).toBe('S');
});

test.each([
  ['48.', ''],
  ['91', '2'],
])('the texts %j and %j survive unfinished input in another format', (lat, lon) => {
  const utmDraft = switchDraftFormat(createTypedDraft('dd', [lat, lon]), 'utm');

  const draft = switchDraftFormat(editDraftField(utmDraft, 'easting', '44'), 'dd');

  expect(draft.texts).toMatchObject({ lat, lon, easting: '44' });
});

test.each(['', '91'])('no stale point remains after degrees become %j', (degreesText) => {
  const dmsDraft = editDraftField(
    switchDraftFormat(SYDNEY_DRAFT, 'dms'),
    'latDegrees',
    degreesText,
  );

  const draft = switchDraftFormat(dmsDraft, 'dd');

  expect(evaluateDraft(draft)).toEqual({ status: 'incomplete' });
  expect(draft.texts).toMatchObject({ lat: '', easting: '', latMinutes: '51' });
});

test('a hemisphere change replaces the source point', () => {
  const draft = setDraftHemisphere(createDraftFromPoint({ lat: 10, lon: 20 }, 'dms'), 'lon', 'W');

  expect(switchDraftFormat(draft, 'dd').texts).toMatchObject({ lat: '10', lon: '-20' });
});

test('an edit that changes nothing keeps the source point', () => {
  const draft = createDraftFromPoint({ lat: 10.123456789, lon: 20 }, 'dms');

  expect(editDraftField(draft, 'latDegrees', '10')).toBe(draft);
  expect(setDraftHemisphere(draft, 'lat', 'N')).toBe(draft);
});

test('toggling the sign negates one axis', () => {
  expect(evaluateDraft(toggleDraftSign(SYDNEY_DRAFT, 'lat'))).toEqual({
    status: 'ok',
    point: { lat: 33.8568, lon: 151.2153 },
  });
});

test.each([
  ['33°51′S', '33.85'],
  ['N 48.8584', '-48.8584'],
])('negating %j gives %j', (text, expectedText) => {
  expect(toggleDraftSign(createTypedDraft('dd', [text]), 'lat').texts.lat).toBe(expectedText);
});

test('a draft survives JSON serialization', () => {
  const draft = switchDraftFormat(SYDNEY_DRAFT, 'dms');

  expect(JSON.parse(JSON.stringify(draft))).toStrictEqual(draft);
});
