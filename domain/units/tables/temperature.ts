import type { Category } from '../types';
import { defineTable } from './defineTable';

const CATEGORY: Category = {
  id: 'temperature',
  name: 'Temperature',
  baseUnitId: 'temperature.kelvin',
  defaultFromUnitId: 'temperature.celsius',
  defaultToUnitId: 'temperature.fahrenheit',
  hasDifferenceMode: true,
  allowsNegative: true,
};

export const TEMPERATURE_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [
      [
        'celsius',
        'Celsius',
        '°C',
        '1',
        ['degree Celsius', 'centigrade', 'degC'],
        { offset: '273.15' },
      ],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      [
        'fahrenheit',
        'Fahrenheit',
        '°F',
        '5/9',
        ['degree Fahrenheit', 'degF'],
        { offset: '459.67' },
      ],
    ],
  },
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [['kelvin', 'Kelvin', 'K', '1', ['degree Kelvin']]],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [['rankine', 'Rankine', '°R', '5/9', ['degree Rankine', 'degR']]],
  },
]);
