import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectReadOnly } from '../redux/selectors.js';
import Banner from './Banner.js';
import { useReminderControls } from './useReminderControls.js';

export default function ReminderBanner() {
  const { t } = useTranslation();
  const { plan, permission, fix } = useReminderControls();
  const signedOut = useSelector(selectReadOnly) === 'signed_out';
  const isOff = permission && permission !== 'granted';
  const problem = isOff ? permission : plan.failures > 0 && 'failed';
  // A signed-out device has no reminders whatever it allows, and its own banner says so.
  if (!problem || signedOut) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      message={t(`reminders.banner.${problem}`)}
      actionLabel={t(`reminders.fix.${problem}`)}
      onAction={fix}
    />
  );
}
