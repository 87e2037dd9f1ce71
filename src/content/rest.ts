import type { RestReason } from '@/domain/restPermission';

export const REST_PERMISSION_HEADLINE = 'You have permission to stop today.';

export const REST_REASON_TEXT: Record<RestReason, string> = {
  single_day: 'Your energy is low, and today is heavy.',
  streak: 'Three recent check-ins were heavy.',
  trend: 'Today is much heavier than your usual.',
};

export function getRestMessage(hasPermission: boolean, hasCaringEnded: boolean): string {
  if (hasCaringEnded) {
    return 'Grief is tiring, and so is relief. After all that you gave, you are allowed to do nothing for a while.';
  }
  return hasPermission
    ? "You're running on empty. Keep you both safe, and let everything else wait."
    : "You don't have to earn it first. Pick one, or just sit for a moment.";
}
