import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { enterText, pressButton, pressOption, pressTab, readClipboard } from '../interactions';
import { dragMap, dropPin } from '../mapGestures';

/** Web Mercator's ground resolution on the equator at zoom 0, for 256-pixel tiles. */
const METRES_PER_PIXEL_AT_ZOOM_ZERO = 156_543.03392;
const MAX_ZOOM = 21;

function measureCircle(page: Page) {
  return page.getByTestId('accuracy-circle').evaluate((circle) => {
    const { x, y, width } = circle.getBoundingClientRect();
    const radius = width / 2;
    return { x: Math.round(x + radius), y: Math.round(y + radius), radius: Math.round(radius) };
  });
}

async function openMap(page: Page, scenario: string) {
  await page.goto(`/?location=${scenario}`);
  await pressTab(page, 'Map');
}

async function openFittedMap(page: Page, scenario = 'precise') {
  await openMap(page, scenario);
  await expect.poll(async () => (await measureCircle(page)).radius).toBeGreaterThan(30);
  return measureCircle(page);
}

test('draws the accuracy circle at Web Mercator scale', async ({ page }) => {
  const { x, y } = await openFittedMap(page);
  const metresPerPixel =
    (METRES_PER_PIXEL_AT_ZOOM_ZERO * Math.cos((48.8584 * Math.PI) / 180)) / 2 ** MAX_ZOOM;

  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -2000);

  await expect
    .poll(() => measureCircle(page))
    .toEqual({ x, y, radius: Math.round(24 / metresPerPixel) });
});

test('fits a 3 km circle above the tallest card on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });

  const { y, radius } = await openFittedMap(page, 'approximate');

  const card = await page.getByTestId('map-card-bounds').boundingBox();
  expect(y - radius).toBeGreaterThan(0);
  expect(y + radius).toBeLessThan(card!.y);
});

test('keeps a dragged camera across tabs until Recenter is pressed', async ({ page }) => {
  const circle = await openFittedMap(page);
  const draggedCircle = { ...circle, x: circle.x + 80, y: circle.y + 40 };

  await dragMap(page, { x: 100, y: 100 }, { x: 180, y: 140 });
  const timeOfFix = page.getByText(/^\d+:\d\d:\d\d/);
  for (let fixCount = 0; fixCount < 2; fixCount++) {
    await expect(timeOfFix).not.toHaveText(await timeOfFix.innerText());
  }
  await pressTab(page, 'Convert');
  await pressTab(page, 'Map');
  await expect.poll(() => measureCircle(page)).toEqual(draggedCircle);

  await pressButton(page, 'Recenter');
  await expect.poll(() => measureCircle(page)).toEqual(circle);
});

test('a long press on the edge of the circle drops a pin one accuracy radius away', async ({
  page,
}) => {
  const { x, y, radius } = await openFittedMap(page);

  await dropPin(page, { x: x + radius, y });
  await expect(page.getByText('24 m E of you')).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(page.getByTestId('map-pin')).toBeHidden();
});

for (const [edge, y] of Object.entries({ top: 10, bottom: 310 })) {
  test(`a pin dropped at the ${edge} of the map stays visible above its sheet`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openFittedMap(page, 'moving');

    await dropPin(page, { x: 180, y });
    await page.getByText('© OpenStreetMap contributors').waitFor();

    const pin = await page.getByTestId('map-pin').boundingBox();
    const card = await page.getByTestId('map-card-bounds').boundingBox();
    expect(pin!.y).toBeGreaterThan(0);
    expect(pin!.y + pin!.height).toBeLessThan(card!.y);
  });
}

test('the map follows the system theme', async ({ page }) => {
  await openMap(page, 'precise');
  const canvas = page.getByTestId('map-canvas');
  const lightColor = await canvas.evaluate((element) => getComputedStyle(element).backgroundColor);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(canvas).not.toHaveCSS('background-color', lightColor);
  await expect(page.getByTestId('position-marker')).toHaveAttribute('fill', '#4DA3FF');
});

test('copies the chosen format and restores it after a reload', async ({ page }) => {
  await openMap(page, 'precise');

  await pressOption(page, 'DMS');
  await pressButton(page, 'Copy coordinates');
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await readClipboard(page)).toBe('48°51′30.24″N 2°17′40.20″E');

  await openMap(page, 'precise');
  await expect(page.getByText('48°51′30.24″N 2°17′40.20″E')).toBeVisible();
});

test('explains a denied permission, and Convert still works', async ({ page }) => {
  await openMap(page, 'denied');
  await expect(page.getByText('Location access is off')).toBeVisible();

  await pressTab(page, 'Convert');
  await enterText(page, 'Value', '1');

  await expect(page.getByText('3.785411784').first()).toBeVisible();
});
