import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { normalizePhoneNumber, parsePhoneNumber } from '@/domain/phoneNumber';
import { useProfile } from '@/state/profile';
import { useServices } from '@/state/ServicesContext';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const MAX_BUTTON_NAME_LENGTH = 16;

const ACTIONS = [
  { scheme: 'tel', label: 'Call', icon: Phone, variant: 'primary' },
  { scheme: 'sms', label: 'Text', icon: MessageCircle, variant: 'secondary' },
] as const;

/** Call and Text for a screen's footer. Needs no navigator, and renders nothing without a contact. */
export function SupportContactActions(): ReactNode {
  const { system } = useServices();
  const { isLargeText, isSmallScreen } = useTheme();
  const { supportContactName: name, supportContactPhone: phoneNumber } = useProfile();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  if (name === null || phoneNumber === null) return null;

  // An imported profile can hold any text as the number.
  const dialableNumber = parsePhoneNumber(phoneNumber);
  // In these cases two stacked buttons would hide the emergency guidance above them.
  const isCompact = isLargeText || isSmallScreen || name.length > MAX_BUTTON_NAME_LENGTH;

  function renderButton({ scheme, label, icon, variant }: (typeof ACTIONS)[number]): ReactNode {
    function openUrl(): void {
      setHasOpenFailed(false);
      system.openUrl(`${scheme}:${dialableNumber}`).catch(() => setHasOpenFailed(true));
    }

    return (
      <Column key={scheme} isFlexible={isCompact}>
        <Button
          variant={variant}
          icon={isLargeText ? undefined : icon}
          label={isCompact ? label : `${label} ${name}`}
          onPress={openUrl}
        />
      </Column>
    );
  }

  const ButtonGroup = isCompact ? Row : Column;

  return (
    <>
      <Column gap="none">
        {(isCompact || dialableNumber === null) && (
          <Text variant="barLabel" color="textSecondary" align="center">
            {name}
          </Text>
        )}
        <Text selectable variant="barTitle" align="center">
          {normalizePhoneNumber(phoneNumber)}
        </Text>
      </Column>
      {hasOpenFailed && <Notice kind="info" message="You can dial this number from any phone." />}
      {dialableNumber === null ? (
        <Notice kind="info" message="The app can't dial this as it is written." />
      ) : (
        <ButtonGroup gap="sm">{ACTIONS.map(renderButton)}</ButtonGroup>
      )}
    </>
  );
}
