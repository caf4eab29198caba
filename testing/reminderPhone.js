import { randomUUID } from 'node:crypto';
import { createInstance } from 'i18next';
import { openLocalStore } from '../src/db/localStore.js';
import { reminderTables } from '../src/db/reminderTables.js';
import { dayIn } from '../src/domain/days.js';
import reminders from '../src/i18n/en/reminders.js';
import { createPhonePush } from '../src/services/reminders/phonePush.js';
import { createPlanner } from '../src/services/reminders/planner.js';
import { openNodeSqlite } from './nodeSqlite.js';
import { createNotifications } from './notifications.js';

export const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: { reminders } } },
  interpolation: { escapeValue: false },
});

/** An active item whose id is its name. */
export const datedItem = (name, date, fields) => ({
  id: name,
  name,
  date,
  kind: 'expiry',
  renewalPeriod: 'none',
  anchorDay: null,
  reminderOffsets: [7, 1],
  priority: 'normal',
  location: '',
  state: 'active',
  deleted: false,
  updatedAt: 0,
  ...fields,
});

export const renewingItem = (name, date, renewalPeriod, fields) =>
  datedItem(name, date, { kind: 'renewal', renewalPeriod, ...fields });

/** The real planner, `Push` and SQLite on a pretend phone. Set its fields, then `launch()` or `replan()`. */
export async function createReminderPhone(os, { at, timeZone = 'UTC', items = [], lateness }) {
  const device = { now: Date.parse(at), timeZone, reminderHour: 9, items };
  const now = () => device.now;
  const notifications = createNotifications(os, { now, lateness });
  const { phone } = notifications;
  const sqlite = openNodeSqlite();
  const store = await openLocalStore({ sqlite, newId: randomUUID, now, onCommit: () => null });
  phone.setPermission(true);

  return Object.assign(device, {
    phone,
    sqlite,

    launch() {
      phone.quit();
      device.push = createPhonePush({ notifications, isAndroid: os === 'android', newId: randomUUID, t });
      device.planner = createPlanner({
        push: device.push,
        tables: reminderTables(store),
        readClock: () => ({
          now: device.now,
          timeZone: device.timeZone,
          today: dayIn(device.now, device.timeZone),
        }),
        readInputs: () => device,
        wording: { t, formatDay: (day) => day },
      });
      return device.replan();
    },

    replan: () => device.planner.replan(),

    edit(id, changes) {
      device.items = device.items.map((item) => (item.id === id ? { ...item, ...changes } : item));
      return device.replan();
    },

    waitUntil(instant) {
      device.now = new Date(instant).getTime();
      return phone.ring();
    },
  });
}
