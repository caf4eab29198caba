import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createReminderPhone, datedItem, renewingItem } from '../../../testing/reminderPhone.js';
import { answerReminder } from './answers.js';

for (const os of ['ios', 'android']) {
  /** A phone whose first notification has rung. `press` answers it with the app closed. */
  async function rung(items) {
    const device = await createReminderPhone(os, { at: '2027-01-10T08:00Z', items });
    await device.launch();
    await device.waitUntil('2027-01-10T10:00Z');
    const done = [];
    const app = {
      itemOf: (id) => device.items.find((item) => item.id === id),
      show: (ids) => done.push(`show ${ids.sort()}`),
      used: (id) => done.push(`used ${id}`),
      renew: (id) => done.push(`renew ${id}`),
      snoozed: () => device.replan(),
    };

    async function press(button) {
      await device.launch();
      device.phone.tap(device.phone.delivered[0], button);
      const answers = [];
      device.push.watchAnswers((answer) => answers.push(answer));
      device.push.watchAnswers(() => assert.fail('The launching answer was not cleared.'));
      for (const answer of answers) await answerReminder(answer, { ...device, app });
      return done.splice(0);
    }
    return { device, press };
  }

  describe(`answering on ${os}`, () => {
    test('a tap shows the items that the notification named', async () => {
      const { press } = await rung([datedItem('Milk', '2027-01-11'), datedItem('Ham', '2027-01-17')]);
      assert.deepEqual(await press(), ['show Ham,Milk']);
      await assert.rejects(press('used'), /no "used" button/);
    });

    test('Used and Renew act once, however often they are handled', async () => {
      const buttons = {
        used: datedItem('It', '2027-01-11'),
        renew: renewingItem('It', '2027-01-11', 'yearly'),
      };
      for (const [button, item] of Object.entries(buttons)) {
        const { device, press } = await rung([item]);
        assert.deepEqual(await press(button), [`${button} It`, 'show It']);
        assert.deepEqual(await press(button), ['show It']);
        assert.equal(device.phone.delivered[0].dismissed, true);
      }
    });

    test('Renew only opens an item that was renewed elsewhere', async () => {
      const { device, press } = await rung([renewingItem('Gym', '2027-01-11', 'monthly')]);
      await device.edit('Gym', { date: '2027-02-11' });
      assert.deepEqual(await press('renew'), ['show Gym']);
    });

    test('Remind me tomorrow adds one reminder', async () => {
      const { device, press } = await rung([datedItem('Milk', '2027-01-11')]);
      await press('snooze');
      await device.waitUntil('2027-01-11T10:00Z');
      await press('snooze');
      await device.waitUntil('2027-01-20T10:00Z');
      assert.deepEqual(
        device.phone.delivered.map(({ content }) => content.title),
        ['Milk expires tomorrow', 'Milk expires today'],
      );
    });
  });
}
