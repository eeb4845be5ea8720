import { expect, test } from '../fixtures';
import { enterText, pressButton, pressOption, pressTab, waitForStoredText } from '../interactions';
import { dragRow, openFixtureList } from '../savedRows';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('a saved conversion survives a reload, and a swipe deletes it', async ({ page }) => {
  await pressOption(page, 'Length');
  await enterText(page, 'Value', '5');
  await pressButton(page, 'Save');
  await waitForStoredText(page, 'savedConversions', 'length.statute-mile');

  await page.reload();
  await pressTab(page, 'Saved');
  await dragRow(page, '5 km → 3.106855961 mi', 200);
  await page.mouse.up();

  await expect(page.getByText('Save a conversion to reuse it')).toBeVisible();
});

test('a row follows the pointer during a swipe', async ({ page }) => {
  await openFixtureList(page);
  const startBox = await page.getByText('Oven').boundingBox();

  await dragRow(page, 'Oven', 100);

  const draggedBox = await page.getByText('Oven').boundingBox();
  expect(startBox!.x - draggedBox!.x).toBeGreaterThan(75);
});

test('a long press renames a row', async ({ page }) => {
  await openFixtureList(page);

  await page.getByText('Oven').click({ delay: 700 });
  await enterText(page, 'Name', 'Sunday roast');
  await pressButton(page, 'Rename');

  await expect(page.getByText('Sunday roast')).toBeVisible();
});
