import { addDays } from '@/domain/localDate';
import type { ProfileFields } from '@/domain/profile';
import {
  MAX_EMOTION_NAME_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  type ThoughtRecord,
} from '@/domain/thoughtRecord';
import { buildThoughtRecord } from '../builders';
import { seedOnboardedUser, seedRecords, type Scenario } from './seed';

/** A draft that stopped before the balanced thought. */
export const DRAFT_FIELDS: Partial<ThoughtRecord> = {
  status: 'draft',
  balancedThought: '',
  beliefAfter: null,
  outcomeIntensity: null,
};

/** One record per element of `overrides`, newest first, on consecutive dates that end yesterday. */
export function createThoughtRecordScenario(
  overrides: Partial<ThoughtRecord>[],
  profileFields: Partial<ProfileFields> = {},
): Scenario {
  return async (context) => {
    await seedOnboardedUser(context, profileFields);
    await seedRecords(context, {
      thoughtRecords: overrides.map((fields, index) =>
        buildThoughtRecord(addDays(context.currentLocalDate, -1 - index), fields),
      ),
    });
  };
}

function buildLongText(length: number): string {
  return 'I keep going over the same evening and everything I should have said. '
    .repeat(length)
    .slice(0, length);
}

const LONG_FIELDS: Partial<ThoughtRecord> = {
  situation: buildLongText(MAX_SHORT_TEXT_LENGTH),
  automaticThought: buildLongText(MAX_SHORT_TEXT_LENGTH),
  evidenceAgainst: buildLongText(MAX_LONG_TEXT_LENGTH),
  balancedThought: buildLongText(MAX_LONG_TEXT_LENGTH),
  emotions: [buildLongText(MAX_EMOTION_NAME_LENGTH), 'Guilty', 'Angry', 'Lonely', 'Trapped'].map(
    (name) => ({ name, intensity: 100 }),
  ),
};

export const THOUGHT_RECORD_SCENARIOS: Record<string, Scenario> = {
  'thought-records': createThoughtRecordScenario([
    DRAFT_FIELDS,
    {},
    {
      guiltType: 'end_wish',
      situation: "Dad didn't know me today. I wished it would end for him.",
      automaticThought: 'Only a terrible person would think that.',
      evidenceFor: '',
      evidenceAgainst: '',
      balancedThought: 'I want his suffering to stop. I can wish that and love him.',
      beliefAfter: 85,
      outcomeIntensity: 80,
    },
    {
      guiltType: 'patient',
      situation: 'I snapped when he spilled his tea.',
      automaticThought: "I'm cruel.",
      evidenceAgainst: 'I had been calm all day, on four hours of sleep.',
      balancedThought: 'It was one minute of a long day, and I said sorry.',
      beliefAfter: null,
      outcomeIntensity: null,
    },
  ]),
  'thought-records-long': createThoughtRecordScenario([
    { ...LONG_FIELDS, ...DRAFT_FIELDS, evidenceFor: '', evidenceAgainst: '' },
    LONG_FIELDS,
  ]),
  'thought-records-after-caring': createThoughtRecordScenario([], { hasCaringEnded: true }),
};
