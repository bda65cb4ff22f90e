import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, WEB_PORT, WEB_URL } from './e2e/support/addresses';
import { getChromiumLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: WEB_URL,
    storageState: {
      cookies: [],
      origins: [{ origin: WEB_URL, localStorage: [{ name: 'apiUrl', value: API_URL }] }],
    },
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
    {
      command: 'node --import tsx e2e/support/runBackend.ts',
      env: { HOST: '127.0.0.1', PORT: String(API_PORT), PUBLIC_URL: API_URL },
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
  ],
});
