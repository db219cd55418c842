import { defineConfig } from '@playwright/test';
import { browserPath } from './scripts/browser';

const env: Partial<Record<string, string>> = process.env;
const port = env.E2E_PORT ?? '8348';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: './tsconfig.lint.json',
  fullyParallel: true,
  forbidOnly: Boolean(env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}/`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: browserPath(), args: ['--disable-gpu'] },
  },
  webServer: {
    command: 'node bin/vehicle-expense-log.mjs',
    env: { PORT: port },
    reuseExistingServer: Boolean(env.E2E_RUNNING),
    url: `http://127.0.0.1:${port}/`,
  },
});
