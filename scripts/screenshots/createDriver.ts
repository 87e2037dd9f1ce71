import type { Page } from 'playwright-core';
import type { Driver } from './ScreenState';

// Longer than the double tap interval, within which a form ignores a second press.
const PRESS_INTERVAL_MS = 420;

export function createDriver(page: Page): Driver {
  return {
    page,
    async pressControl(name, role = 'button') {
      await page.getByRole(role, { name, exact: true }).first().click();
      await page.waitForTimeout(PRESS_INTERVAL_MS);
    },
    fillField: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    failWrites: () => page.evaluate(() => preview.fakes.databaseFile.setWritesFailing(true)),
  };
}
