import { AppState } from 'react-native';
import { readClock, watchClock } from './clock.js';

let timeZone;
let seen;
let stop;
let listen;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T23:59:07-05:00'), doNotFake: ['Intl'] });
  timeZone = 'America/New_York';
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockImplementation(() => ({ timeZone }));
  listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  seen = [];
  stop = watchClock(({ today }) => seen.push(today));
});

afterEach(() => {
  stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the day turns over at midnight exactly, and then stays quiet', () => {
  jest.advanceTimersByTime(52_999);
  expect(seen).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(seen).toEqual(['2027-01-11']);
  jest.advanceTimersByTime(3_600_000);
  expect(seen).toHaveLength(1);
});

test('a new zone is noticed on foregrounding', () => {
  timeZone = 'Asia/Tokyo';
  listen.mock.lastCall[1]('active');
  expect(seen).toEqual(['2027-01-11']);
  expect(readClock().timeZone).toBe('Asia/Tokyo');
});

test('a clock that was changed, or that slept, is noticed', () => {
  jest.setSystemTime(Date.parse('2027-01-10T08:00-05:00'));
  jest.advanceTimersByTime(15_000);
  expect(seen).toEqual(['2027-01-10']);
});
