import type { BaselineComparison } from '@/domain/baseline';
import type { Dimension, StrainBand } from '@/domain/checkIn';

export const RESULT_HEADLINES: Record<StrainBand, string> = {
  green: "You're holding steady.",
  amber: "You're carrying a lot.",
  red: 'Today is a heavy one.',
};

/** The title of the next step, by the most strained dimension. */
export const NEXT_STEP_TITLES: Record<Dimension, string> = {
  energy: 'You could use a breather',
  guilt: 'Guilt showed up today',
  support: 'Support felt thin today',
  selfCompassion: 'You could use some kindness',
  sittingWeight: 'Something is on your mind',
};

/** The title of the next step when no dimension is strained. */
export const LOW_STRAIN_NEXT_STEP_TITLE = 'Keep a little of this for you';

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
