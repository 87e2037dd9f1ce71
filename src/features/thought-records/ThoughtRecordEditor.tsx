import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SaveError } from '@/components/SaveError';
import { StepScreen } from '@/components/StepScreen';
import { useCrisisScan } from '@/components/useCrisisScan';
import { useSaveBeforeExit } from '@/components/useSaveBeforeExit';
import { REVERTED_TO_DRAFT_MESSAGE } from '@/content/thoughtRecordText';
import { findMissingField, type ThoughtRecord } from '@/domain/thoughtRecord';
import { listTexts } from '@/domain/thoughtRecordInput';
import {
  isStepPartlyAnswered,
  REQUIRED_FIELD_STEPS,
  THOUGHT_RECORD_STEPS,
  type ThoughtRecordStep,
} from '@/domain/thoughtRecordSteps';
import { useThoughtRecordForm } from '@/state/thoughtRecords/useThoughtRecordForm';
import { Button } from '@/ui/Button';
import { Spacer } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { useDoubleTapGuard } from '@/ui/useDoubleTapGuard';
import { InlineButton } from './InlineButton';
import { AnswerStepContent } from './steps/AnswerStepContent';
import { GuiltTypeStep } from './steps/GuiltTypeStep';
import { SupportLink } from './SupportLink';
import { useDeleteDialog } from './useDeleteDialog';

interface ThoughtRecordEditorProps {
  /** Null starts a new record. */
  record: ThoughtRecord | null;
  initialStep: ThoughtRecordStep;
}

export function ThoughtRecordEditor({ record, initialStep }: ThoughtRecordEditorProps): ReactNode {
  const navigation = useNavigation();
  const guardDoubleTap = useDoubleTapGuard();
  const form = useThoughtRecordForm(record);
  const showDeleteDialog = useDeleteDialog('draft', () =>
    form.deleteRecord().then(navigation.goBack),
  );
  const [step, setStep] = useState(initialStep);
  const [wasCompleteBlocked, setWasCompleteBlocked] = useState(false);
  const isCompleting = useRef(false);

  const { input } = form;
  const { guiltType } = input;
  const wasComplete = record?.status === 'complete';
  const missingField = findMissingField(input);
  const stepIndex = THOUGHT_RECORD_STEPS.indexOf(step);
  const nextStep = THOUGHT_RECORD_STEPS[stepIndex + 1];

  const scanTexts = useCrisisScan(() => (wasComplete && !form.isEdited ? [] : listTexts(input)));
  useSaveBeforeExit(form.hasUnsavedChanges, form.saveChanges);

  function showStep(targetStep: ThoughtRecordStep): void {
    Keyboard.dismiss();
    setStep(targetStep);
    void form.saveChanges();
  }

  function advanceToStep(targetStep: ThoughtRecordStep): void {
    // Next sits above the keyboard, which hides the step's second input. Reveal that input first.
    if (Keyboard.isVisible() && isStepPartlyAnswered(step, input)) Keyboard.dismiss();
    else showStep(targetStep);
  }

  function showRecord(): void {
    const isAboveRecord = navigation.getState()?.routes.at(-2)?.name === 'ThoughtRecord';
    if (isAboveRecord) navigation.goBack();
    else navigation.dispatch(StackActions.replace('ThoughtRecord', { id: form.id }));
  }

  async function completeRecord(): Promise<void> {
    if (missingField) {
      setWasCompleteBlocked(true);
      showStep(REQUIRED_FIELD_STEPS[missingField]);
      return scanTexts();
    }
    if (isCompleting.current) return;
    isCompleting.current = true;
    const isSaved = await form.completeRecord();
    isCompleting.current = false;
    // The user can leave during the write.
    if (!navigation.isFocused()) return;
    if (isSaved) showRecord();
    else scanTexts();
  }

  // The situation and evidence steps ask what the user did, which may be physical harm.
  const hasSupportLink = guiltType === 'end_wish' || step === 'situation' || step === 'evidence';
  const savedLabel = wasComplete && !missingField ? 'Saved' : 'Draft saved';
  // Once Complete has led back to a step, the user need not page forward again.
  const canCompleteEarly = nextStep && (wasComplete || wasCompleteBlocked) && !missingField;

  const footer = (
    <>
      <SaveError isVisible={form.hasWriteError} />
      <Button
        label={nextStep ? 'Next' : 'Complete'}
        isDisabled={guiltType === null}
        onPress={() =>
          guardDoubleTap(() => (nextStep ? advanceToStep(nextStep) : completeRecord()))
        }
      />
      {canCompleteEarly && (
        <Button
          variant="text"
          label={wasComplete ? 'Done' : 'Complete'}
          onPress={() => guardDoubleTap(completeRecord)}
        />
      )}
    </>
  );

  return (
    <StepScreen
      stepIndex={stepIndex}
      stepCount={THOUGHT_RECORD_STEPS.length}
      tone="guilt"
      onPreviousStep={() => showStep(THOUGHT_RECORD_STEPS[stepIndex - 1] ?? step)}
      footer={footer}
    >
      {step === 'guiltType' || guiltType === null ? (
        <GuiltTypeStep
          value={guiltType}
          onChange={(value) => form.updateInput({ guiltType: value })}
        />
      ) : (
        <AnswerStepContent
          step={step}
          guiltType={guiltType}
          input={input}
          onChange={form.updateInput}
          missingField={wasCompleteBlocked ? missingField : null}
          saveStatus={form.hasStoredContent && !form.hasWriteError ? savedLabel : null}
        />
      )}
      {wasComplete && missingField && <Notice kind="info" message={REVERTED_TO_DRAFT_MESSAGE} />}
      <Spacer />
      {guiltType && hasSupportLink && <SupportLink guiltType={guiltType} />}
      {record?.status === 'draft' && (
        <InlineButton
          label="Delete draft"
          icon={Trash}
          color="textSecondary"
          onPress={showDeleteDialog}
        />
      )}
    </StepScreen>
  );
}
