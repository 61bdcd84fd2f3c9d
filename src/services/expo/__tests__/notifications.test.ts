import {
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const NOTIFICATION = {
  id: 'rest',
  title: 'Rest is over',
  body: '',
  channelName: 'Rest timer',
  triggerAtMs: 1_800_000_000_000,
};

function givenPermission(granted: boolean): void {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ granted } as NotificationPermissionsStatus);
}

beforeEach(() => {
  jest.clearAllMocks();
  givenPermission(true);
});

test('a notification is scheduled under its id for its time', async () => {
  await notifications.schedule(NOTIFICATION);

  expect(jest.mocked(scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: 'rest', trigger: { type: 'date', date: 1_800_000_000_000 } }],
  ]);
});

test('a vibrating channel is created on Android only', async () => {
  await notifications.schedule(NOTIFICATION);

  expect(jest.mocked(setNotificationChannelAsync).mock.calls).toMatchObject(
    Platform.OS === 'android' ? [['timers', { enableVibrate: true }]] : [],
  );
});

test('nothing is scheduled without permission', async () => {
  givenPermission(false);

  await notifications.schedule(NOTIFICATION);

  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a cancellation waits for the scheduling before it', async () => {
  await Promise.all([notifications.schedule(NOTIFICATION), notifications.cancel('rest')]);

  const [scheduleOrder = Infinity] =
    jest.mocked(scheduleNotificationAsync).mock.invocationCallOrder;
  expect(jest.mocked(cancelScheduledNotificationAsync).mock.invocationCallOrder[0]).toBeGreaterThan(
    scheduleOrder,
  );
});
