import { isNewest, PUSH_SIZE, readChangesAfter, readOldestChanges } from '../db/queue.js';
import { applyAnswers } from './applyAnswers.js';
import { applyPage } from './applyPage.js';

/**
 * The server read its clock at some point during the call, which bounds the offset on both sides.
 * Moving the known offset only as far as those bounds keeps a slow reply from spoiling a good one.
 */
async function timed(now, call) {
  const sentAt = now();
  const reply = await call();
  const least = reply.serverTime - now();
  const most = reply.serverTime - sentAt;
  const learnOffset = ({ state }) => {
    state.serverOffset = Math.max(least, Math.min(most, state.serverOffset));
  };
  return { reply, learnOffset };
}

const letRequestLeave = () => new Promise((resolve) => setTimeout(resolve, 0));

/** As `Promise.all`, but a failure leaves no work under way. */
async function allOnceSettled(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

const AS_SENT = { status: 200 };
const wentInAsSent = ({ status, record }) => status === 200 && !record;

/**
 * Finishes with the oldest changes, if so far it was only noted that the server took them as sent.
 * `lastSent` spares reading them again.
 */
async function fileAccepted(store, lastSent) {
  const limit = store.state().acceptedCount;
  if (!limit) return;
  async function file(draft) {
    const changes = lastSent ?? (await readOldestChanges(draft.sqlite, { limit }));
    await applyAnswers(
      draft,
      changes,
      changes.map(() => AS_SENT),
    );
    draft.state.acceptedCount = 0;
  }
  await store.commit(file, { repeatable: () => true });
}

/**
 * Resolves to whether more changes wait. The next push lets the server forget these ids, so their answers
 * must be on disk before it leaves. If no change waits, the commit that adds one sees to that.
 */
async function takeAnswers({ store, onNotice }, changes, { reply, learnOffset }, { isHurried }) {
  let isLast;
  async function repeatable(sqlite) {
    isLast = await isNewest(sqlite, changes.at(-1));
    return isLast;
  }
  function take(draft) {
    learnOffset(draft);
    if (!isHurried || !reply.results.every(wentInAsSent)) return applyAnswers(draft, changes, reply.results);
    draft.state.acceptedCount = changes.length;
    return [];
  }
  for (const notice of await store.commit(take, { repeatable })) onNotice(notice);
  return !isLast;
}

/** Sends the queue, oldest first, until it is empty. */
export async function pushQueue(link) {
  const { store, api, cursor, now } = link;

  async function pack(read = readOldestChanges) {
    const changes = await store.read(read);
    if (changes.length === 0) return null;
    return { changes, send: api.preparePush({ cursor: await cursor.read(), changes }) };
  }

  // With a long queue, the phone files the last push and packs the next while the server works on this one.
  async function workAhead(changes, lastSent) {
    if (changes.length < PUSH_SIZE && !store.state().acceptedCount) return null;
    await letRequestLeave();
    await fileAccepted(store, lastSent);
    return pack((sqlite) => readChangesAfter(sqlite, changes.at(-1)));
  }

  async function sendFrom(first) {
    let lastSent;
    for (let batch = first; batch;) {
      const { changes, send } = batch;
      const [next, answer] = await allOnceSettled([workAhead(changes, lastSent), timed(now, send)]);
      const moreWait = await takeAnswers(link, changes, answer, { isHurried: Boolean(next) });
      lastSent = changes;
      batch = moreWait && (next ?? (await pack()));
    }
  }

  await fileAccepted(store);
  const first = await pack();
  await (first?.changes.length === PUSH_SIZE ? store.inBulk(() => sendFrom(first)) : sendFrom(first));
}

/** Pulls until the server has no more, and resolves to the last page. */
export async function pullPages({ api, cursor, now, onProgress }) {
  const askFrom = (since) => timed(now, () => api.pull(since));
  let received = 0;

  async function takePage({ reply: page, learnOffset }) {
    async function take(draft) {
      learnOffset(draft);
      await applyPage(draft, page);
      if (!page.more) Object.assign(draft.state, { synced: true, lastSyncedAt: now() });
    }
    await cursor.commitWith(page.cursor, take, { repeatable: true });
    received += page.items.length;
    if (page.items.length > 0) onProgress({ received });
  }

  let answer = await askFrom(await cursor.read());
  while (answer.reply.more) {
    // The next page travels while this one is written.
    [, answer] = await allOnceSettled([takePage(answer), askFrom(answer.reply.cursor)]);
  }
  await takePage(answer);
  return answer.reply;
}
