import { canRenew } from '../../domain/renewal.js';
import { isActive } from '../../domain/status.js';

export const TEST_NOTIFICATION_ID = 'test-reminder';

/**
 * Handles a tap on a notification, or one of its buttons. A button acts once, and only on an item that is
 * still as the notification described it. `app` is `{ itemOf, show(ids), used(id), renew(id), snoozed() }`.
 */
export async function answerReminder({ notificationId, action }, { planner, push, app }) {
  if (notificationId === TEST_NOTIFICATION_ID) return;
  const subjects = await planner.subjectsOf(notificationId);
  const ids = [...new Set(subjects.map(({ itemId }) => itemId))];
  const acts = action !== 'open' && (await planner.claimAnswer(notificationId));
  // Android leaves a notification on show after one of its buttons is pressed.
  if (acts) await push.dismiss(notificationId);

  const current = subjects.filter(({ itemId, itemDate }) => {
    const item = app.itemOf(itemId);
    return item && isActive(item) && item.date === itemDate;
  });
  if (acts && current.length > 0) {
    const [{ itemId }] = current;
    if (action === 'snooze') {
      await planner.snooze(current);
      await app.snoozed();
      return;
    }
    if (action === 'used') await app.used(itemId);
    if (action === 'renew' && canRenew(app.itemOf(itemId))) await app.renew(itemId);
  }
  app.show(ids);
}
