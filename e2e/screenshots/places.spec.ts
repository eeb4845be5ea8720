import type { Page } from '@playwright/test';

import { captureScreen, openPreview } from './capture';
import { STORAGE_V1 } from '../../test/storedData';
import { test } from '../fixtures';
import { pressButton, pressTab } from '../interactions';
import { dropPinNearPosition, enterQuery, openSearchResult } from '../placeSearch';
import { pastePoint } from '../pointInput';

const REQUEST_STATES = [
  { name: 'found', scenario: 'ok', text: /OpenStreetMap/ },
  { name: 'offline', scenario: 'ok', text: /No connection/ },
  { name: 'loading', scenario: 'slow', text: /Searching|Looking up/ },
  { name: 'timeout', scenario: 'slow', text: /timed out/ },
  { name: 'busy', scenario: 'busy', text: /Search busy/ },
  { name: 'empty', scenario: 'empty', text: /No (places|address) found/ },
  { name: 'unavailable', scenario: 'unavailable', text: /is unavailable/ },
  { name: 'unconfigured', scenario: 'unconfigured', text: /isn't set up|Dropped pin/ },
];

const REQUEST_TRIGGERS = {
  async search(page: Page) {
    await pressTab(page, 'Places');
    await enterQuery(page, 'Lisbon');
  },
  async reverse(page: Page) {
    await pressTab(page, 'Coordinates');
    await pastePoint(page, '48.8589, 2.2951');
    await pressButton(page, 'Reverse');
  },
  pin: dropPinNearPosition,
};

for (const [triggerName, sendRequest] of Object.entries(REQUEST_TRIGGERS)) {
  for (const { name, scenario, text } of REQUEST_STATES) {
    test(`${triggerName} ${name}`, async ({ page }) => {
      await openPreview(page, `places=${scenario}`);
      await page.getByRole('tablist').waitFor();
      await page.context().setOffline(name === 'offline');
      await sendRequest(page);
      await page.getByText(text).waitFor();
      await captureScreen(page, `places-${triggerName}-${name}`);
    });
  }
}

test('Search input', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Places');
  const inputs = {
    'first-use': '',
    hint: 'Li',
    'many-results': 'United',
    coordinates: '[2.2945, 48.8584]',
    'invalid-coordinates': '91.5, 2.5',
    'right-to-left': 'Giza',
    'no-favorites': '',
  };
  for (const [name, text] of Object.entries(inputs)) {
    await enterQuery(page, text);
    await captureScreen(page, `places-${name}`);
  }
});

test('Recent searches and favorites', async ({ page }) => {
  await page.addInitScript((values) => Object.assign(localStorage, values), STORAGE_V1);
  await openPreview(page);
  await pressTab(page, 'Places');
  await captureScreen(page, 'places-lists');

  for (const query of ['東京タワー', 'Llanfair', 'Uluru']) {
    await openSearchResult(page, query);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Clear search');
  await captureScreen(page, 'places-lists-long');

  await pressButton(page, 'Clear recent searches');
  await captureScreen(page, 'places-lists-cleared');
});

test('Place Detail', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Places');
  const queries = { 'long-name': 'Llanfair', 'non-latin': '東京タ', 'no-address': 'Amundsen' };
  for (const [name, query] of Object.entries(queries)) {
    await openSearchResult(page, query);
    await captureScreen(page, `places-detail-${name}`);
    await pressButton(page, 'Back');
  }

  await openSearchResult(page, 'Eiffel Tower');
  await pressButton(page, 'Star Eiffel Tower');
  await captureScreen(page, 'places-detail');

  await pressButton(page, 'Show on map');
  await captureScreen(page, 'places-pin-named');
});

test('Reverse before a lookup', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Coordinates');
  await page.getByText('Reverse').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'places-tiles');

  await pressButton(page, 'Reverse');
  await captureScreen(page, 'places-reverse-no-point');

  await pressButton(page, 'Use my location for point A');
  await captureScreen(page, 'places-reverse-ready');
});
