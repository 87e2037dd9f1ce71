import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { FocusedHeading } from '@/components/FocusedHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getGuiltPrompts } from '@/content/guiltPrompts';
import { GUILT_TYPE_NAMES } from '@/content/guiltTypes';
import { describeBeliefChange, REVERTED_TO_DRAFT_MESSAGE } from '@/content/thoughtRecordText';
import { isBlank } from '@/domain/text';
import { findMissingField, type ThoughtRecord } from '@/domain/thoughtRecord';
import { REQUIRED_FIELD_STEPS, type ThoughtRecordStep } from '@/domain/thoughtRecordSteps';
import { useProfile } from '@/state/profile';
import { deleteThoughtRecord } from '@/state/thoughtRecords/thoughtRecordActions';
import { useThoughtRecord } from '@/state/thoughtRecords/thoughtRecordQueries';
import { useAction } from '@/state/useAction';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card, RowGroup } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Caption, Text } from '@/ui/Text';
import { AnswerRows } from './AnswerRows';
import { useDeleteDialog } from './useDeleteDialog';
import { GUILT_TYPE_ICONS } from './guiltTypeIcons';
import { RatingChanges } from './RatingChanges';
import { SupportLink } from './SupportLink';
import { useRecordDate } from './useRecordDate';

/** A longer balanced thought is set in the body font. */
const MAX_HEADING_LENGTH = 240;

export function ThoughtRecordScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const record = useThoughtRecord(route.params.id);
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
      <Row>
        <Badge
          label={GUILT_TYPE_NAMES[guiltType]}
          icon={GUILT_TYPE_ICONS[guiltType]}
          tone="guilt"
        />
      </Row>
      {isDraft ? (
        <Notice kind="info" message={REVERTED_TO_DRAFT_MESSAGE} />
      ) : (
        <Column gap="xs">
          <FocusedHeading>{headline}</FocusedHeading>
          <Caption>{detail}</Caption>
        </Column>
      )}
      {!isBlank(balancedThought) && (
        <Card tone="primary" gap="xs" padding="screen">
          <Text variant="label" color="primary">
            Your fairer thought
          </Text>
          <Text variant={balancedThought.length > MAX_HEADING_LENGTH ? 'body' : 'heading'}>
            {`“${balancedThought.trim()}”`}
          </Text>
        </Card>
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
