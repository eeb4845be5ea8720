import type { Page } from '@playwright/test';

import { enterText, pressButton, pressTab } from './interactions';

/** Takes the context offline once the bundle and the fonts have loaded, then opens Coordinates. */
export async function openCoordinatesOffline(page: Page) {
  await page.goto('/');
  await page.getByRole('tablist').waitFor();
  await page.context().setOffline(true);
  await pressTab(page, 'Coordinates');
}

export const writeClipboard = (page: Page, text: string) =>
  page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);

export async function pastePoint(page: Page, text: string) {
  await writeClipboard(page, text);
  await pressButton(page, 'Paste');
}

export async function enterToolPoint(page: Page, pointId: 'A' | 'B', lat: string, lon: string) {
  await enterText(page, `Point ${pointId} latitude`, lat);
  await enterText(page, `Point ${pointId} longitude`, lon);
}
