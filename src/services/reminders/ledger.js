import { DAY_MS } from '../../domain/days.js';
import { LEAD_MS } from '../../domain/notificationPlan.js';

// A delivered notification can be tapped long afterwards, and its rows say which items it was about.
const KEEP_DELIVERED_MS = 90 * DAY_MS;

const rowsOf = ({ id, fireAt, reminders }) =>
  reminders.map(({ item, offset, day, dueOn }) => ({
    notificationId: id,
    fireAt,
    itemId: item.id,
    offset,
    day,
    dueOn,
    itemDate: item.date,
  }));

const fingerprintOf = (rows) =>
  rows
    .map((row) => `${row.itemId} ${row.offset} ${row.day} ${row.itemDate}`)
    .sort()
    .join();

/** The reminder tables, held in memory. Memory changes only after the write has committed. */
export async function openLedger(tables) {
  const stored = await tables.load();
  let { snoozes } = stored;
  const entries = new Map();
  for (const row of stored.rows) {
    const { notificationId: id, fireAt } = row;
    if (!entries.has(id)) entries.set(id, { id, fireAt, rows: [], source: null });
    entries.get(id).rows.push(row);
  }

  /** A notification has rung once its time has come and the system no longer lists it. */
  const armed = (pendingIds, now) =>
    [...entries.values()].map(({ id, fireAt, rows }) => ({
      id,
      fireAt,
      rows,
      rang: !pendingIds.has(id) && fireAt <= now + LEAD_MS,
    }));

  /** Stores the plan, writing only the notifications whose reminders differ. */
  async function record(notifications, pendingIds, now) {
    const planned = new Set(notifications.map(({ id }) => id));
    const dropped = armed(pendingIds, now)
      .filter(({ id, fireAt, rang }) => !planned.has(id) && (!rang || fireAt < now - KEEP_DELIVERED_MS))
      .map(({ id }) => id);
    const fresh = notifications
      .filter(({ id, reminders }) => entries.get(id)?.source !== reminders)
      .map((notification) => {
        const { id, fireAt, reminders } = notification;
        return { id, fireAt, rows: rowsOf(notification), source: reminders };
      });
    const changed = fresh.filter(
      ({ id, rows }) => fingerprintOf(rows) !== fingerprintOf(entries.get(id)?.rows ?? []),
    );

    if (dropped.length > 0 || changed.length > 0) {
      await tables.replaceSchedule(
        [...dropped, ...changed.map(({ id }) => id)],
        changed.flatMap(({ rows }) => rows),
      );
    }
    dropped.forEach((id) => entries.delete(id));
    fresh.forEach((entry) => entries.set(entry.id, entry));
  }

  async function setSnoozes(next) {
    await tables.replaceSnoozes(next);
    snoozes = next;
  }

  return { armed, record, setSnoozes, snoozes: () => snoozes, rowsOf: (id) => entries.get(id)?.rows ?? [] };
}
