import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { datedItem, renewingItem, t } from '../../../testing/reminderPhone.js';
import { isRealDay } from '../../domain/days.js';
import { renewalChanges } from '../../domain/renewal.js';
import { calendarFileOf } from './calendarFile.js';

function eventsOf(items, reminderHour = 9) {
  const text = calendarFileOf(items, { reminderHour, now: Date.UTC(2027, 0, 6), t });
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));
}

const renewed = (item) => ({ ...item, ...renewalChanges(item, item.date) });

function assertExpandsLikeRenewing(item) {
  const renewals = [item];
  while (renewals.length <= 24) renewals.push(renewed(renewals.at(-1)));
  const expanded = eventsOf([item]).flatMap((event) => {
    const occurrences = event.iterator();
    return renewals.map(() => occurrences.next().toString());
  });
  assert.deepEqual(
    expanded.sort().slice(0, renewals.length),
    renewals.map(({ date }) => date),
  );
}

for (const period of ['monthly', 'quarterly', 'yearly']) {
  test(`a ${period} event falls on the same dates as 24 renewals`, () => {
    const starts = ['2027-01', '2027-02', '2027-04', '2027-08', '2027-11', '2028-02']
      .flatMap((month) => ['01', '15', '28', '29', '30', '31'].map((day) => `${month}-${day}`))
      .filter(isRealDay);
    for (const date of starts) {
      const item = renewingItem('Rent', date, period);
      assertExpandsLikeRenewing(item);
      assertExpandsLikeRenewing(renewed(item));
    }
  });
}

test('an expiry is one all-day event with an alarm at the hour of each offset', () => {
  for (const hour of [0, 9, 23]) {
    const [event] = eventsOf([datedItem('Passport', '2027-12-31', { reminderOffsets: [180, 1, 0] })], hour);
    assert.deepEqual([event.startDate.toString(), event.endDate.toString()], ['2027-12-31', '2028-01-01']);
    assert.equal(event.isRecurring(), false);
    const alarms = event.component.getAllSubcomponents('valarm');
    const hours = alarms.map((alarm) => alarm.getFirstPropertyValue('trigger').toSeconds() / 3600);
    assert.deepEqual(hours, [hour - 180 * 24, hour - 24, hour]);
  }
});

test('names stay text', () => {
  const names = ['Crème, fraîche; 30% \\ "bio"', 'Tea\r\nEND:VEVENT', '🥛'.repeat(80)];
  const events = eventsOf(
    names.map((name, index) => datedItem(name, '2027-03-14', { id: index, location: 'A;B' })),
  );
  assert.deepEqual(
    events.map(({ summary }) => summary),
    [names[0], 'Tea  END:VEVENT', names[2]].map((name) => `${name} expires`),
  );
  assert.equal(events[0].location, 'A;B');
});
