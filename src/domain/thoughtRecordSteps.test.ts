import { EMPTY_INPUT } from './thoughtRecordInput';
import { findResumeStep, isStepPartlyAnswered } from './thoughtRecordSteps';

test.each([
  [{ situation: 'a' }, 'situation'],
  [{ beliefBefore: 0 }, 'thought'],
  [{ emotions: [{ name: 'Guilty', intensity: 80 }] }, 'emotions'],
  [{ evidenceFor: 'a' }, 'evidence'],
  [{ situation: 'a', balancedThought: 'a' }, 'balancedThought'],
  [{ outcomeIntensity: 0 }, 'outcome'],
])('a draft with %j resumes at %s', (fields, expectedStep) => {
  expect(findResumeStep({ ...EMPTY_INPUT, ...fields })).toBe(expectedStep);
});

test.each([
  ['thought', {}, false],
  ['thought', { automaticThought: 'a' }, true],
  ['thought', { automaticThought: 'a', beliefBefore: 0 }, false],
  ['evidence', {}, false],
  ['evidence', { evidenceFor: 'a' }, true],
  ['evidence', { evidenceFor: 'a', evidenceAgainst: 'a' }, false],
  ['situation', { automaticThought: 'a' }, false],
])('isStepPartlyAnswered for the %s step with %j returns %s', (step, fields, expectedResult) => {
  expect(isStepPartlyAnswered(step, { ...EMPTY_INPUT, ...fields })).toBe(expectedResult);
});
