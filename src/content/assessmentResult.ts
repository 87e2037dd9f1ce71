import type { AssessmentScores, Subscale, SubscaleBand } from '@/domain/assessment';
import {
  getFatiguePattern,
  type FatiguePattern,
  type ScoreLevel,
} from '@/domain/assessmentFindings';

/** By fatigue pattern, then by the band of compassion satisfaction. */
const HEADLINES: Record<FatiguePattern, Record<SubscaleBand, string>> = {
  low: {
    high: 'Caring is giving you more than it takes.',
    moderate: 'You are finding a way to carry this.',
    low: 'You are coping, but getting little back.',
  },
  moderate: {
    high: 'This matters to you, and it has a cost.',
    moderate: 'Caring gives you something, and it takes a lot, too.',
    low: 'You keep giving, and little is coming back.',
  },
  burnout: {
    high: 'You still find meaning in this, and it is wearing you down.',
    moderate: 'Caring is taking more than you can put back.',
    low: 'You are worn out, and the good parts are hard to feel.',
  },
  traumaticStress: {
    high: 'You care deeply, and their pain stays with you.',
    moderate: 'What they go through is staying with you.',
    low: 'Worry is crowding out the good moments.',
  },
  combined: {
    high: 'Your heart is in this, and it is costing you dearly.',
    moderate: 'You are worn down and on alert at the same time.',
    low: 'You have been carrying too much, with too little relief.',
  },
};

export function getAssessmentHeadline(scores: AssessmentScores): string {
  return HEADLINES[getFatiguePattern(scores)][scores.csBand];
}

/** The name for the pattern, shown below the headline. */
export const PATTERN_SUMMARIES: Record<FatiguePattern, string> = {
  low: 'Your answers show few signs of compassion fatigue. You still get to have hard days.',
  moderate: 'Your answers show some signs of compassion fatigue, the wear that comes from caring.',
  burnout:
    'Your answers show signs of burnout. That comes from too much to do, not too little love.',
  traumaticStress:
    "Your answers show signs of secondary traumatic stress, the mark left by being close to someone's suffering.",
  combined:
    'Your answers show signs of both burnout and stress, which together are called compassion fatigue. It is not a failing.',
};

export const SCORE_EXPLANATIONS: Record<Subscale, Record<ScoreLevel, string>> = {
  cs: {
    low: 'Caring gives you very little back right now. That says how hard it is, not how much you care.',
    lowerModerate: 'There are good moments, but the work can bury them.',
    upperModerate: 'Caring often feels worthwhile, though some days it is only work.',
    high: 'Caring still gives you something back. You can feel that and be tired, too.',
  },
  bo: {
    low: 'You mostly have the strength for what your days ask. Protect whatever makes that possible.',
    lowerModerate:
      'The work is wearing on you. You do not have to wait until it gets worse to ask for help.',
    upperModerate:
      'You are often drained, and rest may not be enough. This is worth telling your own doctor about.',
    high: 'You may feel exhausted and trapped. This is too much for one person. Please talk to your own doctor soon.',
  },
  sts: {
    low: 'Their hardest moments rarely stay with you.',
    lowerModerate:
      'Some of what you have seen stays with you, and it can be hard to relax. That deserves care, too.',
    upperModerate:
      'You are often on alert, even when things are quiet. This is worth telling your own doctor about.',
    high: 'Fear or painful memories may be with you much of the time. There is help for this. Please talk to your own doctor soon.',
  },
};

/** "Up 5", "Down 2" or "No change". */
export function describeScoreChange(difference: number): string {
  if (difference === 0) return 'No change';
  return `${difference > 0 ? 'Up' : 'Down'} ${Math.abs(difference)}`;
}
