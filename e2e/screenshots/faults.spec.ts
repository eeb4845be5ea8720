import { type Page, test as testAllowingErrors } from '@playwright/test';

import { captureScreen, openPreview } from './capture';
import { test } from '../fixtures';
import { enterText, getButton, pressTab } from '../interactions';

async function captureStorageFault(page: Page, scenario: string) {
  await openPreview(page, `storage=${scenario}`);
  await enterText(page, 'Value', '1');
  await captureScreen(page, `storage-${scenario}`);
}

test('Unreadable storage', ({ page }) => captureStorageFault(page, 'unreadable'));

test('Failed write', ({ page }) => captureStorageFault(page, 'write-error'));

// In development, redux-persist logs the rejected migration.
testAllowingErrors('Newer storage', ({ page }) => captureStorageFault(page, 'newer-version'));

// React logs the rendering error.
testAllowingErrors('Recovery', async ({ page }) => {
  await openPreview(page, 'map=error');
  await pressTab(page, 'Map');
  await getButton(page, 'Restart Arcmile').waitFor();
  await captureScreen(page, 'recovery');
});
