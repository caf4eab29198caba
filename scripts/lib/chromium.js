import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';
import { commandOf, startNode, succeeds } from './project.js';

function installedChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => [join(folder, 'chromium'), join(folder, 'google-chrome')]);
  return process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
}

/** For `chromium.launch()`: the browser in CHROMIUM_PATH or on the PATH, or else Playwright's own. */
export const launchOptions = {
  executablePath: installedChromium() ?? chromium.executablePath(),
  args: ['--disable-gpu', '--disable-quic'],
};

/** Downloads Playwright's Chromium if the machine has none. */
export async function ensureChromium() {
  if (existsSync(launchOptions.executablePath)) return;
  if (process.env.CHROMIUM_PATH) throw new Error('CHROMIUM_PATH names a file that does not exist.');
  if (!(await succeeds(startNode([commandOf('@playwright/test'), 'install', '--no-shell', 'chromium'])))) {
    throw new Error('Chromium could not be downloaded. Install it, or name it in CHROMIUM_PATH.');
  }
}
