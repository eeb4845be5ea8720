import * as fc from 'fast-check';

import { normalizeNumberText } from './normalizeNumberText';
import { parseNumber } from './parseNumber';
import { reduceRational } from './rational';

function parseReducedValue(text: string | null) {
  const parsed = parseNumber(text ?? '');
  return parsed.status === 'ok' ? reduceRational(parsed.value) : null;
}

test.each<[string | null, string[]]>([
  ['5', ['5', '5.0', '5,0', '+05', '10/2', '0.5e1']],
  ['0', ['-0', '0e9', '0/4']],
  ['0.5', ['1/2', '½']],
  ['-1⅓', ['-1⅓', '-4/3', '-1 2/6']],
  ['3 2/7', ['23/7']],
  ['1e-9', ['0.000000001']],
  ['1e300', ['10e299']],
  ['18446744073709551615', ['18,446,744,073,709,551,615']],
  [null, ['', '5/', 'abc']],
])('returns %p for each of %j', (expected, texts) => {
  expect(new Set(texts.map(normalizeNumberText))).toEqual(new Set([expected]));
});

test('returns text that parses back to the same value, up to the input limits', () => {
  const suffixArbitrary = fc.oneof(
    fc.constantFrom('', '½', '⅓', 'e300', 'e-300', '¹/₁₃', ' 1/1024'),
    fc.integer({ min: -300, max: 300 }).map((exponent) => `e${exponent}`),
    fc.bigInt({ min: 1n, max: 10n ** 30n }).map((denominator) => `/${denominator}`),
  );
  const textArbitrary = fc
    .record({
      prefix: fc.constantFrom('', '-', '.', '-.', '.000', '7.', '1/'),
      digits: fc.stringMatching(/^\d{64}$/),
      suffix: suffixArbitrary,
      length: fc.oneof(fc.constant(64), fc.integer({ min: 1, max: 64 })),
    })
    .map(
      ({ prefix, digits, suffix, length }) =>
        (prefix + digits).slice(0, length - suffix.length) + suffix,
    )
    .filter((text) => parseNumber(text).status === 'ok');
  const property = fc.property(textArbitrary, (text) => {
    expect(parseReducedValue(normalizeNumberText(text))).toEqual(parseReducedValue(text));
  });

  fc.assert(property, {
    seed: 811,
    numRuns: 3000,
    examples: [['1000e300'], ['.001e-300'], [`1/${2n ** 200n}`]],
  });
});
