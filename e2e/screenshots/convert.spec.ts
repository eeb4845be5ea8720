import { captureScreen, openPreview } from './capture';
import { test } from '../fixtures';
import { chooseUnit, enterText, getField, pressButton, pressOption } from '../interactions';

test('Convert', async ({ page }) => {
  await openPreview(page);
  await getField(page, 'Value').waitFor();
  await captureScreen(page, 'convert-empty');

  await pressButton(page, 'Convert to Litre');
  await enterText(page, 'Search units', 'UK gallon');
  await pressButton(page, 'Star UK gallon');
  await pressButton(page, 'Close');
  await enterText(page, 'Value', '1');
  await getField(page, 'Value').blur();
  await captureScreen(page, 'convert-result');

  await pressOption(page, 'Cooking');
  await chooseUnit(page, 'to', 'US tablespoon');
  await pressOption(page, '⅓');
  await captureScreen(page, 'convert-cooking');

  await pressOption(page, 'Temperature');
  await enterText(page, 'Value', '-300');
  await captureScreen(page, 'convert-below-absolute-zero');

  await pressOption(page, 'Length');
  await enterText(page, 'Value', '1,000');
  await captureScreen(page, 'convert-ambiguous');

  await pressOption(page, 'Fuel economy');
  await enterText(page, 'Value', '0');
  await pressButton(page, 'Copy result');
  await captureScreen(page, 'convert-infinity-copied');
});

test('Convert with the longest names and numbers', async ({ page }) => {
  await openPreview(page);
  await pressOption(page, 'Energy');
  await chooseUnit(page, 'from', 'Electronvolt');
  await chooseUnit(page, 'to', 'Thermochemical kilocalorie');
  await enterText(page, 'Value', '-1234567890.123e-250');
  await captureScreen(page, 'convert-long');

  await enterText(page, 'Value', '1234567890'.repeat(7));
  await captureScreen(page, 'convert-out-of-range');
});

test('Unit Picker', async ({ page }) => {
  await openPreview(page);
  await pressOption(page, 'Length');
  await pressButton(page, /^Convert to /);
  await captureScreen(page, 'picker-all');

  await enterText(page, 'Search units', 'mile');
  await pressButton(page, 'Star Statute mile');
  await pressButton(page, 'Close');
  await pressButton(page, /^Convert to /);
  await enterText(page, 'Search units', 'mile');
  await captureScreen(page, 'picker-search');

  await enterText(page, 'Search units', 'gram');
  await captureScreen(page, 'picker-no-match');
});
