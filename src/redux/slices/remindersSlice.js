import { createSlice } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { readClock } from '../../services/clock.js';
import { push } from '../../services/push';
import { TEST_NOTIFICATION_ID } from '../../services/reminders/answers.js';
import { current } from '../../services/reminders/current.js';
import { shareCalendar } from '../../services/shareCalendar';

/** The planner's last summary. `permission` is null until the first one. */
const initialState = {
  permission: null,
  failures: 0,
  count: 0,
  armedUntil: null,
  next: null,
  plannedOn: null,
  stillToday: [],
  snoozes: [],
};

const slice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    planned: (state, { payload }) => payload,
    planFailed: (state) => ({ ...state, failures: Math.max(state.failures, 1) }),
    cancelled: () => initialState,
  },
});

const { planned, planFailed, cancelled } = slice.actions;

export default slice.reducer;

/** Never rejects: a failure shows on Home and must not spoil the save that led here. */
export const replanReminders =
  ({ ask = false } = {}) =>
  async (dispatch) => {
    const { planner } = current;
    try {
      if (ask) await push.askPermission();
      const summary = await planner?.replan();
      if (planner && planner === current.planner) dispatch(planned(summary));
    } catch (error) {
      // A planner whose database was closed under it has nothing left to report.
      if (planner !== current.planner) return;
      console.error(error);
      dispatch(planFailed());
    }
  };

export const askForReminders = () => replanReminders({ ask: true });

/** For signing out. Nothing is armed again until a database is opened afresh. */
export const cancelReminders = () => async (dispatch) => {
  const { planner } = current;
  current.planner = null;
  await planner?.stop();
  await push.cancelAll();
  dispatch(cancelled());
};

export const snoozeItem = (item) => async (dispatch) => {
  await current.planner.snooze([{ itemId: item.id, dueOn: item.date, itemDate: item.date }]);
  await dispatch(askForReminders());
};

export const unsnoozeItem = (item) => async (dispatch) => {
  await current.planner.unsnooze(item.id);
  await dispatch(replanReminders());
};

export const sendTestReminder = () => () =>
  push.showNow({
    id: TEST_NOTIFICATION_ID,
    title: t('reminders.test.title'),
    body: t('reminders.test.body'),
  });

export const addToCalendar = (items, reminderHour) => async () => {
  const { calendarFileOf } = await import('../../services/reminders/calendarFile.js');
  await shareCalendar('expiry-tracker.ics', calendarFileOf(items, { reminderHour, now: readClock().now, t }));
};
