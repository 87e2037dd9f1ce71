import type { Dimension } from '@/domain/checkIn';
import type { CheckInDescription } from '@/domain/insightFallback';
import type { Insight, InsightKind } from '@/domain/insightTypes';
import { formatCount } from './formatCount';

export interface InsightText {
  title: string;
  evidence: string;
}

/** Indexed by the ISO weekday minus 1. */
const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const DIMENSION_NOUNS: Record<Dimension, string> = {
  energy: 'low energy',
  guilt: 'guilt',
  support: 'lack of support',
  selfCompassion: 'self-criticism',
  sittingWeight: "what's on your mind",
};

const CHANGE_TITLES: Record<Dimension, { improved: string; worsened: string }> = {
  energy: { improved: 'Your energy has picked up', worsened: 'Your energy has dropped' },
  guilt: { improved: 'Guilt has eased', worsened: 'Guilt has been louder' },
  support: { improved: "You've felt more supported", worsened: "You've felt less supported" },
  selfCompassion: {
    improved: "You've been kinder to yourself",
    worsened: "You've been harder on yourself",
  },
  sittingWeight: {
    improved: 'Your mind has felt lighter',
    worsened: 'More has been on your mind',
  },
};

const PENDING_KIND_TEXT: Record<InsightKind, string> = {
  sustained_strain: 'whether heavy days are adding up',
  rising_strain: 'whether things are getting heavier than your usual',
  changed_dimension: 'which of your five answers is changing',
  highest_strain_weekday: 'whether one day of the week is harder',
};

export function describeInsight(insight: Insight, hasCaringEnded: boolean): InsightText {
  switch (insight.kind) {
    case 'sustained_strain': {
      const advice = hasCaringEnded
        ? "You don't have to carry this alone."
        : 'It may be time for respite care.';
      return {
        title: "It's been a heavy two weeks",
        evidence: `Strain averaged ${insight.averageStrain} over ${insight.checkInCount} check-ins. ${advice}`,
      };
    }
    case 'rising_strain': {
      const { strainIncrease, baselineMean, mostIncreasedDimension: dimension } = insight;
      const detail = dimension
        ? ` ${capitalizeText(DIMENSION_NOUNS[dimension])} added the most.`
        : '';
      return {
        title: 'Things have been getting heavier',
        evidence: `About ${strainIncrease} points above your usual ${baselineMean}.${detail}`,
      };
    }
    case 'changed_dimension':
      return {
        title: CHANGE_TITLES[insight.dimension][insight.isImprovement ? 'improved' : 'worsened'],
        evidence: `From ${insight.baselineMeanRating.toFixed(1)} to ${insight.recentMeanRating.toFixed(1)} out of 5, comparing four weeks with the four before.`,
      };
    case 'highest_strain_weekday': {
      const weekdays = `${WEEKDAY_NAMES[insight.weekday - 1]}s`;
      return {
        title: `${weekdays} tend to be heavier`,
        evidence: `Strain averaged ${insight.weekdayMean} on ${insight.weekdayCheckInCount} ${weekdays}, and ${insight.otherWeekdaysMean} on other days.`,
      };
    }
  }
}

export function describeDimensionRanking({
  checkInCount,
  mostStrainedDimensions,
  leastStrainedDimensions,
}: CheckInDescription): InsightText {
  const sample = `your last ${checkInCount === 1 ? 'check-in' : formatCount(checkInCount, 'check-in')}`;
  if (mostStrainedDimensions.length === 0) {
    return {
      title: 'No one thing stands out',
      evidence: `All five answers came out even in ${sample}.`,
    };
  }
  return {
    title: `${capitalizeText(joinDimensionNouns(mostStrainedDimensions))} weighed most`,
    evidence: `That's from ${sample}. ${capitalizeText(joinDimensionNouns(leastStrainedDimensions))} weighed least.`,
  };
}

/** What more check-ins will show next. Null when every rule has enough check-ins. */
export function describePendingKinds(pendingKinds: InsightKind[]): string | null {
  const phrases = pendingKinds.slice(0, 2).map((kind) => PENDING_KIND_TEXT[kind]);
  return phrases.length > 0 ? `More check-ins will show ${phrases.join(', and later ')}.` : null;
}

function joinDimensionNouns(dimensions: Dimension[]): string {
  const nouns = dimensions.map((dimension) => DIMENSION_NOUNS[dimension]);
  return [nouns.slice(0, -1).join(', '), nouns.at(-1)].filter(Boolean).join(' and ');
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
