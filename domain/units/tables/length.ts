import type { Category } from '../types';
import { defineTable } from './defineTable';
import {
  FOOT_IN_METRES,
  INCH_IN_METRES,
  JULIAN_YEAR_IN_SECONDS,
  MILE_IN_METRES,
  NAUTICAL_MILE_IN_METRES,
  SPEED_OF_LIGHT,
  SURVEY_FOOT_IN_METRES,
  YARD_IN_METRES,
} from './definitions';
import { divideFactors, multiplyFactors } from './factor';

const CATEGORY: Category = {
  id: 'length',
  name: 'Length',
  baseUnitId: 'length.metre',
  defaultFromUnitId: 'length.kilometre',
  defaultToUnitId: 'length.statute-mile',
  hasDifferenceMode: false,
  allowsNegative: true,
};

export const LENGTH_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [
      ['nanometre', 'Nanometre', 'nm', '1e-9'],
      ['micrometre', 'Micrometre', 'µm', '1e-6', ['micron']],
      ['millimetre', 'Millimetre', 'mm', '0.001'],
      ['centimetre', 'Centimetre', 'cm', '0.01'],
      ['decimetre', 'Decimetre', 'dm', '0.1'],
      ['metre', 'Metre', 'm', '1'],
      ['kilometre', 'Kilometre', 'km', '1000'],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      ['inch', 'Inch', 'in', INCH_IN_METRES, ['"', '″', '”']],
      ['foot', 'Foot', 'ft', FOOT_IN_METRES, ['international foot', "'", '′', '’']],
      ['yard', 'Yard', 'yd', YARD_IN_METRES],
      ['statute-mile', 'Statute mile', 'mi', MILE_IN_METRES, ['mile', 'international mile']],
      [
        'thou',
        'Thou',
        'thou',
        divideFactors(INCH_IN_METRES, '1000'),
        ['mil', 'thousandth of an inch'],
      ],
    ],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [['nautical-mile', 'Nautical mile', 'nmi', NAUTICAL_MILE_IN_METRES, ['NM', 'sea mile']]],
  },
  {
    system: 'imperial',
    sourceId: 'convention',
    rows: [['hand', 'Hand', 'hh', multiplyFactors('4', INCH_IN_METRES)]],
  },
  {
    system: 'US',
    sourceId: 'nist-survey-foot',
    rows: [
      ['fathom', 'Fathom', 'ftm', multiplyFactors('6', FOOT_IN_METRES)],
      ['rod', 'Rod', 'rd', multiplyFactors('16.5', FOOT_IN_METRES), ['pole', 'perch']],
      ['chain', 'Chain', 'ch', multiplyFactors('66', FOOT_IN_METRES)],
      ['furlong', 'Furlong', 'fur', multiplyFactors('660', FOOT_IN_METRES)],
      ['us-survey-foot', 'US survey foot', 'survey ft', SURVEY_FOOT_IN_METRES, ['ftUS']],
      [
        'us-survey-mile',
        'US survey mile',
        'survey mi',
        multiplyFactors('5280', SURVEY_FOOT_IN_METRES),
      ],
    ],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [
      ['point', 'Point', 'pt', divideFactors(INCH_IN_METRES, '72'), ['typographic point']],
      ['pica', 'Pica', 'pc', divideFactors(INCH_IN_METRES, '6')],
      ['angstrom', 'Ångström', 'Å', '1e-10'],
      ['light-year', 'Light-year', 'ly', multiplyFactors(SPEED_OF_LIGHT, JULIAN_YEAR_IN_SECONDS)],
    ],
  },
  {
    system: 'other',
    sourceId: 'si-brochure',
    rows: [['astronomical-unit', 'Astronomical unit', 'au', '149597870700']],
  },
]);
