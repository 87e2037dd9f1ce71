import type { AppContext } from '../AppContext';
import { updateDeviceSettings } from '../deviceSettings';
import { updateProfile } from '../profile';
import { requestNotificationPermission } from './notificationPermission';
import { syncReminders } from './syncReminders';

/**
 * Stores the user's choice, which also answers the offer on Today. The choice is kept when the
 * permission is denied, so that granting it in system settings is enough to start the reminders.
 */
export async function setReminderEnabled(
  context: AppContext,
  reminderEnabled: boolean,
): Promise<void> {
  if (reminderEnabled) await requestNotificationPermission(context);
  await updateProfile(context, { reminderEnabled });
  await updateDeviceSettings(context, { hasOfferedReminder: true });
  // useReminderSync neither observes the permission nor reports a failure.
  await syncReminders(context);
}
