import { parseSearchInput } from './parseSearchInput';

test.each([
  [' \n', 'empty'],
  [' Li ', 'too-short'],
  ['𠮷野', 'too-short'],
  ['Lis', 'query'],
  ['1000-001', 'query'],
  ['114 55', 'query'],
  ['10 Downing Street', 'query'],
  ['Avenida 1° de Mayo', 'query'],
  ['Carretera 2 km 4.5', 'query'],
  ['48°51′30.24″N 2°17′40.20″E', 'coordinates'],
  ['31 N 448252.00 5411954.91', 'coordinates'],
  ['48.8584,', 'invalid-coordinates'],
  ['38.7223, -', 'invalid-coordinates'],
  ['91.5, 2.5', 'invalid-coordinates'],
  ['https://maps.example.com/abc', 'invalid-coordinates'],
])('classifies %j as %s', (text, expectedKind) => {
  expect(parseSearchInput(text).kind).toBe(expectedKind);
});

test('collapses the whitespace of a pasted address', () => {
  expect(parseSearchInput(' Rua Augusta\u00a024\n Lisbon ')).toEqual({
    kind: 'query',
    query: 'Rua Augusta 24 Lisbon',
  });
});

test('accepts a short query once it is submitted', () => {
  expect(parseSearchInput('東京', true)).toEqual({ kind: 'query', query: '東京' });
});

test('limits a query to 200 whole characters', () => {
  expect(parseSearchInput('𠮷'.repeat(300))).toEqual({ kind: 'query', query: '𠮷'.repeat(200) });
});

test('reads coordinates that lie beyond the query limit', () => {
  const link = `https://www.google.com/maps/place/${'a'.repeat(200)}/@48.8584,2.2945,17z`;

  expect(parseSearchInput(link)).toMatchObject({ places: [{ lat: 48.8584, lon: 2.2945 }] });
});

test('offers each reading of ambiguous coordinates', () => {
  expect(parseSearchInput('[2.5, 48.5]')).toMatchObject({
    places: [{ name: '2.500000, 48.500000' }, { name: '48.500000, 2.500000' }],
  });
});
