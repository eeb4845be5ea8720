import * as fc from 'fast-check';

import { calculateOverviewCamera } from './camera';
import { projectOutlineMap } from './outlineMap';

const viewportSize = { width: 360, height: 360 };
const padding = { top: 0, right: 0, bottom: 0, left: 0 };

function projectDots(points) {
  const camera = calculateOverviewCamera({ points, viewportSize, padding });
  return projectOutlineMap(points, camera, viewportSize).dots;
}

test('draws the whole Earth at one screen point per degree of longitude', () => {
  const dots = projectDots([-170, -100, -30, 40, 110].map((lon) => ({ lat: 0, lon })));

  expect(dots).toEqual(
    [10, 80, 150, 220, 290].map((left) => [expect.closeTo(left), expect.closeTo(180)]),
  );
});

test('keeps every point in a square viewport, also at the poles and the antimeridian', () => {
  const point = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(fc.array(point, { minLength: 2 }), (points) => {
    const offsets = projectDots(points)
      .flat()
      .map((position) => Math.abs(position - 180));

    expect(Math.max(...offsets)).toBeLessThan(180.001);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
