import type { AccessState } from '@/domain/entitlement';
import { formatCount } from './formatCount';

/** The status in a few words, for a settings row. */
export function formatAccessSummary(access: AccessState): string {
  switch (access.kind) {
    case 'subscribed':
      return access.isFreeTrial ? 'Active, free trial' : 'Active';
    case 'trial':
      return `Trial, ${formatCount(access.remainingDayCount, 'day')} left`;
    case 'not_started':
      return 'Not started';
    case 'trial_ended':
      return 'Trial ended';
    case 'subscription_ended':
      return 'Ended';
    case 'unverified':
      return 'Not confirmed';
  }
}
