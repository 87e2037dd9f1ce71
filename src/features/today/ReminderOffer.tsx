import Bell from 'lucide-react-native/icons/bell';
import type { PropsWithChildren, ReactNode } from 'react';
import { NotificationPermissionNotice } from '@/components/NotificationPermissionNotice';
import { SaveError } from '@/components/SaveError';
import { useDateFormat } from '@/state/dateFormat';
import { useDeviceSettings } from '@/state/deviceSettings';
import { useProfile } from '@/state/profile';
import { setReminderEnabled } from '@/state/reminders/reminderActions';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Caption, Heading } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

/** Offers the reminder until the user answers once, then confirms it. */
export function ReminderOffer(): ReactNode {
  const { hasOfferedReminder } = useDeviceSettings();
  const { hasCaringEnded, reminderEnabled, reminderTime } = useProfile();
  const timeText = useDateFormat().formatTime(reminderTime);
  const setEnabled = useAction(setReminderEnabled);
  if (hasCaringEnded) return null;

  if (reminderEnabled && !setEnabled.isIdle && !setEnabled.isError) {
    const message = `Your reminder is set for ${timeText}. You can change it in Settings.`;
    return (
      <NotificationPermissionNotice grantedContent={<Notice kind="info" message={message} />} />
    );
  }
  if ((hasOfferedReminder || reminderEnabled) && !setEnabled.isError) return null;

  return (
    <OfferCard description={`One quiet note at ${timeText}, only on days without a check-in.`}>
      <SaveError isVisible={setEnabled.isError} />
      <Row canWrap justify="space-evenly">
        <Button variant="secondary" label="Remind me" onPress={() => setEnabled.mutate(true)} />
        <Button variant="text" label="No thanks" onPress={() => setEnabled.mutate(false)} />
      </Row>
    </OfferCard>
  );
}

function OfferCard({
  description,
  children,
}: PropsWithChildren<{ description: string }>): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <Card>
      <Row align="flex-start">
        {!isLargeText && <IconTile icon={Bell} tone="energy" />}
        <Column gap="xxs" isFlexible>
          <Heading variant="bodyStrong">Would a daily reminder help?</Heading>
          <Caption>{description}</Caption>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
