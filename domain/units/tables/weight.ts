import type { Category } from '../types';
import { defineTable } from './defineTable';
import { FOOT_IN_METRES, POUND_FORCE_IN_NEWTONS, POUND_IN_KILOGRAMS } from './definitions';
import { divideFactors, multiplyFactors } from './factor';

const GRAIN_IN_KILOGRAMS = divideFactors(POUND_IN_KILOGRAMS, '7000');
const TROY_OUNCE_IN_KILOGRAMS = multiplyFactors('480', GRAIN_IN_KILOGRAMS);

const CATEGORY: Category = {
  id: 'weight',
  name: 'Weight',
  baseUnitId: 'weight.kilogram',
  defaultFromUnitId: 'weight.kilogram',
  defaultToUnitId: 'weight.pound',
  hasDifferenceMode: false,
  allowsNegative: false,
};

export const WEIGHT_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [
      ['microgram', 'Microgram', 'µg', '1e-9', ['mcg']],
      ['milligram', 'Milligram', 'mg', '1e-6'],
      ['gram', 'Gram', 'g', '0.001', ['gramme', 'gm']],
      ['kilogram', 'Kilogram', 'kg', '1', ['kilo', 'kilogramme']],
      ['tonne', 'Tonne', 't', '1000', ['metric ton', 'MT']],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      ['ounce', 'Ounce', 'oz', divideFactors(POUND_IN_KILOGRAMS, '16'), ['avoirdupois ounce']],
      ['pound', 'Pound', 'lb', POUND_IN_KILOGRAMS, ['lbs', 'lbm', 'avoirdupois pound']],
    ],
  },
  {
    system: 'imperial',
    sourceId: 'uk-weights-and-measures-act',
    rows: [
      ['stone', 'Stone', 'st', multiplyFactors('14', POUND_IN_KILOGRAMS)],
      ['dram', 'Dram', 'dr', divideFactors(POUND_IN_KILOGRAMS, '256'), ['avoirdupois dram']],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      [
        'short-ton',
        'Short ton',
        'short ton',
        multiplyFactors('2000', POUND_IN_KILOGRAMS),
        ['US ton'],
      ],
      [
        'short-hundredweight',
        'Short hundredweight',
        'short cwt',
        multiplyFactors('100', POUND_IN_KILOGRAMS),
        ['US hundredweight', 'cental'],
      ],
    ],
  },
  {
    system: 'imperial',
    sourceId: 'nist-sp-811',
    rows: [
      ['long-ton', 'Long ton', 'long ton', multiplyFactors('2240', POUND_IN_KILOGRAMS), ['UK ton']],
      [
        'long-hundredweight',
        'Long hundredweight',
        'long cwt',
        multiplyFactors('112', POUND_IN_KILOGRAMS),
        ['UK hundredweight'],
      ],
    ],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [
      ['grain', 'Grain', 'gr', GRAIN_IN_KILOGRAMS],
      ['carat', 'Carat', 'ct', '0.0002', ['metric carat']],
      ['troy-ounce', 'Troy ounce', 'oz t', TROY_OUNCE_IN_KILOGRAMS],
      ['troy-pound', 'Troy pound', 'lb t', multiplyFactors('12', TROY_OUNCE_IN_KILOGRAMS)],
      ['pennyweight', 'Pennyweight', 'dwt', multiplyFactors('24', GRAIN_IN_KILOGRAMS)],
      ['slug', 'Slug', 'slug', divideFactors(POUND_FORCE_IN_NEWTONS, FOOT_IN_METRES)],
    ],
  },
]);
