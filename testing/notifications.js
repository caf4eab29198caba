const HOUR_MS = 3_600_000;
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
const CAPACITY = { ios: 64, android: 500 };

/**
 * A stand-in for expo-notifications that is as unforgiving as the platform `os`. It returns the package's
 * exports, and under `phone` the controls of the device around it. `lateness()` is how late Android rings,
 * from 0 (on time) to 1 (an hour).
 */
export function createNotifications(os, { now = () => Date.now(), lateness = () => 0 } = {}) {
  const isAndroid = os === 'android';
  const listeners = new Set();
  let state;

  function reset() {
    listeners.clear();
    state = {
      listed: new Map(),
      alarms: new Map(),
      channels: new Map(),
      categories: new Map(),
      handler: null,
      lastResponse: null,
      granted: false,
      refusals: 0,
    };
    Object.assign(phone, {
      /** What the person says to the permission prompt. */
      allows: true,
      prompts: 0,
      inForeground: false,
      /** Scheduling rejects for each request that this accepts. */
      failsWhen: () => false,
      delivered: [],
      calls: [],
      mostPending: 0,
    });
  }

  async function deliver(request, at) {
    if (!state.granted || state.channels.get(request.channelId)?.importance === AndroidImportance.NONE)
      return;
    if (phone.inForeground) {
      const behaviour = await state.handler?.handleNotification({ request });
      if (!behaviour?.shouldShowBanner || !behaviour.shouldShowList || !behaviour.shouldPlaySound) return;
    }
    phone.delivered.push({ ...request, at, dismissed: false });
  }

  const setAlarm = ({ identifier, fireAt }) =>
    state.alarms.set(identifier, fireAt + (isAndroid ? Math.floor(lateness() * HOUR_MS) : 0));

  function forget(identifier) {
    state.listed.delete(identifier);
    state.alarms.delete(identifier);
  }

  function permissions() {
    const canAskAgain = state.refusals < (isAndroid ? 2 : 1);
    // Android reports "never asked" as denied.
    const refused = isAndroid || state.refusals > 0 ? 'denied' : 'undetermined';
    return { granted: state.granted, status: state.granted ? 'granted' : refused, canAskAgain };
  }

  function androidOnly(call) {
    return async (...args) => {
      if (!isAndroid) throw new Error('Notification channels exist only on Android.');
      return call(...args);
    };
  }

  async function hosted() {
    throw new Error('Push tokens come from hosted services, which the app must not reach.');
  }

  const phone = {
    reset,

    setPermission(granted) {
      Object.assign(state, { granted, refusals: granted ? 0 : 2 });
    },

    turnChannelsOff: () => state.channels.forEach((channel) => (channel.importance = AndroidImportance.NONE)),

    /** The requests that will really ring, soonest first. */
    armed: () =>
      [...state.alarms.keys()].map((id) => state.listed.get(id)).sort((a, b) => a.fireAt - b.fireAt),

    /** Rings everything that is due by now. */
    async ring() {
      for (const [identifier, at] of [...state.alarms].sort((a, b) => a[1] - b[1])) {
        if (at > now()) break;
        const request = state.listed.get(identifier);
        forget(identifier);
        await deliver(request, at);
      }
    },

    /** The app's process ends. */
    quit() {
      listeners.clear();
      Object.assign(state, { handler: null, lastResponse: null });
    },

    /** Android drops the alarms but goes on listing them. Hibernating an unused app does the same. */
    forceStop() {
      phone.quit();
      if (isAndroid) state.alarms.clear();
    },

    /** Switches on after being off until now. Android drops what fell due meanwhile; iOS shows it late. */
    async boot() {
      phone.quit();
      for (const request of [...state.listed.values()]) {
        if (request.fireAt > now()) {
          setAlarm(request);
        } else {
          forget(request.identifier);
          if (!isAndroid) await deliver(request, now());
        }
      }
    },

    buttonsOf: ({ content }) => state.categories.get(content.categoryIdentifier) ?? [],

    /** Taps a delivered notification, or its button named `action`. */
    tap(delivered, action) {
      const button = phone.buttonsOf(delivered).find(({ identifier }) => identifier === action);
      if (action && !button) throw new Error(`The notification has no "${action}" button.`);
      if (button && !button.options?.opensAppToForeground && listeners.size === 0) return;
      const { identifier, content } = delivered;
      const response = {
        actionIdentifier: action ?? DEFAULT_ACTION_IDENTIFIER,
        notification: { date: delivered.at, request: { identifier, content } },
      };
      state.lastResponse = response;
      listeners.forEach((listener) => listener(response));
    },
  };

  async function scheduleNotificationAsync({ identifier, content, trigger }) {
    phone.calls.push(['schedule', identifier]);
    if (trigger === undefined || (trigger && !('type' in trigger) && !('channelId' in trigger))) {
      throw new TypeError('The trigger needs a type or a channelId.');
    }
    const request = {
      identifier,
      content: JSON.parse(JSON.stringify(content)),
      channelId: trigger?.channelId,
    };
    if (isAndroid && !state.channels.has(request.channelId)) throw new Error('The channel does not exist.');
    if (phone.failsWhen(request)) throw new Error('The system refused the request.');

    if (trigger?.type !== 'date') {
      await deliver(request, now());
      return identifier;
    }
    if (!(trigger.date instanceof Date)) throw new TypeError('The date must be a Date.');
    request.fireAt = trigger.date.getTime();
    if (request.fireAt <= now() + 1000) {
      if (!isAndroid) throw new Error('The time interval must be greater than 0.');
      forget(identifier);
      return identifier;
    }
    if (!state.listed.has(identifier) && state.listed.size >= CAPACITY[os]) {
      if (isAndroid) throw new Error('Maximum limit of concurrent alarms 500 reached.');
      return identifier;
    }
    state.listed.set(identifier, request);
    setAlarm(request);
    phone.mostPending = Math.max(phone.mostPending, state.listed.size);
    return identifier;
  }

  reset();
  return {
    phone,
    AndroidImportance,
    DEFAULT_ACTION_IDENTIFIER,
    SchedulableTriggerInputTypes: { DATE: 'date' },
    scheduleNotificationAsync,
    getExpoPushTokenAsync: hosted,
    getDevicePushTokenAsync: hosted,

    // iOS lists a date trigger as a countdown, without its date.
    getAllScheduledNotificationsAsync: async () =>
      [...state.listed.values()].map(({ identifier, content, fireAt }) => ({
        identifier,
        content,
        trigger: isAndroid ? { type: 'date', value: fireAt } : { type: 'timeInterval', repeats: false },
      })),
    async cancelScheduledNotificationAsync(identifier) {
      phone.calls.push(['cancel', identifier]);
      forget(identifier);
    },
    cancelAllScheduledNotificationsAsync: async () => [...state.listed.keys()].forEach(forget),
    dismissNotificationAsync: async (identifier) =>
      phone.delivered.forEach((shown) => (shown.dismissed ||= shown.identifier === identifier)),
    dismissAllNotificationsAsync: async () => phone.delivered.forEach((shown) => (shown.dismissed = true)),

    getPermissionsAsync: async () => permissions(),
    async requestPermissionsAsync() {
      if (!state.granted && permissions().canAskAgain && (!isAndroid || state.channels.size > 0)) {
        phone.prompts += 1;
        state.granted = phone.allows;
        if (!phone.allows) state.refusals += 1;
      }
      return permissions();
    },

    // Once a channel exists, only the person can change its importance.
    setNotificationChannelAsync: androidOnly((id, channel) =>
      state.channels.set(id, { ...channel, ...state.channels.get(id) }).get(id),
    ),
    getNotificationChannelAsync: androidOnly((id) => state.channels.get(id) ?? null),
    async setNotificationCategoryAsync(identifier, actions) {
      state.categories.set(identifier, actions);
      return { identifier, actions };
    },
    setNotificationHandler(handler) {
      state.handler = handler;
    },

    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse() {
      state.lastResponse = null;
    },
  };
}
