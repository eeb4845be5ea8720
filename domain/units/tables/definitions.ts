// Exact definitions that more than one category uses.
import { multiplyFactors, raiseFactor } from './factor';

export const MINUTE_IN_SECONDS = '60';
export const HOUR_IN_SECONDS = multiplyFactors('60', MINUTE_IN_SECONDS);
export const DAY_IN_SECONDS = multiplyFactors('24', HOUR_IN_SECONDS);
export const JULIAN_YEAR_IN_SECONDS = multiplyFactors('365.25', DAY_IN_SECONDS);

export const INCH_IN_METRES = '0.0254';
export const FOOT_IN_METRES = multiplyFactors('12', INCH_IN_METRES);
export const YARD_IN_METRES = multiplyFactors('3', FOOT_IN_METRES);
export const MILE_IN_METRES = multiplyFactors('5280', FOOT_IN_METRES);
export const SURVEY_FOOT_IN_METRES = '1200/3937';
export const NAUTICAL_MILE_IN_METRES = '1852';
export const ACRE_IN_SQUARE_FEET = '43560';

/** In m/s. */
export const SPEED_OF_LIGHT = '299792458';
/** In m/s². */
export const STANDARD_GRAVITY = '9.80665';

export const POUND_IN_KILOGRAMS = '0.45359237';
export const POUND_FORCE_IN_NEWTONS = multiplyFactors(POUND_IN_KILOGRAMS, STANDARD_GRAVITY);

export const CUBIC_METRE_IN_LITRES = '1000';
export const CUBIC_INCH_IN_LITRES = multiplyFactors(
  raiseFactor(INCH_IN_METRES, 3),
  CUBIC_METRE_IN_LITRES,
);
export const US_GALLON_IN_LITRES = multiplyFactors('231', CUBIC_INCH_IN_LITRES);
export const UK_GALLON_IN_LITRES = '4.54609';
