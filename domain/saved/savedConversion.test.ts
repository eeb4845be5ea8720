import { getCategoryUnits, UNITS } from '../units';
import { createSavedConversion } from './savedConversion';

const saveRequest = (inputText, fromUnitId, toUnitId) =>
  createSavedConversion({ inputText, fromUnitId, toUnitId, tempMode: null }, 'id', '2027-01-09');

test('the default label of every pair has at most 40 characters', () => {
  const labels = UNITS.flatMap((fromUnit) =>
    getCategoryUnits(fromUnit.categoryId).map(
      (toUnit) => saveRequest('1', fromUnit.id, toUnit.id).label,
    ),
  );

  expect(labels.filter((label) => label.length > 40)).toEqual([]);
});

test.each(['1⅓', '18446744073709551615'])('keeps the value %s exactly', (inputText) => {
  expect(saveRequest(inputText, 'data.byte', 'data.bit').value).toBe(inputText);
});

test('rejects input that is not a number', () => {
  expect(() => saveRequest('abc', 'data.byte', 'data.bit')).toThrow('inputText "abc"');
});
