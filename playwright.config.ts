import { defineConfig } from '@playwright/test';
import { APP_ORIGIN, getLaunchOptions } from './test/e2e/support/browser';

// The tests run against the stack at PORT_OFFSET, which `npm test` or `npm run dev` starts.
export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_ORIGIN,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
