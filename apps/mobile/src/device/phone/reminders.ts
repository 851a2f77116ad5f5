import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, Reminders } from '../device';

const CHANNEL_ID = 'reminders';
// iOS keeps at most 64 pending notifications for an app.
const MAX_SCHEDULED_COUNT = 64;

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the permission prompt only after a channel exists.
  await createChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted;
}

async function writeSchedule(reminders: Reminder[]): Promise<void> {
  const upcoming = reminders
    .filter(({ date }) => date.getTime() > Date.now())
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);

  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const { title, body, date, route } of upcoming) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { route } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

function addTapListener(onTap: (route: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const route = response?.notification.request.content.data?.route;
    if (typeof route !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onTap(route);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createReminders(): Reminders {
  // Overlapping writes would each cancel and then each schedule, leaving duplicates.
  const mutex = new Mutex();

  return {
    requestPermission,
    addTapListener,
    replaceSchedule: (reminders) => mutex.runExclusive(() => writeSchedule(reminders)),
  };
}
