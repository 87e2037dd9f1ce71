import type { Dimension, Rating, StrainBand } from '@/domain/checkIn';

interface DimensionText {
  name: string;
  question: string;
  answerLabels: Record<Rating, string>;
}

export const DIMENSION_TEXT: Record<Dimension, DimensionText> = {
  energy: {
    name: 'Energy',
    question: 'How much energy do you have today?',
    answerLabels: { 1: 'Empty', 2: 'Low', 3: 'Some', 4: 'Good', 5: 'Full' },
  },
  guilt: {
    name: 'Guilt',
    question: 'How much guilt have you felt today?',
    answerLabels: { 1: 'None', 2: 'A little', 3: 'Some', 4: 'A lot', 5: 'Constant' },
  },
  support: {
    name: 'Support',
    question: 'How supported do you feel today?',
    answerLabels: { 1: 'On my own', 2: 'Barely', 3: 'Somewhat', 4: 'Mostly', 5: 'Well supported' },
  },
  selfCompassion: {
    name: 'Self-compassion',
    question: 'How kind have you been to yourself?',
    answerLabels: { 1: 'Harsh', 2: 'Critical', 3: 'In between', 4: 'Kind', 5: 'Very kind' },
  },
  sittingWeight: {
    name: 'On your mind',
    question: "What's sitting with you, and how heavy is it?",
    answerLabels: { 1: 'Nothing much', 2: 'Light', 3: 'Noticeable', 4: 'Heavy', 5: 'Very heavy' },
  },
};

export const STRAIN_BAND_LABELS: Record<StrainBand, string> = {
  green: 'Steady',
  amber: 'Stretched',
  red: 'Running low',
};
