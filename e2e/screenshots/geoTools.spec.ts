import { captureScreen, openPreview } from './capture';
import { test } from '../fixtures';
import { enterText, pressButton, pressOption, pressTab } from '../interactions';
import { dropPin } from '../mapGestures';
import { openSearchResult } from '../placeSearch';
import { enterToolPoint } from '../pointInput';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Coordinates');
});

test('Antipode', async ({ page }) => {
  await pressButton(page, 'Antipode');
  await captureScreen(page, 'geo-antipode-empty');

  await enterToolPoint(page, 'A', '40', '-74');
  await captureScreen(page, 'geo-antipode');
});

test('Distance & Bearing', async ({ page }) => {
  await pressButton(page, 'Distance');
  await captureScreen(page, 'geo-distance-empty');

  await enterToolPoint(page, 'A', '0', '0');
  const lonsByName = { long: '90', short: '-0.005', zero: '0', antipodal: '180' };
  for (const [name, lon] of Object.entries(lonsByName)) {
    await enterToolPoint(page, 'B', '0', lon);
    await page.getByText('Initial bearing').scrollIntoViewIfNeeded();
    await captureScreen(page, `geo-distance-${name}`);
  }
});

test('Distance between two places', async ({ page }) => {
  await pressTab(page, 'Places');
  await openSearchResult(page, 'Llanfair');
  await pressButton(page, 'Use as point B');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openSearchResult(page, 'Eiffel Tower');
  await pressButton(page, 'Use as point A');
  await captureScreen(page, 'geo-distance-places');
});

test('Random Points', async ({ page }) => {
  await pressButton(page, 'Random');
  await captureScreen(page, 'geo-random-empty');

  await enterText(page, 'Number of points', '100');
  await pressButton(page, 'Generate points');
  await captureScreen(page, 'geo-random-global');

  await enterText(page, 'Number of points', '101');
  await captureScreen(page, 'geo-random-stale');

  await enterText(page, 'Number of points', '25');
  await pressOption(page, 'Around a point');
  await enterText(page, 'Radius', '1,000');
  await captureScreen(page, 'geo-random-form');

  await pressButton(page, 'Use my location for point A');
  await pressButton(page, 'Generate points');
  await captureScreen(page, 'geo-random-radius');
});

test('A pin that replaces point B', async ({ page }) => {
  await pressButton(page, 'Distance');
  await enterToolPoint(page, 'A', '51.4779', '-0.0015');
  await enterToolPoint(page, 'B', '0', '90');
  await pressButton(page, 'Back');
  await pressTab(page, 'Map');
  await page.getByText('Live position').waitFor();
  await dropPin(page, { x: 270, y: 140 });
  await captureScreen(page, 'geo-pin-sheet');

  await pressButton(page, 'Use in Geo Tools');
  await captureScreen(page, 'geo-pin-replaced');

  await pressOption(page, 'Antipode');
  await pressOption(page, 'DMS');
  await captureScreen(page, 'geo-pin-antipode');
});
