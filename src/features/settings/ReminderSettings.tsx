import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotificationPermissionNotice } from '@/components/NotificationPermissionNotice';
import { SaveError } from '@/components/SaveError';
import { useStore } from '@/state/AppContext';
import { useDateFormat } from '@/state/dateFormat';
import { updateProfile, useProfile } from '@/state/profile';
import { setReminderEnabled } from '@/state/reminders/reminderActions';
import { useServices } from '@/state/ServicesContext';
import { useAction } from '@/state/useAction';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { SettingsLinkRow, SettingsSwitchRow } from '@/ui/SettingsRow';
import { Caption } from '@/ui/Text';
import { SPACING } from '@/ui/tokens';

export function ReminderSettings(): ReactNode {
  const { hasCaringEnded } = useProfile();

  return (
    <Section title="Reminder">
      {hasCaringEnded ? (
        <RowGroup>
          <ListRow
            icon={BellOff}
            tone="sittingWeight"
            title="Reminders are off"
            description="Your profile says that caring has ended. You can still check in whenever you like."
          />
        </RowGroup>
      ) : (
        <ReminderControls />
      )}
    </Section>
  );
}

function ReminderControls(): ReactNode {
  const { reminderEnabled } = useProfile();
  const setEnabled = useAction(setReminderEnabled);

  return (
    <>
      <RowGroup>
        <SettingsSwitchRow
          icon={Bell}
          label="Daily reminder"
          isOn={reminderEnabled}
          onChange={setEnabled.mutate}
        />
        {reminderEnabled && <ReminderTimeRow />}
      </RowGroup>
      <SaveError isVisible={setEnabled.isError} />
      {reminderEnabled && (
        <NotificationPermissionNotice
          grantedContent={
            <View style={styles.footnote}>
              <Caption>Around this time, only on days without a check-in.</Caption>
            </View>
          }
        />
      )}
    </>
  );
}

function ReminderTimeRow(): ReactNode {
  const { TimePicker, locale } = useServices();
  const { formatTime } = useDateFormat();
  const { isLocked } = useStore();
  const { reminderTime } = useProfile();
  const update = useAction(updateProfile);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The Android picker is a native dialog, which would be drawn above the lock screen.
  if (isLocked && isPickerOpen) setIsPickerOpen(false);

  return (
    <>
      <SettingsLinkRow
        icon={Clock}
        label="Time"
        value={formatTime(reminderTime)}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <View style={styles.picker}>
          <TimePicker
            time={reminderTime}
            uses24HourClock={locale.getSettings().uses24HourClock}
            onChangeTime={(time) => update.mutate({ reminderTime: time })}
            onClose={() => setIsPickerOpen(false)}
          />
        </View>
      )}
      {update.isError && (
        <View style={styles.inset}>
          <SaveError isVisible />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  // The iOS spinner has a fixed width, which can exceed the card's. Android draws nothing here.
  picker: { alignItems: 'center' },
  inset: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
