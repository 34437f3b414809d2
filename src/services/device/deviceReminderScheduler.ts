import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { formatReminderTitle } from '../../constants/slots';
import type { Clock } from '../clock';
import type { PermissionStatus, ReminderScheduler } from '../reminderScheduler';
import { buildReminderTriggers } from './reminderTriggers';

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Check-in reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(hasRequested = false): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report "denied" before the app has ever asked.
  return status === 'denied' && canAskAgain && !hasRequested ? 'undetermined' : status;
}

/** `id` names a group of requests, whose identifiers are `${id}:${index}`. */
async function cancel(id: string): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(`${id}:`)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

export function createDeviceReminderScheduler(clock: Clock): ReminderScheduler {
  // Without a handler, a reminder that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    cancel,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    openSystemSettings: openSettings,

    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await createAndroidChannel();
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return status;
    },

    async schedule(slotId, time, skipLocalDate) {
      if ((await getPermission()) !== 'granted') return null;
      await createAndroidChannel();
      const id = `reminder-${slotId}`;
      const content = { title: formatReminderTitle(slotId), sound: true };
      try {
        const triggers = buildReminderTriggers(clock, time, skipLocalDate);
        for (const [index, trigger] of triggers.entries()) {
          await Notifications.scheduleNotificationAsync({
            identifier: `${id}:${index}`,
            content,
            trigger: { ...trigger, channelId: CHANNEL_ID },
          });
        }
      } catch (error) {
        await cancel(id);
        throw error;
      }
      return id;
    },

    // A tap that starts the app needs no handling, because Log is the initial route.
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
