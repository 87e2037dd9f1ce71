import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { FocusedHeading } from '@/components/FocusedHeading';
import { ProfileFieldset, type ProfileFormValues } from '@/components/ProfileFieldset';
import { DISCLAIMER } from '@/content/disclaimer';
import { RowGroup } from '@/ui/Card';
import { Choice } from '@/ui/Choice';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

export function PurposeCard(): ReactNode {
  return (
    <>
      <FocusedHeading variant="display">{'You care for them.\nThis is for you.'}</FocusedHeading>
      <Text color="textSecondary">
        Two minutes a day to notice how you are doing, and a kind word when it is time to stop and
        rest.
      </Text>
    </>
  );
}

export function PrivacyCard(): ReactNode {
  return (
    <>
      <FocusedHeading variant="display">What you write stays with you.</FocusedHeading>
      <RowGroup>
        <ListRow
          icon={Smartphone}
          tone="primary"
          title="Only on this phone"
          description="There is no account. Nothing is collected or shared, so you can be honest here."
        />
        <ListRow
          icon={CloudOff}
          tone="support"
          title="Not in your cloud backup"
          description="If you lose this phone, your records go with it. You can export a copy in Settings."
        />
      </RowGroup>
    </>
  );
}

interface DisclaimerCardProps {
  isAcknowledged: boolean;
  onChangeAcknowledged: (isAcknowledged: boolean) => void;
  values: ProfileFormValues;
  onChangeValues: (values: ProfileFormValues) => void;
}

export function DisclaimerCard({
  isAcknowledged,
  onChangeAcknowledged,
  values,
  onChangeValues,
}: DisclaimerCardProps): ReactNode {
  return (
    <Column gap="xl">
      <Column>
        <FocusedHeading variant="display">Before you begin</FocusedHeading>
        <Text color="textSecondary">{DISCLAIMER}</Text>
        <Choice
          role="checkbox"
          label="I understand this is not therapy and not for emergencies"
          isSelected={isAcknowledged}
          onPress={() => onChangeAcknowledged(!isAcknowledged)}
        />
      </Column>
      <ProfileFieldset values={values} onChange={onChangeValues} />
    </Column>
  );
}
