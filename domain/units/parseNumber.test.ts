import * as fc from 'fast-check';

import { parseApproximateNumber, parseNumber } from './parseNumber';

describe.each<[number, string[]]>([
  [1.5, ['1,5', '1.5', ' +1.50 ', '15e-1', '15E-1', '3/2', '3 / 2', '3⁄2', '1.5\n']],
  [1.5, ['1 1/2', '1-1/2', '1½', '1 ½', '1¹⁄₂', '1⅟₂', '1\u200b1⁄2']],
  [1.5, ['١٫٥', '۱٫۵', '१.५', '１．５', '\u200e1.5\u200f']],
  [0.5, ['.5', ',5', '½', '0,500']],
  [5, ['5.', '005']],
  [1, ['1,000']],
  [0, ['0', '-0', '↉']],
  [1234.5, ['1,234.5', '1.234,5', '1 234,5', '1\u00a0234,5', '1\u202f234,5', '1\u2009234,5']],
  [1234.5, ["1'234.5", '1’234.5', '١٬٢٣٤٫٥']],
  [1234567, ['1,234,567', '12,34,567', '1.234.567']],
  [0.3048006, ['0.304 800 6']],
  [-40, ['-40', '−40', '–40', '—40', '- 40', '－４０']],
  [-1.875, ['-1⅞', '-1 7/8']],
  [0.1, ['⅒']],
  [1e300, ['1e300', '1e+300']],
  [1.000000000001e-300, ['1.000000000001e-300']],
])('the value %p', (expected, texts) => {
  test.each(texts)('is read from %j', (text) => {
    expect(parseApproximateNumber(text)).toEqual({ status: 'ok', value: expected });
  });
});

test.each([
  ['1⅓', '4', '3'],
  ['0.1', '1', '10'],
  ['18446744073709551615', '18446744073709551615', '1'],
])('reads %s as exactly %s/%s', (text, numerator, denominator) => {
  expect(parseNumber(text)).toEqual({
    status: 'ok',
    value: { numerator: BigInt(numerator), denominator: BigInt(denominator) },
  });
});

describe.each([
  ['a missing number', ['', ' ', '-', '+', '.', ',', '-.']],
  ['an unfinished exponent', ['1e', '1e-']],
  ['an unfinished fraction', ['5/', '1 1/', '1 15/1']],
  ['an unfinished digit group', ['1,234,', '1,234,5', '12,34,', '1.234.', "1'234'", '1 234 5']],
])('%s', (_kind, texts) => {
  test.each(texts)('%j is empty', (text) => {
    expect(parseNumber(text)).toEqual({ status: 'empty' });
  });
});

describe.each([
  ['other text', ['abc', '12abc', '0x10', 'Infinity', 'e', 'e5', '--1', '1-2', '10²', '①']],
  ['a misplaced separator', ['1.2.3', '1 2', "5'10", '1,2,3', '1,23.4', '0,123.4', '1..']],
  ['a malformed fraction', ['1/0', '1.5½', '1½5', '½5', '½½', '1/2/3', '/', '½/']],
])('%s', (_kind, texts) => {
  test.each(texts)('%j is not a number', (text) => {
    expect(parseNumber(text)).toEqual({ status: 'invalid', reason: 'not-a-number' });
  });
});

test.each(['1'.repeat(65), '1e301', '1e-301', `1e${'9'.repeat(60)}`])(
  '%s is out of range',
  (text) => {
    expect(parseNumber(text)).toEqual({ status: 'invalid', reason: 'out-of-range' });
  },
);

test('accepts 64 characters', () => {
  expect(parseNumber('1'.repeat(64)).status).toBe('ok');
});

test('parseApproximateNumber rejects a value that overflows a double', () => {
  expect(parseApproximateNumber('9999999999e300')).toEqual({
    status: 'invalid',
    reason: 'out-of-range',
  });
});

test('never throws', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(..."0019.,' /-+eE½⅟²₂٥") });
  const property = fc.property(fc.oneof(numberLikeText, fc.string({ unit: 'binary' })), (text) => {
    expect(() => parseApproximateNumber(text)).not.toThrow();
  });

  fc.assert(property, { seed: 811, numRuns: 20_000 });
});
