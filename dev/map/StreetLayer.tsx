import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { convertToRadians } from '@/domain/geo';

import type { PreviewColors } from './previewColors';
import type { ScreenPoint, ScreenProjection } from './screenProjection';
import { formatPolygon, formatPolyline, listGridSteps } from './svgPath';

const TILT_RAD = convertToRadians(-24);
const TILT_COS = Math.cos(TILT_RAD);
const TILT_SIN = Math.sin(TILT_RAD);

// In points at an integer zoom.
const BLOCK_WIDTH = 64;
const BLOCK_HEIGHT = 76;
const STREET_WIDTH = 4.5;
const AVENUE_WIDTH = 11;
const RIVER_WIDTH = 46;
const PARK_CORNER_RADIUS = 5;

// In blocks.
const AVENUE_SPACING = 4;
const PARK_SPACING = 10;
const PARK_INSET = 0.16;
const RIVER_SPACING = 10.7;
const RIVER_SAMPLE_SPACING = 0.2;

/** The random features of a cell. Each has its own seed, so that they are independent. */
const CELL_FEATURES = {
  widePark: { seed: 101, probability: 0.7 },
  tallPark: { seed: 211, probability: 0.5 },
  innerStreet: { seed: 307, probability: 0.88 },
};

/** A tilted grid of blocks whose origin is the northwest corner of the world. */
interface BlockGrid {
  scale: number;
  /** The grid coordinates of the viewport's corners. */
  cornerColumns: number[];
  cornerRows: number[];
  projectVertex: (column: number, row: number) => ScreenPoint;
}

/** Blocks are subdivided once per zoom level, so that their size on screen stays similar. */
function createBlockGrid({ zoom, origin, width, height }: ScreenProjection): BlockGrid {
  const scale = 2 ** (zoom - Math.round(zoom));
  const blockWidth = BLOCK_WIDTH * scale;
  const blockHeight = BLOCK_HEIGHT * scale;
  // The margin includes strokes whose center line is just outside the viewport.
  const corners = [-RIVER_WIDTH, width + RIVER_WIDTH].flatMap((left) =>
    [-RIVER_WIDTH, height + RIVER_WIDTH].map((top) => ({ x: left - origin.x, y: top - origin.y })),
  );
  return {
    scale,
    cornerColumns: corners.map(({ x, y }) => (x * TILT_COS + y * TILT_SIN) / blockWidth),
    cornerRows: corners.map(({ x, y }) => (y * TILT_COS - x * TILT_SIN) / blockHeight),
    projectVertex: (column, row) => ({
      x: origin.x + column * blockWidth * TILT_COS - row * blockHeight * TILT_SIN,
      y: origin.y + column * blockWidth * TILT_SIN + row * blockHeight * TILT_COS,
    }),
  };
}

/** Hashes the cell's position, so that a cell looks the same on every render. */
function hasFeature(column: number, row: number, feature: keyof typeof CELL_FEATURES): boolean {
  const { seed, probability } = CELL_FEATURES[feature];
  const mixed = Math.imul(column, 0x2c1b3c6d) ^ Math.imul(row + seed, 0x297a2d39);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x5bd1e995) >>> 0) / 2 ** 32 < probability;
}

/** Joins the path data of all visible cells of two by two blocks. */
function buildCellPaths(
  grid: BlockGrid,
  buildPath: (grid: BlockGrid, column: number, row: number) => string,
): string {
  const rows = listGridSteps(grid.cornerRows, 2);
  return listGridSteps(grid.cornerColumns, 2)
    .flatMap((column) => rows.map((row) => buildPath(grid, column, row)))
    .join('');
}

function buildParkPath({ projectVertex }: BlockGrid, column: number, row: number): string {
  // A staggered lattice distributes the parks evenly.
  if ((column + 3 * row) % PARK_SPACING !== 0) return '';
  const left = column + PARK_INSET;
  const top = row + PARK_INSET;
  const right = column + (hasFeature(column, row, 'widePark') ? 2 : 1) - PARK_INSET;
  const bottom = row + (hasFeature(column, row, 'tallPark') ? 2 : 1) - PARK_INSET;
  return formatPolygon([
    projectVertex(left, top),
    projectVertex(right, top),
    projectVertex(right, bottom),
    projectVertex(left, bottom),
  ]);
}

function buildStreetPath({ projectVertex }: BlockGrid, column: number, row: number): string {
  const boundary = [
    projectVertex(column, row + 2),
    projectVertex(column, row),
    projectVertex(column + 2, row),
  ];
  const innerStreets = [
    [projectVertex(column + 1, row), projectVertex(column + 1, row + 2)],
    [projectVertex(column, row + 1), projectVertex(column + 2, row + 1)],
  ].filter((_, index) => hasFeature(column + index, row, 'innerStreet'));
  return [boundary, ...innerStreets].map(formatPolyline).join('');
}

function buildAvenuePath({ cornerColumns, cornerRows, projectVertex }: BlockGrid): string {
  const columnRange = [Math.min(...cornerColumns), Math.max(...cornerColumns)];
  const rowRange = [Math.min(...cornerRows), Math.max(...cornerRows)];
  const columnLines = listGridSteps(columnRange, AVENUE_SPACING).map((column) =>
    rowRange.map((row) => projectVertex(column, row)),
  );
  const rowLines = listGridSteps(rowRange, AVENUE_SPACING).map((row) =>
    columnRange.map((column) => projectVertex(column, row)),
  );
  return [...columnLines, ...rowLines].map(formatPolyline).join('');
}

/** Each band of RIVER_SPACING rows has one river along its middle. */
function buildRiverPath({ cornerColumns, cornerRows, projectVertex }: BlockGrid): string {
  const columns = listGridSteps(cornerColumns, RIVER_SAMPLE_SPACING);
  return listGridSteps(cornerRows, RIVER_SPACING)
    .map((bandRow) =>
      columns.map((column) => {
        const meander = 1.3 * Math.sin(column / 3.13) + 0.3 * Math.sin(column / 1.3);
        return projectVertex(column, bandRow + RIVER_SPACING / 2 + meander);
      }),
    )
    .map(formatPolyline)
    .join('');
}

interface StreetLayerProps {
  projection: ScreenProjection;
  colors: PreviewColors;
}

/** A generated street plan. It shows no real geography. */
export function StreetLayer({ projection, colors }: StreetLayerProps): ReactElement {
  const grid = createBlockGrid(projection);
  const lines = [
    { path: buildCellPaths(grid, buildStreetPath), color: colors.street, width: STREET_WIDTH },
    { path: buildAvenuePath(grid), color: colors.street, width: AVENUE_WIDTH },
    { path: buildRiverPath(grid), color: colors.water, width: RIVER_WIDTH },
  ];
  return (
    <>
      <Rect width={projection.width} height={projection.height} fill={colors.block} />
      <Path
        d={buildCellPaths(grid, buildParkPath)}
        fill={colors.park}
        stroke={colors.park}
        strokeWidth={2 * PARK_CORNER_RADIUS * grid.scale}
        strokeLinejoin="round"
      />
      {lines.map(({ path, color, width }, index) => (
        <Path key={index} d={path} fill="none" stroke={color} strokeWidth={width * grid.scale} />
      ))}
    </>
  );
}
