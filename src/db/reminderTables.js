import { readJsonRows } from './jsonRows.js';

const SUBJECT = `'itemId', item_id, 'day', day, 'dueOn', due_on, 'itemDate', item_date`;
const SCHEDULE = `${SUBJECT}, 'notificationId', notification_id, 'fireAt', fire_at, 'offset', offset_days`;
const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** What this phone has armed and snoozed. None of it syncs. `store` is the local store. */
export const reminderTables = (store) => ({
  load: () =>
    store.read(async (sqlite) => ({
      rows: await readJsonRows(sqlite, `SELECT json_object(${SCHEDULE}) AS json FROM reminder_schedule`),
      snoozes: await readJsonRows(sqlite, `SELECT json_object(${SUBJECT}) AS json FROM reminder_snoozes`),
    })),

  /** Replaces the rows of the notifications in `ids` with `rows`. */
  replaceSchedule: (ids, rows) =>
    store.transact(async (sqlite) => {
      const list = [JSON.stringify(ids)];
      await sqlite.runAsync(`DELETE FROM reminder_schedule WHERE notification_id ${IN_LIST}`, list);
      await sqlite.runAsync(`DELETE FROM reminder_answers WHERE notification_id ${IN_LIST}`, list);
      await sqlite.runAsync(
        `INSERT INTO reminder_schedule
         SELECT value ->> 'notificationId', value ->> 'itemId', value ->> 'offset', value ->> 'fireAt',
                value ->> 'day', value ->> 'dueOn', value ->> 'itemDate'
         FROM json_each(?)`,
        [JSON.stringify(rows)],
      );
    }),

  replaceSnoozes: (snoozes) =>
    store.transact(async (sqlite) => {
      await sqlite.runAsync('DELETE FROM reminder_snoozes');
      await sqlite.runAsync(
        `INSERT INTO reminder_snoozes
         SELECT value ->> 'itemId', value ->> 'day', value ->> 'dueOn', value ->> 'itemDate' FROM json_each(?)`,
        [JSON.stringify(snoozes)],
      );
    }),

  /** True the first time that it is called for a notification. */
  claimAnswer: (notificationId) =>
    store.transact(async (sqlite) => {
      const { changes } = await sqlite.runAsync('INSERT OR IGNORE INTO reminder_answers VALUES (?)', [
        notificationId,
      ]);
      return changes === 1;
    }),
});
