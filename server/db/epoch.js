import { randomToken } from '../tokens.js';
import { transact } from './database.js';

/** Follows a restore: older cursors stop working, and every device signs in again and sends what it holds. */
export const startNewEpoch = (db) =>
  transact(db, async (trx) => {
    await trx
      .updateTable('server')
      .set({ epoch: randomToken(6) })
      .execute();
    // Forgotten, not signed out, so that phones keep their reminders meanwhile.
    await trx.deleteFrom('sessions').where('endedAs', 'is', null).execute();
    await trx.deleteFrom('signInSteps').execute();
    await trx.updateTable('devices').set({ active: 0, pushToken: null }).execute();
  });
