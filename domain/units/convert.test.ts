import * as fc from 'fast-check';

import { CATEGORIES, getCategoryUnits, UNITS } from './catalog';
import { convertFromBase, convertInput, convertToBase } from './convert';
import { formatNumber } from './formatNumber';
import { isEqual } from './rational';
import { resolveFactor } from './tables/factor';

function convertText(inputText: string, fromUnitId: string, toUnitId = fromUnitId) {
  return convertInput({ inputText, fromUnitId, toUnitId, tempMode: null });
}

test.each([
  ['volume', '1', 'us-gallon', 'litre', '3.785411784', true],
  ['volume', '1', 'uk-gallon', 'litre', '4.54609', true],
  ['temperature', '32', 'fahrenheit', 'celsius', '0', true],
  ['temperature', '−40', 'celsius', 'fahrenheit', '-40', true],
  ['temperature', '-459.67', 'fahrenheit', 'kelvin', '0', true],
  ['temperature', '273.150000000001', 'kelvin', 'celsius', '1e-12', true],
  ['speed', '1', 'mile-per-hour', 'kilometre-per-hour', '1.609344', true],
  ['area', '9280', 'square-metre', 'square-foot', '99889.08867', false],
  ['cooking', '1', 'us-cup', 'us-tablespoon', '16', true],
  ['cooking', '⅓', 'us-cup', 'us-teaspoon', '16', true],
  ['fuel-economy', '1', 'us-mpg', 'litre-per-100-kilometres', '235.2145833', false],
  ['fuel-economy', '5', 'litre-per-100-kilometres', 'kilometre-per-litre', '20', true],
  ['fuel-economy', '0', 'us-mpg', 'litre-per-100-kilometres', '∞', true],
  ['fuel-economy', '0', 'litre-per-100-kilometres', 'us-mpg', '∞', true],
  ['fuel-economy', '0', 'us-mpg', 'kilometre-per-litre', '0', true],
  ['data', '1024', 'byte', 'kilobyte', '1.024', true],
  ['data', '1024', 'byte', 'kibibyte', '1', true],
  ['data', '1', 'terabyte', 'byte', '1000000000000', true],
  ['data', '1', 'tebibyte', 'byte', '1.099511628e12', false],
  ['energy', '1', 'electronvolt', 'joule', '1.602176634e-19', true],
  ['length', '1', 'micrometre', 'metre', '0.000001', true],
  ['length', '0.1', 'micrometre', 'metre', '1e-7', true],
  ['length', '9.9999999999', 'metre', 'metre', '10', false],
  ['length', '1.0000000005', 'metre', 'metre', '1', false],
  ['length', '-1e300', 'kilometre', 'nanometre', '-1e312', true],
  ['weight', '-0', 'gram', 'pound', '0', true],
])('%s: %s %s to %s is %s', (categoryId, inputText, fromSlug, toSlug, formattedValue, isExact) => {
  const unitId = `${categoryId}.${toSlug}`;

  expect(convertText(inputText, `${categoryId}.${fromSlug}`, unitId)).toMatchObject({
    targetValue: { unitId, formattedValue, isExact },
  });
});

test.each([
  ['4', '7.2'],
  ['-300', '-540'],
])('a difference of %s °C is %s °F', (inputText, formattedValue) => {
  const pair = { fromUnitId: 'temperature.celsius', toUnitId: 'temperature.fahrenheit' };

  expect(convertInput({ ...pair, inputText, tempMode: 'difference' })).toMatchObject({
    targetValue: { formattedValue },
  });
});

test.each([
  ['-459.670001', 'temperature.fahrenheit', 'below-absolute-zero'],
  ['-1e-300', 'temperature.kelvin', 'below-absolute-zero'],
  ['-1', 'weight.gram', 'negative'],
  ['abc', 'weight.gram', 'not-a-number'],
  ['1e301', 'weight.gram', 'out-of-range'],
])('rejects %s %s as %s', (inputText, unitId, reason) => {
  expect(convertText(inputText, unitId)).toEqual({ status: 'invalid', reason });
});

test('returns no result for unfinished input', () => {
  expect(convertText('-', 'weight.gram')).toEqual({ status: 'empty' });
});

test('throws for units of different categories', () => {
  expect(() => convertText('1', 'weight.gram', 'length.metre')).toThrow('different categories');
});

test('gives a related value for every unit, equal to formatting without an exponent bound', () => {
  const textArbitrary = fc
    .tuple(fc.nat(), fc.integer({ min: -300, max: 300 }))
    .map((parts) => parts.join('e'));
  const property = fc.property(fc.constantFrom(...UNITS), textArbitrary, (fromUnit, inputText) => {
    const baseValue = convertToBase(resolveFactor(inputText), fromUnit, true);
    const relatedValues = getCategoryUnits(fromUnit.categoryId).map((unit) => ({
      unitId: unit.id,
      ...formatNumber(convertFromBase(baseValue, unit, true)),
    }));

    expect(convertText(inputText, fromUnit.id)).toMatchObject({ relatedValues });
  });

  fc.assert(property, { seed: 811, numRuns: 1000 });
});

test.each(CATEGORIES)('every pair of $name units round-trips exactly', (category) => {
  const units = getCategoryUnits(category.id);
  const pairs = units.flatMap((fromUnit) => units.map((toUnit) => ({ fromUnit, toUnit })));
  const valueArbitrary = fc.record({
    numerator: fc.bigInt({ min: 0n, max: 10n ** 30n }),
    denominator: fc.bigInt({ min: 1n, max: 10n ** 30n }),
  });
  const property = fc.property(valueArbitrary, fc.boolean(), (value, isReading) => {
    const failingPairs = pairs.filter(({ fromUnit, toUnit }) => {
      const converted = convertFromBase(
        convertToBase(value, fromUnit, isReading),
        toUnit,
        isReading,
      );
      const baseValue = convertToBase(converted, toUnit, isReading);
      return !isEqual(convertFromBase(baseValue, fromUnit, isReading), value);
    });

    expect(failingPairs).toEqual([]);
  });

  fc.assert(property, { seed: 811, numRuns: 50 });
});
