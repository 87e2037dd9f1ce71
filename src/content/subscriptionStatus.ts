import type { AccessState } from '@/domain/entitlement';
import type { Timestamp } from '@/domain/timestamp';
import { formatCount } from './formatCount';

const FREE_FEATURES_TEXT = 'Check-ins, rest, and what you wrote stay free.';

const UNVERIFIED_TEXT =
  "The app hasn't reached the store for over 7 days. Go online and try again.";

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

interface AccessDescription {
  title: string;
  description: string;
}

/** The status in full. `formatDate` returns the calendar date of a timestamp. */
export function describeAccess(
  access: AccessState,
  formatDate: (timestamp: Timestamp) => string,
): AccessDescription {
  switch (access.kind) {
    case 'subscribed':
      return {
        title: "You're subscribed",
        description: describePeriod(
          access.isFreeTrial,
          access.expiresAt && formatDate(access.expiresAt),
        ),
      };
    case 'trial':
      return {
        title: `${formatCount(access.remainingDayCount, 'day')} left in your trial`,
        description: `It ends on ${formatDate(access.endsAt)}. You won't be charged unless you subscribe.`,
      };
    case 'not_started':
      return { title: 'No subscription', description: FREE_FEATURES_TEXT };
    case 'trial_ended':
      return { title: 'Your trial has ended', description: FREE_FEATURES_TEXT };
    case 'subscription_ended':
      return { title: 'Your subscription has ended', description: FREE_FEATURES_TEXT };
    case 'unverified':
      return { title: "We couldn't confirm your subscription", description: UNVERIFIED_TEXT };
  }
}

function describePeriod(isFreeTrial: boolean, endDateText: string | null): string {
  if (endDateText === null) return 'Tools and Trends are open to you. Thank you.';
  return isFreeTrial
    ? `Your free trial runs until ${endDateText}. The plan then renews unless you have canceled.`
    : `Your plan runs until ${endDateText}. It then renews unless you have canceled.`;
}

export function formatTrialEnd(dayCount: number): string {
  const day = ['today', 'tomorrow'][dayCount] ?? `in ${formatCount(dayCount, 'day')}`;
  return `Your trial ends ${day}`;
}
