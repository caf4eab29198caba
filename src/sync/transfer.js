import { isNewest, PUSH_SIZE, readOldestChanges } from '../db/queue.js';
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

const AS_SENT = { status: 200 };
const wentInAsSent = ({ status, record }) => status === 200 && !record;

/** Finishes with the oldest changes, if so far it was only noted that the server took them as sent. */
async function fileAccepted(store) {
  const limit = store.state().acceptedCount;
  if (!limit) return;
  async function file(draft) {
    const changes = await readOldestChanges(draft.sqlite, { limit });
    await applyAnswers(
      draft,
      changes,
      changes.map(() => AS_SENT),
    );
    draft.state.acceptedCount = 0;
  }
  await store.commit(file, { repeatable: () => true });
}

/** Sends the queue, oldest first, until it is empty. */
export async function pushQueue({ store, api, cursor, now, onNotice, onSent }) {
  async function pack(range) {
    const changes = await store.read((sqlite) => readOldestChanges(sqlite, range));
    if (changes.length === 0) return null;
    return { changes, send: api.preparePush({ cursor: await cursor.read(), changes }) };
  }

  // With a long queue, the phone files the last push and packs the next while the server works on this one.
  async function workAhead(changes) {
    if (changes.length < PUSH_SIZE && !store.state().acceptedCount) return null;
    await letRequestLeave();
    await fileAccepted(store);
    return pack({ after: changes.at(-1) });
  }

  await fileAccepted(store);
  let batch = await pack();
  while (batch) {
    const { changes, send } = batch;
    const answered = timed(now, send);
    const packed = workAhead(changes);
    await Promise.allSettled([answered, packed]);
    const next = await packed;
    const { reply, learnOffset } = await answered;

    function takeAnswers(draft) {
      learnOffset(draft);
      if (!next || !reply.results.every(wentInAsSent)) return applyAnswers(draft, changes, reply.results);
      draft.state.acceptedCount = changes.length;
      return [];
    }
    // The next push lets the server forget these ids, so their answers must be on disk before it leaves.
    // If no change follows them, the commit that adds one sees to that.
    let isDone = false;
    const repeatable = async (sqlite) => (isDone = await isNewest(sqlite, changes.at(-1)));
    const notices = await store.commit(takeAnswers, { repeatable });
    for (const notice of notices) onNotice(notice);
    onSent(changes);
    batch = isDone ? null : (next ?? (await pack()));
  }
}

/** Pulls until the server has no more, and resolves to the last page. */
export async function pullPages({ api, cursor, now, onReceived }) {
  const askFrom = (since) => timed(now, () => api.pull(since));
  let coming = askFrom(await cursor.read());
  for (;;) {
    const { reply: page, learnOffset } = await coming;
    // The next page travels while this one is written.
    coming = page.more ? askFrom(page.cursor) : null;
    async function takePage(draft) {
      learnOffset(draft);
      await applyPage(draft, page);
      if (!page.more) Object.assign(draft.state, { synced: true, lastSyncedAt: now() });
    }
    const written = cursor.commitWith(page.cursor, takePage, { repeatable: true });
    await Promise.allSettled([written, coming]);
    await written;
    onReceived(page);
    if (!page.more) return page;
  }
}
