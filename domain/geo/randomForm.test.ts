import * as fc from 'fast-check';

import { evaluateRandomForm } from './randomForm';
import { generateRandomPoints } from './randomPoints';

const CENTER = { lat: 48.8584, lon: 2.2945 };
const FORM = { countText: '10', regionKind: 'cap', radiusText: '5', radiusUnit: 'km' } as const;

test.each([
  ['1', 'm', 1],
  ['0,001', 'km', 1],
  ['20 000', 'km', 20_000_000],
  ['1/2', 'mi', 804.672],
] as const)('reads a radius of %s %s as %d m', (radiusText, radiusUnit, radiusM) => {
  const { request } = evaluateRandomForm({ ...FORM, radiusText, radiusUnit }, CENTER);

  expect(request).toEqual({ count: 10, region: { kind: 'cap', center: CENTER, radiusM } });
});

test.each(['0.0009', '20000.001', '-5', 'abc'])('rejects a radius of %s km', (radiusText) => {
  expect(evaluateRandomForm({ ...FORM, radiusText }, CENTER)).toMatchObject({
    isRadiusInvalid: true,
    request: null,
  });
});

test.each(['', '0', '0.', '0,00'])('treats a radius of "%s" as unfinished', (radiusText) => {
  expect(evaluateRandomForm({ ...FORM, radiusText }, CENTER)).toMatchObject({
    isRadiusInvalid: false,
    request: null,
  });
});

test.each(['0', '101', '2.5', '-1', 'ten'])('rejects a count of %s', (countText) => {
  expect(evaluateRandomForm({ ...FORM, countText }, CENTER)).toMatchObject({
    isCountInvalid: true,
    request: null,
  });
});

test('ignores the radius and the center of a global region', () => {
  const { request } = evaluateRandomForm({ ...FORM, regionKind: 'global', radiusText: 'x' }, null);

  expect(request).toEqual({ count: 10, region: { kind: 'global' } });
});

test('returns only requests that generateRandomPoints accepts', () => {
  const forms = fc.record({
    countText: fc.integer({ min: -5, max: 105 }).map(String),
    radiusText: fc.oneof(fc.double(), fc.integer({ min: -5, max: 30_000 })).map(String),
    radiusUnit: fc.constantFrom('m', 'km', 'mi'),
  });
  const property = fc.property(forms, (fields) => {
    const { request } = evaluateRandomForm({ ...FORM, ...fields }, CENTER);
    fc.pre(request !== null);

    expect(generateRandomPoints(request.count, request.region, () => 0.5)).toHaveLength(
      Number(fields.countText),
    );
  });

  fc.assert(property, { seed: 1 });
});
