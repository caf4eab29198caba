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

/** Sends the queue, oldest first, until it is empty. */
export async function pushQueue({ store, api, cursor, now, onNotice, onSent }) {
  for (;;) {
    const changes = await store.read(readOldestChanges);
    if (changes.length === 0) return;
    const since = await cursor.read();
    const { reply, learnOffset } = await timed(now, () => api.push({ cursor: since, changes }));
    const notices = await store.commit((draft) => {
      learnOffset(draft);
      return applyAnswers(draft, changes, reply.results);
    });
    for (const notice of notices) onNotice(notice);
    onSent(changes);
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
