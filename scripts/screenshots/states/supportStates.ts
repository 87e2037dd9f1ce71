import type { Driver, ScreenState } from '../ScreenState';

const CHECK_IN_ANSWERS = ['Empty', 'Constant', 'On my own', 'Harsh', 'Very heavy'];
const SHARE_LABEL = 'Choose who to send it to';

/** A state that is reached by pressing the buttons named in `labels`, in order. */
function createState(name: string, scenario: string, labels: string[]): ScreenState {
  return {
    name,
    scenario,
    async navigateToState({ pressControl }) {
      for (const label of labels) await pressControl(label);
    },
  };
}

async function submitContact(driver: Driver, name: string, phoneNumber: string): Promise<void> {
  await driver.pressControl('In crisis?');
  await driver.pressControl('Add a support contact');
  await driver.fillField('Name', name);
  await driver.fillField('Phone number', phoneNumber);
  await driver.pressControl('Save');
}

/** Opens the exercise and holds it in the phase with the heading `title`. */
async function holdBreathingPhase({ page, pressControl }: Driver, title: string): Promise<void> {
  await pressControl('Breathe');
  await page.getByRole('heading', { name: title }).waitFor({ timeout: 120_000 });
  // Timeout ids are sequential, so this clears every pending timeout, the phase's included.
  await page.evaluate(() => {
    for (let id = window.setTimeout(() => undefined); id > 0; id -= 1) window.clearTimeout(id);
  });
}

const OPEN_CONTACT = ['In crisis?', 'Edit contact'];
const OPEN_KIND_SENTENCE = ['Be kind to yourself', 'Next', 'Next'];
const OPEN_OWN_THOUGHT = [...OPEN_KIND_SENTENCE, 'Use a thought I wrote'];

export const SUPPORT_STATES: ScreenState[] = [
  createState('crisis-no-contact', 'first-launch', ['In crisis?']),
  createState('crisis-contact', 'support-contact', ['In crisis?']),
  createState('crisis-long-name', 'support-contact-long-name', ['In crisis?']),
  createState('crisis-invalid-number', 'support-contact-invalid', ['In crisis?']),
  createState('crisis-no-dialer', 'support-contact-no-dialer', ['In crisis?', 'Call Anna']),
  {
    name: 'crisis-offer',
    scenario: 'support-contact',
    async navigateToState({ page, pressControl, fillField }) {
      for (const [index, answer] of CHECK_IN_ANSWERS.entries()) {
        await pressControl(index === 0 ? 'Check in' : 'Next');
        await pressControl(answer, 'radio');
      }
      await fillField('What is on your mind?', "They'd be better off without me.");
      await pressControl('Save check-in');
      await page.getByRole('button', { name: 'Call Anna' }).waitFor();
    },
  },
  createState('support-contact-empty', 'first-day', ['In crisis?', 'Add a support contact']),
  createState('support-contact-edit', 'support-contact', OPEN_CONTACT),
  createState('support-contact-remove', 'support-contact', [...OPEN_CONTACT, 'Remove contact']),
  {
    name: 'support-contact-invalid',
    scenario: 'first-day',
    navigateToState: (driver) => submitContact(driver, '', '555 010 0199 x12'),
  },
  {
    name: 'support-contact-error',
    scenario: 'write-failure',
    navigateToState: (driver) => submitContact(driver, 'Anna', '555 010 0199'),
  },
  ...Object.entries({
    prepare: 'Get comfortable',
    inhale: 'Breathe in',
    exhale: 'Breathe out',
    finished: 'That was for you.',
  }).map(([phase, title]) => ({
    name: `breathing-${phase}`,
    scenario: 'first-day',
    navigateToState: (driver: Driver) => holdBreathingPhase(driver, title),
  })),
  {
    name: 'breathing-paused',
    scenario: 'first-day',
    async navigateToState({ page, pressControl }) {
      await pressControl('Breathe');
      await pressControl('3 min', 'radio');
      await page.evaluate(() => {
        preview.fakes.lifecycle.emitState('background');
        preview.fakes.lifecycle.emitState('active');
      });
    },
  },
  createState('self-compassion-step-1', 'first-day', ['Be kind to yourself']),
  createState('self-compassion-step-2', 'first-day', ['Be kind to yourself', 'Next']),
  createState('self-compassion-step-3', 'balanced-thoughts', OPEN_KIND_SENTENCE),
  createState('self-compassion-own-thought', 'balanced-thoughts', OPEN_OWN_THOUGHT),
  createState('self-compassion-long-thought', 'balanced-thoughts', [
    ...OPEN_OWN_THOUGHT,
    'Try another of mine',
  ]),
  createState('self-compassion-caring-ended', 'support-caring-ended', OPEN_KIND_SENTENCE),
  createState('help-request-suggested', 'first-day', ['Ask for help']),
  createState('help-request-caring-ended', 'support-caring-ended', ['Ask for help']),
  createState('help-request-share-opened', 'first-day', ['Ask for help', SHARE_LABEL]),
  createState('help-request-error', 'share-failure', ['Ask for help', SHARE_LABEL]),
  {
    name: 'help-request-blank',
    scenario: 'first-day',
    async navigateToState({ pressControl, fillField }) {
      await pressControl('Ask for help');
      await fillField('Your message', '');
    },
  },
];
