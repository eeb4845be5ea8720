import { Decimal } from 'decimal.js';
import * as fc from 'fast-check';

import { formatNumber, groupDigits } from './formatNumber';
import { resolveFactor } from './tables/factor';

test.each([
  ['1.50', '1.5', true],
  ['-2/3', '-0.6666666667', false],
  ['9.9999999999', '10', false],
  ['1.0000000005', '1', false],
  ['1.0000000015', '1.000000002', false],
  ['1.00000000050000000001', '1.000000001', false],
  ['1.00000000000000000001', '1', false],
  ['1e12', '1000000000000', true],
  ['1.1e12', '1.1e12', true],
  ['1e-6', '0.000001', true],
  ['9.9e-7', '9.9e-7', true],
  ['9.99999999999e-7', '0.000001', false],
])('formats %s as %s', (text, formattedValue, isExact) => {
  expect(formatNumber(resolveFactor(text))).toEqual({ formattedValue, isExact });
});

test('rounds as decimal.js does', () => {
  const PreciseDecimal = Decimal.clone({ precision: 100, rounding: Decimal.ROUND_HALF_EVEN });
  const integerArbitrary = fc.oneof(
    fc.constantFrom(1n, 2n, 8n, 1000n),
    fc.bigInt({ min: 1n, max: 10n ** 11n }),
    fc.bigInt({ min: 1n, max: 10n ** 30n }),
  );
  const property = fc.property(integerArbitrary, integerArbitrary, (numerator, denominator) => {
    const quotient = new PreciseDecimal(numerator.toString()).div(denominator.toString());
    const expected = quotient.toSignificantDigits(10);

    const { formattedValue, isExact } = formatNumber({ numerator, denominator });

    expect([Number(formattedValue), isExact]).toEqual([expected.toNumber(), expected.eq(quotient)]);
  });

  fc.assert(property, { seed: 811, numRuns: 5000 });
});

test.each([
  ['1234.56789', '1234.56789'],
  ['-1234', '-1234'],
  ['12345.6789', '12\u202f345.6789'],
  ['-123456789', '-123\u202f456\u202f789'],
  ['1.099511628e12', '1.099511628e12'],
  ['∞', '∞'],
])('groups %s as %s', (formattedValue, expected) => {
  expect(groupDigits(formattedValue)).toBe(expected);
});
