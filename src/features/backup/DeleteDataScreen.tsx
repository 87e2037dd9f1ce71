import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { ManageSubscriptionRow } from '@/components/ManageSubscriptionRow';
import { ScreenHeader } from '@/components/ScreenHeader';
import { deleteAllData } from '@/state/backup/deleteAllData';
import { useRecordCounts } from '@/state/backup/recordCounts';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { formatStoredData } from './backupText';

const CONFIRMATION_WORD = 'DELETE';
const MAX_CONFIRMATION_LENGTH = 40;

export function DeleteDataScreen(): ReactNode {
  const navigation = useNavigation();
  const counts = useRecordCounts();
  const deletion = useAction(deleteAllData);
  const [confirmationText, setConfirmationText] = useState('');
  const header = <ScreenHeader title="Delete all data" />;
  if (!counts) return <Screen header={header} />;

  const footer = (
    <>
      {deletion.isError && <Notice kind="error" message="Couldn't finish deleting. Try again." />}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmationText}
        onChangeText={setConfirmationText}
        maxLength={MAX_CONFIRMATION_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        variant="danger"
        label="Delete everything"
        isDisabled={confirmationText.trim().toUpperCase() !== CONFIRMATION_WORD}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Heading>{"This can't be undone"}</Heading>
      <Text color="textSecondary">
        {`This erases ${formatStoredData(counts)}, with all drafts and settings. It does not cancel a subscription.`}
      </Text>
      <RowGroup>
        <ListRow
          icon={Share}
          tone="primary"
          title="Export a copy first"
          description="Copies you have saved elsewhere are not deleted."
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      <ManageSubscriptionRow description="Opens your store account." />
    </Screen>
  );
}
