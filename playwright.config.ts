import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './e2e/support/chromium';

/** The first of ten consecutive loopback ports that the browser tests may use. */
const WEB_PORT = Number(process.env.E2E_PORT ?? 4310);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${WEB_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${WEB_PORT}`,
      port: WEB_PORT,
    },
  ],
});
