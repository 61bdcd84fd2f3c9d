import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationService } from '../notifications';
import { createPermission } from './permission';

const CHANNEL_ID = 'timers';
const ANDROID_14_API_LEVEL = 34;

const permission = createPermission(getPermissionsAsync, requestPermissionsAsync);

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  if ((await permission.getStatus()) !== 'granted') return;
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: notification.channelName,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  await scheduleNotificationAsync({
    identifier: notification.id,
    content: { title: notification.title, body: notification.body, sound: true },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: notification.triggerAtMs,
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelNotification(id: string): Promise<void> {
  await cancelScheduledNotificationAsync(id);
  await dismissNotificationAsync(id);
}

let previousTask = Promise.resolve();

/** Runs tasks in call order, so that a cancellation cannot overtake the scheduling before it. */
function enqueueTask(task: () => Promise<void>): Promise<void> {
  previousTask = previousTask.then(task, task);
  return previousTask;
}

// No notification handler is set, so the system shows nothing while the app is in the foreground.
export const notifications: NotificationService = {
  permission,
  // expo-notifications cannot report whether the user has allowed exact alarms.
  isExactTimingOptIn: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,
  schedule: (notification) => enqueueTask(() => scheduleNotification(notification)),
  cancel: (id) => enqueueTask(() => cancelNotification(id)),
};
