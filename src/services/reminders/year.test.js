import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReminderPhone } from '../../../testing/reminderPhone.js';
import { createHousehold, createReferee, randomFrom } from '../../../testing/reminderYear.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'America/Santiago',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];
const SEEDS = Number(process.env.REMINDER_SEEDS ?? 2);

function gapBetweenOpens(random) {
  if (random.chance(0.02)) return random.between(14 * DAY, 56 * DAY);
  return random.chance(0.5) ? random.between(MINUTE, 3 * HOUR) : random.between(3 * HOUR, 2 * DAY);
}

async function liveAYear(os, seed) {
  const random = randomFrom(seed);
  const device = await createReminderPhone(os, {
    at: '2027-01-01T07:13Z',
    timeZone: ZONES[0],
    lateness: random,
  });
  const { phone } = device;
  const household = createHousehold(device, random, 200);
  const referee = createReferee(device, os);
  const end = device.now + 365 * DAY;
  let longestGapAt = device.now + random.between(0, 250 * DAY);
  await device.launch();
  referee.opened();

  while (device.now < end) {
    const isLongest = device.now > longestGapAt;
    if (isLongest) longestGapAt = Infinity;
    const opensAt = device.now + (isLongest ? 56 * DAY : gapBetweenOpens(random));
    const mishap = isLongest ? null : random.pick([...Array(20).fill(null), 'reboot', 'force stop']);
    if (mishap) {
      await device.waitUntil(random.between(device.now, opensAt));
      const from = device.now;
      if (mishap === 'reboot') {
        device.now = Math.min(opensAt, from + random.between(MINUTE, 10 * HOUR));
        await phone.boot();
      } else {
        phone.forceStop();
      }
      referee.silenced(mishap, from, mishap === 'reboot' ? device.now : opensAt);
    }
    await device.waitUntil(opensAt);

    if (random.chance(0.08)) device.timeZone = random.pick(ZONES);
    if (random.chance(0.05)) device.reminderHour = random.pick([0, 2, 7, 9, 9, 18, 23]);
    household.tend();
    await (mishap || random.chance(0.4) ? device.launch() : device.replan());
    referee.opened();
  }
  return { ...referee.verdict(), mostPending: phone.mostPending };
}

for (const os of ['ios', 'android']) {
  for (let seed = 1; seed <= SEEDS; seed += 1) {
    test(`a year on ${os} (seed ${seed}) misses, repeats and brings forward no reminder`, async () => {
      const { faults, given, mostPending } = await liveAYear(os, seed);
      assert.deepEqual(faults, []);
      assert.ok(given > 500, `only ${given} reminders were given`);
      assert.equal(mostPending, 60);
    });
  }
}
