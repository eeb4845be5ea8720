import type { Page } from '@playwright/test';

/** Longer than the slowest transition, which is the map camera. */
const TRANSITION_TIMEOUT_MS = 600;

/** Opens the preview with the safe areas of a phone of the viewport's size. */
export async function openPreview(page: Page, query = '') {
  const hasNotch = page.viewportSize()?.height === 844;
  const insets = hasNotch ? { top: 47, bottom: 34 } : { top: 24, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(`/?${query}`);
}

/** Saves the current state in both themes as `screenshots/<size>/<name>-<theme>.png`. */
export async function captureScreen(page: Page, name: string) {
  const { width, height } = page.viewportSize()!;
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    await page.screenshot({ path: `screenshots/${width}x${height}/${name}-${colorScheme}.png` });
  }
}
