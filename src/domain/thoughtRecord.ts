import * as v from 'valibot';
import { createTextSchema, isBlank } from './text';
import type { Timestamp } from './timestamp';

export const GUILT_TYPES = ['rest', 'patient', 'resentment', 'facility', 'end_wish'] as const;
export type GuiltType = (typeof GUILT_TYPES)[number];

export const MAX_SHORT_TEXT_LENGTH = 1000;
export const MAX_LONG_TEXT_LENGTH = 2000;
export const MAX_EMOTION_NAME_LENGTH = 40;
export const MAX_EMOTION_COUNT = 5;

/** A 0–100 rating. It is null until the user sets it, because 0 is a valid rating. */
const percentSchema = v.nullish(
  v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
  null,
);
const shortTextSchema = v.nullish(createTextSchema(MAX_SHORT_TEXT_LENGTH), '');
const longTextSchema = v.nullish(createTextSchema(MAX_LONG_TEXT_LENGTH), '');
const emotionSchema = v.object({
  name: createTextSchema(MAX_EMOTION_NAME_LENGTH),
  intensity: percentSchema,
});

export const thoughtRecordContentSchema = v.object({
  guiltType: v.picklist(GUILT_TYPES),
  situation: shortTextSchema,
  automaticThought: shortTextSchema,
  beliefBefore: percentSchema,
  emotions: v.nullish(v.pipe(v.array(emotionSchema), v.maxLength(MAX_EMOTION_COUNT)), () => []),
  evidenceFor: longTextSchema,
  evidenceAgainst: longTextSchema,
  balancedThought: longTextSchema,
  beliefAfter: percentSchema,
  outcomeIntensity: percentSchema,
});

export type Emotion = v.InferOutput<typeof emotionSchema>;
export type ThoughtRecordContent = v.InferOutput<typeof thoughtRecordContentSchema>;

export type ThoughtRecordAnswers = Omit<ThoughtRecordContent, 'guiltType'>;

export interface ThoughtRecord extends ThoughtRecordContent {
  id: string;
  status: 'draft' | 'complete';
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type RequiredField = 'situation' | 'automaticThought' | 'beliefBefore' | 'balancedThought';

/** The first field, in step order, that prevents completion. */
export function findMissingField(content: ThoughtRecordAnswers): RequiredField | null {
  if (isBlank(content.situation)) return 'situation';
  if (isBlank(content.automaticThought)) return 'automaticThought';
  if (content.beliefBefore === null) return 'beliefBefore';
  if (isBlank(content.balancedThought)) return 'balancedThought';
  return null;
}

/** The emotion that `outcomeIntensity` re-rates. The first wins a tie, and an unrated one ranks last. */
export function findStrongestEmotion(emotions: Emotion[]): Emotion | null {
  const maxIntensity = Math.max(...emotions.map(({ intensity }) => intensity ?? -1));
  return emotions.find(({ intensity }) => (intensity ?? -1) === maxIntensity) ?? null;
}
