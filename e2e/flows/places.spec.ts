import { expect, test } from '../fixtures';
import { getButton, pressButton, pressOption, pressTab, waitForStoredText } from '../interactions';
import { dropPinNearPosition, enterQuery, openSearchResult } from '../placeSearch';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressTab(page, 'Places');
});

test('an offline search succeeds on Retry and enters Recent searches', async ({ page }) => {
  await page.context().setOffline(true);
  await enterQuery(page, 'Lisbon');
  await expect(page.getByText('No connection')).toBeVisible();

  await page.context().setOffline(false);
  await pressButton(page, 'Retry');
  await expect(getButton(page, 'Lisbon, Lisbon, Portugal')).toBeVisible();

  await pressButton(page, 'Clear search');
  await expect(page.getByRole('heading', { name: 'Recent searches' })).toBeVisible();
  await expect(getButton(page, 'Lisbon')).toBeVisible();
});

test('a favorite and a recent search open offline after a reload', async ({ page }) => {
  await openSearchResult(page, 'eiffel', 'Eiffel Tower');
  await pressButton(page, 'Star Eiffel Tower');
  await waitForStoredText(page, 'places', 'favorite\\":true');

  await page.reload();
  await pressTab(page, 'Places');
  await page.context().setOffline(true);

  for (const rowName of [/^eiffel/, /favorite$/]) {
    await pressButton(page, rowName);
    await expect(page.getByText('48.858400, 2.294500')).toBeVisible();
    await pressButton(page, 'Back');
  }
});

test('a looked-up address returns to the same Geo Tools screen', async ({ page }) => {
  await openSearchResult(page, 'Ben Nevis');
  await pressButton(page, 'Use as point A');
  await pressOption(page, 'Reverse');
  await pressButton(page, 'Look up address');
  await pressButton(page, /^Ben Nevis/);
  await pressButton(page, 'Use as point B');
  await expect(page.getByText('Initial bearing')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(page.getByText('1 result')).toBeVisible();
});

test("a pin's address opens Place Detail, which returns to Map", async ({ page }) => {
  await dropPinNearPosition(page);

  await pressButton(page, /^Eiffel Tower/);
  await pressButton(page, 'Show on map');

  await expect(getButton(page, 'Remove pin')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Eiffel Tower' })).toBeVisible();
});

test('"New search" clears and focuses the field', async ({ page }) => {
  await page.goto('/?places=empty');
  await pressTab(page, 'Places');
  await page.getByRole('searchbox').fill('Atlantis');
  await page.getByRole('searchbox').blur();

  await pressButton(page, 'New search');
  await page.keyboard.type('Li');

  await expect(page.getByRole('searchbox')).toHaveValue('Li');
});
