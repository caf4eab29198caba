import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRecognizer } from './recognizer.js';
import { drawLabel, drawPage, drawReceipt } from './testing/drawings.js';

const jobFor = (image) => ({ image, locale: 'en-GB', today: '2027-01-06' });
const label = {
  name: 'Greek Yogurt',
  lines: ['Packed on 02/01/2027', 'Best before 10 OCT 2027', 'LOT 2300A'],
};
const labelJob = jobFor(await drawLabel(label));

function recognizerFor(context, options) {
  const recognizer = createRecognizer(options);
  context.after(() => recognizer.close());
  return recognizer;
}

describe('reading', () => {
  const recognizer = createRecognizer();
  after(() => recognizer.close());

  for (const tilt of [35, 90, 125, 180]) {
    test(`a label turned by ${tilt} degrees`, async () => {
      const [found, ...others] = await recognizer.read(jobFor(await drawLabel({ ...label, tilt })));
      assert.match(found.name, /^Greek ?Yogurt$/);
      assert.deepEqual([found.date, others], ['2027-10-10', []]);
    });
  }

  test('a tilted, blurred receipt keeps each price with its product', async () => {
    const products = [
      ['Bread', '1.45'],
      ['2 x Soup', '3.20'],
      ['Bananas', '0.99'],
    ];
    const found = await recognizer.read(jobFor(await drawReceipt({ products, tilt: 7, blur: 2 })));
    assert.deepEqual(
      found.map(({ name, quantity, date }) => [name, quantity, date]),
      [
        ['Bread', 1, null],
        ['Soup', 2, null],
        ['Bananas', 1, null],
      ],
    );
  });

  test('a blank page gives nothing', async () => {
    assert.deepEqual(await recognizer.read(jobFor(await drawPage(['', '']))), []);
  });
});

test('the process starts with the first job and stops when idle', async (context) => {
  const recognizer = recognizerFor(context, { idleMs: 50 });
  assert.deepEqual([recognizer.isInstalled(), recognizer.isRunning()], [true, false]);
  await recognizer.read(labelJob);
  assert.equal(recognizer.isRunning(), true);
  await sleep(100);
  assert.equal(recognizer.isRunning(), false);
});

test('jobs wait their turn, and one too many is refused', async (context) => {
  const recognizer = recognizerFor(context, { maxJobs: 2 });
  const otherJob = jobFor(await drawLabel({ name: 'Milk', lines: ['Use by 09/01/2027'] }));
  const accepted = Promise.all([recognizer.read(labelJob), recognizer.read(otherJob)]);
  await assert.rejects(recognizer.read(labelJob), { reason: 'busy' });
  assert.deepEqual(
    (await accepted).map(([found]) => found.date),
    ['2027-10-10', '2027-01-09'],
  );
});

test('a job that fails does not spoil the next', async (context) => {
  const recognizer = recognizerFor(context);
  await assert.rejects(recognizer.read(jobFor(Buffer.from('junk'))), { reason: 'crashed' });
  assert.equal((await recognizer.read(labelJob))[0].date, '2027-10-10');
});

test('a job that takes too long is ended with its process', async (context) => {
  const recognizer = recognizerFor(context, { timeoutMs: 1 });
  await assert.rejects(recognizer.read(labelJob), { reason: 'crashed' });
  assert.equal(recognizer.isRunning(), false);
});

test('a missing package is reported', async (context) => {
  const recognizer = recognizerFor(context, { engine: 'a-package-that-is-not-installed' });
  assert.equal(recognizer.isInstalled(), false);
  await assert.rejects(recognizer.read(labelJob), { reason: 'unavailable' });
});
