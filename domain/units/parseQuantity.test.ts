import { UNITS } from './catalog';
import { parseQuantity } from './parseQuantity';

test('reads the copied form of every unit', () => {
  const quantities = UNITS.map((unit) => parseQuantity(`1.5e-7 ${unit.symbol}`, unit.categoryId));

  expect(quantities).toEqual(UNITS.map((unit) => ({ numberText: '1.5e-7', unitId: unit.id })));
});

test.each(['5km', ' 5\u00a0km\n'])('reads %j as 5 km', (text) => {
  expect(parseQuantity(text, 'length')).toEqual({ numberText: '5', unitId: 'length.kilometre' });
});

test.each([
  ['5', 'length'],
  ['km', 'length'],
  ['5 kg', 'length'],
  ['5 ft 6 in', 'length'],
  ['5 Mb', 'data'],
])('returns null for %j in %s', (text, categoryId) => {
  expect(parseQuantity(text, categoryId)).toBeNull();
});
