import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import {
  ASSESSMENT_ITEM_COUNT,
  scoreAssessment,
  type CompletedAssessment,
} from '@/domain/assessment';
import type { CheckIn } from '@/domain/checkIn';
import { addDays, type LocalDate } from '@/domain/localDate';
import type { RestPermission } from '@/domain/restPermission';
import { evaluateRestRule } from '@/domain/restRule';
import type { ThoughtRecord } from '@/domain/thoughtRecord';
import { buildAssessment, buildThoughtRecord } from '../builders';
import { sampleBoolean, sampleElement } from './random';
import { NOTES_BY_BAND, THOUGHT_RECORD_TEXTS } from './sampleText';
import { sampleStrainTerm, simulateCheckIns, type SimulationOptions } from './simulateCheckIns';

const NOTE_PROBABILITY = 0.35;
const REST_ACCEPTANCE_PROBABILITY = 0.7;
/** The rest rule reads 30 days, which hold at most 30 check-ins. */
const REST_RULE_CHECK_IN_COUNT = 30;

/** For each assessment item, whether a higher answer means more strain under the scoring key. */
const IS_STRAIN_ITEM = Array.from({ length: ASSESSMENT_ITEM_COUNT }, (_, itemIndex) => {
  const answers = Array<number>(ASSESSMENT_ITEM_COUNT).fill(3);
  answers[itemIndex] = 4;
  const { csScore, boScore, stsScore } = scoreAssessment(answers);
  return Math.max(boScore, stsScore) > csScore;
});

/** Each list is in ascending date order. */
export interface History {
  checkIns: CheckIn[];
  restPermissions: RestPermission[];
  assessments: CompletedAssessment[];
  thoughtRecords: ThoughtRecord[];
}

interface HistoryOptions extends SimulationOptions {
  seed: number;
  thoughtRecordCount: number;
  assessmentCount: number;
}

export function generateHistory(options: HistoryOptions): History {
  const generator = mersenne(options.seed);
  const checkIns = simulateCheckIns(generator, options).map((checkIn) =>
    sampleBoolean(generator, NOTE_PROBABILITY)
      ? { ...checkIn, sittingNote: sampleElement(generator, NOTES_BY_BAND[checkIn.band]) }
      : checkIn,
  );
  return {
    checkIns,
    restPermissions: generateRestPermissions(generator, checkIns, options.endDate),
    assessments: generateAssessments(generator, options),
    thoughtRecords: generateThoughtRecords(generator, options),
  };
}

/** Only a permission dated `endDate` is pending. */
function generateRestPermissions(
  generator: RandomGenerator,
  checkIns: CheckIn[],
  endDate: LocalDate,
): RestPermission[] {
  return checkIns.flatMap((checkIn, index): RestPermission[] => {
    const previousCheckIns = checkIns.slice(Math.max(0, index - REST_RULE_CHECK_IN_COUNT), index);
    const triggerReason = evaluateRestRule(checkIn, previousCheckIns);
    if (!triggerReason) return [];
    const { localDate, createdAt } = checkIn;
    const answer = sampleBoolean(generator, REST_ACCEPTANCE_PROBABILITY) ? 'accepted' : 'dismissed';
    const response = localDate === endDate ? 'pending' : answer;
    return [{ id: `rest-permission-${localDate}`, localDate, triggerReason, response, createdAt }];
  });
}

function generateAssessments(
  generator: RandomGenerator,
  options: HistoryOptions,
): CompletedAssessment[] {
  return distributeDates(options, options.assessmentCount).map(({ dayIndex, localDate }, index) => {
    const answers = IS_STRAIN_ITEM.map((isStrainItem) => {
      const term = sampleStrainTerm(generator, options.getMeanStrain(dayIndex));
      return isStrainItem ? 1 + term : 5 - term;
    });
    return buildAssessment(localDate, { id: `assessment-${localDate}-${index}`, answers });
  });
}

function generateThoughtRecords(
  generator: RandomGenerator,
  options: HistoryOptions,
): ThoughtRecord[] {
  return distributeDates(options, options.thoughtRecordCount).map(({ localDate }, index) => {
    const beliefBefore = 5 * uniformInt(generator, 13, 19);
    const intensity = 5 * uniformInt(generator, 12, 18);
    return buildThoughtRecord(localDate, {
      ...sampleElement(generator, THOUGHT_RECORD_TEXTS),
      id: `thought-record-${localDate}-${index}`,
      beliefBefore,
      beliefAfter: beliefBefore - 5 * uniformInt(generator, 0, 9),
      emotions: [{ name: 'Guilty', intensity }],
      outcomeIntensity: intensity - 5 * uniformInt(generator, 0, 8),
    });
  });
}

/** The midpoints of `recordCount` equal intervals of the simulated period. */
function distributeDates(
  { endDate, dayCount }: SimulationOptions,
  recordCount: number,
): { dayIndex: number; localDate: LocalDate }[] {
  return Array.from({ length: recordCount }, (_, recordIndex) => {
    const dayIndex = Math.floor(((recordIndex + 0.5) * dayCount) / recordCount);
    return { dayIndex, localDate: addDays(endDate, dayIndex + 1 - dayCount) };
  });
}
