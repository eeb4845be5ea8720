import type { ScreenPoint } from './screenProjection';

/** Returns SVG path data for the line through `points`. */
export function formatPolyline(points: readonly ScreenPoint[]): string {
  return `M${points.map((point) => `${point.x.toFixed(1)} ${point.y.toFixed(1)}`).join('L')}`;
}

export function formatPolygon(points: readonly ScreenPoint[]): string {
  return `${formatPolyline(points)}Z`;
}

/** Returns the start of each interval of length `step` that overlaps the range of `values`. */
export function listGridSteps(values: readonly number[], step: number): number[] {
  const firstIndex = Math.floor(Math.min(...values) / step);
  const lastIndex = Math.floor(Math.max(...values) / step);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}
