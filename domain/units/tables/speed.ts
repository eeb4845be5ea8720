import type { Category } from '../types';
import { defineTable } from './defineTable';
import {
  FOOT_IN_METRES,
  HOUR_IN_SECONDS,
  INCH_IN_METRES,
  MILE_IN_METRES,
  MINUTE_IN_SECONDS,
  NAUTICAL_MILE_IN_METRES,
  SPEED_OF_LIGHT,
} from './definitions';
import { divideFactors } from './factor';

const CATEGORY: Category = {
  id: 'speed',
  name: 'Speed',
  baseUnitId: 'speed.metre-per-second',
  defaultFromUnitId: 'speed.kilometre-per-hour',
  defaultToUnitId: 'speed.mile-per-hour',
  hasDifferenceMode: false,
  allowsNegative: false,
};

export const SPEED_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [
      ['centimetre-per-second', 'Centimetre per second', 'cm/s', '0.01'],
      ['metre-per-second', 'Metre per second', 'm/s', '1', ['mps']],
      ['kilometre-per-second', 'Kilometre per second', 'km/s', '1000'],
    ],
  },
  {
    system: 'SI',
    sourceId: 'derived',
    rows: [
      ['metre-per-minute', 'Metre per minute', 'm/min', divideFactors('1', MINUTE_IN_SECONDS)],
    ],
  },
  {
    system: 'SI',
    sourceId: 'nist-sp-811',
    rows: [
      [
        'kilometre-per-hour',
        'Kilometre per hour',
        'km/h',
        divideFactors('1000', HOUR_IN_SECONDS),
        ['kph', 'kmh', 'kmph', 'km/hr'],
      ],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      ['inch-per-second', 'Inch per second', 'in/s', INCH_IN_METRES, ['ips']],
      ['foot-per-second', 'Foot per second', 'ft/s', FOOT_IN_METRES, ['fps']],
      [
        'foot-per-minute',
        'Foot per minute',
        'ft/min',
        divideFactors(FOOT_IN_METRES, MINUTE_IN_SECONDS),
        ['fpm'],
      ],
      [
        'mile-per-hour',
        'Mile per hour',
        'mph',
        divideFactors(MILE_IN_METRES, HOUR_IN_SECONDS),
        ['mi/h', 'mi/hr'],
      ],
    ],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [
      [
        'knot',
        'Knot',
        'kn',
        divideFactors(NAUTICAL_MILE_IN_METRES, HOUR_IN_SECONDS),
        ['kt', 'nautical mile per hour'],
      ],
    ],
  },
  {
    system: 'other',
    sourceId: 'si-brochure',
    rows: [['speed-of-light', 'Speed of light', 'c', SPEED_OF_LIGHT]],
  },
]);
