import { remember } from '../src/domain/remember.js';
import { renewalChanges } from '../src/domain/renewal.js';
import { datedItem, renewingItem } from './reminderPhone.js';

// The referee shares no date code with the app: it counts UTC days and searches the clock for each hour.

const QUARTER = 900_000;
const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const MONTHS = { monthly: 1, quarterly: 3, yearly: 12 };

const dayAt = remember((instant) => new Date(instant).toISOString().slice(0, 10));
const midnightOf = remember(Date.parse);
const plusDays = (day, count) => dayAt(midnightOf(day) + count * DAY);

const clockOf = remember(
  (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
);

/** "2027-03-14 09:00:00" */
export const wallClock = (instant, timeZone) => clockOf(timeZone).format(instant);

/** When the zone's clocks first show that hour, or would have if they had not jumped past it. */
export function firstTimeAt(day, hour, timeZone) {
  const reading = `${day} ${String(hour).padStart(2, '0')}:00:00`;
  let instant = Date.parse(day) + (hour - 14) * HOUR;
  while (wallClock(instant + 3 * HOUR, timeZone) < reading) instant += HOUR;
  while (wallClock(instant, timeZone) < reading) instant += QUARTER;
  if (wallClock(instant, timeZone) === reading) return instant;
  const beforeJump = instant - QUARTER;
  return beforeJump + Date.parse(`${reading}Z`) - Date.parse(`${wallClock(beforeJump, timeZone)}Z`);
}

/** Mulberry32. */
export function randomFrom(seed) {
  let state = seed;
  function random() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const between = (least, most) => least + Math.floor(random() * (most - least));
  return Object.assign(random, {
    between,
    chance: (odds) => random() < odds,
    pick: (choices) => choices[between(0, choices.length)],
  });
}

/** Fills `device.items`. `tend()` makes the changes of one visit to the app. */
export function createHousehold(device, random, size) {
  const today = () => wallClock(device.now, device.timeZone).slice(0, 10);
  const someOffsets = () => random.pick([[7, 1], [7, 1], [7, 1], [0], [3, 1, 0], [180, 90, 30, 7], []]);
  const someDate = () => plusDays(today(), random.between(-3, random.pick([14, 120, 500])));
  let made = 0;

  function newItem() {
    made += 1;
    const fields = { reminderOffsets: someOffsets(), priority: random.pick(['low', 'normal', 'high']) };
    return random.chance(0.1)
      ? renewingItem(`Plan${made}`, someDate(), random.pick(Object.keys(MONTHS)), fields)
      : datedItem(`Food${made}`, someDate(), fields);
  }

  function changed(item) {
    if (item.state !== 'active' || item.deleted) return newItem();
    if (item.kind === 'renewal' && item.date < plusDays(today(), 8) && random.chance(0.2)) {
      return { ...item, ...renewalChanges(item, today(), { catchUp: random.chance(0.5) }) };
    }
    if (item.kind === 'expiry' && item.date < plusDays(today(), 2) && random.chance(0.2))
      return { ...item, state: 'used' };
    if (!random.chance(0.01)) return item;
    const edits = [
      { date: someDate(), anchorDay: null },
      { reminderOffsets: someOffsets() },
      { deleted: true },
      { notes: 'Opened' },
    ];
    return { ...item, ...random.pick(edits) };
  }

  device.items = Array.from({ length: size }, newItem);
  return { tend: () => (device.items = device.items.map(changed)) };
}

/** The item's own date and, for a renewal, the dates that follow it. */
function datesOf(item, today) {
  const dates = [item.date];
  if (item.kind !== 'renewal') return dates;
  const [year, month, dayOfMonth] = item.date.split('-').map(Number);
  const [from] = [today, item.date].sort().reverse();
  const horizon = `${Number(from.slice(0, 4)) + 1}${from.slice(4)}`;
  for (let months = MONTHS[item.renewalPeriod]; ; months += MONTHS[item.renewalPeriod]) {
    const length = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
    const instant = Date.UTC(year, month - 1 + months, Math.min(item.anchorDay ?? dayOfMonth, length));
    const date = dayAt(instant);
    if (date > horizon) return dates;
    dates.push(date);
  }
}

/** `{ name, day, date }` for each reminder that the items ask for from two days ago on. */
function askedFor(items, today) {
  const earliest = plusDays(today, -2);
  return items
    .filter((item) => item.state === 'active' && !item.deleted)
    .flatMap((item) =>
      datesOf(item, today).flatMap((date) =>
        item.reminderOffsets
          .map((offset) => ({ name: item.name, day: plusDays(date, -offset), date }))
          .filter(({ day }) => day >= earliest && (date === item.date || day > item.date)),
      ),
    );
}

/** The date that each line of a notification claims for an item, if it is read on `day`. */
function claimsIn({ title, body }, day) {
  const lines = `${title}\n${body}`.matchAll(
    /^(\w+) .*?(today|tomorrow|yesterday|in (\d+) days|(\d+) days ago)$/gm,
  );
  return [...lines].map(([, name, word, ahead, ago]) => ({
    name,
    date: plusDays(day, { today: 0, tomorrow: 1, yesterday: -1 }[word] ?? Number(ahead ?? -ago)),
  }));
}

/**
 * Judges what the phone showed. Call `opened()` after each replan. From then on each reminder that is still
 * ahead is a debt, which one notification must pay, no earlier than its hour, unless an edit cancels it.
 */
export function createReferee(device, os) {
  const latest = os === 'android' ? HOUR : 0;
  const faults = [];
  const paid = new Set();
  const times = new Map();
  let debts = new Map();
  let plannedZone;
  let given = 0;

  function timeOf(day) {
    const key = `${day} ${device.reminderHour} ${device.timeZone}`;
    if (!times.has(key)) times.set(key, firstTimeAt(day, device.reminderHour, device.timeZone));
    return times.get(key);
  }

  function settle(key) {
    debts.delete(key);
    paid.add(key);
  }

  function judge({ content, at }) {
    const { fireAt } = content.data;
    const due = [...debts].filter(([, debt]) => debt.from <= fireAt && fireAt <= debt.until);
    const names = new Set(due.map(([, { name }]) => name));
    const count = Number(/^(\d+) items/.exec(content.title)?.[1] ?? 1);
    const claims = claimsIn(content, wallClock(fireAt, plannedZone).slice(0, 10));
    const isTrue = (claim) => due.some(([, { name, date }]) => name === claim.name && date === claim.date);
    if (
      at < fireAt ||
      count !== names.size ||
      claims.length !== Math.min(count, 8) ||
      !claims.every(isTrue)
    ) {
      faults.push(
        `Wrong at ${wallClock(at, plannedZone)}: ${content.title} / ${content.body}; due: ${[...names]}`,
      );
    }
    due.forEach(([key]) => settle(key));
    given += due.length;
  }

  /** What an Android phone loses while it is off is gone. After a force-stop, the same day's is still given. */
  function silenced(cause, from, until) {
    if (os !== 'android') return;
    device.phone.delivered.splice(0).forEach(judge);
    for (const [key, debt] of debts) {
      if (debt.armedFor > until || debt.armedFor + latest < from) continue;
      debt.lost = true;
      // The app cannot tell one that Android dropped from one that rang.
      if (cause === 'reboot') settle(key);
    }
  }

  function opened() {
    const { now, timeZone } = device;
    const today = wallClock(now, timeZone).slice(0, 10);
    device.phone.delivered.splice(0).forEach(judge);
    for (const [key, { armedFor, until, lost }] of debts) {
      const isStale = armedFor + latest <= now && !wallClock(armedFor, timeZone).startsWith(today);
      const isMissed = !lost && until + latest < now;
      if (isMissed) faults.push(`Missed ${key}`);
      if (isMissed || (lost && isStale)) debts.delete(key);
    }

    const endOfToday = firstTimeAt(plusDays(today, 1), 0, timeZone) - 1;
    const firstArmed = device.phone.armed()[0]?.fireAt;
    const asked = askedFor(device.items, today);
    const next = new Map();
    for (const reminder of asked) {
      const key = `${reminder.name} ${reminder.day} ${reminder.date}`;
      const owed = debts.get(key);
      if (paid.has(key)) continue;
      const time = reminder.day < plusDays(today, 130) ? timeOf(reminder.day) : Infinity;
      if (time > now + 5000) {
        next.set(key, { ...reminder, from: time, until: time, armedFor: time });
      } else if (owed) {
        // Travel or a new hour has passed it by: it is still owed, by the end of today.
        const lost = owed.lost && !(firstArmed <= endOfToday);
        const armedFor = lost ? owed.armedFor : firstArmed;
        next.set(key, { ...reminder, from: Math.min(owed.from, now), until: endOfToday, armedFor, lost });
      }
    }
    debts = next;
    plannedZone = timeZone;
  }

  return { opened, silenced, verdict: () => ({ faults, given }) };
}
