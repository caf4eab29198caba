import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { comingReminders } from '../domain/reminders.js';
import { selectSettings, selectToday } from '../redux/selectors.js';
import { showToast } from '../redux/slices/toastSlice.js';
import { askForReminders } from '../redux/slices/remindersSlice.js';
import { readClock } from '../services/clock.js';

/** `permission` tells a browser's block apart, since a page cannot open its settings. */
export function useReminderControls() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const plan = useSelector((state) => state.reminders);
  const { reminderHour } = useSelector(selectSettings);
  const permission =
    plan.permission === 'blocked' && Platform.OS === 'web' ? 'blockedInBrowser' : plan.permission;
  const today = useSelector(selectToday);
  const when = { ...readClock(), today, reminderHour };
  const notify = (message) => dispatch(showToast(message));

  async function attempt(thunk, done) {
    try {
      await dispatch(thunk);
      if (done) notify(done);
    } catch (error) {
      console.error(error);
      notify(t('reminders.failed'));
    }
  }

  return {
    plan,
    when,
    permission,
    notify,
    attempt,
    fix: () => attempt(permission === 'blocked' ? () => Linking.openSettings() : askForReminders()),
    comingOf: (item) => comingReminders(item, when, plan),
  };
}
