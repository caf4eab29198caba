import { existsSync } from 'node:fs';
import { PHONE } from './e2e/support/phone.js';
import { commandOf, inProject, startNode, succeeds } from './scripts/lib/project.js';

// In a fresh clone, npx has fetched a Playwright of its own. The tests need the project's.
if (!existsSync(inProject('node_modules/@playwright/test'))) {
  await import('./scripts/install.js');
  process.exit(
    (await succeeds(startNode([commandOf('@playwright/test'), ...process.argv.slice(2)]))) ? 0 : 1,
  );
}

const { launchOptions } = await import('./scripts/lib/chromium.js');

export default {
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
};
