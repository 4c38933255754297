import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_ADDRESS, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync(
    'command -v chromium || { echo "chromium is not on PATH; set CHROMIUM_PATH" >&2; exit 1; }',
  )
    .toString()
    .trim();

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: [
    {
      command: `go -C server run ./dev -temporary -addr ${API_ADDRESS}`,
      cwd: __dirname,
      url: `${API_URL}/readyz`,
      timeout: 600_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: __dirname,
      url: PREVIEW_URL,
    },
  ],
});
