import { setTimeout as sleep } from 'node:timers/promises';
import { by } from 'detox';
import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/useDoubleTapGuard';
import { findField, findVisibleElement } from './elementQueries';

export const WORST_ANSWERS = ['Empty', 'Constant', 'On my own', 'Harsh', 'Very heavy'];
/** Strain 50, with energy 3. */
export const MIDDLE_ANSWERS = ['Some', 'Some', 'Somewhat', 'In between', 'Noticeable'];

/** Taps the match, then waits for longer than a double tap. */
async function tapElement(matcher: Detox.NativeMatcher): Promise<void> {
  await (await findVisibleElement(matcher)).tap();
  await sleep(DOUBLE_TAP_INTERVAL_MS);
}

/** A pattern must match the whole label. */
export function pressControl(label: string | RegExp): Promise<void> {
  return tapElement(by.label(label));
}

export async function fillField(label: string, text: string): Promise<void> {
  await (await findField(label)).replaceText(text);
}

/** Answers the open check-in from its first card, and stays on the card of the last answer. */
export async function answerCards(answers: string[]): Promise<void> {
  for (const [index, answer] of answers.entries()) {
    if (index > 0) await pressControl('Next');
    // A stop of the slider shows its number. The label alone also matches the caption below it.
    await tapElement(by.label(answer).withDescendant(by.text(/[1-5]/)));
  }
}

/** From Today to Result. */
export async function completeCheckIn(answers = MIDDLE_ANSWERS): Promise<void> {
  await pressControl('Check in');
  await answerCards(answers);
  await pressControl('Save check-in');
}

export async function openDisclaimerCard(): Promise<void> {
  await pressControl('Next');
  await pressControl('Next');
}

export async function acceptDisclaimer(): Promise<void> {
  await pressControl(/I understand .*/);
  await pressControl('Continue');
}
