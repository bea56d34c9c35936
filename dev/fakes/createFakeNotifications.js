import { createEmitter } from './createEmitter';

// iOS drops further requests without an error.
const MAX_PENDING_REQUESTS = 64;

/** `reminders` maps each id to its scheduled reminder. `permission` is the user's answer. */
export function createFakeNotifications() {
  const reminders = new Map();
  const taps = createEmitter();
  const notifications = {
    reminders,
    permission: { granted: true, canAskAgain: true },
    launchUrl: null,
    tapReminder: (id) => taps.emit(reminders.get(id).url),
    getPermission: async () => notifications.permission,
    requestPermission: async () => notifications.permission,
    getScheduledReminders: async () => [...reminders.values()],

    async cancelReminder(id) {
      reminders.delete(id);
    },

    async scheduleReminder(reminder) {
      if (reminders.has(reminder.id) || reminders.size < MAX_PENDING_REQUESTS)
        reminders.set(reminder.id, reminder);
    },

    subscribeToTaps(listener) {
      if (notifications.launchUrl) listener(notifications.launchUrl);
      return taps.subscribe(listener);
    },
  };
  return notifications;
}
