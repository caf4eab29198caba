// `npm test` runs every stage. `npm test -- <stage> [filter…]` runs one. With NO_SKIPS=1 a skipped test fails.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stopWith } from '../lib/project.js';
import { STAGES } from './stages.js';

const [only, ...args] = process.argv.slice(2);
if (only && !Object.hasOwn(STAGES, only)) {
  stopWith(`There is no test stage "${only}". Choose from: ${Object.keys(STAGES).join(', ')}.`);
}

async function runStage(name) {
  console.log(`\n── ${name} ──`);
  const scratch = await mkdtemp(join(tmpdir(), 'expiry-test-'));
  try {
    const { ok, passed, failed, skipped } = await STAGES[name](scratch, args);
    const forbiddenSkips = process.env.NO_SKIPS ? skipped : 0;
    // A runner can fail outside any test, for example in its set-up.
    return { passed, failed: Math.max(failed, ok ? 0 : 1) + forbiddenSkips, skipped };
  } catch (error) {
    console.error(error.message);
    return { passed: 0, failed: 1, skipped: 0 };
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

const results = {};
for (const name of only ? [only] : Object.keys(STAGES)) results[name] = await runStage(name);

const total = (column) => Object.values(results).reduce((sum, result) => sum + result[column], 0);
console.log();
console.table(results);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
