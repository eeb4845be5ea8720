import type { Category } from '../types';
import { defineTable } from './defineTable';
import { MILE_IN_METRES, UK_GALLON_IN_LITRES, US_GALLON_IN_LITRES } from './definitions';
import { divideFactors, multiplyFactors } from './factor';

const MILE_IN_KILOMETRES = divideFactors(MILE_IN_METRES, '1000');
const HUNDRED_KILOMETRES_IN_MILES = divideFactors('100', MILE_IN_KILOMETRES);

const CATEGORY: Category = {
  id: 'fuel-economy',
  name: 'Fuel economy',
  baseUnitId: 'fuel-economy.litre-per-100-kilometres',
  defaultFromUnitId: 'fuel-economy.us-mpg',
  defaultToUnitId: 'fuel-economy.litre-per-100-kilometres',
  hasDifferenceMode: false,
  allowsNegative: false,
};

export const FUEL_ECONOMY_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'nist-sp-811',
    rows: [
      ['litre-per-100-kilometres', 'Litre per 100 kilometres', 'L/100 km', '1'],
      [
        'kilometre-per-litre',
        'Kilometre per litre',
        'km/L',
        '100',
        ['kmpl', 'kpl'],
        { inverse: true },
      ],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      [
        'us-mpg',
        'Mile per US gallon',
        'US mpg',
        multiplyFactors(HUNDRED_KILOMETRES_IN_MILES, US_GALLON_IN_LITRES),
        ['mi/gal'],
        { inverse: true },
      ],
    ],
  },
  {
    system: 'imperial',
    sourceId: 'derived',
    rows: [
      [
        'uk-mpg',
        'Mile per UK gallon',
        'UK mpg',
        multiplyFactors(HUNDRED_KILOMETRES_IN_MILES, UK_GALLON_IN_LITRES),
        ['mi/gal'],
        { inverse: true },
      ],
    ],
  },
  {
    system: 'US',
    sourceId: 'derived',
    rows: [
      [
        'us-gallon-per-100-miles',
        'US gallon per 100 miles',
        'US gal/100 mi',
        divideFactors(US_GALLON_IN_LITRES, MILE_IN_KILOMETRES),
      ],
    ],
  },
  {
    system: 'other',
    sourceId: 'derived',
    rows: [
      [
        'mile-per-litre',
        'Mile per litre',
        'mi/L',
        HUNDRED_KILOMETRES_IN_MILES,
        ['mpl'],
        { inverse: true },
      ],
    ],
  },
]);
