import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY_MS } from '../src/domain/days.js';
import { LIMITS } from '../src/domain/limits.js';
import { lockHouseholds } from './accounts/accounts.js';
import { transact } from './db/database.js';
import { isUnnamed } from './media/photos.js';
import { forgetOverwritten, rewriteItems } from './sync/rewrite.js';

const PURGE_EVERY_MS = 60 * 60 * 1000;
const ITEMS_PER_TURN = 200;

const emptied = ({ id, spaceId, updatedAt }) => ({ id, spaceId, updatedAt, deleted: true, purged: true });

async function purgeItems(db, cutoff) {
  const due = (handle) =>
    handle
      .selectFrom('items')
      .innerJoin('spaces', 'spaces.id', 'items.spaceId')
      .where('purgeFrom', '<=', cutoff);

  for (;;) {
    const next = await due(db).select(['ownerId', 'spaceId']).limit(1).executeTakeFirst();
    if (!next) return;
    await transact(db, async (trx) => {
      await lockHouseholds(trx, [next.ownerId]);
      const rows = await due(trx)
        .select(['items.id', 'spaceId', 'body'])
        .where('spaceId', '=', next.spaceId)
        .where('ownerId', '=', next.ownerId)
        .limit(ITEMS_PER_TURN)
        .execute();
      if (rows.length === 0) return;
      const ids = rows.map((row) => row.id);
      await rewriteItems(trx, rows, emptied, { purgeFrom: null });
      await forgetOverwritten(trx, trx.selectFrom('activity').where('overwrittenItemId', 'in', ids));
    });
    // SQLite answers without yielding, so requests would wait for the whole purge.
    await nextTurn();
  }
}

const purgePhotos = (db, cutoff) =>
  db.deleteFrom('photos').where('createdAt', '<=', cutoff).where(isUnnamed).execute();

/** A device that pushed at some time before `cutoff` was by then done with every id that it left out. */
async function purgeChangeIds(db, cutoff) {
  const devices = await db
    .selectFrom('changes')
    .select((eb) => ['accountId', 'deviceKey', eb.fn.max('pushedAt').as('lastPush')])
    .where('pushedAt', '<=', cutoff)
    .groupBy(['accountId', 'deviceKey'])
    .having((eb) => eb(eb.fn.min('pushedAt'), '<', eb.fn.max('pushedAt')))
    .execute();
  for (const { accountId, deviceKey, lastPush } of devices) {
    await db
      .deleteFrom('changes')
      .where((eb) => eb.and({ accountId, deviceKey }))
      .where('pushedAt', '<', lastPush)
      .execute();
    await nextTurn();
  }
}

/** Removes what is past its time at `now`. Safe to run from several processes at once. */
export async function purge(db, now) {
  const monthAgo = now - LIMITS.purgeDays * DAY_MS;
  await purgeItems(db, monthAgo);
  await purgeChangeIds(db, monthAgo);
  await purgePhotos(db, now - DAY_MS);
  await db
    .deleteFrom('scanJobs')
    .where('createdAt', '<=', now - DAY_MS)
    .execute();
  await db.deleteFrom('signInSteps').where('expiresAt', '<=', now).execute();
}

/** Purges now and every hour. Returns a function that stops, once a purge under way has finished. */
export function schedulePurge(app) {
  let running = Promise.resolve();
  function run() {
    running = running
      .then(() => purge(app.db, app.now()))
      .catch((error) => app.log.error({ err: error }, 'purge failed'));
  }
  const timer = setInterval(run, PURGE_EVERY_MS).unref();
  run();
  return () => {
    clearInterval(timer);
    return running;
  };
}
