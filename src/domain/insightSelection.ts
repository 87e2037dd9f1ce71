import type { CheckIn } from './checkIn';
import {
  detectRisingStrain,
  detectSustainedStrain,
  findChangedDimension,
  findHighestStrainWeekday,
} from './insights';
import type { Insight, InsightKind, TodayInsight } from './insightTypes';
import { getTrailingRange, isInRange, type LocalDate } from './localDate';

const DISMISSAL_DAY_COUNT = 14;

export interface InsightDismissal {
  kind: InsightKind;
  dismissedLocalDate: LocalDate;
}

/** Every insight that applies, in priority order. Dismissals do not affect this list. */
export function listInsights(checkIns: CheckIn[], currentLocalDate: LocalDate): Insight[] {
  return [
    ...listTodayInsights(checkIns, currentLocalDate),
    findChangedDimension(checkIns, currentLocalDate),
    findHighestStrainWeekday(checkIns, currentLocalDate),
  ].filter((insight) => insight !== null);
}

/** A dismissal hides its `kind` on `dismissedLocalDate` and the 13 dates after it. */
export function selectTodayInsight(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
  dismissals: InsightDismissal[],
): TodayInsight | null {
  const range = getTrailingRange(currentLocalDate, DISMISSAL_DAY_COUNT);
  const dismissedKinds = dismissals
    .filter(({ dismissedLocalDate }) => isInRange(dismissedLocalDate, range))
    .map(({ kind }) => kind);
  const insights = listTodayInsights(checkIns, currentLocalDate);
  return insights.find(({ kind }) => !dismissedKinds.includes(kind)) ?? null;
}

/** The insights about the last 14 days, in priority order. */
export function listTodayInsights(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): TodayInsight[] {
  return [
    detectSustainedStrain(checkIns, currentLocalDate),
    detectRisingStrain(checkIns, currentLocalDate),
  ].filter((insight) => insight !== null);
}
