/**
 * The transverse Mercator projection of the WGS84 ellipsoid at the UTM scale factor, by Krüger's
 * series: C. F. F. Karney, "Transverse Mercator with an accuracy of a few nanometers", Journal of
 * Geodesy 85(8), 2011. The series stop at order 4, which leaves under 1 µm of error in a UTM zone.
 */
import { convertToDegrees, convertToRadians, type GeoPoint, normalizeLongitude } from './geoPoint';

/** Metres east of the central meridian and north of the equator. */
interface GridOffset {
  eastM: number;
  northM: number;
}

const SEMI_MAJOR_AXIS_M = 6_378_137;
const FLATTENING = 1 / 298.257223563;
const CENTRAL_SCALE_FACTOR = 0.9996;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED);
const THIRD_FLATTENING = FLATTENING / (2 - FLATTENING);

/** Evaluates a polynomial in the third flattening; `coefficients` starts at the constant term. */
function evaluatePolynomial(coefficients: number[]): number {
  return coefficients.reduceRight((sum, coefficient) => sum * THIRD_FLATTENING + coefficient, 0);
}

const RECTIFYING_RADIUS_M =
  (SEMI_MAJOR_AXIS_M / (1 + THIRD_FLATTENING)) * evaluatePolynomial([1, 0, 1 / 4, 0, 1 / 64]);
const GRID_METRES_PER_RADIAN = CENTRAL_SCALE_FACTOR * RECTIFYING_RADIUS_M;

/** Karney's alpha coefficients, highest order first. */
const FORWARD_COEFFICIENTS = [
  [0, 0, 0, 0, 49561 / 161280],
  [0, 0, 0, 61 / 240, -103 / 140],
  [0, 0, 13 / 48, -3 / 5, 557 / 1440],
  [0, 1 / 2, -2 / 3, 5 / 16, 41 / 180],
].map(evaluatePolynomial);

/** Karney's beta coefficients, highest order first, negated because that series is subtracted. */
const INVERSE_COEFFICIENTS = [
  [0, 0, 0, 0, 4397 / 161280],
  [0, 0, 0, 17 / 480, -37 / 840],
  [0, 0, 1 / 48, 1 / 15, -437 / 1440],
  [0, 1 / 2, -2 / 3, 37 / 96, -1 / 360],
].map((coefficients) => -evaluatePolynomial(coefficients));

/** Adds the sum of `coefficient * sin(2 * order * angle)` to a complex angle (Clenshaw summation). */
function addSineSeries(
  coefficients: readonly number[],
  real: number,
  imaginary: number,
): { real: number; imaginary: number } {
  const sin = Math.sin(2 * real);
  const cos = Math.cos(2 * real);
  const sinh = Math.sinh(2 * imaginary);
  const cosh = Math.cosh(2 * imaginary);
  const factorReal = 2 * cos * cosh;
  const factorImaginary = -2 * sin * sinh;

  let sumReal = 0;
  let sumImaginary = 0;
  let previousReal = 0;
  let previousImaginary = 0;
  for (const coefficient of coefficients) {
    const nextReal = factorReal * sumReal - factorImaginary * sumImaginary - previousReal;
    const nextImaginary = factorReal * sumImaginary + factorImaginary * sumReal - previousImaginary;
    previousReal = sumReal;
    previousImaginary = sumImaginary;
    sumReal = nextReal + coefficient;
    sumImaginary = nextImaginary;
  }

  return {
    real: real + sin * cosh * sumReal - cos * sinh * sumImaginary,
    imaginary: imaginary + sin * cosh * sumImaginary + cos * sinh * sumReal,
  };
}

/** Converts the tangent of a geodetic latitude to the tangent of its conformal latitude. */
function calculateConformalTangent(tangent: number): number {
  const secant = Math.sqrt(1 + tangent * tangent);
  const correction = Math.sinh(ECCENTRICITY * Math.atanh((ECCENTRICITY * tangent) / secant));
  return tangent * Math.sqrt(1 + correction * correction) - correction * secant;
}

/** Inverts `calculateConformalTangent`. One Newton step from this estimate leaves under 1 µm. */
function calculateGeodeticTangent(conformalTangent: number): number {
  const axisRatioSquared = 1 - ECCENTRICITY_SQUARED;
  const estimate = conformalTangent / axisRatioSquared;
  const estimateSquared = estimate * estimate;
  const conformalEstimate = calculateConformalTangent(estimate);
  const secantProduct = Math.sqrt(
    (1 + conformalEstimate * conformalEstimate) * (1 + estimateSquared),
  );
  const derivative = (axisRatioSquared * secantProduct) / (1 + axisRatioSquared * estimateSquared);
  return estimate + (conformalTangent - conformalEstimate) / derivative;
}

export function projectPoint(point: GeoPoint, centralMeridianDeg: number): GridOffset {
  const lonOffsetRad = convertToRadians(point.lon - centralMeridianDeg);
  const cosLonOffset = Math.cos(lonOffsetRad);
  const tangent = calculateConformalTangent(Math.tan(convertToRadians(point.lat)));
  const { real, imaginary } = addSineSeries(
    FORWARD_COEFFICIENTS,
    Math.atan2(tangent, cosLonOffset),
    Math.asinh(Math.sin(lonOffsetRad) / Math.sqrt(tangent * tangent + cosLonOffset * cosLonOffset)),
  );
  return { eastM: imaginary * GRID_METRES_PER_RADIAN, northM: real * GRID_METRES_PER_RADIAN };
}

export function unprojectOffset(offset: GridOffset, centralMeridianDeg: number): GeoPoint {
  const { real, imaginary } = addSineSeries(
    INVERSE_COEFFICIENTS,
    offset.northM / GRID_METRES_PER_RADIAN,
    offset.eastM / GRID_METRES_PER_RADIAN,
  );
  const sinh = Math.sinh(imaginary);
  const cos = Math.cos(real);
  const conformalTangent = Math.sin(real) / Math.sqrt(sinh * sinh + cos * cos);
  return {
    lat: convertToDegrees(Math.atan(calculateGeodeticTangent(conformalTangent))),
    lon: normalizeLongitude(centralMeridianDeg + convertToDegrees(Math.atan2(sinh, cos))),
  };
}
