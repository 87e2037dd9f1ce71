import { isBlank } from './text';
import {
  findStrongestEmotion,
  MAX_EMOTION_COUNT,
  type Emotion,
  type GuiltType,
  type ThoughtRecordAnswers,
} from './thoughtRecord';

/** The editor's values. */
export interface ThoughtRecordInput extends ThoughtRecordAnswers {
  guiltType: GuiltType | null;
  /** Typed but not yet added to `emotions`. It is stored as an emotion, so that it is never lost. */
  pendingEmotionName: string;
}

export const EMPTY_INPUT: ThoughtRecordInput = {
  guiltType: null,
  situation: '',
  automaticThought: '',
  beliefBefore: null,
  emotions: [],
  pendingEmotionName: '',
  evidenceFor: '',
  evidenceAgainst: '',
  balancedThought: '',
  beliefAfter: null,
  outcomeIntensity: null,
};

/** Ignores case and surrounding whitespace. */
export function hasEmotionName(emotion: Emotion, name: string): boolean {
  return emotion.name.trim().toLowerCase() === name.trim().toLowerCase();
}

/** Returns `emotions` unchanged when `name` is blank or a duplicate, or the list is full. */
export function addEmotion(emotions: Emotion[], name: string): Emotion[] {
  const isDuplicate = emotions.some((emotion) => hasEmotionName(emotion, name));
  if (isBlank(name) || isDuplicate || emotions.length >= MAX_EMOTION_COUNT) return emotions;
  return [...emotions, { name: name.trim(), intensity: null }];
}

/** The emotions to store, the pending one included. */
export function listEmotions({ emotions, pendingEmotionName }: ThoughtRecordInput): Emotion[] {
  return addEmotion(emotions, pendingEmotionName);
}

export function listTexts(input: ThoughtRecordInput): string[] {
  return [
    input.situation,
    input.automaticThought,
    ...input.emotions.map(({ name }) => name),
    input.pendingEmotionName,
    input.evidenceFor,
    input.evidenceAgainst,
    input.balancedThought,
  ];
}

/** A guilt type alone is not content. */
export function isInputEmpty(input: ThoughtRecordInput): boolean {
  const ratings = [input.beliefBefore, input.beliefAfter, input.outcomeIntensity];
  return listTexts(input).every(isBlank) && ratings.every((rating) => rating === null);
}

/** Clears `outcomeIntensity` when the emotion that it re-rated is no longer the strongest. */
export function applyInputChanges(
  input: ThoughtRecordInput,
  changes: Partial<ThoughtRecordInput>,
): ThoughtRecordInput {
  const nextInput = { ...input, ...changes };
  const hasSameStrongestEmotion =
    findStrongestEmotion(listEmotions(input))?.name ===
    findStrongestEmotion(listEmotions(nextInput))?.name;
  return hasSameStrongestEmotion ? nextInput : { ...nextInput, outcomeIntensity: null };
}
