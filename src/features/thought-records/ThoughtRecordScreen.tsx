import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import { useEffect, type ReactNode } from 'react';
import { FocusedHeading } from '@/components/FocusedHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getGuiltPrompts } from '@/content/guiltPrompts';
import { describeBeliefChange, REVERTED_TO_DRAFT_MESSAGE } from '@/content/thoughtRecordText';
import { isBlank } from '@/domain/text';
import { findMissingField, type ThoughtRecord } from '@/domain/thoughtRecord';
import { REQUIRED_FIELD_STEPS, type ThoughtRecordStep } from '@/domain/thoughtRecordSteps';
import { useProfile } from '@/state/profile';
import { deleteThoughtRecord } from '@/state/thoughtRecords/thoughtRecordActions';
import { useThoughtRecord } from '@/state/thoughtRecords/thoughtRecordQueries';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Caption } from '@/ui/Text';
import { AnswerRows } from './AnswerRows';
import { BalancedThoughtCard } from './BalancedThoughtCard';
import { GuiltTypeBadge } from './GuiltTypeBadge';
import { RatingChanges } from './RatingChanges';
import { SupportLink } from './SupportLink';
import { useDeleteDialog } from './useDeleteDialog';
import { useRecordDate } from './useRecordDate';

export function ThoughtRecordScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const record = useThoughtRecord(route.params.id);

  // The record can be deleted on this screen or in the editor above it.
  useEffect(() => {
    if (isFocused && record === null) navigation.goBack();
  }, [isFocused, navigation, record]);

  return record ? <ThoughtRecordPage record={record} /> : <Screen header={<ScreenHeader />} />;
}

function ThoughtRecordPage({ record }: { record: ThoughtRecord }): ReactNode {
  const navigation = useNavigation();
  const { hasCaringEnded } = useProfile();
  const deletion = useAction(deleteThoughtRecord);
  const showDeleteDialog = useDeleteDialog('record', () => deletion.mutateAsync(record.id));
  const date = useRecordDate(record);
  const { id, guiltType, balancedThought } = record;
  const { headline, detail } = describeBeliefChange(record);

  function editStep(step: ThoughtRecordStep): void {
    navigation.navigate('ThoughtRecordEditor', { id, step });
  }

  function continueDraft(): void {
    const missingField = findMissingField(record);
    editStep(missingField ? REQUIRED_FIELD_STEPS[missingField] : 'outcome');
  }

  const isDraft = record.status === 'draft';

  return (
    <Screen
      header={<ScreenHeader title={date} />}
      contentKey={record.status}
      footer={isDraft && <Button label="Continue draft" onPress={continueDraft} />}
    >
      <GuiltTypeBadge guiltType={guiltType} />
      {isDraft ? (
        <Notice kind="info" message={REVERTED_TO_DRAFT_MESSAGE} />
      ) : (
        <Column gap="xs">
          <FocusedHeading>{headline}</FocusedHeading>
          <Caption>{detail}</Caption>
        </Column>
      )}
      {!isBlank(balancedThought) && (
        <BalancedThoughtCard text={balancedThought} onEdit={() => editStep('balancedThought')} />
      )}
      <RatingChanges record={record} />
      <RowGroup>
        <ListRow
          icon={Sprout}
          tone="primary"
          title="One small step"
          description={getGuiltPrompts(guiltType, hasCaringEnded).nextAction}
        />
      </RowGroup>
      <SupportLink guiltType={guiltType} />
      <Section title="What you wrote">
        <AnswerRows record={record} onEditStep={editStep} />
      </Section>
      <Button variant="secondary" label="Edit record" onPress={() => editStep('guiltType')} />
      <Button variant="dangerText" label="Delete record" onPress={showDeleteDialog} />
    </Screen>
  );
}
