import { isGeoPoint } from './geoPoint';
import { generateRandomPoints, type SamplingRegion } from './randomPoints';
import { solveReferenceGeodesic } from './testing/properties';

const BIN_COUNT = 10;
/** The 99.9th percentile of the chi-squared distribution with 9 degrees of freedom. */
const CHI_SQUARED_LIMIT = 27.88;

/** The Park-Miller generator. */
function createSeededRandom() {
  let state = 20_110_801;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function samplePoints(region: SamplingRegion) {
  const getRandomNumber = createSeededRandom();
  return Array.from({ length: 30 }, () =>
    generateRandomPoints(100, region, getRandomNumber),
  ).flat();
}

/** Compares `fractions` with the uniform distribution on 0..1. */
function calculateChiSquared(fractions: number[]) {
  const expectedCount = fractions.length / BIN_COUNT;
  return Array.from({ length: BIN_COUNT }, (_value, binIndex) =>
    fractions.filter((fraction) => Math.floor(fraction * BIN_COUNT) === binIndex),
  ).reduce((sum, bin) => sum + (bin.length - expectedCount) ** 2 / expectedCount, 0);
}

function calculateAreaFractionSouthOf(lat: number) {
  return (1 + Math.sin((lat * Math.PI) / 180)) / 2;
}

function calculateCapAreaFraction(radiusM: number) {
  return Math.sin(radiusM / 6_371_008.8 / 2) ** 2;
}

test('global points are uniform by area', () => {
  const points = samplePoints({ kind: 'global' });
  const latFractions = points.map(({ lat }) => calculateAreaFractionSouthOf(lat));
  const lonFractions = points.map(({ lon }) => (lon + 180) / 360);

  expect(calculateChiSquared(latFractions)).toBeLessThan(CHI_SQUARED_LIMIT);
  expect(calculateChiSquared(lonFractions)).toBeLessThan(CHI_SQUARED_LIMIT);
});

test('the uniformity statistic rejects latitude-uniform sampling', () => {
  const getRandomNumber = createSeededRandom();
  const latitudes = Array.from({ length: 3000 }, () => 180 * getRandomNumber() - 90);

  expect(calculateChiSquared(latitudes.map(calculateAreaFractionSouthOf))).toBeGreaterThan(
    CHI_SQUARED_LIMIT,
  );
});

describe.each([
  [1, 48.8584, 2.2945],
  [1, 90, 0],
  [500_000, -90, 45],
  [1, 0, 180],
  [100_000, -17, -179.9],
  [20_000_000, 40, -74],
])('a cap of %d m around %d, %d', (radiusM, lat, lon) => {
  const center = { lat, lon };
  const points = samplePoints({ kind: 'cap', center, radiusM });
  const routes = points.map((point) => solveReferenceGeodesic(center, point));

  test('contains only valid points within the radius', () => {
    expect(points.every(isGeoPoint)).toBe(true);
    expect(Math.max(...routes.map(({ distanceM }) => distanceM))).toBeLessThanOrEqual(radiusM);
  });

  test('is uniform by area', () => {
    const areaFractions = routes.map(
      ({ distanceM }) => calculateCapAreaFraction(distanceM) / calculateCapAreaFraction(radiusM),
    );
    const bearingFractions = routes.map(({ bearingDeg }) => (bearingDeg + 180) / 360);

    expect(calculateChiSquared(areaFractions)).toBeLessThan(CHI_SQUARED_LIMIT);
    expect(calculateChiSquared(bearingFractions)).toBeLessThan(CHI_SQUARED_LIMIT);
  });
});

test.each([1, 100])('returns %d points', (count) => {
  expect(generateRandomPoints(count, { kind: 'global' }, createSeededRandom())).toHaveLength(count);
});

test.each([
  [0, 1, 'count must be in 1..100, got 0'],
  [101, 1, 'count must be in 1..100, got 101'],
  [1.5, 1, 'count must be an integer, got 1.5'],
  [1, 0.5, 'radiusM must be in 1..20000000, got 0.5'],
  [1, NaN, 'radiusM must be in 1..20000000, got NaN'],
])('rejects count %d with radiusM %d', (count, radiusM, expectedMessage) => {
  const region = { kind: 'cap', center: { lat: 0, lon: 0 }, radiusM } as const;

  expect(() => generateRandomPoints(count, region, createSeededRandom())).toThrow(expectedMessage);
});
