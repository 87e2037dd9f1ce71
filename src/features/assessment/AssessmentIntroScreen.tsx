import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useConfirmDialog } from '@/components/ConfirmDialog';
import { FocusedHeading } from '@/components/FocusedHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ASSESSMENT_LENGTH, describeDraftProgress } from '@/content/assessmentStatus';
import { formatCount } from '@/content/formatCount';
import { INSTRUMENT } from '@/content/instrument';
import type { DraftAssessment } from '@/domain/assessment';
import { countAnswers, type DraftState } from '@/domain/assessmentDraft';
import { deleteAssessment } from '@/state/assessments/assessmentActions';
import {
  useAssessmentStatus,
  type AssessmentStatus,
} from '@/state/assessments/useAssessmentStatus';
import { useProfile } from '@/state/profile';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Caption, Text } from '@/ui/Text';
import { SceneBanner } from './SceneBanner';

const DRAFT_NOTES: Record<DraftState, string> = {
  recent: 'Pick up where you left off.',
  stale: 'You began a week or more ago, so you may want to start again.',
  incompatible:
    'The wording has changed since you paused, so this starts from the first statement.',
};
const AFTER_CARING_NOTE =
  'These statements were written for people who are still caring, so some may be hard to read or may not fit.';

function describeDraft({ resumableDraft, draftState }: AssessmentStatus): string | null {
  const note = draftState && DRAFT_NOTES[draftState];
  return resumableDraft ? `${describeDraftProgress(resumableDraft)}. ${note}` : note;
}

export function AssessmentIntroScreen(): ReactNode {
  const navigation = useNavigation();
  const showConfirmDialog = useConfirmDialog();
  const deletion = useAction(deleteAssessment);
  const status = useAssessmentStatus();
  const { hasCaringEnded } = useProfile();
  const header = <ScreenHeader />;

  if (!status) return <Screen header={header} />;

  const { resumableDraft } = status;
  const notice = describeDraft(status) ?? (hasCaringEnded ? AFTER_CARING_NOTE : null);

  function openCards(): void {
    navigation.dispatch(StackActions.replace('Assessment'));
  }

  function confirmRestart({ id, answers }: DraftAssessment): void {
    showConfirmDialog({
      title: 'Start again?',
      message: `This clears the ${formatCount(countAnswers(answers), 'answer')} you gave so far. Your past results stay.`,
      confirmLabel: 'Clear and start again',
      onConfirm: () => deletion.mutateAsync(id).then(openCards),
    });
  }

  const footer = resumableDraft ? (
    <>
      <Button label="Continue" onPress={openCards} />
      <Button variant="text" label="Start again" onPress={() => confirmRestart(resumableDraft)} />
    </>
  ) : (
    <Button label="Begin" onPress={openCards} />
  );

  return (
    <Screen header={header} footer={footer}>
      {notice ? <Notice kind="info" message={notice} /> : <SceneBanner treeCount={3} />}
      <Column gap="xs">
        <FocusedHeading>Name what you carry</FocusedHeading>
        <Text color="textSecondary">
          Compassion fatigue is the wear that comes from caring for someone. It is common.
        </Text>
      </Column>
      <RowGroup>
        <ListRow
          icon={Clock}
          tone="support"
          title={ASSESSMENT_LENGTH}
          description="Pause any time. Each answer is saved."
        />
        <ListRow
          icon={CalendarDays}
          tone="support"
          title="Think of the last 30 days"
          description="Say how often each was true for you."
        />
        <ListRow
          icon={Compass}
          tone="support"
          title="Three scores, in plain words"
          description="What caring gives, and what it takes."
        />
      </RowGroup>
      <Caption>{INSTRUMENT.attribution}</Caption>
    </Screen>
  );
}
