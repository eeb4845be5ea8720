import { captureScreen, openPreview } from './capture';
import { test } from '../fixtures';
import { pressOption, pressTab } from '../interactions';
import { dropPin } from '../mapGestures';
import { dropPinNearPosition } from '../placeSearch';

const STATES = [
  { name: 'low-accuracy', query: 'location=imprecise', text: 'Low accuracy' },
  { name: 'approximate', query: 'location=approximate', text: 'Precise location is off' },
  { name: 'unknown-accuracy', query: 'location=unknown-accuracy', text: 'Unknown' },
  { name: 'stale', query: 'location=stale', text: 'Last fix 2 min ago' },
  { name: 'watch-error', query: 'location=watch-error', text: 'Location stopped' },
  { name: 'denied', query: 'location=denied', text: 'Open settings' },
  { name: 'denied-can-ask', query: 'location=denied-can-ask', text: 'Allow location' },
  { name: 'services-off', query: 'location=services-off', text: 'Location services are off' },
  { name: 'blank', query: 'map=blank', text: 'Live position' },
];

for (const { name, query, text } of STATES) {
  test(`Map ${name}`, async ({ page }) => {
    await openPreview(page, query);
    await pressTab(page, 'Map');
    await page.getByText(text).waitFor();
    await captureScreen(page, `map-${name}`);
  });
}

test('Map with a live position and a pin', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Map');
  await page.getByText('Live position').waitFor();
  await captureScreen(page, 'map-live');

  await pressOption(page, 'DMS');
  await captureScreen(page, 'map-dms');

  await pressOption(page, 'UTM');
  await dropPinNearPosition(page);
  await captureScreen(page, 'map-pin');
});

test('Map with a pin and no position', async ({ page }) => {
  await openPreview(page, 'location=denied');
  await pressTab(page, 'Map');
  await dropPin(page, { x: 200, y: 250 });
  await captureScreen(page, 'map-pin-denied');
});

test('Map without a fix', async ({ page }) => {
  await page.clock.install();
  await openPreview(page, 'location=no-fix');
  await pressTab(page, 'Map');
  await captureScreen(page, 'map-locating');

  await page.clock.fastForward(15_000);
  await page.getByText('Waiting for GPS').waitFor();
  await captureScreen(page, 'map-waiting');
});

test('Map without a fix on a second visit', async ({ page }) => {
  await openPreview(page, 'location=signal-lost');
  await pressTab(page, 'Map');
  await page.getByText('Live position').waitFor();
  await pressTab(page, 'Convert');
  await pressTab(page, 'Map');
  await page.getByText('Waiting for GPS').waitFor();
  await captureScreen(page, 'map-signal-lost');
});
