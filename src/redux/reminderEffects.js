import { t } from 'i18next';
import { reminderTables } from '../db/reminderTables.js';
import { requestBackgroundRuns } from '../services/backgroundTask';
import { readClock, watchClock } from '../services/clock.js';
import { push } from '../services/push';
import { answerReminder } from '../services/reminders/answers.js';
import { current } from '../services/reminders/current.js';
import { createPlanner } from '../services/reminders/planner.js';
import { followStore } from './followStore.js';
import { replanReminders } from './slices/remindersSlice.js';

export const registerPush = () => push.register();

/**
 * Replans whenever the items, the hour, the account or the clock change, and acts on tapped notifications.
 * `app.select(state)` gives `{ items, reminderHour, readOnly }`, with the same `items` array until one changes.
 * `app.localStore()` is the account's database once its items are in the state, and otherwise null.
 * Returns a function that stops watching.
 */
export function watchReminders(store, app) {
  const inputs = () => app.select(store.getState());
  const replan = () => store.dispatch(replanReminders());
  const unanswered = [];

  function readInputs() {
    const { items, reminderHour, readOnly } = inputs();
    return { items: readOnly === 'signed_out' ? [] : items, reminderHour };
  }

  const answering = {
    itemOf: (id) => inputs().items.find((item) => item.id === id),
    show: (ids) =>
      ids.length === 1 ? app.openScreen('ItemDetail', { id: ids[0] }) : app.openScreen('Due', { ids }),
    used: app.markUsed,
    renew: app.renew,
    async snoozed() {
      await replan();
      app.notify(t('reminders.snoozed'));
    },
  };

  // A tap that launched the app waits here for the database.
  function answerWaiting() {
    if (!current.planner) return;
    for (const answer of unanswered.splice(0)) {
      answerReminder(answer, { planner: current.planner, push, app: answering }).catch((error) => {
        console.error(error);
        app.notify(t('reminders.answerFailed'));
      });
    }
  }

  function follow({ localStore }, previous) {
    if (localStore !== previous?.localStore) {
      const wording = { t, formatDay: app.formatDay };
      current.planner?.stop();
      current.planner =
        localStore &&
        createPlanner({ push, tables: reminderTables(localStore), readClock, readInputs, wording });
    }
    answerWaiting();
    replan();
  }

  const stops = [
    push.watchAnswers((answer) => {
      unanswered.push(answer);
      answerWaiting();
    }),
    watchClock(replan),
    followStore(store, () => ({ ...inputs(), localStore: app.localStore() }), follow),
  ];
  requestBackgroundRuns().catch(console.error);

  return () => {
    stops.forEach((stop) => stop());
    current.planner?.stop();
    current.planner = null;
  };
}
