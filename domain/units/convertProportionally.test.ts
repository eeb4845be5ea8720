import { assert, bigInt, constantFrom, integer, property } from 'fast-check';

import { CATEGORIES, getCategory, getCategoryUnits } from './catalog';
import { convertFromBase } from './convert';
import { convertProportionally } from './convertProportionally';
import { scaleByPowerOfTen } from './decimal';
import { formatNumber } from './formatNumber';
import { multiplyRationals, ONE, ZERO } from './rational';

const NON_PROPORTIONAL_IDS = ['temperature', 'fuel-economy'];

test.each(CATEGORIES.filter(({ id }) => !NON_PROPORTIONAL_IDS.includes(id)))(
  '$name gives the same values as converting each unit separately',
  (category) => {
    const units = getCategoryUnits(category.id);
    const significands = bigInt(-(10n ** 11n), 10n ** 11n).filter((value) => value !== 0n);
    const exponents = integer({ min: -300, max: 300 });

    assert(
      property(
        significands,
        exponents,
        constantFrom(...units),
        (significand, exponent, fromUnit) => {
          const baseValue = multiplyRationals(
            scaleByPowerOfTen(significand, exponent),
            fromUnit.toBaseFactor,
          );

          expect(convertProportionally(baseValue, category)).toEqual(
            units.map((unit) => ({
              unitId: unit.id,
              ...formatNumber(convertFromBase(baseValue, unit, false)),
            })),
          );
        },
      ),
      { seed: 811, numRuns: 500 },
    );
  },
);

test.each(NON_PROPORTIONAL_IDS)('returns null for %s', (categoryId) => {
  expect(convertProportionally(ONE, getCategory(categoryId))).toBeNull();
});

test('returns null for zero', () => {
  expect(convertProportionally(ZERO, getCategory('length'))).toBeNull();
});
