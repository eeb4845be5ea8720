import type { Category } from '../types';
import { defineTable } from './defineTable';
import {
  DAY_IN_SECONDS,
  HOUR_IN_SECONDS,
  JULIAN_YEAR_IN_SECONDS,
  MINUTE_IN_SECONDS,
} from './definitions';
import { divideFactors, multiplyFactors } from './factor';

const GREGORIAN_YEAR_IN_SECONDS = multiplyFactors('365.2425', DAY_IN_SECONDS);

const CATEGORY: Category = {
  id: 'time',
  name: 'Time',
  baseUnitId: 'time.second',
  defaultFromUnitId: 'time.hour',
  defaultToUnitId: 'time.minute',
  hasDifferenceMode: false,
  allowsNegative: false,
};

export const TIME_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [
      ['nanosecond', 'Nanosecond', 'ns', '1e-9', ['nsec']],
      ['microsecond', 'Microsecond', 'µs', '1e-6', ['usec']],
      ['millisecond', 'Millisecond', 'ms', '0.001', ['msec']],
      ['second', 'Second', 's', '1', ['sec']],
    ],
  },
  {
    system: 'other',
    sourceId: 'si-brochure',
    rows: [
      ['minute', 'Minute', 'min', MINUTE_IN_SECONDS],
      ['hour', 'Hour', 'h', HOUR_IN_SECONDS, ['hr']],
      ['day', 'Day', 'd', DAY_IN_SECONDS],
    ],
  },
  {
    system: 'other',
    sourceId: 'convention',
    rows: [
      ['week', 'Week', 'wk', multiplyFactors('7', DAY_IN_SECONDS)],
      ['fortnight', 'Fortnight', 'fortnight', multiplyFactors('14', DAY_IN_SECONDS)],
      ['average-month', 'Average month', 'avg mo', divideFactors(GREGORIAN_YEAR_IN_SECONDS, '12')],
    ],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [
      [
        'common-year',
        'Common year',
        'common yr',
        multiplyFactors('365', DAY_IN_SECONDS),
        ['calendar year'],
      ],
    ],
  },
  {
    system: 'other',
    sourceId: 'convention',
    rows: [
      ['julian-year', 'Julian year', 'Julian yr', JULIAN_YEAR_IN_SECONDS],
      [
        'gregorian-year',
        'Gregorian year',
        'Gregorian yr',
        GREGORIAN_YEAR_IN_SECONDS,
        ['average year'],
      ],
    ],
  },
]);
