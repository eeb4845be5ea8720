import type { Category } from '../types';
import { defineTable } from './defineTable';
import {
  FOOT_IN_METRES,
  HOUR_IN_SECONDS,
  POUND_FORCE_IN_NEWTONS,
  POUND_IN_KILOGRAMS,
} from './definitions';
import { multiplyFactors } from './factor';

const THERMOCHEMICAL_CALORIE_IN_JOULES = '4.184';
const IT_CALORIE_IN_JOULES = '4.1868';
/** A calorie heats 1 g of water by 1 K, and a Btu heats 1 lb by 5/9 K. */
const BTU_IN_CALORIES = multiplyFactors(POUND_IN_KILOGRAMS, '1000', '5/9');

const CATEGORY: Category = {
  id: 'energy',
  name: 'Energy',
  baseUnitId: 'energy.joule',
  defaultFromUnitId: 'energy.thermochemical-kilocalorie',
  defaultToUnitId: 'energy.kilojoule',
  hasDifferenceMode: false,
  allowsNegative: true,
};

export const ENERGY_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [
      ['joule', 'Joule', 'J', '1', ['watt-second', 'W·s', 'newton-metre', 'N·m']],
      ['kilojoule', 'Kilojoule', 'kJ', '1000'],
      ['megajoule', 'Megajoule', 'MJ', '1e6'],
      ['gigajoule', 'Gigajoule', 'GJ', '1e9'],
    ],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [
      ['watt-hour', 'Watt-hour', 'Wh', HOUR_IN_SECONDS],
      ['kilowatt-hour', 'Kilowatt-hour', 'kWh', multiplyFactors('1000', HOUR_IN_SECONDS)],
    ],
  },
  {
    system: 'other',
    sourceId: 'derived',
    rows: [['megawatt-hour', 'Megawatt-hour', 'MWh', multiplyFactors('1e6', HOUR_IN_SECONDS)]],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [
      [
        'thermochemical-calorie',
        'Thermochemical calorie',
        'cal (th)',
        THERMOCHEMICAL_CALORIE_IN_JOULES,
        ['cal'],
      ],
      ['it-calorie', 'International Table calorie', 'cal (IT)', IT_CALORIE_IN_JOULES, ['cal']],
      [
        'thermochemical-kilocalorie',
        'Thermochemical kilocalorie',
        'kcal (th)',
        multiplyFactors('1000', THERMOCHEMICAL_CALORIE_IN_JOULES),
        ['kcal', 'Cal', 'food calorie'],
      ],
      [
        'it-kilocalorie',
        'International Table kilocalorie',
        'kcal (IT)',
        multiplyFactors('1000', IT_CALORIE_IN_JOULES),
        ['kcal'],
      ],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      [
        'it-btu',
        'International Table Btu',
        'Btu (IT)',
        multiplyFactors(BTU_IN_CALORIES, IT_CALORIE_IN_JOULES),
        ['British thermal unit'],
      ],
      [
        'thermochemical-btu',
        'Thermochemical Btu',
        'Btu (th)',
        multiplyFactors(BTU_IN_CALORIES, THERMOCHEMICAL_CALORIE_IN_JOULES),
        ['British thermal unit'],
      ],
      ['us-therm', 'US therm', 'US thm', '105480400', ['therm']],
      [
        'foot-pound',
        'Foot-pound',
        'ft·lbf',
        multiplyFactors(FOOT_IN_METRES, POUND_FORCE_IN_NEWTONS),
        ['ft lb', 'foot pound-force'],
      ],
    ],
  },
  {
    system: 'other',
    sourceId: 'si-brochure',
    rows: [['electronvolt', 'Electronvolt', 'eV', '1.602176634e-19']],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [
      ['erg', 'Erg', 'erg', '1e-7'],
      [
        'ton-of-tnt',
        'Ton of TNT',
        't TNT',
        multiplyFactors('1e9', THERMOCHEMICAL_CALORIE_IN_JOULES),
      ],
    ],
  },
]);
