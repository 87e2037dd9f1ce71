import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { normalizePhoneNumber, parsePhoneNumber } from '@/domain/phoneNumber';
import { useProfile } from '@/state/profile';
import { useServices } from '@/state/ServicesContext';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const MAX_BUTTON_NAME_LENGTH = 16;

/** Call and Text for a screen's footer. Needs no navigator, and renders nothing without a contact. */
export function SupportContactActions(): ReactNode {
  const { system } = useServices();
  const { isLargeText } = useTheme();
  const { supportContactName: name, supportContactPhone: phoneNumber } = useProfile();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  if (name === null || phoneNumber === null) return null;

  // An imported profile can hold any text as the number.
  const dialableNumber = parsePhoneNumber(phoneNumber);
  const isNameInButtons =
    dialableNumber !== null && !isLargeText && name.length <= MAX_BUTTON_NAME_LENGTH;
  const labelSuffix = isNameInButtons ? ` ${name}` : '';

  function openUrl(url: string): void {
    setHasOpenFailed(false);
    system.openUrl(url).catch(() => setHasOpenFailed(true));
  }

  return (
    <>
      <Column gap="none">
        {!isNameInButtons && <Caption align="center">{name}</Caption>}
        <Text selectable variant="bodyStrong" align="center">
          {normalizePhoneNumber(phoneNumber)}
        </Text>
      </Column>
      {hasOpenFailed && <Notice kind="info" message="You can dial this number from any phone." />}
      {dialableNumber === null ? (
        <Notice kind="info" message="The app can't dial this number as it is written." />
      ) : (
        <>
          <Button
            icon={Phone}
            label={`Call${labelSuffix}`}
            onPress={() => openUrl(`tel:${dialableNumber}`)}
          />
          <Button
            variant="secondary"
            icon={MessageCircle}
            label={`Text${labelSuffix}`}
            onPress={() => openUrl(`sms:${dialableNumber}`)}
          />
        </>
      )}
    </>
  );
}
