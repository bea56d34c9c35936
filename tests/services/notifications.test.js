import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from '../../src/services/notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATE = new Date(2027, 0, 31, 9);
const REMINDER = {
  id: 'gas:14',
  date: DATE,
  title: 'Gas check',
  body: 'Expires on 14 Feb 2027',
  url: 'roadstow://documents/gas',
};

beforeEach(() => jest.clearAllMocks());

test("schedules with the platform's exact trigger", async () => {
  await createNotificationService().scheduleReminder(REMINDER);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'gas:14',
    content: {
      title: REMINDER.title,
      body: REMINDER.body,
      sound: true,
      data: { url: REMINDER.url, dueAt: DATE.toISOString() },
    },
    trigger: Platform.select({
      ios: { type: 'calendar', year: 2027, month: 1, day: 31, hour: 9, minute: 0, repeats: false },
      android: { type: 'date', date: DATE, channelId: 'deadlines' },
    }),
  });
});

test('has created the Android channel when it asks for permission', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  });

  await createNotificationService().requestPermission();

  expect(channelIds).toEqual(Platform.select({ ios: [], android: ['deadlines'] }));
});

test('shows a reminder while the app is in the foreground', async () => {
  createNotificationService();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('reports the tap that started the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { url: REMINDER.url } } } },
  });
  const listener = jest.fn();

  createNotificationService().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(REMINDER.url);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
