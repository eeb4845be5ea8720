import { expect, type Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page: Page, label: string) =>
  page
    .getByLabel(label, { exact: true })
    .and(page.getByRole('textbox').or(page.getByRole('searchbox')));

export const pressButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const pressTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Presses a chip, a segment or a picker row. */
export const pressOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

export const enterText = (page: Page, label: string, text: string) =>
  getField(page, label).fill(text);

export const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

export async function chooseUnit(page: Page, side: 'from' | 'to', unitName: string) {
  await pressButton(page, new RegExp(`^Convert ${side} `));
  await enterText(page, 'Search units', unitName);
  await page.getByRole('radio', { name: unitName, exact: true }).first().click();
}

export async function waitForStoredText(page: Page, key: string, expectedText: string) {
  const readStoredValue = () =>
    page.evaluate((name) => localStorage.getItem(name), `arcmile:${key}`);
  await expect.poll(readStoredValue).toContain(expectedText);
}
