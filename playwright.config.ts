import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  outputDir: `test-results/${PREVIEW_PORT}`,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // The first page load also waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots-390x844', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-360x640',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 360, height: 640 } },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    timeout: 120_000,
    env: {
      // Turns off file watching, so an edit cannot reload a page during a test.
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Overrides .env, so the tests always use the fake place provider.
      EXPO_PUBLIC_PLACE_API_URL: '',
    },
  },
});
