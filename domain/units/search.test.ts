import { getCategoryUnits, getUnit, UNITS } from './catalog';
import { findUnitInOtherCategory, searchUnits } from './search';

test.each([
  ['liter', 'volume.litre'],
  [' LITERS ', 'volume.litre'],
  ['feet', 'length.foot'],
  ['inches', 'length.inch'],
  ['miles', 'length.statute-mile'],
  ['um', 'length.micrometre'],
  ['mil', 'length.thou'],
  ['nm', 'length.nanometre'],
  ['NM', 'length.nautical-mile'],
  ['angstrom', 'length.angstrom'],
  ['light year', 'length.light-year'],
  ['lbs', 'weight.pound'],
  ['kgs', 'weight.kilogram'],
  ['mt', 'weight.tonne'],
  ['m2', 'area.square-metre'],
  ['m^2', 'area.square-metre'],
  ['sq ft', 'area.square-foot'],
  ['sq. feet', 'area.square-foot'],
  ['cf', 'volume.cubic-foot'],
  ['fl. oz', 'volume.us-fluid-ounce'],
  ['imperial gallons', 'volume.uk-gallon'],
  ['cups', 'cooking.us-cup'],
  ['c', 'cooking.us-cup'],
  ['t', 'cooking.us-teaspoon'],
  ['T', 'cooking.us-tablespoon'],
  ['Tbl.', 'cooking.us-tablespoon'],
  ['c', 'temperature.celsius'],
  ['ºF', 'temperature.fahrenheit'],
  ['kph', 'speed.kilometre-per-hour'],
  ['ft/sec', 'speed.foot-per-second'],
  ['meters per second', 'speed.metre-per-second'],
  ['ms', 'time.millisecond'],
  ['Mb', 'data.megabit'],
  ['N/mm2', 'pressure.megapascal'],
  ['kgf/cm2', 'pressure.technical-atmosphere'],
  ['mm hg', 'pressure.millimetre-of-mercury'],
  ['Nm', 'energy.joule'],
  ['l/100km', 'fuel-economy.litre-per-100-kilometres'],
])('%j ranks %s first', (query, unitId) => {
  expect(searchUnits(query, getUnit(unitId).categoryId)[0]?.id).toBe(unitId);
});

test.each(['symbol', 'name'] as const)('every unit ranks first for its own %s', (field) => {
  expect(UNITS.filter((unit) => searchUnits(unit[field], unit.categoryId)[0] !== unit)).toEqual([]);
});

test.each([
  ['mb', 'data', ['MB', 'Mbit']],
  ['mile', 'length', ['mi', 'nmi', 'survey mi']],
  ['gram', 'length', []],
  ['.*', 'length', []],
] as const)('%j in %s finds exactly %j', (query, categoryId, expected) => {
  expect(searchUnits(query, categoryId).map((unit) => unit.symbol)).toEqual(expected);
});

test('a blank query finds every unit of the category', () => {
  expect(searchUnits('  ', 'area')).toEqual(getCategoryUnits('area'));
});

test.each([
  ['grams', 'weight.gram'],
  ['mb', 'data.megabyte'],
  ['litre', 'volume.litre'],
])('the best match for %j outside Cooking is %s', (query, unitId) => {
  expect(findUnitInOtherCategory(query, 'cooking')?.id).toBe(unitId);
});

test.each(['', 'teaspoon', 'zzz'])('%j has no match outside Cooking', (query) => {
  expect(findUnitInOtherCategory(query, 'cooking')).toBeNull();
});
