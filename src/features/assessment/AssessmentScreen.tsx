import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useConfirmDialog } from '@/components/ConfirmDialog';
import { SaveError } from '@/components/SaveError';
import { StepScreen } from '@/components/StepScreen';
import { formatCount } from '@/content/formatCount';
import { INSTRUMENT } from '@/content/instrument';
import { ASSESSMENT_ITEM_COUNT, UNANSWERED, type DraftAssessment } from '@/domain/assessment';
import {
  countAnswers,
  findUnansweredIndex,
  getResumeIndex,
  LAST_ITEM_INDEX,
} from '@/domain/assessmentDraft';
import { useAssessmentForm } from '@/state/assessments/useAssessmentForm';
import { useAssessmentStatus } from '@/state/assessments/useAssessmentStatus';
import { Button } from '@/ui/Button';
import { RadioGroup } from '@/ui/Choice';
import { Row, Spacer } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useDoubleTapGuard } from '@/ui/useDoubleTapGuard';
import { StatementCard } from './StatementCard';
import { useItemIndex } from './useItemIndex';

const ANSWER_OPTIONS = INSTRUMENT.answerLabels.map((label, index) => ({ value: index + 1, label }));

export function AssessmentScreen(): ReactNode {
  const status = useAssessmentStatus();
  return status ? <AssessmentForm storedDraft={status.resumableDraft} /> : <Screen />;
}

function AssessmentForm({ storedDraft }: { storedDraft: DraftAssessment | null }): ReactNode {
  const navigation = useNavigation();
  const showConfirmDialog = useConfirmDialog();
  const guardDoubleTap = useDoubleTapGuard();
  const form = useAssessmentForm(storedDraft);
  const { answers } = form;
  const { itemIndex, setItemIndex, scheduleItemIndex } = useItemIndex(getResumeIndex(answers));
  const [wasFinishBlocked, setWasFinishBlocked] = useState(false);

  const statement = INSTRUMENT.statements[itemIndex] ?? '';
  const isAnswered = answers[itemIndex] !== UNANSWERED;
  const isLastItem = itemIndex === LAST_ITEM_INDEX;
  const unansweredCount = ASSESSMENT_ITEM_COUNT - countAnswers(answers);
  const hasFinishButton = isLastItem || wasFinishBlocked || unansweredCount === 0;

  usePreventRemove(form.hasUnsavedAnswers, ({ data }) =>
    form.retrySave({
      onSuccess: () => navigation.dispatch(data.action),
      onError: () =>
        showConfirmDialog({
          title: 'Leave without saving?',
          message: "Your latest answers couldn't be saved. If you leave now, they will be lost.",
          confirmLabel: 'Leave anyway',
          onConfirm: async () => navigation.dispatch(data.action),
        }),
    }),
  );

  function answerItem(answer: number): void {
    const nextAnswers = form.setAnswer(itemIndex, answer);
    if (wasFinishBlocked) scheduleItemIndex(findUnansweredIndex(nextAnswers) ?? itemIndex);
    else if (!isLastItem) scheduleItemIndex(itemIndex + 1);
  }

  function finishAssessment(): void {
    const unansweredIndex = findUnansweredIndex(answers);
    if (unansweredIndex === null) {
      form.submitAnswers((id) =>
        navigation.dispatch(StackActions.replace('AssessmentResult', { id })),
      );
      return;
    }
    setWasFinishBlocked(true);
    setItemIndex(unansweredIndex);
  }

  const footer = (form.hasWriteError || hasFinishButton) && (
    <>
      <SaveError isVisible={form.hasWriteError} />
      {wasFinishBlocked && (
        <Notice
          kind="info"
          message={
            unansweredCount > 0
              ? `${formatCount(unansweredCount, 'statement')} left to answer before you finish.`
              : "That's all of them. You can finish now."
          }
        />
      )}
      {hasFinishButton && (
        <Button label="Finish" onPress={() => guardDoubleTap(finishAssessment)} />
      )}
    </>
  );

  return (
    <StepScreen
      stepIndex={itemIndex}
      stepCount={ASSESSMENT_ITEM_COUNT}
      onPreviousStep={() => setItemIndex(itemIndex - 1)}
      footer={footer}
    >
      <StatementCard
        itemIndex={itemIndex}
        statement={statement}
        isHighlighted={wasFinishBlocked && !isAnswered}
      />
      <RadioGroup
        label={statement}
        options={ANSWER_OPTIONS}
        value={answers[itemIndex] ?? null}
        onChange={(answer) => guardDoubleTap(() => answerItem(answer))}
      />
      <Spacer />
      {!isLastItem && (
        <Row justify="space-between" canWrap>
          <Button variant="text" label="Pause and finish later" onPress={navigation.goBack} />
          <Button
            variant="text"
            label={isAnswered ? 'Next' : 'Skip'}
            onPress={() => guardDoubleTap(() => setItemIndex(itemIndex + 1))}
          />
        </Row>
      )}
    </StepScreen>
  );
}
