import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { SaveError } from '@/components/SaveError';
import { StepScreen } from '@/components/StepScreen';
import { useSaveBeforeExit } from '@/components/useSaveBeforeExit';
import { describeUnansweredCount } from '@/content/assessmentStatus';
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
import { Row } from '@/ui/layout';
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
  const guardDoubleTap = useDoubleTapGuard();
  const form = useAssessmentForm(storedDraft);
  useSaveBeforeExit(form.hasUnsavedChanges, form.saveChanges);
  const { answers } = form;
  const { itemIndex, setItemIndex, scheduleItemIndex } = useItemIndex(getResumeIndex(answers));
  const [wasFinishBlocked, setWasFinishBlocked] = useState(false);

  const statement = INSTRUMENT.statements[itemIndex] ?? '';
  const isAnswered = answers[itemIndex] !== UNANSWERED;
  const isLastItem = itemIndex === LAST_ITEM_INDEX;
  const unansweredCount = ASSESSMENT_ITEM_COUNT - countAnswers(answers);
  const hasFinishButton = isLastItem || unansweredCount === 0;
  const isHighlighted = wasFinishBlocked && !isAnswered;

  /** After a blocked Finish, the sequence omits the answered cards except the last one. */
  function getNextIndex(): number {
    if (!wasFinishBlocked || unansweredCount === 0) return itemIndex + 1;
    return findUnansweredIndex(answers, itemIndex + 1) ?? LAST_ITEM_INDEX;
  }

  function answerItem(answer: number): void {
    form.setAnswer(itemIndex, answer);
    const isLastMissingAnswer = !isAnswered && unansweredCount === 1;
    if (!isLastItem && !isLastMissingAnswer) scheduleItemIndex(getNextIndex());
  }

  async function finishAssessment(): Promise<void> {
    const unansweredIndex = findUnansweredIndex(answers);
    if (unansweredIndex !== null) {
      setWasFinishBlocked(true);
      return setItemIndex(unansweredIndex);
    }
    const isSaved = await form.submitAnswers();
    // The user can leave during the write.
    if (isSaved && navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('AssessmentResult', { id: form.id }));
    }
  }

  const footer = (form.hasWriteError || hasFinishButton) && (
    <>
      <SaveError isVisible={form.hasWriteError} />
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
      <StatementCard itemIndex={itemIndex} statement={statement} isHighlighted={isHighlighted} />
      <RadioGroup
        label={statement}
        options={ANSWER_OPTIONS}
        value={answers[itemIndex] ?? null}
        onChange={(answer) => guardDoubleTap(() => answerItem(answer))}
      />
      {wasFinishBlocked && (
        <Notice kind="info" message={describeUnansweredCount(unansweredCount)} />
      )}
      {!isLastItem && (
        <Row justify="space-between" canWrap>
          <Button
            variant="text"
            label="Pause and finish later"
            onPress={() => guardDoubleTap(navigation.goBack)}
          />
          <Button
            variant="text"
            label={isAnswered ? 'Next' : 'Skip'}
            onPress={() => guardDoubleTap(() => setItemIndex(getNextIndex()))}
          />
        </Row>
      )}
    </StepScreen>
  );
}
