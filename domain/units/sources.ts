import type { UnitSource } from './types';

export const UNIT_SOURCES: readonly UnitSource[] = [
  {
    id: 'nist-sp-811',
    title: 'NIST SP 811',
    description: 'US, imperial and technical units',
    url: 'https://www.nist.gov/pml/special-publication-811',
  },
  {
    id: 'si-brochure',
    title: 'SI Brochure',
    description: 'Metric units, prefixes and constants',
    url: 'https://www.bipm.org/en/publications/si-brochure',
  },
  {
    id: 'nist-survey-foot',
    title: 'US Survey Foot: Revised Unit Conversion Factors',
    description: 'Acres, chains and other land measures',
    url: 'https://www.nist.gov/pml/us-surveyfoot/revised-unit-conversion-factors',
  },
  {
    id: 'iec-80000-13',
    title: 'IEC 80000-13',
    description: 'Bits, bytes and their prefixes',
    url: 'https://www.iso.org/standard/87648.html',
  },
  {
    id: 'uk-weights-and-measures-act',
    title: 'Weights and Measures Act 1985',
    description: 'The stone, dram, UK pint and UK quart',
    url: 'https://www.legislation.gov.uk/ukpga/1985/72/schedule/1',
  },
  {
    id: 'us-food-labeling',
    title: '21 CFR 101.9',
    description: 'The 240 mL cup on US food labels',
    url: 'https://www.ecfr.gov/current/title-21/chapter-I/subchapter-B/part-101/subpart-A/section-101.9',
  },
  {
    id: 'derived',
    title: 'Combined units',
    description: 'Units such as UK mpg and miles per litre',
    url: null,
  },
  {
    id: 'convention',
    title: 'Common conventions',
    description: 'Regional cups and spoons, calendar units and the hand',
    url: null,
  },
];
