import type { DateTime } from 'luxon';
import type { Unsubscribe } from './Unsubscribe';

/** `requestable` can still show the system prompt; `blocked` changes in system settings only. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** The delivery time in the device's current time zone. */
  deliverAt: DateTime<true>;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelScheduledNotifications(): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
  /** Reports each tap once, including a tap that launched the app before this call. */
  addTapListener(listener: () => void): Unsubscribe;
}
