import type { ScreenState, Step } from '../ScreenState';
import { failWrites, fillField, holdReads, scrollToButton, TOOLS_TAB } from '../steps';

const CONTINUE_DRAFT = 'Continue your thought record';
const OPEN_LIST: Step[] = [TOOLS_TAB, 'Guilt thought records'];
const OPEN_RECORD: Step[] = [...OPEN_LIST, /^Resentment, /];

function startRecord(guiltTypeName: string): Step[] {
  return [...OPEN_LIST, 'New record', [guiltTypeName, 'radio']];
}

export const THOUGHT_RECORD_STATES: ScreenState[] = [
  {
    name: 'thought-shortcut',
    scenario: 'thought-records',
    steps: [scrollToButton(CONTINUE_DRAFT)],
  },
  {
    name: 'thought-list-loading',
    scenario: 'thought-records',
    steps: [TOOLS_TAB, holdReads, 'Guilt thought records'],
  },
  { name: 'thought-list-empty', scenario: 'first-day', steps: OPEN_LIST },
  { name: 'thought-list', scenario: 'thought-records', steps: OPEN_LIST },
  { name: 'thought-list-long', scenario: 'thought-records-long', steps: OPEN_LIST },
  {
    name: 'thought-list-filtered-empty',
    scenario: 'thought-records',
    steps: [...OPEN_LIST, ['Facility', 'radio']],
  },
  { name: 'thought-step-1-type', scenario: 'thought-records', steps: startRecord('Resentment') },
  {
    name: 'thought-step-1-after-caring',
    scenario: 'thought-records-after-caring',
    steps: startRecord('End-Wish'),
  },
  {
    name: 'thought-step-2-example',
    scenario: 'thought-records',
    steps: [...startRecord('End-Wish'), 'Next', 'See an example'],
  },
  {
    name: 'thought-step-3-unset',
    scenario: 'thought-records',
    steps: [
      ...startRecord('Patient'),
      'Next',
      'Next',
      fillField('The thought', "A good daughter wouldn't feel this way."),
    ],
  },
  { name: 'thought-step-4-emotions', scenario: 'thought-records', steps: [CONTINUE_DRAFT, 'Back'] },
  { name: 'thought-step-4-long', scenario: 'thought-records-long', steps: [CONTINUE_DRAFT] },
  { name: 'thought-step-5-evidence', scenario: 'thought-records', steps: [CONTINUE_DRAFT] },
  {
    name: 'thought-step-6-balanced',
    scenario: 'thought-records',
    steps: [
      CONTINUE_DRAFT,
      'Next',
      fillField('A fairer thought', "I resent the situation, not Dad. I'm allowed to be tired."),
    ],
  },
  {
    name: 'thought-step-7-outcome',
    scenario: 'thought-records',
    steps: [...OPEN_RECORD, /^What it left out/, 'Next', 'Next'],
  },
  {
    name: 'thought-validation',
    scenario: 'thought-records',
    steps: [CONTINUE_DRAFT, 'Next', 'Next', 'Complete'],
  },
  {
    name: 'thought-write-error',
    scenario: 'thought-records',
    steps: [
      CONTINUE_DRAFT,
      'Next',
      failWrites,
      fillField('A fairer thought', 'I keep showing up.'),
      'Next',
    ],
  },
  { name: 'thought-page', scenario: 'thought-records', steps: OPEN_RECORD },
  {
    name: 'thought-page-loading',
    scenario: 'thought-records',
    steps: [...OPEN_LIST, holdReads, /^Resentment, /],
  },
  {
    name: 'thought-page-answers',
    scenario: 'thought-records',
    steps: [...OPEN_RECORD, scrollToButton('Delete record')],
  },
  {
    name: 'thought-page-unchanged',
    scenario: 'thought-records',
    steps: [...OPEN_LIST, /^End-Wish, /],
  },
  {
    name: 'thought-page-unrated',
    scenario: 'thought-records',
    steps: [...OPEN_LIST, /^Patient, /],
  },
  { name: 'thought-page-long', scenario: 'thought-records-long', steps: OPEN_RECORD },
  {
    name: 'thought-page-reverted',
    scenario: 'thought-records',
    steps: [...OPEN_RECORD, /^What happened/, fillField('What happened', ''), 'Close'],
  },
  {
    name: 'thought-page-delete',
    scenario: 'thought-records',
    steps: [...OPEN_RECORD, 'Delete record'],
  },
];
