import type { Driver, ScreenState } from '../ScreenState';

const THOUGHT = "A good daughter wouldn't feel this way.";

async function openList({ pressControl }: Driver): Promise<void> {
  await pressControl('Tools', 'tab');
  await pressControl('Guilt thought records');
}

async function openRow(driver: Driver, name: RegExp): Promise<void> {
  await openList(driver);
  await driver.pressControl(name);
}

async function selectGuiltType(driver: Driver, name: string): Promise<void> {
  await openList(driver);
  await driver.pressControl('New record');
  await driver.pressControl(name, 'radio');
}

/** Starts a record and presses Next `pressCount` times, without answering. */
async function skipSteps(driver: Driver, name: string, pressCount: number): Promise<void> {
  await selectGuiltType(driver, name);
  for (let index = 0; index < pressCount; index += 1) await driver.pressControl('Next');
}

/** Opens the draft, then presses each of `names`. */
async function continueDraft({ pressControl }: Driver, names: string[] = []): Promise<void> {
  await pressControl('Continue your thought record');
  for (const name of names) await pressControl(name);
}

function scrollToControl({ page }: Driver, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).scrollIntoViewIfNeeded();
}

function createState(
  name: string,
  navigateToState: ScreenState['navigateToState'],
  scenario = 'thought-records',
): ScreenState {
  return { name: `thought-${name}`, scenario, navigateToState };
}

export const THOUGHT_RECORD_STATES: ScreenState[] = [
  createState('shortcut', (driver) => scrollToControl(driver, 'Continue your thought record')),
  createState('list-empty', openList, 'first-day'),
  createState('list', openList),
  createState('list-long', openList, 'thought-records-long'),
  createState('list-filtered-empty', async (driver) => {
    await openList(driver);
    await driver.pressControl('Facility', 'radio');
  }),
  createState('step-1-type', (driver) => selectGuiltType(driver, 'Resentment')),
  createState(
    'step-1-after-caring',
    (driver) => selectGuiltType(driver, 'End-Wish'),
    'thought-records-after-caring',
  ),
  createState('step-2-example', async (driver) => {
    await skipSteps(driver, 'End-Wish', 1);
    await driver.pressControl('See an example');
  }),
  createState('step-3-unset', async (driver) => {
    await skipSteps(driver, 'Patient', 2);
    await driver.fillField('The thought', THOUGHT);
  }),
  createState('step-4-emotions', (driver) => continueDraft(driver, ['Back'])),
  createState('step-4-long', continueDraft, 'thought-records-long'),
  createState('step-5-evidence', continueDraft),
  createState('step-6-balanced', async (driver) => {
    await continueDraft(driver, ['Next']);
    await driver.fillField(
      'A fairer thought',
      "I resent the situation, not Dad. I'm allowed to be tired.",
    );
  }),
  createState('step-7-outcome', async (driver) => {
    await openRow(driver, /^Resentment, /);
    await driver.pressControl(/^What it left out/);
    await driver.pressControl('Next');
    await driver.pressControl('Next');
  }),
  createState('validation', (driver) => continueDraft(driver, ['Next', 'Next', 'Complete'])),
  createState('write-error', async (driver) => {
    await continueDraft(driver, ['Next']);
    await driver.failWrites();
    await driver.fillField('A fairer thought', 'I keep showing up.');
    await driver.pressControl('Close');
  }),
  createState('page', (driver) => openRow(driver, /^Resentment, /)),
  createState('page-answers', async (driver) => {
    await openRow(driver, /^Resentment, /);
    await scrollToControl(driver, 'Delete record');
  }),
  createState('page-unchanged', (driver) => openRow(driver, /^End-Wish, /)),
  createState('page-unrated', (driver) => openRow(driver, /^Patient, /)),
  createState('page-long', (driver) => openRow(driver, /^Resentment, /), 'thought-records-long'),
  createState('page-reverted', async (driver) => {
    await openRow(driver, /^Resentment, /);
    await driver.pressControl(/^What happened/);
    await driver.fillField('What happened', '');
    await driver.pressControl('Close');
  }),
  createState('page-delete', async (driver) => {
    await openRow(driver, /^Resentment, /);
    await driver.pressControl('Delete record');
  }),
];
