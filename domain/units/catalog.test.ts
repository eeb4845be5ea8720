import { CATEGORIES, findUnit, getCategory, getCategoryUnits, getUnit } from './catalog';

test('lists the categories in display order', () => {
  expect(CATEGORIES.map((category) => category.name).join(', ')).toBe(
    'Length, Weight, Area, Volume, Cooking, Temperature, Speed, Time, Data, Pressure, Energy, Fuel economy',
  );
});

test('allows negative values in four categories', () => {
  const categoryIds = CATEGORIES.filter((category) => category.allowsNegative).map(({ id }) => id);

  expect(categoryIds).toEqual(['length', 'temperature', 'pressure', 'energy']);
});

describe.each(CATEGORIES)('$name', (category) => {
  const units = getCategoryUnits(category.id);

  test.each(['name', 'symbol'] as const)('has no duplicate %s', (field) => {
    expect(new Set(units.map((unit) => unit[field])).size).toBe(units.length);
  });

  test('has a base unit with a factor of 1', () => {
    expect(getUnit(category.baseUnitId).toBaseFactor).toEqual({ numerator: 1n, denominator: 1n });
  });

  test('defaults to two of its own units', () => {
    const defaultUnitIds = [category.defaultFromUnitId, category.defaultToUnitId];

    expect(units.filter((unit) => defaultUnitIds.includes(unit.id))).toHaveLength(2);
  });
});

test('findUnit returns undefined for an unknown ID', () => {
  expect(findUnit('constructor')).toBeUndefined();
});

test('getUnit and getCategory throw an error that names an unknown ID', () => {
  expect(() => getUnit('length.cubit')).toThrow('Unknown unitId "length.cubit"');
  expect(() => getCategory('power')).toThrow('Unknown categoryId "power"');
});
