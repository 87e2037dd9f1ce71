import * as v from 'valibot';
import type { LocalDate } from './localDate';
import { createTextSchema } from './text';
import type { Timestamp } from './timestamp';

export const DIMENSIONS = [
  'energy',
  'guilt',
  'support',
  'selfCompassion',
  'sittingWeight',
] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

export const MAX_NOTE_LENGTH = 500;

export type StrainBand = 'green' | 'amber' | 'red';

export type CheckInAnswers = Record<Dimension, Rating>;

const ratingSchema = v.picklist(RATINGS);

export const checkInInputSchema = v.object({
  energy: ratingSchema,
  guilt: ratingSchema,
  support: ratingSchema,
  selfCompassion: ratingSchema,
  sittingWeight: ratingSchema,
  sittingNote: v.nullish(createTextSchema(MAX_NOTE_LENGTH), null),
});

export interface CheckIn extends CheckInAnswers {
  id: string;
  localDate: LocalDate;
  sittingNote: string | null;
  strain: number;
  band: StrainBand;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}
