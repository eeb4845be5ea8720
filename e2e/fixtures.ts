import { test as baseTest, expect } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Fails a test on any console error and on any request that would leave loopback. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const failures: string[] = [];
    page.on('pageerror', (error) => failures.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') failures.push(`Console error: ${message.text()}`);
    });
    await page.context().route(
      (url) => !LOOPBACK_HOSTNAMES.includes(url.hostname),
      (route) => {
        failures.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(failures).toEqual([]);
  },
});

export { expect };
