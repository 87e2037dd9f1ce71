import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Flower2 from 'lucide-react-native/icons/flower-2';
import { useState, type ReactNode } from 'react';
import { useConfirmDialog } from '@/components/ConfirmDialog';
import { ProfileFieldset, type ProfileFormValues } from '@/components/ProfileFieldset';
import { SaveError } from '@/components/SaveError';
import { ScreenHeader } from '@/components/ScreenHeader';
import { convertBlankToNull } from '@/domain/text';
import { updateProfile, useProfile } from '@/state/profile';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SettingsSwitchRow } from '@/ui/SettingsRow';
import { Caption } from '@/ui/Text';

/** Saves each change, so that no way of leaving the screen loses one. */
export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const showConfirmDialog = useConfirmDialog();
  const { firstName, recipientType } = useProfile();
  const [values, setValues] = useState({ firstName: firstName ?? '', recipientType });
  const save = useAction(updateProfile);

  usePreventRemove(save.isError, ({ data }) =>
    showConfirmDialog({
      title: 'Leave without saving?',
      message: "Your last changes to your profile couldn't be saved.",
      confirmLabel: 'Leave',
      onConfirm: async () => navigation.dispatch(data.action),
    }),
  );

  function saveValues(nextValues: ProfileFormValues): void {
    setValues(nextValues);
    save.mutate({ ...nextValues, firstName: convertBlankToNull(nextValues.firstName.trim()) });
  }

  return (
    <Screen
      header={<ScreenHeader title="Profile" />}
      footer={
        save.isError && (
          <>
            <SaveError isVisible />
            <Button label="Try again" onPress={() => saveValues(values)} />
          </>
        )
      }
    >
      <Column gap="xl">
        <Column>
          <ProfileFieldset values={values} onChange={saveValues} />
          <Caption>These help the app find the right words. Changes are saved as you go.</Caption>
        </Column>
        <CaringEndedSetting />
      </Column>
    </Screen>
  );
}

function CaringEndedSetting(): ReactNode {
  const { hasCaringEnded } = useProfile();
  const save = useAction(updateProfile);

  return (
    <Section title="If things have changed">
      <RowGroup>
        <SettingsSwitchRow
          icon={Flower2}
          label="Caring has ended"
          isOn={hasCaringEnded}
          onChange={(isOn) => save.mutate({ hasCaringEnded: isOn })}
        />
      </RowGroup>
      <SaveError isVisible={save.isError} />
      <Caption>
        {hasCaringEnded
          ? 'Whatever you feel now, grief or relief or both, is allowed. The app has stopped its reminders. Your records stay, and you can undo this at any time.'
          : 'If the person has died, or no longer needs your care, the app can stop its reminders and change its words to fit. Your records stay, and you can undo this.'}
      </Caption>
    </Section>
  );
}
