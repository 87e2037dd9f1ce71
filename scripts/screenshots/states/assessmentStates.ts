import type { Driver, ScreenState } from '../ScreenState';

const ENTRY = 'Compassion fatigue';
const HISTORY = 'Past results';
const LATEST_RESULT = /^December \d+, 2026/;
const OTHER_INSTRUMENT_RESULT = /^October 16, 2026/;

type Step = string | RegExp | ((driver: Driver) => Promise<void>);

/** Opens the Tools tab and runs `steps`. A string or a pattern is the name of a button to press. */
function createState(name: string, scenario: string, ...steps: Step[]): ScreenState {
  return {
    name,
    scenario,
    async navigateToState(driver) {
      await driver.pressControl('Tools', 'tab');
      for (const step of steps) {
        await (typeof step === 'function' ? step(driver) : driver.pressControl(step));
      }
    },
  };
}

function answerOften({ pressControl }: Driver): Promise<void> {
  return pressControl('Often', 'radio');
}

function failWrites(driver: Driver): Promise<void> {
  return driver.failWrites();
}

export const ASSESSMENT_STATES: ScreenState[] = [
  createState('tools-empty', 'first-day'),
  createState('tools-typical', 'three-months'),
  createState('tools-draft', 'assessment-draft'),
  createState('tools-retake', 'assessment-retake'),
  createState('assessment-intro-new', 'first-day', ENTRY),
  createState('assessment-intro-stale', 'assessment-stale-draft', ENTRY),
  createState('assessment-intro-restart', 'assessment-stale-draft', ENTRY, 'Start again'),
  createState('assessment-intro-incompatible', 'assessment-incompatible-draft', ENTRY),
  createState('assessment-card-answered', 'assessment-draft', ENTRY, answerOften, 'Back'),
  createState('assessment-card-long-text', 'assessment-longest-statement', ENTRY),
  createState('assessment-card-last', 'assessment-skipped-item', ENTRY),
  createState('assessment-card-highlighted', 'assessment-skipped-item', ENTRY, 'Finish'),
  createState('assessment-card-error', 'assessment-draft', ENTRY, failWrites, answerOften),
  createState(
    'assessment-card-unsaved',
    'assessment-draft',
    ENTRY,
    failWrites,
    answerOften,
    'Close',
  ),
  createState(
    'assessment-result-first',
    'assessment-skipped-item',
    ENTRY,
    'Finish',
    answerOften,
    'Finish',
  ),
  createState('assessment-result-typical', 'assessment-history', HISTORY, LATEST_RESULT),
  createState('assessment-result-severe', 'assessment-retake', HISTORY, LATEST_RESULT),
  createState(
    'assessment-result-other-wording',
    'assessment-retake',
    HISTORY,
    OTHER_INSTRUMENT_RESULT,
  ),
  createState(
    'assessment-result-delete',
    'assessment-history',
    HISTORY,
    LATEST_RESULT,
    'Delete this result',
  ),
  createState(
    'assessment-help-severe',
    'assessment-retake',
    HISTORY,
    LATEST_RESULT,
    'What might help',
  ),
  createState(
    'assessment-help-low',
    'assessment-retake',
    HISTORY,
    OTHER_INSTRUMENT_RESULT,
    'What might help',
  ),
  createState('assessment-history-empty', 'first-day', HISTORY),
  createState('assessment-history-typical', 'assessment-history', HISTORY),
  createState('assessment-history-retake', 'assessment-retake', HISTORY),
  createState('assessment-history-ten-years', 'ten-years', HISTORY),
];
