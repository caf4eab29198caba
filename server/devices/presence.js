import { chunksOf } from '../db/bulk.js';
import { transact } from '../db/database.js';

const FRESH_FOR_MS = 60_000;
const SAVE_EVERY_MS = 2000;

/** Keeps devices' `lastSeen` and `lastSyncedAt` to the minute, in batches, so that a poll writes nothing. */
export function trackPresence(app) {
  let batches = new Map();

  function note(device, column) {
    const now = app.now();
    if (device[column] !== null && now - device[column] < FRESH_FOR_MS) return;
    const name = `${column} ${Math.floor(now / SAVE_EVERY_MS)}`;
    if (!batches.has(name)) batches.set(name, { column, keys: new Set() });
    Object.assign(batches.get(name), { time: now }).keys.add(device.key);
  }

  async function save() {
    if (batches.size === 0) return;
    const saving = [...batches.values()];
    batches = new Map();
    try {
      await transact(app.db, async (trx) => {
        for (const { column, time, keys } of saving) {
          for (const chunk of chunksOf([...keys])) {
            // A sign-in, or another process, may have written a later time meanwhile.
            await trx
              .updateTable('devices')
              .set(column, time)
              .where('key', 'in', chunk)
              .where((eb) => eb(eb.fn.coalesce(column, eb.lit(0)), '<', time))
              .execute();
          }
        }
      });
    } catch (error) {
      app.log.error({ err: error }, 'saving when devices were last seen failed');
    }
  }

  const timer = setInterval(save, SAVE_EVERY_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await save();
  });
  return { note, save };
}
