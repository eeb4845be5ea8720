import { expect, type Page } from '@playwright/test';

import { enterText, pressButton, pressTab } from './interactions';
import { dropPin } from './mapGestures';

export const enterQuery = (page: Page, text: string) =>
  enterText(page, 'Search places and addresses', text);

/** Searches for `query` from an empty field and opens the result whose name starts with `name`. */
export async function openSearchResult(page: Page, query: string, name = query) {
  await enterQuery(page, '');
  await enterQuery(page, query);
  await pressButton(page, new RegExp(`^${name}`));
}

/** Opens Map and drops a pin once the camera has zoomed in on the fake position. */
export async function dropPinNearPosition(page: Page) {
  await pressTab(page, 'Map');
  const getCircleBox = async () => (await page.getByTestId('accuracy-circle').boundingBox())!;
  await expect.poll(async () => (await getCircleBox()).width).toBeGreaterThan(100);
  const { x, y, width, height } = await getCircleBox();
  await dropPin(page, { x: x + width, y: y + height / 4 });
}
