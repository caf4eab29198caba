import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createReminderPhone, datedItem, renewingItem } from '../../../testing/reminderPhone.js';
import { shiftDays } from '../../domain/days.js';
import { comingReminders } from '../../domain/reminders.js';
import { renewalChanges } from '../../domain/renewal.js';

const minuteOf = (instant) => `${new Date(instant).toISOString().slice(0, 16)}Z`;
const armedTimes = ({ phone }) => phone.armed().map(({ fireAt }) => minuteOf(fireAt));
const titlesOf = (requests) => requests.map(({ content }) => content.title);

for (const os of ['ios', 'android']) {
  async function launched(at, items, options) {
    const device = await createReminderPhone(os, { at, items, ...options });
    await device.launch();
    return device;
  }

  describe(`planning on ${os}`, () => {
    test('arms each offset, worded for its day, and cancels them when the item is deleted', async () => {
      const device = await launched('2027-01-10T12:00Z', [
        datedItem('Milk', '2027-01-20', { location: 'Fridge' }),
      ]);
      assert.deepEqual(armedTimes(device), ['2027-01-13T09:00Z', '2027-01-19T09:00Z']);
      assert.deepEqual(titlesOf(device.phone.armed()), ['Milk expires in 7 days', 'Milk expires tomorrow']);
      assert.equal(device.phone.armed()[0].content.body, '2027-01-20 · Fridge');
      assert.equal((await device.sqlite.getAllAsync('SELECT * FROM reminder_schedule')).length, 2);

      await device.edit('Milk', { deleted: true });
      assert.deepEqual(armedTimes(device), []);
      assert.deepEqual(await device.sqlite.getAllAsync('SELECT * FROM reminder_schedule'), []);
    });

    test('stores a row for each item and offset, with the notification that carries it', async () => {
      const items = [datedItem('Ham', '2027-01-14'), datedItem('Milk', '2027-01-20')];
      const device = await launched('2027-01-10T12:00Z', items);
      const [shared, single] = device.phone.armed().map(({ identifier }) => identifier);
      const rows = await device.sqlite.getAllAsync(
        'SELECT * FROM reminder_schedule ORDER BY fire_at, item_id',
      );
      assert.deepEqual(
        rows.map((row) => [row.item_id, row.offset_days, minuteOf(row.fire_at), row.notification_id]),
        [
          ['Ham', 1, '2027-01-13T09:00Z', shared],
          ['Milk', 7, '2027-01-13T09:00Z', shared],
          ['Milk', 1, '2027-01-19T09:00Z', single],
        ],
      );
    });

    test('keeps exactly two for offsets [1, 1, 7] through an edit, a sync and a relaunch', async () => {
      const device = await launched('2027-01-10T12:00Z', [
        datedItem('Milk', '2027-01-20', { reminderOffsets: [1, 1, 7] }),
      ]);
      device.phone.calls = [];
      await device.edit('Milk', { notes: 'Semi-skimmed' });
      await device.edit('Milk', { updatedAt: 5 });
      assert.deepEqual(device.phone.calls, []);
      await device.launch();
      assert.deepEqual(armedTimes(device), ['2027-01-13T09:00Z', '2027-01-19T09:00Z']);
    });

    test('touches only the days that an edit changes', async () => {
      const device = await launched('2027-01-10T12:00Z', [
        datedItem('Milk', '2027-01-20'),
        datedItem('Ham', '2027-02-20'),
      ]);
      device.phone.calls = [];
      await device.edit('Ham', { reminderOffsets: [7, 2] });
      assert.deepEqual(device.phone.calls, [
        ['cancel', `reminder-${Date.parse('2027-02-19T09:00Z')}`],
        ['schedule', `reminder-${Date.parse('2027-02-18T09:00Z')}`],
      ]);
    });

    test('gives a day one notification that names its items, high priority first', async () => {
      const jars = Array.from({ length: 8 }, (_, index) => datedItem(`Jar ${index}`, '2027-01-20'));
      const items = [
        ...jars,
        datedItem('Insulin', '2027-01-26', { priority: 'high' }),
        datedItem('Ale', '2027-01-20', { priority: 'low' }),
      ];
      const device = await launched('2027-01-18T12:00Z', items);
      const { title, body } = device.phone.armed()[0].content;
      assert.equal(title, '10 items to check');
      assert.deepEqual(body.split('\n'), [
        'Insulin expires in 7 days',
        ...jars.slice(0, 7).map(({ name }) => `${name} expires tomorrow`),
        'and 2 more',
      ]);
    });

    test('keeps the soonest 60 of 300 and tops up at the next open', async () => {
      const items = Array.from({ length: 300 }, (_, index) =>
        datedItem(`Item ${index}`, shiftDays('2027-01-11', index), { reminderOffsets: [0] }),
      ).reverse();
      const device = await launched('2027-01-10T12:00Z', items);
      const asking = () =>
        device.phone.armed().filter(({ content }) => /keep reminders coming/.test(content.body));
      assert.equal(armedTimes(device).length, 60);
      assert.deepEqual(titlesOf(asking()), ['Item 59 expires today']);

      await device.waitUntil('2027-01-30T12:00Z');
      assert.equal((await device.replan()).armedUntil, '2027-03-31');
      assert.deepEqual(titlesOf(asking()), ['Item 79 expires today']);
      assert.equal(armedTimes(device)[0], '2027-01-31T09:00Z');
      assert.equal(device.phone.mostPending, 60);
    });

    test('arms again at launch what the system has lost, once each', async () => {
      const device = await launched('2027-01-10T12:00Z', [datedItem('Milk', '2027-01-20')]);
      for (const lose of [() => device.push.cancelAll(), () => device.phone.forceStop()]) {
        await lose();
        await device.launch();
        assert.deepEqual(armedTimes(device), ['2027-01-13T09:00Z', '2027-01-19T09:00Z']);
      }
    });

    test('fires nothing for an hour that has passed', async () => {
      const device = await launched('2027-01-10T09:30Z', [datedItem('Milk', '2027-01-11')]);
      await device.launch();
      await device.waitUntil('2027-01-12T00:00Z');
      assert.deepEqual(device.phone.delivered, []);
    });

    test('moves the reminders when a renewal is renewed, and covers a missed renewal with estimates', async () => {
      const gym = renewingItem('Gym', '2027-03-05', 'monthly');
      const device = await launched('2027-03-01T12:00Z', [gym]);
      await device.edit('Gym', renewalChanges(gym, '2027-03-01'));
      assert.deepEqual(armedTimes(device).slice(0, 3), [
        '2027-03-29T09:00Z',
        '2027-04-04T09:00Z',
        '2027-04-28T09:00Z',
      ]);
      assert.deepEqual(titlesOf(device.phone.armed()).slice(1, 3), [
        'Gym renews tomorrow',
        'Gym probably renews in 7 days',
      ]);
    });

    test('follows the phone from New York to Los Angeles', async () => {
      const items = [datedItem('Milk', '2027-06-10', { reminderOffsets: [1] })];
      const device = await launched('2027-06-01T12:00Z', items, { timeZone: 'America/New_York' });
      assert.deepEqual(armedTimes(device), ['2027-06-09T13:00Z']);
      device.timeZone = 'America/Los_Angeles';
      await device.replan();
      assert.deepEqual(armedTimes(device), ['2027-06-09T16:00Z']);
    });

    test('does not repeat a reminder when a later hour brings its time round again', async () => {
      const device = await launched('2027-01-10T08:00Z', [datedItem('Milk', '2027-01-11')]);
      await device.waitUntil('2027-01-10T10:00Z');
      Object.assign(device, { reminderHour: 18, items: [...device.items, datedItem('Ham', '2027-01-11')] });
      await device.launch();
      await device.waitUntil('2027-01-12T00:00Z');
      assert.deepEqual(titlesOf(device.phone.delivered), ['Milk expires tomorrow', 'Ham expires tomorrow']);
    });

    test('does not lose a reminder whose hour is skipped by flying east', async () => {
      const items = [datedItem('Milk', '2027-06-10', { reminderOffsets: [1] })];
      const device = await launched('2027-06-08T12:00Z', items, { timeZone: 'America/Los_Angeles' });
      await device.waitUntil('2027-06-09T14:00Z');
      device.timeZone = 'America/New_York';
      const [listed] = comingReminders(items[0], device, await device.replan());
      assert.deepEqual([...armedTimes(device), minuteOf(listed.fireAt)], Array(2).fill('2027-06-09T16:00Z'));

      await device.waitUntil('2027-06-09T15:30Z');
      device.timeZone = 'Asia/Tokyo';
      await device.replan();
      assert.deepEqual(armedTimes(device), ['2027-06-10T00:00Z']);
      assert.deepEqual(titlesOf(device.phone.armed()), ['Milk expires today']);
    });

    test('keeps a snooze through a relaunch and joins it to that day', async () => {
      const device = await launched('2027-01-10T08:00Z', [
        datedItem('Milk', '2027-01-17'),
        datedItem('Ham', '2027-01-12'),
      ]);
      await device.waitUntil('2027-01-10T10:00Z');
      await device.planner.snooze(await device.planner.subjectsOf(device.phone.delivered[0].identifier));
      await device.launch();
      assert.equal(device.phone.armed()[0].content.body, 'Ham expires tomorrow\nMilk expires in 6 days');

      await device.edit('Milk', { state: 'wasted' });
      assert.deepEqual(titlesOf(device.phone.armed()), ['Ham expires tomorrow']);
      await device.edit('Milk', { state: 'active' });
      assert.deepEqual(titlesOf(device.phone.armed()), ['2 items to check', 'Milk expires tomorrow']);
    });

    test('arms the rest when one request fails, reports it, and tries it again', async () => {
      const device = await launched('2027-01-10T12:00Z', []);
      device.items = [datedItem('Milk', '2027-01-20')];
      device.phone.failsWhen = ({ content }) => content.title.endsWith('7 days');
      assert.equal((await device.replan()).failures, 1);
      assert.deepEqual(armedTimes(device), ['2027-01-19T09:00Z']);
      device.phone.failsWhen = () => false;
      assert.equal((await device.replan()).failures, 0);
      assert.equal(armedTimes(device).length, 2);
    });

    test('arms nothing without permission, and everything once it is given', async () => {
      const device = await createReminderPhone(os, {
        at: '2027-01-10T12:00Z',
        items: [datedItem('Milk', '2027-01-20')],
      });
      device.phone.reset();
      assert.equal((await device.launch()).permission, 'undecided');
      assert.deepEqual(armedTimes(device), []);
      await device.push.askPermission();
      await device.replan();
      assert.equal(armedTimes(device).length, 2);
      device.phone.setPermission(false);
      assert.equal((await device.replan()).permission, 'blocked');
      assert.deepEqual(armedTimes(device), []);
    });

    test('settles on the last state when replans overlap', async () => {
      const device = await launched('2027-01-10T12:00Z', [datedItem('Milk', '2027-01-20')]);
      const replans = [];
      for (const date of ['2027-02-01', '2027-02-10', '2027-02-20']) {
        replans.push(device.edit('Milk', { date }));
        await device.push.permission();
      }
      await Promise.all(replans);
      assert.deepEqual(armedTimes(device), ['2027-02-13T09:00Z', '2027-02-19T09:00Z']);
    });
  });
}

describe('while Android is running late', () => {
  async function late() {
    const items = [datedItem('Milk', '2027-01-11'), datedItem('Ham', '2027-01-11')];
    const device = await createReminderPhone('android', {
      at: '2027-01-10T08:00Z',
      items,
      lateness: () => 0.9,
    });
    await device.launch();
    await device.waitUntil('2027-01-10T09:20Z');
    device.phone.calls = [];
    return device;
  }

  test('leaves the notification alone', async () => {
    const device = await late();
    await device.launch();
    assert.deepEqual(device.phone.calls, []);
    await device.waitUntil('2027-01-10T10:00Z');
    assert.deepEqual(titlesOf(device.phone.delivered), ['2 items to check']);
  });

  test('takes a used item out of it', async () => {
    const device = await late();
    await device.edit('Ham', { state: 'used' });
    await device.waitUntil('2027-01-10T11:00Z');
    assert.deepEqual(titlesOf(device.phone.delivered), ['Milk expires tomorrow']);
  });
});

test('a switched-off Android channel counts as blocked', async () => {
  const device = await createReminderPhone('android', { at: '2027-01-10T08:00Z' });
  await device.launch();
  device.phone.turnChannelsOff();
  assert.equal((await device.launch()).permission, 'blocked');
});
