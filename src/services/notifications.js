import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n/i18n';

const CHANNEL_ID = 'deadlines';

// Android has a notification prompt from API level 33; before that only the settings can grant.
const MIN_ANDROID_PROMPT_VERSION = 33;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The calendar trigger follows the phone into another time zone, but exists only on iOS. */
function createTrigger(date) {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date, channelId: CHANNEL_ID };
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    repeats: false,
  };
}

/** Calls `listener(url)` for the tap that started the app, and for each later one. */
function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data?.url ?? '');
  }

  const initialResponse = Notifications.getLastNotificationResponse();
  if (initialResponse) handleResponse(initialResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotificationService() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    subscribeToTaps,
    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      const hasPrompt = Platform.OS === 'ios' || Platform.Version >= MIN_ANDROID_PROMPT_VERSION;
      return { granted, canAskAgain: canAskAgain && hasPrompt };
    },

    // Android shows the prompt only once a channel exists.
    async requestPermission() {
      await createChannel();
      return Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
    },

    async getScheduledReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        date: new Date(content.data?.dueAt),
      }));
    },

    /** Replaces any scheduled reminder with the same `id`. */
    async scheduleReminder({ id, date, title, body, url }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url, dueAt: date.toISOString() } },
        trigger: createTrigger(date),
      });
    },
  };
}
