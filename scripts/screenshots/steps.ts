import type { DurationLikeObject } from 'luxon';
import type { AccessibleName, Step } from './ScreenState';

export const TOOLS_TAB: Step = ['Tools', 'tab'];
export const TRENDS_TAB: Step = ['Trends', 'tab'];
export const SETTINGS_TAB: Step = ['Settings', 'tab'];

export const RED_ANSWERS = ['Empty', 'Constant', 'On my own', 'Harsh', 'Very heavy'];
export const NOTE_LABEL = 'What is on your mind?';

/** Opens the check-in from Today and stays on the card of the last answer. */
export function answerCheckIn(answers: string[]): Step[] {
  return answers.flatMap((answer, index) => [index === 0 ? 'Check in' : 'Next', [answer, 'radio']]);
}

export function fillField(label: AccessibleName, text: string): Step {
  return ({ page }) => page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function scrollToButton(name: AccessibleName): Step {
  return ({ page }) => page.getByRole('button', { name, exact: true }).scrollIntoViewIfNeeded();
}

export function waitForText(text: string | RegExp): Step {
  return ({ page }) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** `script` runs in the page, so it can use the global `preview` but no variable of this process. */
export function runInPage(script: () => void): Step {
  return ({ page }) => page.evaluate(script);
}

/** Moves the fake clock forward, as when the app stays in the foreground. */
export function advanceClock(duration: DurationLikeObject): Step {
  return ({ page }) =>
    page.evaluate((pageDuration) => {
      const { clock } = preview.fakes;
      clock.setNow(clock.getNow().plus(pageDuration));
      clock.emitMinute();
    }, duration);
}

/** Makes every later database write fail. */
export const failWrites = runInPage(() => preview.fakes.databaseFile.setWritesFailing(true));

/** Keeps every later database read pending, which shows the loading state of the next screen. */
export const holdReads = runInPage(() => preview.fakes.databaseFile.holdReads());
