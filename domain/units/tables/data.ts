import type { Category } from '../types';
import { defineTable } from './defineTable';
import { multiplyFactors, raiseFactor } from './factor';

const BIT_IN_BYTES = '1/8';

const CATEGORY: Category = {
  id: 'data',
  name: 'Data',
  baseUnitId: 'data.byte',
  defaultFromUnitId: 'data.gigabyte',
  defaultToUnitId: 'data.gibibyte',
  hasDifferenceMode: false,
  allowsNegative: false,
};

export const DATA_TABLE = defineTable(CATEGORY, [
  {
    system: 'other',
    sourceId: 'iec-80000-13',
    rows: [
      ['bit', 'Bit', 'bit', BIT_IN_BYTES, ['b']],
      ['byte', 'Byte', 'B', '1', ['octet']],
      ['kilobyte', 'Kilobyte', 'kB', '1000'],
      ['megabyte', 'Megabyte', 'MB', raiseFactor('1000', 2)],
      ['gigabyte', 'Gigabyte', 'GB', raiseFactor('1000', 3)],
      ['terabyte', 'Terabyte', 'TB', raiseFactor('1000', 4)],
      ['petabyte', 'Petabyte', 'PB', raiseFactor('1000', 5)],
      ['exabyte', 'Exabyte', 'EB', raiseFactor('1000', 6)],
      ['kibibyte', 'Kibibyte', 'KiB', '1024'],
      ['mebibyte', 'Mebibyte', 'MiB', raiseFactor('1024', 2)],
      ['gibibyte', 'Gibibyte', 'GiB', raiseFactor('1024', 3)],
      ['tebibyte', 'Tebibyte', 'TiB', raiseFactor('1024', 4)],
      ['pebibyte', 'Pebibyte', 'PiB', raiseFactor('1024', 5)],
      ['exbibyte', 'Exbibyte', 'EiB', raiseFactor('1024', 6)],
      ['kilobit', 'Kilobit', 'kbit', multiplyFactors('1000', BIT_IN_BYTES), ['kb']],
      ['megabit', 'Megabit', 'Mbit', multiplyFactors(raiseFactor('1000', 2), BIT_IN_BYTES), ['Mb']],
      ['gigabit', 'Gigabit', 'Gbit', multiplyFactors(raiseFactor('1000', 3), BIT_IN_BYTES), ['Gb']],
      ['terabit', 'Terabit', 'Tbit', multiplyFactors(raiseFactor('1000', 4), BIT_IN_BYTES), ['Tb']],
      ['kibibit', 'Kibibit', 'Kibit', multiplyFactors('1024', BIT_IN_BYTES), ['Kib']],
      [
        'mebibit',
        'Mebibit',
        'Mibit',
        multiplyFactors(raiseFactor('1024', 2), BIT_IN_BYTES),
        ['Mib'],
      ],
      [
        'gibibit',
        'Gibibit',
        'Gibit',
        multiplyFactors(raiseFactor('1024', 3), BIT_IN_BYTES),
        ['Gib'],
      ],
      [
        'tebibit',
        'Tebibit',
        'Tibit',
        multiplyFactors(raiseFactor('1024', 4), BIT_IN_BYTES),
        ['Tib'],
      ],
    ],
  },
]);
