import type { Driver, ScreenState } from '../ScreenState';

const AMBER_ANSWERS = ['Low', 'A lot', 'Mostly', 'Kind', 'Heavy'];
const RED_ANSWERS = ['Empty', 'Constant', 'On my own', 'Harsh', 'Very heavy'];
const NOTE_LABEL = 'What is on your mind?';

/** Opens the check-in and stays on the card of the last answer. */
async function answerCards({ pressControl }: Driver, answers: string[]): Promise<void> {
  await pressControl('Check in');
  for (const [index, answer] of answers.entries()) {
    if (index > 0) await pressControl('Next');
    await pressControl(answer, 'radio');
  }
}

async function saveAnswers(driver: Driver, answers: string[]): Promise<void> {
  await answerCards(driver, answers);
  await driver.pressControl('Save check-in');
}

export const DAILY_STATES: ScreenState[] = [
  { name: 'welcome-purpose', scenario: 'first-launch' },
  {
    name: 'welcome-privacy',
    scenario: 'first-launch',
    navigateToState: ({ pressControl }) => pressControl('Next'),
  },
  {
    name: 'welcome-disclaimer',
    scenario: 'first-launch',
    async navigateToState({ pressControl, fillField }) {
      await pressControl('Next');
      await pressControl('Next');
      await pressControl(/^I understand/, 'checkbox');
      await fillField('First name (optional)', 'Ruth');
      await pressControl('My parent', 'radio');
    },
  },
  { name: 'today-empty', scenario: 'first-day' },
  { name: 'today-morning', scenario: 'first-weeks' },
  { name: 'today-evening', scenario: 'evening' },
  { name: 'today-checked-in', scenario: 'checked-in' },
  { name: 'today-long-name', scenario: 'long-text' },
  { name: 'today-rest-card', scenario: 'rest-needed' },
  {
    name: 'today-rest-accepted',
    scenario: 'rest-needed',
    navigateToState: ({ pressControl }) => pressControl("I'll rest"),
  },
  {
    name: 'today-rest-error',
    scenario: 'rest-needed',
    async navigateToState({ failWrites, pressControl }) {
      await failWrites();
      await pressControl("I'll rest");
    },
  },
  {
    name: 'today-draft',
    scenario: 'first-weeks',
    async navigateToState(driver) {
      await answerCards(driver, ['Low']);
      await driver.pressControl('Close');
    },
  },
  {
    name: 'check-in-unanswered',
    scenario: 'first-weeks',
    navigateToState: (driver) => answerCards(driver, []),
  },
  ...['energy', 'guilt', 'support', 'self-compassion'].map((cardName, index) => ({
    name: `check-in-${cardName}`,
    scenario: 'first-weeks',
    navigateToState: (driver: Driver) => answerCards(driver, AMBER_ANSWERS.slice(0, index + 1)),
  })),
  {
    name: 'check-in-note',
    scenario: 'first-weeks',
    async navigateToState(driver) {
      await answerCards(driver, AMBER_ANSWERS);
      await driver.fillField(
        NOTE_LABEL,
        'Dad was up three times in the night. I snapped at breakfast.',
      );
    },
  },
  {
    name: 'check-in-error',
    scenario: 'write-failure',
    navigateToState: (driver) => saveAnswers(driver, AMBER_ANSWERS),
  },
  {
    name: 'result-amber',
    scenario: 'first-weeks',
    navigateToState: (driver) => saveAnswers(driver, AMBER_ANSWERS),
  },
  {
    name: 'result-red',
    scenario: 'first-day',
    navigateToState: (driver) => saveAnswers(driver, RED_ANSWERS),
  },
  {
    name: 'result-green-long-note',
    scenario: 'long-text',
    navigateToState: ({ pressControl }) => pressControl(/^Today's strain/),
  },
  {
    name: 'rest-permission',
    scenario: 'rest-needed',
    navigateToState: ({ pressControl }) => pressControl(/permission to stop/),
  },
  {
    name: 'rest-suggestions',
    scenario: 'long-text',
    navigateToState: ({ pressControl }) => pressControl('Keep a little of this for you'),
  },
  { name: 'recovery-database', scenario: 'database-error' },
  {
    name: 'recovery-start-again',
    scenario: 'database-error',
    navigateToState: ({ pressControl }) => pressControl('Start again'),
  },
];
