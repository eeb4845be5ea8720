import type { Category } from '../types';
import { defineTable } from './defineTable';
import {
  ACRE_IN_SQUARE_FEET,
  FOOT_IN_METRES,
  INCH_IN_METRES,
  MILE_IN_METRES,
  SURVEY_FOOT_IN_METRES,
  YARD_IN_METRES,
} from './definitions';
import { multiplyFactors, raiseFactor } from './factor';

const CATEGORY: Category = {
  id: 'area',
  name: 'Area',
  baseUnitId: 'area.square-metre',
  defaultFromUnitId: 'area.square-metre',
  defaultToUnitId: 'area.square-foot',
  hasDifferenceMode: false,
  allowsNegative: false,
};

export const AREA_TABLE = defineTable(CATEGORY, [
  {
    system: 'SI',
    sourceId: 'si-brochure',
    rows: [
      ['square-millimetre', 'Square millimetre', 'mm²', raiseFactor('0.001', 2), ['sq mm']],
      ['square-centimetre', 'Square centimetre', 'cm²', raiseFactor('0.01', 2), ['sq cm']],
      ['square-metre', 'Square metre', 'm²', '1', ['sq m']],
      ['hectare', 'Hectare', 'ha', raiseFactor('100', 2)],
      ['square-kilometre', 'Square kilometre', 'km²', raiseFactor('1000', 2), ['sq km']],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-sp-811',
    rows: [
      ['square-inch', 'Square inch', 'in²', raiseFactor(INCH_IN_METRES, 2), ['sq in']],
      ['square-foot', 'Square foot', 'ft²', raiseFactor(FOOT_IN_METRES, 2), ['sq ft', 'sf']],
      ['square-yard', 'Square yard', 'yd²', raiseFactor(YARD_IN_METRES, 2), ['sq yd']],
      ['square-mile', 'Square mile', 'mi²', raiseFactor(MILE_IN_METRES, 2), ['sq mi']],
    ],
  },
  {
    system: 'US',
    sourceId: 'nist-survey-foot',
    rows: [
      [
        'acre',
        'Acre',
        'ac',
        multiplyFactors(ACRE_IN_SQUARE_FEET, raiseFactor(FOOT_IN_METRES, 2)),
        ['international acre'],
      ],
      [
        'us-survey-acre',
        'US survey acre',
        'survey ac',
        multiplyFactors(ACRE_IN_SQUARE_FEET, raiseFactor(SURVEY_FOOT_IN_METRES, 2)),
      ],
    ],
  },
  {
    system: 'other',
    sourceId: 'nist-sp-811',
    rows: [['are', 'Are', 'a', raiseFactor('10', 2)]],
  },
]);
