import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { getHelpRequests } from '@/content/helpRequest';
import { isBlank } from '@/domain/text';
import { useProfile } from '@/state/profile';
import { useServices } from '@/state/ServicesContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Caption, Heading, Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useDoubleTapGuard } from '@/ui/useDoubleTapGuard';
import { RequestOptions } from './RequestOptions';
import { useCrisisOffer } from './useCrisisOffer';

const QUESTION = 'What would help most?';
const MAX_MESSAGE_LENGTH = 1000;

export function HelpRequestScreen(): ReactNode {
  const navigation = useNavigation();
  const { system } = useServices();
  const guardDoubleTap = useDoubleTapGuard();
  const requests = getHelpRequests(useProfile());
  const [requestIndex, setRequestIndex] = useState(0);
  const [editsByIndex, setEditsByIndex] = useState<Record<number, string>>({});
  const [sharedMessages, setSharedMessages] = useState<string[]>([]);
  // The share sheet does not report reliably whether the message was sent, so there is no such status.
  const [status, setStatus] = useState<'editing' | 'shareOpened' | 'shareFailed'>('editing');
  const edits = Object.values(editsByIndex);
  const { isOfferPending, showPendingOffer } = useCrisisOffer(edits);
  const request = requests[requestIndex] ?? requests[0];
  const message = editsByIndex[requestIndex] ?? request.message;

  const disposableMessages = [...requests.map(({ message }) => message), ...sharedMessages];
  const hasUnsharedEdits = edits.some(
    (edit) => !isBlank(edit) && !disposableMessages.includes(edit),
  );
  // While an offer is pending, an exit opens Crisis, and the dialog would cover it.
  useDiscardConfirmation(hasUnsharedEdits && !isOfferPending);

  function editMessage(text: string): void {
    setEditsByIndex({ ...editsByIndex, [requestIndex]: text });
    setStatus('editing');
  }

  function shareMessage(): void {
    Keyboard.dismiss();
    setStatus('shareOpened');
    setSharedMessages([...sharedMessages, message]);
    system.shareText(message).catch(() => {
      setStatus('shareFailed');
      setSharedMessages(sharedMessages);
    });
    showPendingOffer();
  }

  const footer = (
    <>
      {status === 'shareFailed' && (
        <Notice kind="error" message="Couldn't open sharing. Try again, or copy the message." />
      )}
      <Button
        icon={Share}
        label="Choose who to send it to"
        isDisabled={isBlank(message)}
        onPress={() => guardDoubleTap(shareMessage)}
      />
      {status === 'shareOpened' && (
        <Button variant="text" label="Done" onPress={() => guardDoubleTap(navigation.goBack)} />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <Column gap="xs">
        <Heading>{QUESTION}</Heading>
        <Caption>One specific thing is easier to say yes to.</Caption>
      </Column>
      <RequestOptions
        label={QUESTION}
        options={requests.map(({ label }, index) => ({ label, value: index }))}
        value={requestIndex}
        onChange={setRequestIndex}
      />
      <Card tone="support" padding="md" gap="sm">
        <Text aria-hidden variant="label" color="support">
          Your message · tap to change
        </Text>
        <TextField
          label="Your message"
          isLabelHidden
          placeholder="Say it in your own words"
          value={message}
          onChangeText={editMessage}
          maxLength={MAX_MESSAGE_LENGTH}
          lineCount={3}
          tone="support"
        />
        {isBlank(message) && (
          <Button
            variant="text"
            label="Bring back the suggestion"
            onPress={() => editMessage(request.message)}
          />
        )}
      </Card>
    </Screen>
  );
}
