import { getUnit, UNITS } from './catalog';
import { UNIT_SOURCES } from './sources';

/** NIST SP 811, Appendix B.8, to 7 digits. Volumes are scaled from m³ to the base unit. */
const NIST_FACTORS = {
  'length.micrometre': 1e-6,
  'length.inch': 0.0254,
  'length.foot': 0.3048,
  'length.yard': 0.9144,
  'length.statute-mile': 1609.344,
  'length.nautical-mile': 1852,
  'length.thou': 2.54e-5,
  'length.us-survey-foot': 0.3048006,
  'length.us-survey-mile': 1609.347,
  'length.point': 0.0003527778,
  'length.pica': 0.004233333,
  'length.angstrom': 1e-10,
  'length.astronomical-unit': 149597900000,
  'length.light-year': 9460730000000000,
  'weight.tonne': 1000,
  'weight.ounce': 0.02834952,
  'weight.pound': 0.4535924,
  'weight.short-ton': 907.1847,
  'weight.long-ton': 1016.047,
  'weight.short-hundredweight': 45.35924,
  'weight.long-hundredweight': 50.80235,
  'weight.grain': 6.479891e-5,
  'weight.carat': 0.0002,
  'weight.troy-ounce': 0.03110348,
  'weight.troy-pound': 0.3732417,
  'weight.pennyweight': 0.001555174,
  'weight.slug': 14.5939,
  'area.are': 100,
  'area.hectare': 10000,
  'area.square-inch': 0.00064516,
  'area.square-foot': 0.09290304,
  'area.square-yard': 0.8361274,
  'area.us-survey-acre': 4046.873,
  'area.square-mile': 2589988,
  'volume.litre': 1,
  'volume.cubic-inch': 0.01638706,
  'volume.cubic-foot': 28.31685,
  'volume.cubic-yard': 764.5549,
  'volume.us-fluid-ounce': 0.02957353,
  'volume.us-pint': 0.4731765,
  'volume.us-quart': 0.9463529,
  'volume.us-gallon': 3.785412,
  'volume.uk-fluid-ounce': 0.02841306,
  'volume.uk-gallon': 4.54609,
  'volume.us-dry-pint': 0.5506105,
  'volume.us-dry-quart': 1.101221,
  'volume.us-bushel': 35.23907,
  'volume.oil-barrel': 158.9873,
  'cooking.litre': 1000,
  'cooking.us-teaspoon': 4.928922,
  'cooking.us-tablespoon': 14.78676,
  'cooking.us-fluid-ounce': 29.57353,
  'cooking.us-cup': 236.5882,
  'cooking.us-pint': 473.1765,
  'cooking.us-quart': 946.3529,
  'cooking.uk-fluid-ounce': 28.41306,
  'speed.kilometre-per-hour': 0.2777778,
  'speed.inch-per-second': 0.0254,
  'speed.foot-per-second': 0.3048,
  'speed.foot-per-minute': 0.00508,
  'speed.mile-per-hour': 0.44704,
  'speed.knot': 0.5144444,
  'time.minute': 60,
  'time.hour': 3600,
  'time.day': 86400,
  'time.common-year': 31536000,
  'pressure.millibar': 100,
  'pressure.bar': 100000,
  'pressure.standard-atmosphere': 101325,
  'pressure.technical-atmosphere': 98066.5,
  'pressure.psi': 6894.757,
  'pressure.ksi': 6894757,
  'pressure.pound-per-square-foot': 47.88026,
  'pressure.torr': 133.3224,
  'pressure.millimetre-of-mercury': 133.3224,
  'pressure.inch-of-mercury': 3386.389,
  'pressure.centimetre-of-water': 98.0665,
  'pressure.inch-of-water': 249.0889,
  'energy.watt-hour': 3600,
  'energy.kilowatt-hour': 3600000,
  'energy.thermochemical-calorie': 4.184,
  'energy.it-calorie': 4.1868,
  'energy.thermochemical-kilocalorie': 4184,
  'energy.it-kilocalorie': 4186.8,
  'energy.it-btu': 1055.056,
  'energy.thermochemical-btu': 1054.35,
  'energy.us-therm': 105480400,
  'energy.foot-pound': 1.355818,
  'energy.electronvolt': 1.602177e-19,
  'energy.erg': 1e-7,
  'energy.ton-of-tnt': 4184000000,
};

test.each(Object.entries(NIST_FACTORS))('%s agrees with the NIST factor %p', (unitId, expected) => {
  const { numerator, denominator } = getUnit(unitId).toBaseFactor;

  expect((Number(numerator) / Number(denominator)).toPrecision(7)).toBe(expected.toPrecision(7));
});

test('credits NIST SP 811 only for units that it gives a factor or a formula for', () => {
  const unitsWithoutFactor = UNITS.filter(
    (unit) => unit.sourceId === 'nist-sp-811' && !(unit.id in NIST_FACTORS),
  );

  expect(unitsWithoutFactor.map((unit) => unit.symbol)).toEqual([
    '°F',
    '°R',
    'L/100 km',
    'km/L',
    'US mpg',
  ]);
});

test('lists exactly the sources that units cite', () => {
  expect(new Set(UNIT_SOURCES.map((source) => source.id))).toEqual(
    new Set(UNITS.map((unit) => unit.sourceId)),
  );
});
