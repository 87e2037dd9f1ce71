import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { SaveError } from '@/components/SaveError';
import { StepScreen } from '@/components/StepScreen';
import { useCrisisScan } from '@/components/useCrisisScan';
import { DIMENSIONS, MAX_NOTE_LENGTH, type CheckIn } from '@/domain/checkIn';
import { useStore } from '@/state/AppContext';
import { useCheckIn } from '@/state/checkIns/checkInQueries';
import { useCheckInForm } from '@/state/checkIns/useCheckInForm';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { useDoubleTapGuard } from '@/ui/useDoubleTapGuard';
import { QuestionCard } from './QuestionCard';

export function CheckInScreen(): ReactNode {
  // The date is fixed on mount, so that midnight does not reload the form.
  const [openedLocalDate] = useState(useStore().currentLocalDate);
  const existingCheckIn = useCheckIn(openedLocalDate);
  return existingCheckIn === undefined ? (
    <Screen />
  ) : (
    <CheckInForm existingCheckIn={existingCheckIn} />
  );
}

function CheckInForm({ existingCheckIn }: { existingCheckIn: CheckIn | null }): ReactNode {
  const navigation = useNavigation();
  const { draft, isUnchanged, hasWriteError, updateDraft, submitDraft } =
    useCheckInForm(existingCheckIn);
  const scanNote = useCrisisScan(() => (isUnchanged ? [] : [draft.sittingNote]));
  const guardDoubleTap = useDoubleTapGuard();
  const { stepIndex } = draft;
  const dimension = DIMENSIONS[stepIndex] ?? DIMENSIONS[0];
  const isLastStep = stepIndex === DIMENSIONS.length - 1;

  function showResult({ localDate }: CheckIn): void {
    navigation.dispatch(
      StackActions.replace('CheckInResult', {
        localDate,
        hasDateChanged: localDate !== draft.localDate,
      }),
    );
  }

  function advanceForm(): void {
    if (isLastStep) submitDraft({ onSuccess: showResult, onError: scanNote });
    else updateDraft({ stepIndex: stepIndex + 1 });
  }

  return (
    <StepScreen
      stepIndex={stepIndex}
      stepCount={DIMENSIONS.length}
      tone={dimension}
      onPreviousStep={() => updateDraft({ stepIndex: stepIndex - 1 })}
      footer={
        <>
          <SaveError isVisible={hasWriteError} />
          <Button
            label={isLastStep ? 'Save check-in' : 'Next'}
            isDisabled={draft[dimension] === null}
            onPress={() => guardDoubleTap(advanceForm)}
          />
        </>
      }
    >
      <QuestionCard
        dimension={dimension}
        rating={draft[dimension]}
        onChangeRating={(rating) => updateDraft({ [dimension]: rating })}
      />
      {isLastStep && (
        <TextField
          label="What is on your mind?"
          isLabelHidden
          placeholder="Put it into words, if you like"
          hint="Optional"
          value={draft.sittingNote}
          onChangeText={(sittingNote) => updateDraft({ sittingNote })}
          maxLength={MAX_NOTE_LENGTH}
          lineCount={2}
          tone={dimension}
        />
      )}
    </StepScreen>
  );
}
