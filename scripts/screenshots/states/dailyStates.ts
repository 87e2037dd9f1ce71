import type { ScreenState, Step } from '../ScreenState';
import {
  advanceClock,
  answerCheckIn,
  failWrites,
  fillField,
  holdReads,
  NOTE_LABEL,
  RED_ANSWERS,
  runInPage,
  waitForText,
} from '../steps';

const AMBER_ANSWERS = ['Low', 'A lot', 'Mostly', 'Kind', 'Heavy'];
const SAVE_AMBER_CHECK_IN: Step[] = [...answerCheckIn(AMBER_ANSWERS), 'Save check-in'];

const causeRenderError = runInPage(() => {
  preview.fakes.locale.getSettings = () => {
    throw new Error('Injected render error');
  };
});

export const DAILY_STATES: ScreenState[] = [
  { name: 'welcome-purpose', scenario: 'first-launch' },
  { name: 'welcome-privacy', scenario: 'first-launch', steps: ['Next'] },
  {
    name: 'welcome-disclaimer',
    scenario: 'first-launch',
    steps: [
      'Next',
      'Next',
      [/^I understand/, 'checkbox'],
      fillField('First name (optional)', 'Ruth'),
      ['My parent', 'radio'],
    ],
  },
  {
    name: 'today-loading',
    scenario: 'first-weeks',
    steps: [waitForText(/^Check in$/), holdReads, advanceClock({ days: 1 })],
  },
  { name: 'today-empty', scenario: 'first-day' },
  { name: 'today-morning', scenario: 'first-weeks' },
  { name: 'today-evening', scenario: 'evening' },
  { name: 'today-checked-in', scenario: 'checked-in' },
  { name: 'today-long-name', scenario: 'long-text' },
  { name: 'today-rest-card', scenario: 'rest-needed' },
  { name: 'today-rest-accepted', scenario: 'rest-needed', steps: ["I'll rest"] },
  { name: 'today-all-suggestions', scenario: 'all-suggestions', steps: ["I'll rest"] },
  { name: 'today-rest-error', scenario: 'rest-needed', steps: [failWrites, "I'll rest"] },
  { name: 'today-draft', scenario: 'first-weeks', steps: [...answerCheckIn(['Low']), 'Close'] },
  { name: 'check-in-unanswered', scenario: 'first-weeks', steps: ['Check in'] },
  {
    name: 'check-in-energy',
    scenario: 'first-weeks',
    steps: answerCheckIn(AMBER_ANSWERS.slice(0, 1)),
  },
  {
    name: 'check-in-guilt',
    scenario: 'first-weeks',
    steps: answerCheckIn(AMBER_ANSWERS.slice(0, 2)),
  },
  {
    name: 'check-in-support',
    scenario: 'first-weeks',
    steps: answerCheckIn(AMBER_ANSWERS.slice(0, 3)),
  },
  {
    name: 'check-in-self-compassion',
    scenario: 'first-weeks',
    steps: answerCheckIn(AMBER_ANSWERS.slice(0, 4)),
  },
  {
    name: 'check-in-note',
    scenario: 'first-weeks',
    steps: [
      ...answerCheckIn(AMBER_ANSWERS),
      fillField(NOTE_LABEL, 'Dad was up three times in the night. I snapped at breakfast.'),
    ],
  },
  { name: 'check-in-error', scenario: 'write-failure', steps: SAVE_AMBER_CHECK_IN },
  {
    name: 'result-loading',
    scenario: 'checked-in',
    steps: [waitForText(/^Edit$/), holdReads, /^Today's strain/],
  },
  { name: 'result-amber', scenario: 'first-weeks', steps: SAVE_AMBER_CHECK_IN },
  {
    name: 'result-red',
    scenario: 'first-day',
    steps: [...answerCheckIn(RED_ANSWERS), 'Save check-in'],
  },
  { name: 'result-green-long-note', scenario: 'long-text', steps: [/^Today's strain/] },
  {
    name: 'result-date-changed',
    scenario: 'evening',
    steps: [
      ...answerCheckIn(AMBER_ANSWERS),
      advanceClock({ hours: 3 }),
      'Save check-in',
      waitForText(/^The date changed/),
    ],
  },
  { name: 'rest-permission', scenario: 'rest-needed', steps: [/permission to stop/] },
  { name: 'rest-suggestions', scenario: 'long-text', steps: ['Keep a little of this for you'] },
  { name: 'recovery-database', scenario: 'database-error' },
  { name: 'recovery-start-again', scenario: 'database-error', steps: ['Start again'] },
  { name: 'recovery-newer-database', scenario: 'newer-database' },
  {
    name: 'recovery-render-error',
    scenario: 'checked-in',
    steps: [
      waitForText(/^Edit$/),
      causeRenderError,
      /^Today's strain/,
      waitForText('Something went wrong on our side.'),
    ],
    expectedConsoleError: /Injected render error/,
  },
];
