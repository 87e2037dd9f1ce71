import type { CompletedAssessment } from '@/domain/assessment';
import type { CheckIn } from '@/domain/checkIn';
import { getInsightRange } from '@/domain/insightSamples';
import { getTrailingRange, type LocalDate } from '@/domain/localDate';
import { DEFAULT_PROFILE_FIELDS, type ProfileFields } from '@/domain/profile';
import type { AppContext } from '../AppContext';
import { createAssessmentRangeQuery } from '../assessments/assessmentQueries';
import { createCheckInRangeQuery } from '../checkIns/checkInQueries';
import { PROFILE_QUERY } from '../profile';
import { fetchDatabaseQuery } from '../queries';

export const REPORT_DAY_COUNTS = [30, 90] as const;

export interface ReportOptions {
  dayCount: (typeof REPORT_DAY_COUNTS)[number];
  shouldIncludeNotes: boolean;
}

/** It has no thought records, so a report cannot contain one. */
export interface ReportData extends ReportOptions {
  currentLocalDate: LocalDate;
  profile: Pick<ProfileFields, 'firstName' | 'recipientType' | 'hasCaringEnded'>;
  /** Covers `getInsightRange`, which starts before the report's window. */
  recentCheckIns: CheckIn[];
  /** The assessments completed within the window, oldest first. */
  assessments: CompletedAssessment[];
}

export async function readReportData(
  context: AppContext,
  options: ReportOptions,
): Promise<ReportData> {
  const { currentLocalDate } = context.store;
  const range = getTrailingRange(currentLocalDate, options.dayCount);
  const [profile, recentCheckIns, assessments] = await Promise.all([
    fetchDatabaseQuery(context, PROFILE_QUERY),
    fetchDatabaseQuery(context, createCheckInRangeQuery(getInsightRange(currentLocalDate))),
    fetchDatabaseQuery(context, createAssessmentRangeQuery(range)),
  ]);
  return {
    ...options,
    currentLocalDate,
    profile: profile ?? DEFAULT_PROFILE_FIELDS,
    recentCheckIns,
    assessments,
  };
}
