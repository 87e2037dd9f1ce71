import { createAssessmentDraft, getDraftState, getResumeIndex } from './assessmentDraft';

const DRAFT = createAssessmentDraft('id', 'instrument', '2027-01-01T12:00:00.000Z');

test.each([
  ['2026-12-01T12:00:00.000Z', 'recent'],
  ['2027-01-08T11:59:59.999Z', 'recent'],
  ['2027-01-08T12:00:00.000Z', 'stale'],
])('at %s, a draft started on 1 January at noon is %s', (currentTimestamp, expectedState) => {
  expect(getDraftState(DRAFT, 'instrument', currentTimestamp)).toBe(expectedState);
});

test('a draft of another instrumentId is incompatible', () => {
  expect(getDraftState(DRAFT, 'other-instrument', DRAFT.startedAt)).toBe('incompatible');
});

test.each([
  [[], 0],
  [[0, 1], 2],
  [[0, 5], 6],
  [[29], 29],
])('with answers at indexes %j, the resume index is %i', (answeredIndexes, expectedIndex) => {
  const answers = DRAFT.answers.map((answer, index) =>
    answeredIndexes.includes(index) ? 3 : answer,
  );

  expect(getResumeIndex(answers)).toBe(expectedIndex);
});
