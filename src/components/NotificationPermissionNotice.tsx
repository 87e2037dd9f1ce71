import type { ReactNode } from 'react';
import { useNotificationPermission } from '@/state/reminders/notificationPermission';
import { setReminderEnabled } from '@/state/reminders/reminderActions';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { SaveError } from './SaveError';

/** For an enabled reminder: what blocks it, or `grantedContent` when nothing does. */
export function NotificationPermissionNotice({
  grantedContent,
}: {
  grantedContent: ReactNode;
}): ReactNode {
  const permission = useNotificationPermission();
  const setEnabled = useAction(setReminderEnabled);
  const openSettings = useAction(({ services }) => services.system.openAppSettings());
  if (permission === undefined) return null;
  if (permission === 'granted') return grantedContent;

  return (
    <Column gap="sm">
      <Notice kind="info" message="Notifications are off in system settings" />
      <SaveError isVisible={setEnabled.isError} />
      {/* iOS lists no notification setting for an app that has never shown the prompt. */}
      {permission === 'requestable' && (
        <Button label="Allow notifications" onPress={() => setEnabled.mutate(true)} />
      )}
      <Button variant="secondary" label="Open system settings" onPress={openSettings.mutate} />
    </Column>
  );
}
