import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { LAND_POLYGONS } from '@/domain/map';

import type { PreviewColors } from './previewColors';
import { projectToScreen, unprojectFromScreen, type ScreenProjection } from './screenProjection';
import { formatPolygon, formatPolyline, listGridSteps } from './svgPath';

const COASTLINE_WIDTH_DEG = 0.5;
const GRATICULE_STEPS_DEG = [1, 2, 5, 10, 15];
const MAX_GRATICULE_STEP_DEG = 30;
/** In points. */
const MIN_MERIDIAN_SPACING = 56;

function buildContinentPath({ origin, width, worldSize }: ScreenProjection): string {
  return listGridSteps([-origin.x, width - origin.x], worldSize)
    .flatMap((wrapOffset) =>
      LAND_POLYGONS.map((polygon) =>
        polygon.map((vertex) => ({
          x: origin.x + wrapOffset + vertex.x * worldSize,
          y: origin.y + vertex.y * worldSize,
        })),
      ),
    )
    .map(formatPolygon)
    .join('');
}

function buildGraticulePath(projection: ScreenProjection): string {
  const { origin, width, height, worldSize } = projection;
  const pointsPerDegree = worldSize / 360;
  const stepDeg =
    GRATICULE_STEPS_DEG.find((step) => step * pointsPerDegree >= MIN_MERIDIAN_SPACING) ??
    MAX_GRATICULE_STEP_DEG;
  const meridians = listGridSteps([-origin.x, width - origin.x], stepDeg * pointsPerDegree).map(
    (offset) => [0, height].map((top) => ({ x: origin.x + offset, y: top })),
  );
  const latRange = [0, height].map((top) => unprojectFromScreen({ x: 0, y: top }, projection).lat);
  const parallels = listGridSteps(latRange, stepDeg).map((lat) =>
    [0, width].map((left) => ({ x: left, y: projectToScreen({ lat, lon: 0 }, projection).y })),
  );
  return [...meridians, ...parallels].map(formatPolyline).join('');
}

interface WorldLayerProps {
  projection: ScreenProjection;
  colors: PreviewColors;
}

export function WorldLayer({ projection, colors }: WorldLayerProps): ReactElement {
  const { origin, width, height, worldSize } = projection;
  return (
    <>
      <Rect width={width} height={height} fill={colors.water} />
      {/* Continues Antarctica below the edge of the projection. */}
      <Rect y={origin.y + worldSize} width={width} height={height} fill={colors.continent} />
      <Path
        d={buildContinentPath(projection)}
        fill={colors.continent}
        stroke={colors.continent}
        // The stroke rounds the polygons' corners.
        strokeWidth={(COASTLINE_WIDTH_DEG * worldSize) / 360}
        strokeLinejoin="round"
      />
      <Path d={buildGraticulePath(projection)} fill="none" stroke={colors.graticule} />
    </>
  );
}
