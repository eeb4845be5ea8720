import type { Category } from '../types';
import { defineTable } from './defineTable';
import { UK_GALLON_IN_LITRES, US_GALLON_IN_LITRES } from './definitions';
import { divideFactors, multiplyFactors } from './factor';

const US_GALLON_IN_MILLILITRES = multiplyFactors(US_GALLON_IN_LITRES, '1000');
const UK_GALLON_IN_MILLILITRES = multiplyFactors(UK_GALLON_IN_LITRES, '1000');
const US_CUP_IN_MILLILITRES = divideFactors(US_GALLON_IN_MILLILITRES, '16');

const CATEGORY: Category = {
  id: 'cooking',
  name: 'Cooking',
  baseUnitId: 'cooking.millilitre',
  defaultFromUnitId: 'cooking.us-cup',
  defaultToUnitId: 'cooking.millilitre',
  hasDifferenceMode: false,
  allowsNegative: false,
};

export const COOKING_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [
      ['millilitre', 'Millilitre', 'mL', '1', ['cc']],
      ['decilitre', 'Decilitre', 'dL', '100'],
      ['litre', 'Litre', 'L', '1000', ['ltr']],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      ['us-teaspoon', 'US teaspoon', 'US tsp', divideFactors(US_CUP_IN_MILLILITRES, '48'), ['t']],
      [
        'us-tablespoon',
        'US tablespoon',
        'US tbsp',
        divideFactors(US_CUP_IN_MILLILITRES, '16'),
        ['T', 'tblsp'],
      ],
      [
        'us-fluid-ounce',
        'US fluid ounce',
        'US fl oz',
        divideFactors(US_CUP_IN_MILLILITRES, '8'),
        ['fl oz'],
      ],
      ['us-cup', 'US cup', 'US cup', US_CUP_IN_MILLILITRES, ['c', 'US customary cup']],
      ['us-pint', 'US pint', 'US pt', multiplyFactors('2', US_CUP_IN_MILLILITRES)],
      ['us-quart', 'US quart', 'US qt', multiplyFactors('4', US_CUP_IN_MILLILITRES)],
    ],
  },
  {
    system: 'US',
    sourceId: 'us-food-labeling',
    rows: [['us-legal-cup', 'US legal cup', 'US legal cup', '240', ['nutrition label cup']]],
  },
  {
    system: 'other',
    sourceId: 'convention',
    rows: [
      ['metric-teaspoon', 'Metric teaspoon', 'metric tsp', '5'],
      ['metric-tablespoon', 'Metric tablespoon', 'metric tbsp', '15'],
      ['metric-cup', 'Metric cup', 'metric cup', '250', ['Australian cup']],
      ['australian-tablespoon', 'Australian tablespoon', 'AU tbsp', '20'],
      ['japanese-cup', 'Japanese cup', 'JP cup', '200'],
    ],
  },
  {
    system: 'imperial',
    sourceId: 'nist-sp-811',
    rows: [
      [
        'uk-fluid-ounce',
        'UK fluid ounce',
        'UK fl oz',
        divideFactors(UK_GALLON_IN_MILLILITRES, '160'),
        ['fl oz'],
      ],
    ],
  },
  {
    system: 'imperial',
    sourceId: 'convention',
    rows: [['uk-cup', 'UK cup', 'UK cup', divideFactors(UK_GALLON_IN_MILLILITRES, '16')]],
  },
  {
    system: 'imperial',
    sourceId: 'uk-weights-and-measures-act',
    rows: [['uk-pint', 'UK pint', 'UK pt', divideFactors(UK_GALLON_IN_MILLILITRES, '8')]],
  },
]);
