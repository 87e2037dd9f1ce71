import { formatAccessSummary } from '@/content/subscriptionStatus';
import { useAccessState } from './entitlement';

/** For example "Trial, 5 days left". */
export function useSubscriptionSummary(): string {
  return formatAccessSummary(useAccessState());
}
