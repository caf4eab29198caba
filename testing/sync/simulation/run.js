// Usage: node testing/sync/simulation/run.js FIRST_SEED [COUNT]. A single seed that fails prints its story.
import { simulate } from './simulate.js';

const [first = 1, count = 1] = process.argv.slice(2).map(Number);
const counts = {};
let failed = 0;
for (let seed = first; seed < first + count; seed++) {
  try {
    await simulate(seed, counts);
  } catch (error) {
    failed += 1;
    console.error(...(count === 1 ? [error.story, '\n', error.cause] : [error.message.split('\n')[0]]));
  }
}
console.table(Object.fromEntries(Object.entries(counts).sort()));
console.log(`${count - failed} of ${count} seeds held every promise.`);
process.exitCode = failed > 0 ? 1 : 0;
