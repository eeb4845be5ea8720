import { expect, test } from '../fixtures';
import {
  chooseUnit,
  enterText,
  getField,
  pressButton,
  pressOption,
  readClipboard,
  waitForStoredText,
} from '../interactions';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('the result follows each keystroke', async ({ page }) => {
  await getField(page, 'Value').press('1');
  await expect(page.getByLabel('Result:')).toHaveText('3.785411784 L');

  await page.keyboard.press('0');
  await expect(page.getByLabel('Result:')).toHaveText('37.85411784 L');
});

test('Copy puts the result on the clipboard', async ({ page }) => {
  await enterText(page, 'Value', '1');

  await pressButton(page, 'Copy result');

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await readClipboard(page)).toBe('3.785411784 L');
});

test('the slash key types a fraction without taking the focus', async ({ page }) => {
  await getField(page, 'Value').press('5');
  await pressButton(page, 'Fraction slash');
  await page.keyboard.type('16');

  await expect(getField(page, 'Value')).toHaveValue('5/16');
});

test('a reload restores the conversion and scrolls its chip into view', async ({ page }) => {
  await pressOption(page, 'Data');
  await chooseUnit(page, 'from', 'Kibibyte');
  await chooseUnit(page, 'to', 'Kilobyte');
  await enterText(page, 'Value', '250');
  await waitForStoredText(page, 'lastState', '250');

  await page.reload();

  await expect(page.getByLabel('Result:')).toHaveText('256 kB');
  await expect(page.getByRole('radio', { name: 'Data' })).toBeInViewport({ ratio: 1 });
});
