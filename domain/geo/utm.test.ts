import * as fc from 'fast-check';
import proj4 from 'proj4';

import { createPointArbitrary, measureErrorM, PROPERTY_OPTIONS } from './testing/properties';
import { convertFromUtm, convertToUtm, type UtmPosition } from './utm';

const UTM_POINTS = createPointArbitrary(-80, 84);

function createReferenceConverter({ zone, hemisphere }: UtmPosition) {
  const hemisphereFlag = { N: '', S: '+south' }[hemisphere];
  return proj4('WGS84', `+proj=utm +zone=${zone} +datum=WGS84 ${hemisphereFlag}`);
}

test('convertToUtm agrees with proj4 within 1 mm', () => {
  const property = fc.property(UTM_POINTS, (point) => {
    const position = convertToUtm(point)!;
    const expected = createReferenceConverter(position).forward({ x: point.lon, y: point.lat });

    const errorM = Math.hypot(position.easting - expected.x, position.northing - expected.y);
    expect(errorM).toBeLessThan(0.001);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('convertFromUtm agrees with proj4 and the original point within 1 mm', () => {
  const property = fc.property(UTM_POINTS, (point) => {
    const position = convertToUtm(point)!;
    const converter = createReferenceConverter(position);
    const expected = converter.inverse({ x: position.easting, y: position.northing });

    const result = convertFromUtm(position);

    expect(measureErrorM(result, { lat: expected.y, lon: expected.x })).toBeLessThan(0.001);
    expect(measureErrorM(result, point)).toBeLessThan(0.001);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [60, 5, 32],
  [56, 3, 32],
  [60, 2.99, 31],
  [60, 12, 33],
  [64, 5, 31],
  [55.99, 5, 31],
  [71.99, 8, 32],
  [72, 8.99, 31],
  [72, 9, 33],
  [78, 20.99, 33],
  [78, 21, 35],
  [78, 33, 37],
  [78, 42, 38],
  [78, -0.01, 30],
  [48, 5.999999, 31],
  [48, 5.99999996, 32],
  [55.99999996, 5, 32],
  [0, 179.99999996, 1],
  [0, 180, 1],
  [0, -180, 1],
  [0, 179.99, 60],
])('%d, %d is in zone %d', (lat, lon, zone) => {
  expect(convertToUtm({ lat, lon })?.zone).toBe(zone);
});

test.each([84.000001, -80.000001, NaN])('latitude %d has no UTM position', (lat) => {
  expect(convertToUtm({ lat, lon: 0 })).toBeNull();
});

test.each([
  [0, 'N', 500000, 0, 'zone-out-of-range'],
  [61, 'N', 500000, 0, 'zone-out-of-range'],
  [31.5, 'N', 500000, 0, 'zone-out-of-range'],
  [31, 'N', 44825, 5411955, 'easting-out-of-range'],
  [31, 'N', 5411955, 448252, 'easting-out-of-range'],
  [31, 'N', NaN, 0, 'easting-out-of-range'],
  [31, 'N', 500000, -1, 'northing-out-of-range'],
  [31, 'N', 465005.34, 9329007, 'northing-out-of-range'],
  [31, 'N', 100000, 10000000, 'northing-out-of-range'],
  [31, 'N', 500000, 15000000, 'northing-out-of-range'],
  [31, 'S', 441867.78, 1116913, 'northing-out-of-range'],
  [31, 'S', 500000, 10000001, 'northing-out-of-range'],
] as const)('rejects %d %s %d %d as %s', (zone, hemisphere, easting, northing, reason) => {
  expect(convertFromUtm({ zone, hemisphere, easting, northing })).toEqual({
    status: 'invalid',
    reason,
  });
});

test('clamps a position less than 1 m beyond 84° north to that limit', () => {
  const result = convertFromUtm({ zone: 31, hemisphere: 'N', easting: 465005, northing: 9329006 });

  expect(result).toMatchObject({ status: 'ok', point: { lat: 84 } });
});
