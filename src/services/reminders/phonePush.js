const CHANNEL = 'reminders';

/** The buttons of each kind of notification. */
const CATEGORIES = { usable: ['used', 'snooze'], renewable: ['renew', 'snooze'], shared: ['snooze'] };

/** `Push` on a phone. `notifications` is expo-notifications; only its local calls are used. */
export function createPhonePush({ notifications, isAndroid, newId, t }) {
  let token;

  async function prepare() {
    notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (isAndroid) {
      await notifications.setNotificationChannelAsync(CHANNEL, {
        name: t('reminders.title'),
        importance: notifications.AndroidImportance.HIGH,
      });
    }
    for (const [category, actions] of Object.entries(CATEGORIES)) {
      await notifications.setNotificationCategoryAsync(
        category,
        actions.map((action) => ({
          identifier: action,
          buttonTitle: t(`reminders.action.${action}`),
          // Without this, a button does nothing while the app is closed.
          options: { opensAppToForeground: true },
        })),
      );
    }
  }

  async function isChannelOff() {
    const channel = await notifications.getNotificationChannelAsync(CHANNEL);
    return channel?.importance === notifications.AndroidImportance.NONE;
  }

  async function permission() {
    const { granted, canAskAgain } = await notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'undecided' : 'blocked';
    return isAndroid && (await isChannelOff()) ? 'blocked' : 'granted';
  }

  const toAnswer = ({ actionIdentifier, notification }) => ({
    notificationId: notification.request.identifier,
    action: actionIdentifier === notifications.DEFAULT_ACTION_IDENTIFIER ? 'open' : actionIdentifier,
  });

  return {
    /** Sets up the channel and the buttons. Call it once a run, before scheduling. */
    prepare,

    /** A random local token: the real ones come from hosted services, which this app does not use. */
    register: async () => (token ??= newId()),

    /** 'granted', 'undecided' (it can be asked for) or 'blocked' (only system settings can change it). */
    permission,

    async askPermission() {
      if ((await permission()) !== 'undecided') return;
      // Android shows no prompt until a channel exists.
      await prepare();
      await notifications.requestPermissionsAsync();
    },

    async pending() {
      const requests = await notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        title: content.title,
        body: content.body,
        category: content.categoryIdentifier,
      }));
    },

    /** Replaces a pending notification that has the same id. */
    schedule: ({ id, fireAt, title, body, category }) =>
      notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, categoryIdentifier: category, data: { fireAt } },
        trigger: {
          type: notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
          channelId: CHANNEL,
        },
      }),

    showNow: ({ id, title, body }) =>
      notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: isAndroid ? { channelId: CHANNEL } : null,
      }),

    cancel: (id) => notifications.cancelScheduledNotificationAsync(id),

    /** Also clears the ones on show, since they name the account's items. */
    async cancelAll() {
      await notifications.cancelAllScheduledNotificationsAsync();
      await notifications.dismissAllNotificationsAsync();
    },

    dismiss: (id) => notifications.dismissNotificationAsync(id),

    /** Calls `onAnswer({ notificationId, action })` for each tap or button, and for the one that launched the app. */
    watchAnswers(onAnswer) {
      function hand(response) {
        notifications.clearLastNotificationResponse();
        onAnswer(toAnswer(response));
      }
      const subscription = notifications.addNotificationResponseReceivedListener(hand);
      const launching = notifications.getLastNotificationResponse();
      if (launching) hand(launching);
      return () => subscription.remove();
    },
  };
}
