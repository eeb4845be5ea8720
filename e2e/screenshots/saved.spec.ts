import { captureScreen, openPreview } from './capture';
import { test } from '../fixtures';
import { chooseUnit, enterText, pressButton, pressOption, pressTab } from '../interactions';
import { dragRow, openFixtureList } from '../savedRows';

test('Saved', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Saved');
  await captureScreen(page, 'saved-empty');

  await openFixtureList(page);
  await captureScreen(page, 'saved-list');

  await page.getByText('Oven').click({ delay: 700 });
  await captureScreen(page, 'saved-rename');

  await enterText(page, 'Name', 'Slow-roasted shoulder of lamb for Sunday lunch');
  await captureScreen(page, 'saved-rename-too-long');

  await pressButton(page, 'Cancel');
  await dragRow(page, 'Oven', 140);
  await captureScreen(page, 'saved-swipe');

  await page.mouse.up();
  await captureScreen(page, 'saved-undo');
});

test('Saved with the longest names and numbers', async ({ page }) => {
  await openPreview(page);
  await openFixtureList(page);
  await pressTab(page, 'Convert');
  await pressButton(page, 'Save');
  await captureScreen(page, 'convert-saved');

  await pressOption(page, 'Energy');
  await chooseUnit(page, 'to', 'Electronvolt');
  await enterText(page, 'Value', `0.${'123456789'.repeat(6)}`);
  await pressButton(page, 'Save');
  await pressTab(page, 'Saved');
  await captureScreen(page, 'saved-long');
});

test('About Sources', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'About Sources');
  await captureScreen(page, 'about-top');

  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'about-bottom');
});
