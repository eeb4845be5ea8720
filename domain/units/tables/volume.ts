import type { Category } from '../types';
import { defineTable } from './defineTable';
import {
  ACRE_IN_SQUARE_FEET,
  CUBIC_INCH_IN_LITRES,
  CUBIC_METRE_IN_LITRES,
  UK_GALLON_IN_LITRES,
  US_GALLON_IN_LITRES,
} from './definitions';
import { divideFactors, multiplyFactors, raiseFactor } from './factor';

const CUBIC_FOOT_IN_LITRES = multiplyFactors(raiseFactor('12', 3), CUBIC_INCH_IN_LITRES);
const US_BUSHEL_IN_LITRES = multiplyFactors('2150.42', CUBIC_INCH_IN_LITRES);

const CATEGORY: Category = {
  id: 'volume',
  name: 'Volume',
  baseUnitId: 'volume.litre',
  defaultFromUnitId: 'volume.us-gallon',
  defaultToUnitId: 'volume.litre',
  hasDifferenceMode: false,
  allowsNegative: false,
};

export const VOLUME_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [
      ['millilitre', 'Millilitre', 'mL', '0.001'],
      ['centilitre', 'Centilitre', 'cL', '0.01'],
      ['decilitre', 'Decilitre', 'dL', '0.1'],
      ['litre', 'Litre', 'L', '1', ['ltr', 'dm³']],
      ['hectolitre', 'Hectolitre', 'hL', '100'],
      ['cubic-centimetre', 'Cubic centimetre', 'cm³', '0.001', ['cc', 'cu cm']],
      ['cubic-metre', 'Cubic metre', 'm³', CUBIC_METRE_IN_LITRES, ['cbm', 'cu m']],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      ['cubic-inch', 'Cubic inch', 'in³', CUBIC_INCH_IN_LITRES, ['cu in']],
      ['cubic-foot', 'Cubic foot', 'ft³', CUBIC_FOOT_IN_LITRES, ['cu ft', 'cf']],
      ['cubic-yard', 'Cubic yard', 'yd³', multiplyFactors('27', CUBIC_FOOT_IN_LITRES), ['cu yd']],
      [
        'us-fluid-ounce',
        'US fluid ounce',
        'US fl oz',
        divideFactors(US_GALLON_IN_LITRES, '128'),
        ['fl oz'],
      ],
      ['us-pint', 'US pint', 'US pt', divideFactors(US_GALLON_IN_LITRES, '8'), ['US liquid pint']],
      [
        'us-quart',
        'US quart',
        'US qt',
        divideFactors(US_GALLON_IN_LITRES, '4'),
        ['US liquid quart'],
      ],
      ['us-gallon', 'US gallon', 'US gal', US_GALLON_IN_LITRES, ['US liquid gallon']],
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
        divideFactors(UK_GALLON_IN_LITRES, '160'),
        ['fl oz'],
      ],
    ],
  },
  {
    system: 'imperial',
    sourceId: 'uk-weights-and-measures-act',
    rows: [
      ['uk-pint', 'UK pint', 'UK pt', divideFactors(UK_GALLON_IN_LITRES, '8')],
      ['uk-quart', 'UK quart', 'UK qt', divideFactors(UK_GALLON_IN_LITRES, '4')],
    ],
  },
  {
    system: 'imperial',
    sourceId: 'nist-sp-811',
    rows: [['uk-gallon', 'UK gallon', 'UK gal', UK_GALLON_IN_LITRES]],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      ['us-dry-pint', 'US dry pint', 'US dry pt', divideFactors(US_BUSHEL_IN_LITRES, '64')],
      ['us-dry-quart', 'US dry quart', 'US dry qt', divideFactors(US_BUSHEL_IN_LITRES, '32')],
      ['us-bushel', 'US bushel', 'US bu', US_BUSHEL_IN_LITRES],
      [
        'oil-barrel',
        'Oil barrel',
        'bbl',
        multiplyFactors('42', US_GALLON_IN_LITRES),
        ['petroleum barrel'],
      ],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-survey-foot',
    rows: [
      [
        'acre-foot',
        'Acre-foot',
        'ac·ft',
        multiplyFactors(ACRE_IN_SQUARE_FEET, CUBIC_FOOT_IN_LITRES),
      ],
    ],
  },
]);
