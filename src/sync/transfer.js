import { readOldestChanges } from '../db/queue.js';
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

// A long queue starts with a short push, so that the server has work while the next one is packed.
const FIRST_PUSH = 500;

const letRequestLeave = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Sends the queue, oldest first, until it is empty. */
export async function pushQueue({ store, api, cursor, now, onNotice, onSent }) {
  async function pack(range) {
    const changes = await store.read((sqlite) => readOldestChanges(sqlite, range));
    if (changes.length === 0) return null;
    return { changes, send: api.preparePush({ cursor: await cursor.read(), changes }) };
  }

  let batch = await pack({ limit: FIRST_PUSH });
  while (batch) {
    const { changes, send } = batch;
    const answered = timed(now, send);
    const packedAhead =
      changes.length >= FIRST_PUSH ? letRequestLeave().then(() => pack({ after: changes.at(-1) })) : null;
    await Promise.allSettled([answered, packedAhead]);

    // The next push waits for this commit, because it tells the server that these ids may be forgotten.
    const { reply, learnOffset } = await answered;
    const notices = await store.commit((draft) => {
      learnOffset(draft);
      return applyAnswers(draft, changes, reply.results);
    });
    for (const notice of notices) onNotice(notice);
    onSent(changes);
    batch = (await packedAhead) ?? (await pack());
  }
}

/** Pulls until the server has no more, and resolves to the last page. */
export async function pullPages({ api, cursor, now, onReceived }) {
  const fetchPage = (since) => timed(now, () => api.pull(since));
  let coming = fetchPage(await cursor.read());
  for (;;) {
    const { reply: page, learnOffset } = await coming;
    // The next page travels while this one is written.
    coming = page.more ? fetchPage(page.cursor) : null;
    const written = cursor.commitWith(page.cursor, async (draft) => {
      learnOffset(draft);
      await applyPage(draft, page);
      if (!page.more) Object.assign(draft.state, { synced: true, lastSyncedAt: now() });
    });
    await Promise.allSettled([written, coming]);
    await written;
    onReceived(page);
    if (!page.more) return page;
  }
}
