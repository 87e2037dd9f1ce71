import { useEffect } from 'react';
import { useAppContext, type AppContext } from './AppContext';
import { expireCheckInDraft } from './checkIns/checkInDraftActions';
import { getTimeState } from './store';

/** Keeps the store's time current. Mount it once. */
export function useTimeRefresh(): void {
  const context = useAppContext();

  useEffect(() => context.services.clock.addMinuteListener(() => refreshTime(context)), [context]);
  useEffect(() => addForegroundListener(context), [context]);
}

function addForegroundListener(context: AppContext): () => void {
  return context.services.lifecycle.addStateListener((lifecycleState) => {
    if (lifecycleState !== 'active') return;
    refreshTime(context);
    context.store.foregroundCount += 1;
  });
}

function refreshTime(context: AppContext): void {
  Object.assign(context.store, getTimeState(context.services.clock.getNow()));
  // After a failed read the draft is unchanged, and the next minute tries again.
  expireCheckInDraft(context).catch(() => undefined);
}
