import proj4 from 'proj4';

import {
  calculateWorldSize,
  convertToWorldLength,
  projectToWorld,
  unprojectFromWorld,
} from './webMercator';

const EPSG_3857_WIDTH_M = 40_075_016.68557849;

describe.each([
  { lat: 0, lon: 0 },
  { lat: 48.8584, lon: 2.2945 },
  { lat: -33.8568, lon: 151.2153 },
  { lat: 80, lon: -179.999 },
  { lat: -85, lon: 179.999 },
])('at $lat, $lon', (point) => {
  const [easting, northing] = proj4('EPSG:4326', 'EPSG:3857', [point.lon, point.lat]);
  const worldPoint = {
    x: 0.5 + easting / EPSG_3857_WIDTH_M,
    y: 0.5 - northing / EPSG_3857_WIDTH_M,
  };

  test('projectToWorld agrees with proj4', () => {
    expect(projectToWorld(point)).toEqual({
      x: expect.closeTo(worldPoint.x, 12),
      y: expect.closeTo(worldPoint.y, 12),
    });
  });

  test('unprojectFromWorld inverts proj4', () => {
    expect(unprojectFromWorld(worldPoint)).toEqual({
      lat: expect.closeTo(point.lat, 9),
      lon: expect.closeTo(point.lon, 9),
    });
  });
});

test.each([
  [90, 0],
  [-90, 1],
])('projects the pole at %d° onto the edge y = %d', (lat, expectedY) => {
  expect(projectToWorld({ lat, lon: 0 }).y).toBeCloseTo(expectedY, 12);
});

test('wraps x and clamps y outside the world', () => {
  expect(unprojectFromWorld({ x: 1.25, y: -3 })).toEqual({
    lat: expect.closeTo(85.051129, 6),
    lon: -90,
  });
});

test.each([
  { lat: 0, zoom: 0, distanceM: 156_543.034 },
  { lat: 0, zoom: 18, distanceM: 0.597164 },
  { lat: 60, zoom: 10, distanceM: 76.437 },
])('one screen point is $distanceM m at $lat° and zoom $zoom', ({ lat, zoom, distanceM }) => {
  expect(convertToWorldLength(distanceM, lat) * calculateWorldSize(zoom)).toBeCloseTo(1, 5);
});
