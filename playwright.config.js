import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/phone.js';
import { launchOptions } from './scripts/lib/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, screenshot: 'only-on-failure' },
});
