// Each stage prints its own report and resolves to { ok, passed, failed, skipped }. `scratch` is an empty folder.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { commandOf, inProject, outputOf, readJson, startNode, succeeds } from '../lib/project.js';

const FOLDERS_WITH_TESTS = ['src', 'server', 'testing', 'scripts'];

const run = (args, options) => succeeds(startNode(args, options));

function tally(outcomes) {
  const passed = outcomes.filter(Boolean).length;
  return { ok: passed === outcomes.length, passed, failed: outcomes.length - passed, skipped: 0 };
}

async function lint() {
  return tally([await run([commandOf('eslint'), '.']), await run([commandOf('prettier'), '--check', '.'])]);
}

async function node(scratch, args) {
  const files = FOLDERS_WITH_TESTS.flatMap((folder) =>
    readdirSync(inProject(folder), { recursive: true }).map((file) => join(folder, file)),
  ).filter((file) => file.endsWith('.test.js') && !file.endsWith('.phone.test.js'));
  const report = join(scratch, 'node.tap');
  const ok = await run([
    '--test',
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
    ...files.filter((file) => args.length === 0 || args.some((part) => file.includes(part))),
  ]);
  const tap = readFileSync(report, 'utf8');
  const count = (name) => Number(tap.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))[1]);
  // A skipped suite is missing from the summary, so skips are counted from their own lines.
  const skipped = tap.match(/^ *(not )?ok .* # (SKIP|TODO)\b/gm)?.length ?? 0;
  return { ok, passed: count('pass'), failed: count('fail') + count('cancelled'), skipped };
}

async function phone(scratch, args) {
  const report = join(scratch, 'jest.json');
  const ok = await run([commandOf('jest'), '--json', `--outputFile=${report}`, ...args]);
  if (!existsSync(report)) return tally([false]);
  const totals = readJson(report);
  return {
    ok,
    passed: totals.numPassedTests,
    failed: totals.numFailedTests + totals.numRuntimeErrorTestSuites,
    skipped: totals.numPendingTests + totals.numTodoTests,
  };
}

/** Catches imports and syntax that only a browser accepts. */
async function bundles(scratch) {
  const platforms = ['ios', 'android'];
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  await outputOf([commandOf('expo'), 'export', ...flags, '--output-dir', scratch]);
  const { fileMetadata } = readJson(join(scratch, 'metadata.json'));
  return tally(
    platforms.map((platform) => {
      const isBytecode = fileMetadata[platform].bundle.endsWith('.hbc');
      console.log(`${isBytecode ? '✔' : '✖'} the ${platform} bundle compiles to Hermes bytecode`);
      return isBytecode;
    }),
  );
}

async function browser(scratch, args) {
  const report = join(scratch, 'playwright.json');
  const ok = await run([commandOf('@playwright/test'), 'test', '--reporter=list,json', ...args], {
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
  if (!existsSync(report)) return tally([false]);
  const { expected, unexpected, flaky, skipped } = readJson(report).stats;
  return { ok, passed: expected, failed: unexpected + flaky, skipped };
}

export const STAGES = { lint, node, phone, bundles, browser };
