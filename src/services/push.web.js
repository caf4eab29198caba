import { randomUUID } from 'expo-crypto';
import { dayIn } from '../domain/days.js';
import { readClock } from './clock.js';
import { tappedReminder } from './launch.web.js';

// A browser cannot hold a notification for later, so the page waits for each one while it is open.

const LOOK_EVERY_MS = 5000;
// A phone answers a moment later too, which lets a change be drawn before its reminders are planned.
const DRAW_FIRST_MS = 100;
const PERMISSIONS = { granted: 'granted', default: 'undecided', denied: 'blocked' };

const waiting = new Map();
let timer;
let token;

const permission = async () => PERMISSIONS[window.Notification?.permission] ?? 'blocked';

// Browsers on phones show notifications only through the service worker.
async function showNow({ id, title, body }) {
  const registration = await navigator.serviceWorker.ready;
  await registration.showNotification(title, { body, tag: id, icon: '/icons/192.png' });
}

async function closeShown(filter) {
  const registration = await navigator.serviceWorker?.getRegistration();
  if (!registration?.active) return;
  for (const notification of await registration.getNotifications(filter)) notification.close();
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
    await new Promise((resolve) => setTimeout(resolve, DRAW_FIRST_MS));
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
    await closeShown();
  },

  dismiss: (tag) => closeShown({ tag }),

  /** Hears from public/notificationTaps.js. */
  watchAnswers(onAnswer) {
    const onMessage = ({ data }) => onAnswer({ notificationId: data.notificationId, action: 'open' });
    if (tappedReminder) onAnswer({ notificationId: tappedReminder, action: 'open' });
    navigator.serviceWorker?.addEventListener('message', onMessage);
    return () => navigator.serviceWorker?.removeEventListener('message', onMessage);
  },
};
