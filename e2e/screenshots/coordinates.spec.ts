import type { Page } from '@playwright/test';

import { captureScreen, openPreview } from './capture';
import { test } from '../fixtures';
import { enterText, pressButton, pressOption, pressTab } from '../interactions';
import { pastePoint } from '../pointInput';

const LOCATION_STATES = [
  { scenario: 'precise', text: 'accuracy ±24 m' },
  { scenario: 'approximate', text: 'Precise location is off' },
  { scenario: 'denied', text: 'Location access is off' },
  { scenario: 'services-off', text: 'Location services are off' },
];

async function openCoordinates(page: Page, query?: string) {
  await openPreview(page, query);
  await pressTab(page, 'Coordinates');
}

test('Coordinates in each format', async ({ page }) => {
  await openCoordinates(page);
  await captureScreen(page, 'coordinates-empty');

  await pastePoint(page, '-48.888888, -179.123456');
  await captureScreen(page, 'coordinates-dd');

  await pressOption(page, 'DMS');
  await captureScreen(page, 'coordinates-dms');

  await pressOption(page, 'UTM');
  await captureScreen(page, 'coordinates-utm');

  await pastePoint(page, '86, 10');
  await captureScreen(page, 'coordinates-outside-utm');
});

test('Coordinates with invalid and ambiguous input', async ({ page }) => {
  await openCoordinates(page);
  await pastePoint(page, '10,20');
  await captureScreen(page, 'coordinates-paste-error');

  await pastePoint(page, '18S 323394 4307396');
  await captureScreen(page, 'coordinates-ambiguous');

  await enterText(page, 'Latitude', '91');
  await enterText(page, 'Longitude', '-122.41941550000001');
  await captureScreen(page, 'coordinates-field-error');

  await pressOption(page, 'DMS');
  await enterText(page, 'Latitude minutes', '60');
  await enterText(page, 'Longitude degrees', '002 17.670');
  await captureScreen(page, 'coordinates-dms-error');
});

for (const { scenario, text } of LOCATION_STATES) {
  test(`Coordinates with the ${scenario} location`, async ({ page }) => {
    await openCoordinates(page, `location=${scenario}`);
    await pressButton(page, 'Use my location');
    await page.getByText(text).waitFor();
    await captureScreen(page, `coordinates-location-${scenario}`);
  });
}

test('Coordinates without a fix', async ({ page }) => {
  await page.clock.install();
  await openCoordinates(page, 'location=no-fix');
  await pressButton(page, 'Use my location');
  await captureScreen(page, 'coordinates-location-pending');

  await page.clock.fastForward(15_000);
  await page.getByText('Waiting for GPS').waitFor();
  await captureScreen(page, 'coordinates-location-waiting');
});
