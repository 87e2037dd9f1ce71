import type { StrainBand } from '@/domain/checkIn';
import type { TodayInsight } from '@/domain/insightTypes';
import type { ProfileFields, RecipientType } from '@/domain/profile';
import { MIN_RED_STRAIN } from '@/domain/strain';
import { DIMENSION_STRAIN_NAMES } from './trendText';

// The report addresses the doctor, so its text is in the third person.

const RECIPIENT_NOUNS: Record<RecipientType, string> = {
  parent: 'a parent',
  spouse: 'a spouse or partner',
  child: 'a child',
  other: 'someone close',
};

/** The app's label for the red band, "Running low", could be read as low strain. */
export const REPORT_BAND_LABELS: Record<StrainBand, string> = {
  green: 'Low',
  amber: 'Moderate',
  red: 'High',
};

export const REPORT_METHOD =
  "Strain is this app's own score and is not a validated clinical measure. It combines five self-rated answers on a scale of 0 to 100, where higher is harder. It does not screen for depression, anxiety or risk of harm.";

export function describeCaringRole({
  recipientType,
  hasCaringEnded,
}: Pick<ProfileFields, 'recipientType' | 'hasCaringEnded'>): string {
  const recipient = RECIPIENT_NOUNS[recipientType ?? 'other'];
  return hasCaringEnded ? `Cared for ${recipient}; caring has ended` : `Cares for ${recipient}`;
}

export function describeReportFinding(insight: TodayInsight): { title: string; evidence: string } {
  if (insight.kind === 'sustained_strain') {
    return {
      title: 'Strain has stayed high.',
      evidence: `It averaged ${insight.averageStrain} over the last 14 days, with ${insight.redDayCount} of ${insight.checkInCount} check-ins at ${MIN_RED_STRAIN} or more.`,
    };
  }
  const { strainIncrease, baselineMean, mostIncreasedDimension: dimension } = insight;
  const detail = dimension ? ` ${DIMENSION_STRAIN_NAMES[dimension]} rose most.` : '';
  return {
    title: 'Strain is rising.',
    evidence: `The last 14 days are about ${strainIncrease} points above the earlier average of ${baselineMean}.${detail}`,
  };
}
