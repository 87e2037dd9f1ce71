import type { Page, Request } from 'playwright-core';
import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/useDoubleTapGuard';
import type { Driver, Step } from './ScreenState';

// A form ignores a second press within the double tap interval.
const PRESS_INTERVAL_MS = DOUBLE_TAP_INTERVAL_MS + 20;

/** Runs `steps` in order, and waits for pending work before the first one and after each. */
export async function runSteps(page: Page, steps: Step[]): Promise<void> {
  const driver: Driver = {
    page,
    async pressControl(name, role = 'button') {
      await page.getByRole(role, { name, exact: true }).first().click();
      await page.waitForTimeout(PRESS_INTERVAL_MS);
    },
  };

  const bundleRequests: Request[] = [];
  page.on('request', (request) => {
    if (request.url().includes('.bundle')) bundleRequests.push(request);
  });

  async function waitUntilIdle(): Promise<void> {
    // Metro builds a dynamic import on its first request, which can outlast the action timeout.
    await Promise.all(bundleRequests.map((request) => request.response()));
    await page.waitForFunction(() => preview.fakes.databaseFile.runningStatementCount === 0);
  }

  await waitUntilIdle();
  for (const step of steps) {
    if (typeof step === 'function') await step(driver);
    else if (Array.isArray(step)) await driver.pressControl(...step);
    else await driver.pressControl(step);
    await waitUntilIdle();
  }
}
