import type { Page } from '@playwright/test';

import { enterText, pressButton } from './interactions';

export const enterQuery = (page: Page, text: string) =>
  enterText(page, 'Search places and addresses', text);

/** Searches for `query` from an empty field and opens the result whose name starts with `name`. */
export async function openSearchResult(page: Page, query: string, name = query) {
  await enterQuery(page, '');
  await enterQuery(page, query);
  await pressButton(page, new RegExp(`^${name}`));
}
