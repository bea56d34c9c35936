// The native side of expo-notifications that jest-expo lacks. Import it before the code under test.

const PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

export const scheduleNativeNotification = jest.fn();

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => PERMISSION,
    requestPermissionsAsync: async () => PERMISSION,
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [],
    scheduleNotificationAsync: scheduleNativeNotification,
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners: jest.fn() },
  ExpoTopicSubscriptionModule: {},
});
