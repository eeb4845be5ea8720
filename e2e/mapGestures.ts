import type { Page } from '@playwright/test';

interface ScreenPoint {
  x: number;
  y: number;
}

export async function dragMap(page: Page, start: ScreenPoint, end: ScreenPoint) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 4 });
  await page.mouse.up();
}

/** Presses the map and holds until the pin appears. */
export async function dropPin(page: Page, point: ScreenPoint) {
  await page.mouse.move(point.x, point.y);
  await page.mouse.down();
  await page.getByTestId('map-pin').waitFor();
  await page.mouse.up();
}
