import { formatMixedUnits } from './mixedUnits';

test.each([
  ['66', 'length.inch', 'length.foot', '5 ft 6 in'],
  ['180', 'length.centimetre', 'length.foot', '≈ 5 ft 10 7/8 in'],
  ['-66', 'length.inch', 'length.foot', '-5 ft 6 in'],
  ['-6', 'length.inch', 'length.foot', '-6 in'],
  ['71.99', 'length.inch', 'length.foot', '≈ 6 ft'],
  ['8', 'length.millimetre', 'length.inch', '≈ 5/16 in'],
  ['1 3/32', 'length.inch', 'length.inch', '≈ 1 1/8 in'],
  ['1 5/32', 'length.inch', 'length.inch', '≈ 1 1/8 in'],
  ['1', 'weight.kilogram', 'weight.pound', '≈ 2 lb 3.3 oz'],
  ['31.99', 'weight.ounce', 'weight.pound', '≈ 2 lb'],
  ['160', 'weight.pound', 'weight.stone', '11 st 6 lb'],
  ['1⅓', 'cooking.us-cup', 'cooking.us-tablespoon', '21⅓ US tbsp'],
  ['2', 'cooking.us-tablespoon', 'cooking.us-cup', '⅛ US cup'],
  ['100', 'cooking.millilitre', 'cooking.us-cup', '≈ ½ US cup'],
  ['160', 'cooking.millilitre', 'cooking.us-cup', '≈ ⅔ US cup'],
  ['470', 'cooking.millilitre', 'cooking.us-cup', '≈ 2 US cup'],
])('%s %s in %s is %s', (inputText, fromUnitId, toUnitId, expected) => {
  expect(formatMixedUnits({ inputText, fromUnitId, toUnitId, tempMode: null })).toBe(expected);
});

test.each([
  ['the unit has no mixed form', '1', 'length.metre'],
  ['the result is a whole number', '72', 'length.foot'],
  ['the result is zero', '0', 'length.foot'],
  ['the result would round to zero', '0.01', 'length.foot'],
  ['rounding would change the result by over 20%', '0.05', 'length.inch'],
  ['the result is too large', '1000001', 'length.foot'],
  ['the input is invalid', 'abc', 'length.foot'],
])('returns null when %s', (_condition, inputText, toUnitId) => {
  expect(
    formatMixedUnits({ inputText, fromUnitId: 'length.inch', toUnitId, tempMode: null }),
  ).toBeNull();
});
