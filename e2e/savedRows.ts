import type { Page } from '@playwright/test';

import { pressTab } from './interactions';
import { STORAGE_V1 } from '../test/storedData';

/** Reloads the open preview with the stored-data fixture and opens the Saved tab. */
export async function openFixtureList(page: Page) {
  await page.addInitScript((values) => Object.assign(localStorage, values), STORAGE_V1);
  await page.reload();
  await pressTab(page, 'Saved');
}

/** Drags the row that contains `text` to the left and keeps the mouse button down. */
export async function dragRow(page: Page, text: string, distance: number) {
  const box = (await page.getByRole('button', { name: text }).boundingBox())!;
  const start = { x: box.x + box.width - 30, y: box.y + box.height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - distance, start.y, { steps: 20 });
}
