import { reminderDayReader } from './reminders.js';

/**
 * Every reminder from `today` on, by day, as `{ item, offset, day, dueOn, estimated }`. Items never change in
 * place, so an update looks again only at the ones that are new objects.
 */
export function createAgenda(today) {
  const reminderDaysOf = reminderDayReader(today);
  const entries = new Map();
  const days = new Map();

  function add(item) {
    const reminders = reminderDaysOf(item);
    entries.set(item.id, { item, reminders });
    for (const reminder of reminders) {
      if (!days.has(reminder.day)) days.set(reminder.day, { members: new Set(), list: null });
      const day = days.get(reminder.day);
      day.members.add(reminder);
      day.list = null;
    }
  }

  function remove({ item, reminders }) {
    entries.delete(item.id);
    for (const reminder of reminders) {
      const day = days.get(reminder.day);
      day.members.delete(reminder);
      day.list = null;
      if (day.members.size === 0) days.delete(reminder.day);
    }
  }

  function update(items) {
    items.forEach((item) => {
      const entry = entries.get(item.id);
      if (entry?.item === item) return;
      if (entry) remove(entry);
      add(item);
    });
    if (entries.size === items.length) return;
    const ids = new Set(items.map((item) => item.id));
    entries.forEach((entry, id) => ids.has(id) || remove(entry));
  }

  /** The same array for as long as the day's reminders stay the same. */
  function on(date) {
    const day = days.get(date);
    if (!day) return [];
    day.list ??= [...day.members];
    return day.list;
  }

  return { today, update, on, days: () => [...days.keys()], itemOf: (id) => entries.get(id)?.item };
}
