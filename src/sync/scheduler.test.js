import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createSyncScheduler, FIRST_RETRY_MS, LONGEST_RETRY_MS, POLL_MS, WAKE_MS } from './scheduler.js';

const OFFLINE = Object.assign(new Error('offline'), { unreachable: true });
const SIGNED_OUT = Object.assign(new Error('signed out'), { status: 401 });

// Node 20's own mock timers print a warning.
function fakeTimers(t) {
  const timers = new Set();
  t.mock.method(globalThis, 'setTimeout', (fire, left) => [...timers.add({ fire, left })].at(-1));
  t.mock.method(globalThis, 'clearTimeout', (timer) => timers.delete(timer));
  return (ms) => {
    for (const timer of [...timers]) {
      timer.left -= ms;
      if (timer.left <= 0 && timers.delete(timer)) timer.fire();
    }
  };
}

function start(t, random = () => 1) {
  const tick = fakeTimers(t);
  const runs = [];
  const run = () => new Promise((resolve, reject) => runs.push({ resolve, reject }));
  const pass = async (ms) => {
    tick(ms);
    await settle();
  };
  const finish = async (error) => {
    runs.at(-1)[error ? 'reject' : 'resolve'](error);
    await settle();
  };
  async function expectRunAfter(ms) {
    const before = runs.length;
    await pass(ms - 1);
    assert.equal(runs.length, before);
    await pass(1);
    assert.equal(runs.length, before + 1);
  }
  return { scheduler: createSyncScheduler({ run, random }), runs, pass, finish, expectRunAfter };
}

test('a burst of changes makes one run, and polls follow', async (t) => {
  const { scheduler, pass, finish, expectRunAfter } = start(t);
  scheduler.wake();
  await pass(100);
  scheduler.wake();
  await expectRunAfter(WAKE_MS - 100);
  await finish();
  await expectRunAfter(POLL_MS);
});

test('a change during a run gets a run of its own, however soon or late that one ends', async (t) => {
  const { scheduler, runs, pass, finish, expectRunAfter } = start(t);
  scheduler.syncNow();
  scheduler.wake();
  await finish();
  await expectRunAfter(WAKE_MS);

  scheduler.wake();
  await pass(POLL_MS);
  assert.equal(runs.length, 2);
  await finish();
  assert.equal(runs.length, 3);
});

test('calls during a run share the next one and its outcome', async (t) => {
  const { scheduler, runs, finish } = start(t);
  const outcomes = Promise.allSettled([scheduler.syncNow(), scheduler.syncNow(), scheduler.syncNow()]);
  await finish();
  await finish(OFFLINE);
  assert.equal(runs.length, 2);
  assert.deepEqual(
    (await outcomes).map(({ reason }) => reason),
    [undefined, OFFLINE, OFFLINE],
  );
});

test('failures back off with jitter up to a ceiling, and a success resets the pace', async (t) => {
  const { scheduler, finish, expectRunAfter } = start(t, () => 0);
  scheduler.wake();
  await expectRunAfter(WAKE_MS);
  for (const delay of [2000, 4000, 8000, 16_000, 32_000, 64_000, LONGEST_RETRY_MS, LONGEST_RETRY_MS]) {
    await finish(OFFLINE);
    await expectRunAfter(delay / 2);
  }
  await finish();
  await expectRunAfter(POLL_MS);
  await finish(OFFLINE);
  await expectRunAfter(FIRST_RETRY_MS / 2);
});

test('a 401 stops the polling until a requested sync succeeds', async (t) => {
  const { scheduler, runs, pass, finish, expectRunAfter } = start(t);
  const refused = assert.rejects(scheduler.syncNow(), SIGNED_OUT);
  await finish(SIGNED_OUT);
  await refused;
  scheduler.wake();
  await pass(LONGEST_RETRY_MS);
  assert.equal(runs.length, 1);

  scheduler.syncNow();
  await finish();
  await expectRunAfter(POLL_MS);
});

test('stopping waits for the run in progress and starts no other', async (t) => {
  const { scheduler, runs, pass, finish } = start(t);
  scheduler.syncNow();
  scheduler.syncNow();
  const onStopped = t.mock.fn();
  scheduler.stop().then(onStopped);
  await pass(POLL_MS);
  assert.equal(onStopped.mock.callCount(), 0);
  await finish();
  scheduler.wake();
  await pass(POLL_MS);
  assert.deepEqual([onStopped.mock.callCount(), runs.length], [1, 1]);
});
