import type { BaselineComparison } from '@/domain/baseline';
import type { StrainBand } from '@/domain/checkIn';
import type { NextStepReason } from '@/domain/nextSteps';

export const RESULT_HEADLINES: Record<StrainBand, string> = {
  green: "You're holding steady.",
  amber: "You're carrying a lot.",
  red: 'Today is a heavy one.',
};

export const NEXT_STEP_TITLES: Record<NextStepReason, string> = {
  energy: 'You could use a breather',
  guilt: 'Guilt showed up today',
  support: 'Support felt thin today',
  selfCompassion: 'You could use some kindness',
  sittingWeight: 'Something is on your mind',
  lowStrain: 'Keep a little of this for you',
  restAccepted: 'You chose to rest today',
  depleted: 'Rest would help, too',
};

const MAX_NEGLIGIBLE_DIFFERENCE = 5;
const MIN_LARGE_DIFFERENCE = 20;

export function describeBaselineComparison(comparison: BaselineComparison): string {
  if (!comparison.hasBaseline) {
    const count = comparison.missingCheckInCount;
    return `${count} more ${count === 1 ? 'check-in' : 'check-ins'} and we'll know your usual.`;
  }

  const { baselineMean, difference } = comparison;
  if (Math.abs(difference) <= MAX_NEGLIGIBLE_DIFFERENCE)
    return `Close to your usual ${baselineMean}.`;
  const amount = Math.abs(difference) >= MIN_LARGE_DIFFERENCE ? 'A lot' : 'A little';
  return `${amount} ${difference > 0 ? 'more' : 'less'} than your usual ${baselineMean}.`;
}
