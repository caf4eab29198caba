import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { commandOf, inProject, outputOf, PROJECT } from './project.js';
import { arrangeScripts } from './webScripts.js';

const SOURCES = [
  'index.js',
  'index.web.js',
  'App.js',
  'app.json',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
  'scripts/lib/webBuild.js',
  'scripts/lib/webScripts.js',
  'assets',
  'public',
  'src',
];
const STAMP = '.sources';
const COMPRESSIBLE = /\.(css|html|js|ttf|wasm)$/;

const filesIn = (path) =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];

function fingerprint() {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  for (const file of SOURCES.flatMap((source) => filesIn(inProject(source)))) {
    if (!file.endsWith('.test.js')) hash.update(relative(PROJECT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Writes the service worker, which keeps every file of this release so that the app opens offline. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{css,html,ico,js,png,ttf,wasm,webmanifest,woff2}'],
    // The default would skip assets/node_modules/, where the fonts and SQLite are.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/auth\//, /^\/health/, /^[^?]*\.\w+(\?|$)/],
    swDest: join(folder, 'sw.js'),
    importScripts: ['/notificationTaps.js'],
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    clientsClaim: true,
    // A new release waits until the person takes it, so it never interrupts a form.
    skipWaiting: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(file) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

const isBuild = (folder) => existsSync(join(folder, STAMP));

/** Builds the browser version into `folder`, unless it already holds a build of these sources. */
export async function buildForWeb(folder) {
  const sources = fingerprint();
  if (isBuild(folder) && readFileSync(join(folder, STAMP), 'utf8') === sources) return;
  const holdsOtherFiles = existsSync(folder) && !isBuild(folder) && readdirSync(folder).length > 0;
  if (holdsOtherFiles && folder !== inProject('dist')) {
    throw new Error(`${folder} holds other files, which a build would replace. Name an empty folder.`);
  }

  console.log('Building the browser version.');
  // Built aside, so that a failed build leaves the last good one in place.
  const draft = await mkdtemp(join(tmpdir(), 'expiry-build-'));
  try {
    await outputOf([commandOf('expo'), 'export', '--platform', 'web', '--output-dir', draft]);
    await rm(join(draft, 'metadata.json'), { force: true });
    await arrangeScripts(draft);
    await writeServiceWorker(draft);
    await Promise.all(
      filesIn(draft)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(precompress),
    );
    await rm(folder, { recursive: true, force: true });
    await cp(draft, folder, { recursive: true });
    await writeFile(join(folder, STAMP), sources);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
