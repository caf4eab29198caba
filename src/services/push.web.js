import { randomUUID } from 'expo-crypto';
import { dayIn } from '../domain/days.js';
import { readClock } from './clock.js';

// A browser cannot hold a notification for later, so the page waits for each one while it is open.

const LOOK_EVERY_MS = 5000;
const PERMISSIONS = { granted: 'granted', default: 'undecided', denied: 'blocked' };

const waiting = new Map();
const shown = new Map();
const listeners = new Set();
let timer;
let token;

const permission = async () => PERMISSIONS[window.Notification?.permission] ?? 'blocked';

async function showNow({ id, title, body }) {
  const options = { body, tag: id, icon: '/icons/192.png' };
  // Chrome on Android shows notifications only through a service worker.
  if (/Android/.test(navigator.userAgent)) {
    await (await navigator.serviceWorker.ready).showNotification(title, options);
    return;
  }
  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    listeners.forEach((listener) => listener({ notificationId: id, action: 'open' }));
  };
  shown.set(id, notification);
}

function showWhatIsDue() {
  const { now, today, timeZone } = readClock();
  for (const request of waiting.values()) {
    if (request.fireAt > now) continue;
    waiting.delete(request.id);
    // After a laptop's sleep, an earlier day's words would be wrong.
    if (dayIn(request.fireAt, timeZone) === today) showNow(request).catch(console.error);
  }
}

export const push = {
  async prepare() {},
  register: async () => (token ??= randomUUID()),
  permission,

  async askPermission() {
    if ((await permission()) === 'undecided') await Notification.requestPermission();
  },

  async pending() {
    // A phone answers a moment later too, which lets a change be drawn before its reminders are planned.
    await new Promise((resolve) => setTimeout(resolve));
    return [...waiting.values()];
  },

  async schedule(request) {
    waiting.set(request.id, request);
    timer ??= setInterval(showWhatIsDue, LOOK_EVERY_MS);
  },

  showNow,
  cancel: async (id) => waiting.delete(id),

  async cancelAll() {
    waiting.clear();
    shown.forEach((notification) => notification.close());
    shown.clear();
  },

  dismiss: async (id) => shown.get(id)?.close(),

  watchAnswers(onAnswer) {
    listeners.add(onAnswer);
    return () => listeners.delete(onAnswer);
  },
};
