import {
  MAX_SUBSCALE_SCORE,
  MIN_HIGH_SCORE,
  MIN_MODERATE_SCORE,
  MIN_SUBSCALE_SCORE,
  type Subscale,
  type SubscaleBand,
} from '@/domain/assessment';

type BandTone = 'bandGreen' | 'bandAmber' | 'bandRed';

export const BAND_RANGES: { band: SubscaleBand; minScore: number; maxScore: number }[] = [
  { band: 'low', minScore: MIN_SUBSCALE_SCORE, maxScore: MIN_MODERATE_SCORE - 1 },
  { band: 'moderate', minScore: MIN_MODERATE_SCORE, maxScore: MIN_HIGH_SCORE - 1 },
  { band: 'high', minScore: MIN_HIGH_SCORE, maxScore: MAX_SUBSCALE_SCORE },
];

/** A high score is favorable for compassion satisfaction and unfavorable for the other two. */
export function getBandTone(subscale: Subscale, band: SubscaleBand): BandTone {
  if (band === 'moderate') return 'bandAmber';
  const favorableBand = subscale === 'cs' ? 'high' : 'low';
  return band === favorableBand ? 'bandGreen' : 'bandRed';
}

/** The position of `score` from 0 to 1, on an axis that gives each integer score an equal interval. */
export function getScoreFraction(score: number): number {
  return (score - MIN_SUBSCALE_SCORE + 0.5) / (MAX_SUBSCALE_SCORE - MIN_SUBSCALE_SCORE + 1);
}
