import type {
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '@/services/NotificationService';
import { createListenerSet } from './createListenerSet';

export interface FakeNotifications extends NotificationService {
  permission: NotificationPermission;
  /** The permission that results from the system prompt. */
  promptResult: NotificationPermission;
  scheduled: ScheduledNotification[];
  deliveredCount: number;
  /** Without a listener, the tap is kept for the first one, as after a cold start. */
  tapNotification(): void;
}

export function createFakeNotifications(): FakeNotifications {
  const tapListeners = createListenerSet();
  let hasPendingTap = false;

  const notifications: FakeNotifications = {
    permission: 'requestable',
    promptResult: 'granted',
    scheduled: [],
    deliveredCount: 0,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'requestable')
        notifications.permission = notifications.promptResult;
      return notifications.permission;
    },
    async scheduleNotification(notification) {
      notifications.scheduled.push(notification);
    },
    async cancelScheduledNotifications() {
      notifications.scheduled = [];
    },
    async dismissDeliveredNotifications() {
      notifications.deliveredCount = 0;
    },
    addTapListener(listener) {
      if (hasPendingTap) listener();
      hasPendingTap = false;
      return tapListeners.addListener(listener);
    },
    tapNotification() {
      hasPendingTap = tapListeners.countListeners() === 0;
      tapListeners.emitEvent();
    },
  };
  return notifications;
}
