import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './e2e/support/chromium';

const port = process.env.E2E_PORT ?? '8199';
const build = process.env.WEB_DIR ? '' : 'tsx scripts/buildWeb.ts && ';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: `${build}tsx server/cli.ts demo --in-memory`,
    env: { PORT: port, MAIL_DIR: `.data/e2e-mail-${port}` },
    url: `http://127.0.0.1:${port}/api/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
