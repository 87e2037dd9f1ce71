import { PHASE_DURATIONS_MS } from '@/domain/breathing';
import type { ScreenState, Step } from '../ScreenState';
import {
  answerCheckIn,
  fillField,
  NOTE_LABEL,
  RED_ANSWERS,
  runInPage,
  waitForText,
} from '../steps';

const OPEN_NEW_CONTACT: Step[] = ['In crisis?', 'Add a support contact'];
const OPEN_CONTACT: Step[] = ['In crisis?', 'Edit contact'];
const OPEN_KIND_SENTENCE: Step[] = ['Be kind to yourself', 'Next', 'Next'];
const OPEN_OWN_THOUGHT: Step[] = [...OPEN_KIND_SENTENCE, 'Use a thought I wrote'];
const SHARE_HELP_REQUEST: Step[] = ['Ask for help', 'Choose who to send it to'];

const suspendApp = runInPage(() => {
  preview.fakes.lifecycle.emitState('background');
  preview.fakes.lifecycle.emitState('active');
});

function submitContact(name: string, phoneNumber: string): Step[] {
  return [
    ...OPEN_NEW_CONTACT,
    fillField('Name', name),
    fillField('Phone number', phoneNumber),
    'Save',
  ];
}

/**
 * Opens the exercise with its first `skippedPhaseCount` timeouts set to zero and no timeout after
 * those, so the phase does not depend on the machine's speed.
 */
function openBreathing(skippedPhaseCount: number): Step[] {
  const options = { skippedPhaseCount, phaseDurationsMs: Object.values(PHASE_DURATIONS_MS) };
  const replaceTimeouts: Step = ({ page }) =>
    page.evaluate(({ skippedPhaseCount: remainingCount, phaseDurationsMs }) => {
      window.setTimeout = new Proxy(window.setTimeout, {
        apply(setTimeout, _thisValue, [callback, delayMs, ...callbackArguments]) {
          if (!phaseDurationsMs.includes(delayMs))
            return setTimeout(callback, delayMs, ...callbackArguments);
          remainingCount -= 1;
          return remainingCount >= 0 ? setTimeout(callback) : 0;
        },
      });
    }, options);
  return [replaceTimeouts, 'Breathe'];
}

export const SUPPORT_STATES: ScreenState[] = [
  { name: 'crisis-no-contact', scenario: 'first-launch', steps: ['In crisis?'] },
  { name: 'crisis-contact', scenario: 'support-contact', steps: ['In crisis?'] },
  { name: 'crisis-long-name', scenario: 'support-contact-long-name', steps: ['In crisis?'] },
  { name: 'crisis-invalid-number', scenario: 'support-contact-invalid', steps: ['In crisis?'] },
  {
    name: 'crisis-no-dialer',
    scenario: 'support-contact-no-dialer',
    steps: ['In crisis?', 'Call Anna'],
  },
  {
    name: 'crisis-offer',
    scenario: 'support-contact',
    steps: [
      ...answerCheckIn(RED_ANSWERS),
      fillField(NOTE_LABEL, "They'd be better off without me."),
      'Save check-in',
      waitForText('Call Anna'),
    ],
  },
  { name: 'support-contact-empty', scenario: 'first-day', steps: OPEN_NEW_CONTACT },
  { name: 'support-contact-edit', scenario: 'support-contact', steps: OPEN_CONTACT },
  {
    name: 'support-contact-remove',
    scenario: 'support-contact',
    steps: [...OPEN_CONTACT, 'Remove contact'],
  },
  {
    name: 'support-contact-invalid',
    scenario: 'first-day',
    steps: submitContact('', '555 010 0199 x12'),
  },
  {
    name: 'support-contact-error',
    scenario: 'write-failure',
    steps: submitContact('Anna', '555 010 0199'),
  },
  {
    name: 'breathing-prepare',
    scenario: 'first-day',
    steps: [...openBreathing(0), waitForText('Get comfortable')],
  },
  {
    name: 'breathing-inhale',
    scenario: 'first-day',
    steps: [...openBreathing(1), waitForText(/^Breathe in$/)],
  },
  {
    name: 'breathing-exhale',
    scenario: 'first-day',
    steps: [...openBreathing(2), waitForText(/^Breathe out$/)],
  },
  {
    name: 'breathing-finished',
    scenario: 'first-day',
    steps: [...openBreathing(Infinity), waitForText('That was for you.')],
  },
  {
    name: 'breathing-paused',
    scenario: 'first-day',
    steps: [...openBreathing(0), ['3 min', 'radio'], suspendApp],
  },
  { name: 'self-compassion-step-1', scenario: 'first-day', steps: ['Be kind to yourself'] },
  { name: 'self-compassion-step-2', scenario: 'first-day', steps: ['Be kind to yourself', 'Next'] },
  { name: 'self-compassion-step-3', scenario: 'balanced-thoughts', steps: OPEN_KIND_SENTENCE },
  { name: 'self-compassion-own-thought', scenario: 'balanced-thoughts', steps: OPEN_OWN_THOUGHT },
  {
    name: 'self-compassion-long-thought',
    scenario: 'balanced-thoughts',
    steps: [...OPEN_OWN_THOUGHT, 'Try another of mine'],
  },
  {
    name: 'self-compassion-caring-ended',
    scenario: 'support-caring-ended',
    steps: OPEN_KIND_SENTENCE,
  },
  { name: 'help-request-suggested', scenario: 'first-day', steps: ['Ask for help'] },
  { name: 'help-request-caring-ended', scenario: 'support-caring-ended', steps: ['Ask for help'] },
  { name: 'help-request-share-opened', scenario: 'first-day', steps: SHARE_HELP_REQUEST },
  { name: 'help-request-error', scenario: 'share-failure', steps: SHARE_HELP_REQUEST },
  {
    name: 'help-request-blank',
    scenario: 'first-day',
    steps: ['Ask for help', fillField('Your message', '')],
  },
];
