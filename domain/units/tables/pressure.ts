import type { Category } from '../types';
import { defineTable } from './defineTable';
import { INCH_IN_METRES, POUND_FORCE_IN_NEWTONS, STANDARD_GRAVITY } from './definitions';
import { divideFactors, multiplyFactors, raiseFactor } from './factor';

const ATMOSPHERE_IN_PASCALS = '101325';
const PSI_IN_PASCALS = divideFactors(POUND_FORCE_IN_NEWTONS, raiseFactor(INCH_IN_METRES, 2));

// A conventional column is a fixed density, in kg/m³, under standard gravity.
const METRE_OF_MERCURY_IN_PASCALS = multiplyFactors('13595.1', STANDARD_GRAVITY);
const METRE_OF_WATER_IN_PASCALS = multiplyFactors('1000', STANDARD_GRAVITY);

const CATEGORY: Category = {
  id: 'pressure',
  name: 'Pressure',
  baseUnitId: 'pressure.pascal',
  defaultFromUnitId: 'pressure.psi',
  defaultToUnitId: 'pressure.bar',
  hasDifferenceMode: false,
  allowsNegative: true,
};

export const PRESSURE_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [
      ['pascal', 'Pascal', 'Pa', '1', ['N/m²', 'newton per square metre']],
      ['hectopascal', 'Hectopascal', 'hPa', '100'],
      ['kilopascal', 'Kilopascal', 'kPa', '1000', ['kN/m²']],
      ['megapascal', 'Megapascal', 'MPa', '1e6', ['N/mm²', 'newton per square millimetre']],
      ['gigapascal', 'Gigapascal', 'GPa', '1e9', ['kN/mm²']],
    ],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [
      ['millibar', 'Millibar', 'mbar', '100'],
      ['bar', 'Bar', 'bar', '1e5'],
      ['standard-atmosphere', 'Standard atmosphere', 'atm', ATMOSPHERE_IN_PASCALS],
      [
        'technical-atmosphere',
        'Technical atmosphere',
        'at',
        divideFactors(STANDARD_GRAVITY, raiseFactor('0.01', 2)),
        ['kgf/cm²', 'kg/cm²', 'kilogram-force per square centimetre'],
      ],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      [
        'psi',
        'Pound per square inch',
        'psi',
        PSI_IN_PASCALS,
        ['lbf/in²', 'pound-force per square inch'],
      ],
      ['ksi', 'Kip per square inch', 'ksi', multiplyFactors('1000', PSI_IN_PASCALS), ['kip/in²']],
      [
        'pound-per-square-foot',
        'Pound per square foot',
        'psf',
        divideFactors(PSI_IN_PASCALS, '144'),
        ['lbf/ft²', 'pound-force per square foot'],
      ],
    ],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [
      ['torr', 'Torr', 'Torr', divideFactors(ATMOSPHERE_IN_PASCALS, '760')],
      [
        'millimetre-of-mercury',
        'Millimetre of mercury',
        'mmHg',
        multiplyFactors('0.001', METRE_OF_MERCURY_IN_PASCALS),
      ],
      [
        'inch-of-mercury',
        'Inch of mercury',
        'inHg',
        multiplyFactors(INCH_IN_METRES, METRE_OF_MERCURY_IN_PASCALS),
      ],
      [
        'centimetre-of-water',
        'Centimetre of water',
        'cmH₂O',
        multiplyFactors('0.01', METRE_OF_WATER_IN_PASCALS),
      ],
      [
        'inch-of-water',
        'Inch of water',
        'inH₂O',
        multiplyFactors(INCH_IN_METRES, METRE_OF_WATER_IN_PASCALS),
        ['inWC', 'inch water column'],
      ],
    ],
  },
]);
