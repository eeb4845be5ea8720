import { describeAddress } from './describeAddress';

test.each([
  [
    'a named French building',
    {
      name: 'Eiffel Tower',
      houseNumber: '5',
      street: 'Avenue Anatole France',
      postcode: '75007',
      city: 'Paris',
      country: 'France',
      countryCode: 'FR',
    },
    { name: 'Eiffel Tower', addressLine: '5 Avenue Anatole France\n75007 Paris, France' },
  ],
  [
    'an unnamed British house',
    {
      houseNumber: '10',
      street: 'Downing Street',
      postcode: 'SW1A 2AA',
      city: 'London',
      countryCode: 'GB',
    },
    { name: '10 Downing Street', addressLine: 'London SW1A 2AA' },
  ],
  [
    'an unnamed German house in a city state',
    {
      houseNumber: '77',
      street: 'Unter den Linden',
      city: 'Berlin',
      state: 'Berlin',
      countryCode: 'DE',
    },
    { name: 'Unter den Linden 77', addressLine: 'Berlin' },
  ],
  ['a country', { name: 'Portugal', country: 'Portugal' }, { name: 'Portugal', addressLine: '' }],
  [
    'only a locality',
    { name: '', city: '港区', country: '日本' },
    { name: '港区, 日本', addressLine: '' },
  ],
  ['no parts', {}, { name: 'Unnamed place', addressLine: '' }],
])('describes %s', (_name, parts, expectedAddress) => {
  expect(describeAddress(parts)).toEqual(expectedAddress);
});
