import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import type { DateTime } from 'luxon';
import { Platform } from 'react-native';
import type { NotificationPermission, NotificationService } from '@/services/NotificationService';

const CHANNEL_ID = 'reminders';

/** No notification handler is set, so a reminder is not shown while the app is in the foreground. */
export function createNotificationService(): NotificationService {
  let lastTapKey: string | null = null;

  return {
    getPermission: () => resolvePermission(getPermissionsAsync),
    requestPermission: () =>
      resolvePermission(() =>
        requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),
    async scheduleNotification({ id, title, body, deliverAt }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: createTrigger(deliverAt),
      });
    },
    cancelScheduledNotifications: cancelAllScheduledNotificationsAsync,
    dismissDeliveredNotifications: dismissAllNotificationsAsync,
    addTapListener(listener) {
      function handleResponse({ notification }: NotificationResponse): void {
        clearLastNotificationResponse();
        // A tap during startup is both stored as the last response and emitted as an event.
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener();
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

async function resolvePermission(
  queryStatus: () => Promise<NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  // Android shows its prompt only after a channel exists. Setting an existing channel keeps the
  // importance that the user chose.
  if (Platform.OS === 'android') {
    const channel = await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Daily reminder',
      importance: AndroidImportance.DEFAULT,
      showBadge: false,
    });
    if (channel?.importance === AndroidImportance.NONE) return 'blocked';
  }

  // On Android 13+, status is "denied" before the first prompt, and granted stays true while the
  // system switch is off.
  const { status, granted, canAskAgain } = await queryStatus();
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

function createTrigger(deliverAt: DateTime<true>): NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return {
      type: SchedulableTriggerInputTypes.DATE,
      date: deliverAt.toMillis(),
      channelId: CHANNEL_ID,
    };
  }

  // A calendar trigger without a time zone follows the device to a new zone. Android has none.
  const { year, month, day, hour, minute } = deliverAt;
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}
