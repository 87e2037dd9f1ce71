import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useConfirmDialog } from '@/components/ConfirmDialog';
import { SaveError } from '@/components/SaveError';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { normalizePhoneNumber, parsePhoneNumber } from '@/domain/phoneNumber';
import { MAX_NAME_LENGTH, MAX_PHONE_NUMBER_LENGTH } from '@/domain/profile';
import { isBlank } from '@/domain/text';
import { updateProfile, useProfile } from '@/state/profile';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Caption, Heading, Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

const NAME_ERROR = 'Enter a name.';
const PHONE_NUMBER_ERROR =
  'Enter one phone number in digits, with no letters or extension. It can start with +.';

export function SupportContactScreen(): ReactNode {
  const navigation = useNavigation();
  const showConfirmDialog = useConfirmDialog();
  // Fixed on mount, so that the form does not change while it closes after a write.
  const [{ supportContactName: savedName, supportContactPhone: savedPhoneNumber }] =
    useState(useProfile());
  const [name, setName] = useState(savedName ?? '');
  const [phoneNumber, setPhoneNumber] = useState(savedPhoneNumber ?? '');
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const save = useAction(updateProfile);
  const removal = useAction(updateProfile);
  const isWritten = save.isSuccess || removal.isSuccess;
  const hasChanges = name !== (savedName ?? '') || phoneNumber !== (savedPhoneNumber ?? '');
  const nameError = isBlank(name) ? NAME_ERROR : null;
  const phoneNumberError = parsePhoneNumber(phoneNumber) === null ? PHONE_NUMBER_ERROR : null;

  useDiscardConfirmation(hasChanges && !isWritten);

  // An effect, because useDiscardConfirmation allows the exit only after the next render.
  useEffect(() => {
    if (isWritten) navigation.goBack();
  }, [isWritten, navigation]);

  function submitContact(): void {
    // The keyboard would cover the error below the phone number.
    Keyboard.dismiss();
    setAreErrorsVisible(true);
    if (nameError || phoneNumberError || save.isPending || isWritten) return;
    save.mutate({
      supportContactName: name.trim(),
      supportContactPhone: normalizePhoneNumber(phoneNumber),
    });
  }

  function confirmRemoval(): void {
    showConfirmDialog({
      title: 'Remove this contact?',
      message: `${savedName} will no longer be on the crisis screen.`,
      confirmLabel: 'Remove',
      onConfirm: () => removal.mutateAsync({ supportContactName: null, supportContactPhone: null }),
    });
  }

  return (
    <Screen
      header={<ScreenHeader title="Support contact" />}
      footer={
        <>
          <SaveError isVisible={save.isError} />
          <Button label="Save" onPress={submitContact} />
        </>
      }
    >
      <Column gap="lg">
        <Column gap="sm">
          <Heading>Who would you call on a bad night?</Heading>
          <Text color="textSecondary">A friend, a relative or a crisis line.</Text>
        </Column>
        <TextField
          label="Name"
          value={name}
          onChangeText={setName}
          maxLength={MAX_NAME_LENGTH}
          errorMessage={areErrorsVisible ? nameError : null}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          label="Phone number"
          value={phoneNumber}
          onChangeText={setPhoneNumber}
          maxLength={MAX_PHONE_NUMBER_LENGTH}
          errorMessage={areErrorsVisible ? phoneNumberError : null}
          keyboardType="phone-pad"
          autoCorrect={false}
          onSubmitEditing={submitContact}
        />
        <Caption>
          Their name and number show on the crisis screen, even when the app is locked. The app
          never contacts them by itself.
        </Caption>
        {savedName !== null && (
          <Button variant="dangerText" label="Remove contact" onPress={confirmRemoval} />
        )}
      </Column>
    </Screen>
  );
}
