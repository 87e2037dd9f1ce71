import { INSTRUMENT } from '@/content/instrument';
import {
  ASSESSMENT_ITEM_COUNT,
  ITEM_NUMBERS,
  REVERSED_ITEM_NUMBERS,
  SUBSCALES,
  type CompletedAssessment,
  type DraftAssessment,
  type Subscale,
} from '@/domain/assessment';
import { createAssessmentDraft } from '@/domain/assessmentDraft';
import type { LocalDate } from '@/domain/localDate';
import { buildAssessment, buildTimestamp } from './builders';

/** An assessment whose answers spread each of `scores` evenly over the subscale's items. */
export function buildScoredAssessment(
  localDate: LocalDate,
  scores: Record<Subscale, number>,
  overrides: Partial<CompletedAssessment> = {},
): CompletedAssessment {
  const answers = Array<number>(ASSESSMENT_ITEM_COUNT);
  for (const subscale of SUBSCALES) {
    ITEM_NUMBERS[subscale].forEach((itemNumber, index, itemNumbers) => {
      const itemScore = Math.floor((scores[subscale] + index) / itemNumbers.length);
      answers[itemNumber - 1] = REVERSED_ITEM_NUMBERS.includes(itemNumber)
        ? 6 - itemScore
        : itemScore;
    });
  }
  return buildAssessment(localDate, {
    answers,
    instrumentId: INSTRUMENT.instrumentId,
    ...overrides,
  });
}

/** A draft whose first `answerCount` items have the answer 3. */
export function buildAssessmentDraft(
  localDate: LocalDate,
  answerCount: number,
  overrides: Partial<DraftAssessment> = {},
): DraftAssessment {
  const draft = createAssessmentDraft(
    `draft-${localDate}`,
    INSTRUMENT.instrumentId,
    buildTimestamp(localDate),
  );
  return { ...draft, answers: draft.answers.fill(3, 0, answerCount), ...overrides };
}
