import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';

import type { Reminder, ReminderService, Unsubscribe } from '../types';
import { getPermissionStatus } from './permissionStatus';

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('background:reminderChannelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function replaceSchedule(reminders: Reminder[]): Promise<void> {
  await createAndroidChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { clubId, title, body, triggerAt } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { clubId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

function subscribeToPresses(listener: (clubId: string) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const clubId = response?.notification.request.content.data?.clubId;
    if (typeof clubId === 'string') {
      // Otherwise the next subscriber would receive the same press.
      Notifications.clearLastNotificationResponse();
      listener(clubId);
    }
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createReminders(): ReminderService {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastReplacement = Promise.resolve();

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(getPermissionStatus),

    async requestPermission() {
      // Android 13 shows its prompt only once the app has a channel.
      await createAndroidChannel();
      return getPermissionStatus(await Notifications.requestPermissionsAsync());
    },

    replaceReminders(reminders) {
      // Replacements run in sequence; interleaved ones would leave both schedules pending.
      lastReplacement = Promise.allSettled([lastReplacement]).then(() =>
        replaceSchedule(reminders),
      );
      return lastReplacement;
    },

    subscribeToPresses,
  };
}
