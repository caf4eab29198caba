import { AppState } from 'react-native';
import { dayIn } from '../domain/days.js';
import { readZone } from '../utils/currentZone.js';

// One long timer would sleep with the device and ignore a changed clock, so the clock is read often instead.
const LOOK_EVERY_MS = 15_000;
const JUMP_MS = 60_000;

export function readClock() {
  const now = Date.now();
  const timeZone = readZone();
  return { now, today: dayIn(now, timeZone), timeZone };
}

/** Calls `onChange(clock)` at midnight, on foregrounding, and when the zone or the clock is changed. */
export function watchClock(onChange) {
  let last = readClock();
  let timer;

  function look(foregrounded) {
    const clock = readClock();
    const jumped = clock.now < last.now || clock.now - last.now > JUMP_MS;
    const changed = foregrounded || jumped || clock.today !== last.today || clock.timeZone !== last.timeZone;
    last = clock;
    waitForNextLook();
    if (changed) onChange(clock);
  }

  // Looks fall on whole quarter-minutes, so one of them falls on midnight in every zone.
  function waitForNextLook() {
    clearTimeout(timer);
    timer = setTimeout(() => look(false), LOOK_EVERY_MS - (last.now % LOOK_EVERY_MS));
  }

  waitForNextLook();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') look(true);
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
