import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { inProject, readJson, startNode, untilPrinted } from '../scripts/lib/project.js';
import { temporaryFolder } from '../server/testing/server.js';
import { signInThroughPopup } from './support/actions.js';
import { expect, test } from './support/index.js';
import { WEB_DIR } from './support/phone.js';

const manifest = readJson(inProject('package.json'));

/** Lays out what `npm install` would: the files that npm packs, beside the runtime dependencies alone. */
function installInto(home) {
  const source = join(home, 'source');
  for (const name of ['bin', 'docs', 'scripts', 'server', 'src', 'package.json']) {
    cpSync(inProject(name), join(source, name), { recursive: true });
  }
  cpSync(WEB_DIR, join(source, 'dist'), { recursive: true });
  const options = { cwd: source, shell: true, stdio: 'pipe' };
  execFileSync('npm pkg delete scripts', options);
  const [{ files }] = JSON.parse(execFileSync('npm pack --dry-run --json', options));

  const installed = join(home, 'node_modules', manifest.name);
  for (const { path } of files) cpSync(join(source, path), join(installed, path));
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(home, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(inProject('node_modules', name), link, 'junction');
  }
  return installed;
}

test.use({ provider: 'local' });

test('the packed command serves the app and keeps its data outside node_modules', async ({
  page,
  faults,
}) => {
  const home = temporaryFolder();
  const installed = installInto(home);
  const packed = readdirSync(installed, { recursive: true });
  expect(packed.filter((file) => /\.test\.js$|\btesting\b/.test(file))).toEqual([]);

  const command = startNode([join(installed, manifest.bin['expiry-tracker'])], {
    cwd: home,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { HOME: home, USERPROFILE: home, PORT: '0', DATA_DIR: '', DATABASE_URL: '', WEB_DIR: '' },
  });
  const ended = once(command, 'close');
  try {
    const [link] = await untilPrinted(command, /http\S+(?=\n)/);
    const url = new URL(link).origin;
    faults.allowOrigin(url);

    await signInThroughPopup(page, { url, link });

    await expect(page.getByText('Nothing tracked yet')).toBeVisible();
    expect(existsSync(join(home, '.expiry-tracker', 'expiry-tracker.sqlite'))).toBe(true);
    expect(readdirSync(installed, { recursive: true })).toEqual(packed);
  } finally {
    await page.close();
    command.kill();
    await ended;
    rmSync(home, { recursive: true });
  }
});
