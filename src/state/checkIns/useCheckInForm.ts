import { useEffect, useState } from 'react';
import type { CheckIn } from '@/domain/checkIn';
import { createCheckInDraft, hasSameAnswers, type CheckInDraft } from '@/domain/checkInDraft';
import { toTimestamp } from '@/domain/timestamp';
import { useAppContext, useStore } from '../AppContext';
import { setCheckInDraft } from '../store';
import { useAction } from '../useAction';
import { persistCheckInDraft, persistIsFormOpen } from './checkInDraftActions';
import { saveCheckIn } from './saveCheckIn';

interface SubmitCallbacks {
  onSuccess(checkIn: CheckIn): void;
  onError(): void;
}

interface CheckInForm {
  draft: CheckInDraft;
  /** True when the form shows a saved check-in that the user has neither changed nor submitted. */
  isUnchanged: boolean;
  hasWriteError: boolean;
  updateDraft(changes: Partial<CheckInDraft>): void;
  submitDraft(callbacks: SubmitCallbacks): void;
}

/** The check-in form, which persists each change. `existingCheckIn` is read once, on mount. */
export function useCheckInForm(existingCheckIn: CheckIn | null): CheckInForm {
  const { services, store } = useAppContext();
  const storedDraft = useStore().checkInDraft;
  const [initialDraft] = useState(() =>
    createCheckInDraft(existingCheckIn, services.clock.getNow()),
  );
  // Paging through unchanged answers is not worth a draft, so that step is component state.
  const [unchangedStepIndex, setUnchangedStepIndex] = useState(0);
  const persist = useAction(persistCheckInDraft);
  const save = useAction(saveCheckIn);
  const { mutate: setIsFormOpen } = useAction(persistIsFormOpen);

  useEffect(() => {
    setIsFormOpen(true);
    return () => setIsFormOpen(false);
  }, [setIsFormOpen]);

  // A save clears the stored draft; the submitted one stays on screen during the transition.
  const submittedDraft = save.isPending || save.isSuccess ? save.variables : null;
  const draft = submittedDraft ?? storedDraft ?? { ...initialDraft, stepIndex: unchangedStepIndex };

  function updateDraft(changes: Partial<CheckInDraft>): void {
    if (submittedDraft) return;
    const updatedAt = toTimestamp(services.clock.getNow());
    const nextDraft = { ...draft, ...changes, isFormOpen: true, updatedAt };
    const draftToStore = hasSameAnswers(nextDraft, initialDraft) ? null : nextDraft;
    setUnchangedStepIndex(draftToStore ? 0 : nextDraft.stepIndex);
    setCheckInDraft(store, draftToStore);
    persist.mutate(draftToStore);
  }

  return {
    draft,
    isUnchanged: storedDraft === null && save.isIdle,
    hasWriteError: save.isError || (persist.isError && !submittedDraft),
    updateDraft,
    submitDraft(callbacks) {
      if (!submittedDraft) save.mutate(draft, callbacks);
    },
  };
}
