import { defineConfig } from '@playwright/test';

import { findChromium } from '@/scripts/chromium';
import { PHONE } from '@/test/helpers/phone';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  testDir: 'test/e2e',
  timeout: 120_000,
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
});
