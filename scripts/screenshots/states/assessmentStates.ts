import type { ScreenState, Step } from '../ScreenState';
import { failWrites, holdReads, TOOLS_TAB } from '../steps';

const OPEN_ENTRY: Step[] = [TOOLS_TAB, 'Compassion fatigue'];
const OPEN_HISTORY: Step[] = [TOOLS_TAB, 'Past results'];
const LATEST_RESULT = /^December \d+, 2026/;
const OTHER_INSTRUMENT_RESULT = /^October 16, 2026/;
const ANSWER_OFTEN: Step = ['Often', 'radio'];

export const ASSESSMENT_STATES: ScreenState[] = [
  { name: 'tools-loading', scenario: 'three-months', steps: [holdReads, TOOLS_TAB] },
  { name: 'tools-empty', scenario: 'first-day', steps: [TOOLS_TAB] },
  { name: 'tools-typical', scenario: 'three-months', steps: [TOOLS_TAB] },
  { name: 'tools-draft', scenario: 'assessment-draft', steps: [TOOLS_TAB] },
  { name: 'tools-retake', scenario: 'assessment-retake', steps: [TOOLS_TAB] },
  { name: 'assessment-intro-new', scenario: 'first-day', steps: OPEN_ENTRY },
  { name: 'assessment-intro-stale', scenario: 'assessment-stale-draft', steps: OPEN_ENTRY },
  {
    name: 'assessment-intro-restart',
    scenario: 'assessment-stale-draft',
    steps: [...OPEN_ENTRY, 'Start again'],
  },
  {
    name: 'assessment-intro-incompatible',
    scenario: 'assessment-incompatible-draft',
    steps: OPEN_ENTRY,
  },
  {
    name: 'assessment-card-answered',
    scenario: 'assessment-draft',
    steps: [...OPEN_ENTRY, ANSWER_OFTEN, 'Back'],
  },
  {
    name: 'assessment-card-long-text',
    scenario: 'assessment-longest-statement',
    steps: OPEN_ENTRY,
  },
  { name: 'assessment-card-last', scenario: 'assessment-skipped-item', steps: OPEN_ENTRY },
  {
    name: 'assessment-card-highlighted',
    scenario: 'assessment-skipped-item',
    steps: [...OPEN_ENTRY, 'Finish'],
  },
  {
    name: 'assessment-card-error',
    scenario: 'assessment-draft',
    steps: [...OPEN_ENTRY, failWrites, ANSWER_OFTEN],
  },
  {
    name: 'assessment-card-unsaved',
    scenario: 'assessment-draft',
    steps: [...OPEN_ENTRY, failWrites, ANSWER_OFTEN, 'Close'],
  },
  {
    name: 'assessment-result-loading',
    scenario: 'assessment-history',
    steps: [...OPEN_HISTORY, holdReads, LATEST_RESULT],
  },
  {
    name: 'assessment-result-first',
    scenario: 'assessment-skipped-item',
    steps: [...OPEN_ENTRY, 'Finish', ANSWER_OFTEN, 'Finish'],
  },
  {
    name: 'assessment-result-typical',
    scenario: 'assessment-history',
    steps: [...OPEN_HISTORY, LATEST_RESULT],
  },
  {
    name: 'assessment-result-severe',
    scenario: 'assessment-retake',
    steps: [...OPEN_HISTORY, LATEST_RESULT],
  },
  {
    name: 'assessment-result-other-wording',
    scenario: 'assessment-retake',
    steps: [...OPEN_HISTORY, OTHER_INSTRUMENT_RESULT],
  },
  {
    name: 'assessment-result-delete',
    scenario: 'assessment-history',
    steps: [...OPEN_HISTORY, LATEST_RESULT, 'Delete this result'],
  },
  {
    name: 'assessment-help-severe',
    scenario: 'assessment-retake',
    steps: [...OPEN_HISTORY, LATEST_RESULT, 'What might help'],
  },
  {
    name: 'assessment-help-low',
    scenario: 'assessment-retake',
    steps: [...OPEN_HISTORY, OTHER_INSTRUMENT_RESULT, 'What might help'],
  },
  {
    name: 'assessment-history-loading',
    scenario: 'assessment-history',
    steps: [TOOLS_TAB, holdReads, 'Past results'],
  },
  { name: 'assessment-history-empty', scenario: 'first-day', steps: OPEN_HISTORY },
  { name: 'assessment-history-typical', scenario: 'assessment-history', steps: OPEN_HISTORY },
  { name: 'assessment-history-retake', scenario: 'assessment-retake', steps: OPEN_HISTORY },
  { name: 'assessment-history-ten-years', scenario: 'ten-years', steps: OPEN_HISTORY },
];
