import { PRIORITIES } from '../../domain/choices.js';
import { daysBetween } from '../../domain/days.js';
import { plainOrder } from '../../domain/order.js';
import { canRenew } from '../../domain/renewal.js';

const MOST_NAMED = 8;

const mostPressingFirst = (a, b) =>
  PRIORITIES.indexOf(b.item.priority) - PRIORITIES.indexOf(a.item.priority) ||
  plainOrder(a.dueOn, b.dueOn) ||
  plainOrder(a.item.name, b.item.name);

/** The few most pressing reminders, one for each item. A busy day is too long to sort whole. */
function mostPressing(reminders) {
  const chosen = [];
  for (const reminder of reminders) {
    if (chosen.length === MOST_NAMED && mostPressingFirst(reminder, chosen[MOST_NAMED - 1]) >= 0) continue;
    const twin = chosen.findIndex(({ item }) => item === reminder.item);
    if (twin === -1) chosen.push(reminder);
    else if (reminder.dueOn < chosen[twin].dueOn) chosen[twin] = reminder;
    chosen.sort(mostPressingFirst).splice(MOST_NAMED);
  }
  return chosen;
}

function sentence({ item, dueOn, estimated }, day, t) {
  const days = daysBetween(day, dueOn);
  const when = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' }[days] ?? (days > 0 ? 'ahead' : 'ago');
  const verb = days < 0 ? `${item.kind}Past` : estimated ? 'estimate' : item.kind;
  return t(`reminders.notification.${verb}`, {
    name: item.name,
    when: t(`reminders.when.${when}`, { count: Math.abs(days) }),
  });
}

/** A notification's `{ title, body, category }`, worded for the day on which it fires. */
export function notificationWords({ day, reminders }, { t, formatDay }) {
  const named = mostPressing(reminders);
  if (named.length === 1) {
    const [{ item, dueOn, estimated }] = named;
    const date = estimated
      ? t('reminders.notification.estimatedDate', { date: formatDay(dueOn) })
      : formatDay(dueOn);
    const renewable = canRenew(item) ? 'renewable' : 'shared';
    return {
      title: sentence(named[0], day, t),
      body: [date, item.location].filter(Boolean).join(' · '),
      category: item.kind === 'expiry' ? 'usable' : renewable,
    };
  }

  const count = new Set(reminders.map(({ item }) => item)).size;
  const lines = named.map((reminder) => sentence(reminder, day, t));
  if (count > named.length) lines.push(t('reminders.notification.andMore', { count: count - named.length }));
  return { title: t('reminders.notification.shared', { count }), body: lines.join('\n'), category: 'shared' };
}
