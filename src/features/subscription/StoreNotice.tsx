import type { ReactNode } from 'react';
import { SaveError } from '@/components/SaveError';
import { STORE_RESULT_MESSAGES } from '@/content/subscriptionPlans';
import type { StoreActions } from '@/state/subscription/useStoreActions';
import { Notice } from '@/ui/Notice';

/** The result of the most recent purchase or restore. */
export function StoreNotice({ actions }: { actions: StoreActions }): ReactNode {
  const { result, hasWriteError } = actions;
  const message = result && STORE_RESULT_MESSAGES[result];
  if (!message) return <SaveError isVisible={hasWriteError} />;
  const isError = result === 'refused' || result === 'unavailable';
  return <Notice kind={isError ? 'error' : 'info'} message={message} />;
}
