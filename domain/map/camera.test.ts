import * as fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import proj4 from 'proj4';

import {
  calculateCameraToFitPoints,
  calculateOverviewCamera,
  calculateZoomToFitCircle,
} from './camera';

/** The unpadded area is 390 by 460 points. */
const VIEWPORT = {
  viewportSize: { width: 390, height: 844 },
  padding: { top: 47, right: 0, bottom: 337, left: 0 },
};
const COVERED_VIEWPORT = { ...VIEWPORT, padding: { ...VIEWPORT.padding, bottom: 900 } };
const PARIS = { lat: 48.8584, lon: 2.2945 };
const METRES_PER_POINT_AT_ZOOM_ZERO = 156_543.033928;

/** Returns the size of the smallest rectangle around the camera's center that contains `points`. */
function measureScreenExtent(points, { center, zoom }) {
  const mercator = proj4(`+proj=merc +a=6378137 +b=6378137 +lon_0=${center.lon.toFixed(12)}`);
  const [, centerNorthing] = mercator.forward([center.lon, center.lat]);
  const projectedPoints = points.map(({ lat, lon }) => mercator.forward([lon, lat]));
  const scale = (2 * 2 ** zoom) / METRES_PER_POINT_AT_ZOOM_ZERO;
  return {
    width: scale * Math.max(...projectedPoints.map(([easting]) => Math.abs(easting))),
    height:
      scale *
      Math.max(...projectedPoints.map(([, northing]) => Math.abs(northing - centerNorthing))),
  };
}

function createCirclePoints(center, radiusM) {
  return Array.from({ length: 36 }, (_, index) => {
    const { lat2, lon2 } = Geodesic.WGS84.Direct(center.lat, center.lon, index * 10, radiusM);
    return { lat: lat2, lon: lon2 };
  });
}

describe('calculateZoomToFitCircle', () => {
  describe.each([PARIS, { lat: 0, lon: 0 }, { lat: 80, lon: 15 }, { lat: -80, lon: 179.9999 }])(
    'at $lat, $lon',
    (center) => {
      test.each([35, 240, 5000, 100_000])('a %d m circle fills about half the width', (radiusM) => {
        const zoom = calculateZoomToFitCircle({ center, radiusM, ...VIEWPORT });

        const { width, height } = measureScreenExtent(createCirclePoints(center, radiusM), {
          center,
          zoom,
        });
        expect(width).toBeGreaterThan(190);
        expect(Math.max(width, height)).toBeLessThan(230);
      });
    },
  );

  test.each([
    [0, 19],
    [3, 19],
    [20_000_000, 0],
  ])('limits the zoom for a %d m circle to %d', (radiusM, expectedZoom) => {
    expect(calculateZoomToFitCircle({ center: PARIS, radiusM, ...VIEWPORT })).toBe(expectedZoom);
  });

  test('fits the circle into the height that the padding leaves', () => {
    const padding = { ...VIEWPORT.padding, bottom: 697 };

    const zoom = calculateZoomToFitCircle({ center: PARIS, radiusM: 240, ...VIEWPORT, padding });

    const extent = measureScreenExtent(createCirclePoints(PARIS, 240), { center: PARIS, zoom });
    expect(extent.height).toBeLessThan(100);
  });

  test('stays at street zoom when the padding covers the viewport', () => {
    const zoom = calculateZoomToFitCircle({ center: PARIS, radiusM: 24, ...COVERED_VIEWPORT });

    expect(zoom).toBeCloseTo(16, 0);
  });
});

describe('calculateCameraToFitPoints', () => {
  test.each([
    ['one point', [PARIS]],
    ['identical points', [PARIS, PARIS]],
    ['a pole', [{ lat: 90, lon: 0 }]],
  ])('centers on %s at street zoom', (_, points) => {
    expect(calculateCameraToFitPoints({ points, ...VIEWPORT })).toEqual({
      center: points[0],
      zoom: 15,
    });
  });

  test.each([
    ['a 1 m cluster', 21, createCirclePoints(PARIS, 1)],
    [
      'both poles',
      0,
      [
        { lat: 90, lon: 0 },
        { lat: -90, lon: 0 },
      ],
    ],
  ])('limits the zoom for %s to %d', (_, expectedZoom, points) => {
    const viewportSize = { width: 358, height: 574 };

    const camera = calculateCameraToFitPoints({ points, ...VIEWPORT, viewportSize });

    expect(camera.zoom).toBe(expectedZoom);
  });

  test('takes the shorter longitude range across the antimeridian', () => {
    const points = [
      { lat: 0, lon: 179 },
      { lat: 0, lon: -177 },
    ];

    const camera = calculateCameraToFitPoints({ points, ...VIEWPORT });

    expect(camera.center.lon).toBeCloseTo(-179, 9);
    expect(measureScreenExtent(points, camera).width).toBeCloseTo(302, 3);
  });

  test('keeps any 1 to 100 points inside the unpadded area, with a margin', () => {
    const pointArbitrary = fc.record({
      lat: fc.integer({ min: -85_000, max: 85_000 }).map((value) => value / 1000),
      lon: fc.integer({ min: -180_000, max: 180_000 }).map((value) => value / 1000),
    });

    fc.assert(
      fc.property(
        fc.array(pointArbitrary, { minLength: 1, maxLength: 100, size: 'max' }),
        (points) => {
          const extent = measureScreenExtent(
            points,
            calculateCameraToFitPoints({ points, ...VIEWPORT }),
          );
          expect(extent.width).toBeLessThan(390 - 80);
          expect(extent.height).toBeLessThan(460 - 80);
        },
      ),
    );
  });

  test('rejects an empty list', () => {
    expect(() => calculateCameraToFitPoints({ points: [], ...VIEWPORT })).toThrow(
      'points must not be empty',
    );
  });
});

describe('calculateOverviewCamera', () => {
  const viewport = {
    viewportSize: { width: 512, height: 512 },
    padding: { top: 0, right: 0, bottom: 0, left: 0 },
  };

  test('shows exactly one world for points that span the Earth', () => {
    const points = [-170, -120, -70, -20, 30, 80, 130].map((lon) => ({ lat: lon / 3, lon }));

    expect(calculateOverviewCamera({ points, ...viewport })).toEqual({
      center: { lat: 0, lon: 0 },
      zoom: 1,
    });
  });

  test('limits the zoom to maxZoom', () => {
    expect(calculateOverviewCamera({ points: [PARIS], maxZoom: 2, ...viewport })).toEqual({
      center: PARIS,
      zoom: 2,
    });
  });
});
