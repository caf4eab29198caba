import { Mutex } from 'async-mutex';
import { createAgenda } from '../../domain/agenda.js';
import { instantOn, shiftDays } from '../../domain/days.js';
import { LEAD_MS, momentAfter, planNotifications } from '../../domain/notificationPlan.js';
import { remember } from '../../domain/remember.js';
import { openLedger } from './ledger.js';
import { notificationWords } from './words.js';

const NO_PLAN = { notifications: [], more: false };
// An old snooze may still be owed after travel, so it outlives its day by this much.
const KEEP_SNOOZE_DAYS = 2;

const sameWords = (a, b) => a.title === b?.title && a.body === b.body && a.category === b.category;

/**
 * Keeps the phone's pending notifications equal to what the items ask for. One planner serves one account
 * for one run of the app. `readInputs()` gives `{ items, reminderHour }`; `wording` is `{ t, formatDay }`.
 */
export function createPlanner({ push, tables, readClock, readInputs, wording }) {
  const mutex = new Mutex();
  const wordsByReminders = new WeakMap();
  // After a force-stop Android lists alarms that will never ring, so only what this run armed is trusted.
  const armedThisRun = new Set();
  let ledger;
  let agenda;
  let fireTimes;
  let waiting;
  let stopped = false;

  async function start() {
    if (ledger) return;
    await push.prepare();
    ledger = await openLedger(tables);
  }

  const inTurn = (work) =>
    mutex.runExclusive(async () => {
      await start();
      return work();
    });

  function plan(clock, pendingIds) {
    const { items, reminderHour } = readInputs();
    const { today, timeZone } = clock;
    if (agenda?.today !== today) agenda = createAgenda(today);
    agenda.update(items);
    if (fireTimes?.timeZone !== timeZone || fireTimes.reminderHour !== reminderHour) {
      fireTimes = { timeZone, reminderHour, on: remember((day) => instantOn(day, reminderHour, timeZone)) };
    }
    const armed = ledger.armed(pendingIds, clock.now);
    return planNotifications({ agenda, snoozes: ledger.snoozes(), armed, clock, fireTimeOn: fireTimes.on });
  }

  function worded(notification, asksToOpen) {
    const { reminders, fireAt } = notification;
    if (!wordsByReminders.has(reminders))
      wordsByReminders.set(reminders, notificationWords(notification, wording));
    const words = wordsByReminders.get(reminders);
    const body = asksToOpen ? `${words.body}\n${wording.t('reminders.notification.keepComing')}` : words.body;
    return { ...notification, ...words, body, id: `reminder-${fireAt}` };
  }

  async function replanNow() {
    const permission = await push.permission();
    const pending = new Map((await push.pending()).map((request) => [request.id, request]));
    if (stopped) return null;
    // Read after the list, so that one which rings in between is not taken for lost.
    const clock = readClock();
    const isDue = ({ fireAt }) => fireAt <= clock.now + LEAD_MS;

    const { notifications: days, more } = permission === 'granted' ? plan(clock, pending) : NO_PLAN;
    const notifications = days
      .map((day, index) => worded(day, more && index === days.length - 1))
      // One that is overdue cannot be reworded where it stands, so it moves to a moment from now.
      .map((notification) =>
        isDue(notification) && !sameWords(notification, pending.get(notification.id))
          ? worded({ ...notification, fireAt: momentAfter(clock.now) })
          : notification,
      );
    await ledger.record(notifications, pending, clock.now);

    const wanted = new Set(notifications.map(({ id }) => id));
    const stale = [...pending.keys()].filter((id) => !wanted.has(id));
    const cancelled = await Promise.allSettled(stale.map((id) => push.cancel(id)));

    const isArmed = (notification) =>
      isDue(notification) ||
      (armedThisRun.has(notification.id) && sameWords(notification, pending.get(notification.id)));
    const scheduled = await Promise.allSettled(
      notifications
        .filter((notification) => !isArmed(notification))
        .map(async ({ id, fireAt, title, body, category }) => {
          await push.schedule({ id, fireAt, title, body, category });
          armedThisRun.add(id);
        }),
    );

    const [next] = notifications;
    return {
      permission,
      failures: [...cancelled, ...scheduled].filter(({ status }) => status === 'rejected').length,
      count: notifications.length,
      armedUntil: more ? notifications[notifications.length - 1].day : null,
      next: next ? { day: next.day, fireAt: next.fireAt, title: next.title } : null,
      ...summaryOfToday(next, clock),
      snoozes: ledger.snoozes(),
    };
  }

  /** Travel or a changed hour can move today's reminders, so screens are told which are still to ring. */
  const summaryOfToday = (next, { today }) => ({
    plannedOn: today,
    stillToday:
      next?.day === today
        ? next.reminders.map(({ item, offset, dueOn, estimated }) => ({
            itemId: item.id,
            offset,
            dueOn,
            estimated,
          }))
        : [],
  });

  /** Resolves to a summary of what is armed. Calls made while one is waiting its turn share that one. */
  function replan() {
    waiting ??= mutex.runExclusive(async () => {
      waiting = null;
      await start();
      return replanNow();
    });
    return waiting;
  }

  function changeSnoozes(itemIds, added) {
    const oldest = shiftDays(readClock().today, -KEEP_SNOOZE_DAYS);
    const kept = ledger.snoozes().filter(({ itemId, day }) => day >= oldest && !itemIds.has(itemId));
    return ledger.setSnoozes([...kept, ...added]);
  }

  return {
    replan,

    /** Adds each `{ itemId, dueOn, itemDate }` to tomorrow's notification at the next replan. */
    snooze: (subjects) =>
      inTurn(() => {
        const day = shiftDays(readClock().today, 1);
        const byItem = new Map(
          subjects.map(({ itemId, dueOn, itemDate }) => [itemId, { itemId, day, dueOn, itemDate }]),
        );
        return changeSnoozes(byItem, [...byItem.values()]);
      }),

    unsnooze: (itemId) => inTurn(() => changeSnoozes(new Set([itemId]), [])),

    /** The `{ itemId, dueOn, itemDate }` that a notification was about. */
    subjectsOf: (notificationId) => inTurn(() => ledger.rowsOf(notificationId)),

    /** True for the first button pressed on a notification, and never again. */
    claimAnswer: tables.claimAnswer,

    /** Touches nothing from now on. Resolves once a replan that is under way has finished. */
    stop() {
      stopped = true;
      return mutex.runExclusive(() => stopped);
    },
  };
}
