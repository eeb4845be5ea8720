import { expect, test } from '../fixtures';
import { enterText, pressButton, readClipboard } from '../interactions';
import { enterToolPoint, openCoordinatesOffline } from '../pointInput';

test.beforeEach(({ page }) => openCoordinatesOffline(page));

test('the antipode of 40, −74 is -40, 106', async ({ page }) => {
  await pressButton(page, 'Antipode');

  await enterToolPoint(page, 'A', '40', '−74');

  await expect(page.getByText('-40.000000, 106.000000')).toBeVisible();
});

test('0, 0 to 0, 90 is 10,007.557 km at a bearing of 90°', async ({ page }) => {
  await pressButton(page, 'Distance');

  await enterToolPoint(page, 'A', '0', '0');
  await enterToolPoint(page, 'B', '0', '90');

  await expect(page.getByText('10,007.557 km')).toBeVisible();
  await expect(page.getByText('90° E')).toBeVisible();
});

test('random points scroll into view and are copied as CSV', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await pressButton(page, 'Random');
  await enterText(page, 'Number of points', '100');

  await pressButton(page, 'Generate points');
  await expect(page.getByLabel('Map of the random points')).toBeInViewport({ ratio: 1 });
  await pressButton(page, 'Copy all as CSV');

  await expect.poll(async () => (await readClipboard(page)).split('\n')).toHaveLength(101);
});
