/**
 * The transverse Mercator projection of the WGS84 ellipsoid at the UTM scale factor, by Krüger's
 * series: C. F. F. Karney, "Transverse Mercator with an accuracy of a few nanometers", Journal of
 * Geodesy 85(8), 2011. The series stop at order 4, which leaves micrometres of error in a zone.
 */
import { convertToDegrees, convertToRadians, type GeoPoint, normalizeLongitude } from './geoPoint';

/** Metres east of the central meridian and north of the equator. */
interface GridOffset {
  eastM: number;
  northM: number;
}

/** A sum of sines of 2, 4, 6 and 8 times an angle, as sin(2 angle) times a cubic in cos(2 angle). */
interface SineSeries {
  constant: number;
  linear: number;
  quadratic: number;
  cubic: number;
}

const SEMI_MAJOR_AXIS_M = 6_378_137;
const FLATTENING = 1 / 298.257223563;
const CENTRAL_SCALE_FACTOR = 0.9996;
const THIRD_FLATTENING = FLATTENING / (2 - FLATTENING);

/** Evaluates a polynomial in the third flattening; `coefficients` starts at the constant term. */
function evaluatePolynomial(coefficients: number[]): number {
  return coefficients.reduceRight((sum, coefficient) => sum * THIRD_FLATTENING + coefficient, 0);
}

const RECTIFYING_RADIUS_M =
  (SEMI_MAJOR_AXIS_M / (1 + THIRD_FLATTENING)) * evaluatePolynomial([1, 0, 1 / 4, 0, 1 / 64]);
const GRID_METRES_PER_RADIAN = CENTRAL_SCALE_FACTOR * RECTIFYING_RADIUS_M;

/** Each row of `polynomials` gives the amplitude of one sine, lowest frequency first. */
function createSineSeries(polynomials: number[][]): SineSeries {
  const [first = 0, second = 0, third = 0, fourth = 0] = polynomials.map(evaluatePolynomial);
  return {
    constant: first - third,
    linear: 2 * second - 4 * fourth,
    quadratic: 4 * third,
    cubic: 8 * fourth,
  };
}

/** Karney's alpha coefficients. */
const SPHERE_TO_GRID_SERIES = createSineSeries([
  [0, 1 / 2, -2 / 3, 5 / 16, 41 / 180],
  [0, 0, 13 / 48, -3 / 5, 557 / 1440],
  [0, 0, 0, 61 / 240, -103 / 140],
  [0, 0, 0, 0, 49561 / 161280],
]);

/** Karney's beta coefficients, negated. */
const GRID_TO_SPHERE_SERIES = createSineSeries([
  [0, -1 / 2, 2 / 3, -37 / 96, 1 / 360],
  [0, 0, -1 / 48, -1 / 15, 437 / 1440],
  [0, 0, 0, -17 / 480, 37 / 840],
  [0, 0, 0, 0, -4397 / 161280],
]);

const GEODETIC_TO_CONFORMAL_SERIES = createSineSeries([
  [0, -2, 2 / 3, 4 / 3, -82 / 45],
  [0, 0, 5 / 3, -16 / 15, -13 / 9],
  [0, 0, 0, -26 / 15, 34 / 21],
  [0, 0, 0, 0, 1237 / 630],
]);

const CONFORMAL_TO_GEODETIC_SERIES = createSineSeries([
  [0, 2, -2 / 3, -2, 116 / 45],
  [0, 0, 7 / 3, -8 / 5, -227 / 45],
  [0, 0, 0, 56 / 15, -136 / 35],
  [0, 0, 0, 0, 4279 / 630],
]);

/** Evaluates `series`, in radians, at the latitude whose tangent is `tangent`. */
function calculateLatitudeShift(series: SineSeries, tangent: number): number {
  const secantSquared = 1 + tangent * tangent;
  const sin = (2 * tangent) / secantSquared;
  const cos = 2 / secantSquared - 1;
  return (
    sin * (series.constant + cos * (series.linear + cos * (series.quadratic + cos * series.cubic)))
  );
}

/** Evaluates `series` at a complex angle and adds the result to that angle. */
function shiftComplexAngle(
  { constant, linear, quadratic, cubic }: SineSeries,
  real: number,
  imaginary: number,
): { real: number; imaginary: number } {
  // One tangent and one exponential replace four slower calls on the doubled angle.
  const tangent = Math.tan(real);
  const cos = 2 / (1 + tangent * tangent) - 1;
  const sin = (2 * tangent) / (1 + tangent * tangent);
  const exponential = Math.exp(2 * imaginary);
  const sinh = (exponential - 1 / exponential) / 2;
  const cosh = exponential - sinh;

  const cosineReal = cos * cosh;
  const cosineImaginary = -sin * sinh;
  const squareReal = cosineReal * cosineReal - cosineImaginary * cosineImaginary;
  const squareImaginary = 2 * cosineReal * cosineImaginary;
  const cubeReal = squareReal * cosineReal - squareImaginary * cosineImaginary;
  const cubeImaginary = squareReal * cosineImaginary + squareImaginary * cosineReal;
  const sumReal = constant + linear * cosineReal + quadratic * squareReal + cubic * cubeReal;
  const sumImaginary =
    linear * cosineImaginary + quadratic * squareImaginary + cubic * cubeImaginary;

  return {
    real: real + sin * cosh * sumReal - cos * sinh * sumImaginary,
    imaginary: imaginary + sin * cosh * sumImaginary + cos * sinh * sumReal,
  };
}

export function projectPoint(point: GeoPoint, centralMeridianDeg: number): GridOffset {
  const latRad = convertToRadians(point.lat);
  const latShiftRad = calculateLatitudeShift(GEODETIC_TO_CONFORMAL_SERIES, Math.tan(latRad));
  const tangent = Math.tan(latRad + latShiftRad);
  const lonOffsetRad = convertToRadians(point.lon - centralMeridianDeg);
  const cosLonOffset = Math.cos(lonOffsetRad);
  const { real, imaginary } = shiftComplexAngle(
    SPHERE_TO_GRID_SERIES,
    Math.atan2(tangent, cosLonOffset),
    Math.asinh(Math.sin(lonOffsetRad) / Math.sqrt(tangent * tangent + cosLonOffset * cosLonOffset)),
  );
  return { eastM: imaginary * GRID_METRES_PER_RADIAN, northM: real * GRID_METRES_PER_RADIAN };
}

/** The longitude is valid only when `offset` is not beyond a pole. */
export function unprojectOffset(offset: GridOffset, centralMeridianDeg: number): GeoPoint {
  const { real, imaginary } = shiftComplexAngle(
    GRID_TO_SPHERE_SERIES,
    offset.northM / GRID_METRES_PER_RADIAN,
    offset.eastM / GRID_METRES_PER_RADIAN,
  );
  const exponential = Math.exp(imaginary);
  const sinh = (exponential - 1 / exponential) / 2;
  const cos = Math.cos(real);
  const tangent = Math.sin(real) / Math.sqrt(sinh * sinh + cos * cos);
  const latShiftRad = calculateLatitudeShift(CONFORMAL_TO_GEODETIC_SERIES, tangent);
  return {
    lat: convertToDegrees(Math.atan(tangent) + latShiftRad),
    lon: normalizeLongitude(centralMeridianDeg + convertToDegrees(Math.atan(sinh / cos))),
  };
}
