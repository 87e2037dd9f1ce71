import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { collectProblems } from './collectProblems';
import { runSteps } from './runSteps';
import type { ScreenState } from './ScreenState';

export const OUTPUT_DIRECTORY = 'screenshots';

// With a cold cache, the first load also waits for Metro to build the bundles.
const BUILD_TIMEOUT_MS = 900_000;
const ACTION_TIMEOUT_MS = 90_000;
const LAYOUT_DELAY_MS = 350;
const MAX_FULL_HEIGHT = 3200;

const PHONE = { width: 390, height: 844, insets: { top: 54, bottom: 30 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

/** A variant with `hasFullCapture` gets a second, taller picture when its content scrolls. */
const VARIANTS = [
  { name: 'light', device: PHONE, colorScheme: 'light', fontScale: 1, hasFullCapture: true },
  { name: 'dark', device: PHONE, colorScheme: 'dark', fontScale: 1, hasFullCapture: false },
  { name: 'small', device: SMALL_PHONE, colorScheme: 'light', fontScale: 1, hasFullCapture: false },
  { name: 'large-text', device: PHONE, colorScheme: 'light', fontScale: 2, hasFullCapture: true },
  {
    name: 'small-large-text',
    device: SMALL_PHONE,
    colorScheme: 'dark',
    fontScale: 2,
    hasFullCapture: false,
  },
] as const;

/** Starts the app once, so that no state's timeout includes the build. Rejects if it does not start. */
export async function buildPreview(browser: Browser, previewUrl: string): Promise<void> {
  const page = await browser.newPage();
  page.setDefaultTimeout(BUILD_TIMEOUT_MS);
  const pageError = page.waitForEvent('pageerror').then((error) => Promise.reject(error));
  await Promise.race([openScenario(page, previewUrl, 'first-launch'), pageError]);
  await page.close();
}

/** Writes every variant of `state`. Rejects after a page error or a request to another host. */
export async function captureState(
  browser: Browser,
  previewUrl: string,
  state: ScreenState,
): Promise<void> {
  const context = await browser.newContext({
    viewport: PHONE,
    deviceScaleFactor: 2,
    locale: 'en-US',
  });
  const page = await context.newPage();
  const getProblems = collectProblems(page, previewUrl, state.expectedConsoleError);
  const failures: string[] = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  try {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE.insets });
    await openScenario(page, previewUrl, state.scenario);
    await runSteps(page, state.steps ?? []);

    for (const { name, device, colorScheme, fontScale, hasFullCapture } of VARIANTS) {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
      await page.emulateMedia({ colorScheme });
      await page.evaluate((scale) => preview.setFontScale(scale), fontScale);
      await writeScreenshot(page, `${state.name}.${name}`, device);

      const overflow = hasFullCapture ? await measureOverflow(page) : 0;
      if (overflow === 0) continue;
      const height = Math.min(device.height + overflow, MAX_FULL_HEIGHT);
      await writeScreenshot(page, `${state.name}.${name}-full`, { width: device.width, height });
    }
  } catch (error) {
    failures.push(String(error));
  } finally {
    await context.close();
  }
  const problems = [...getProblems(), ...failures];
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

async function openScenario(page: Page, previewUrl: string, scenario: string): Promise<void> {
  await page.goto(`${previewUrl}/?scenario=${scenario}`);
  await page.getByRole('button').first().waitFor();
}

async function writeScreenshot(
  page: Page,
  fileStem: string,
  { width, height }: { width: number; height: number },
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileStem}.png`),
    animations: 'disabled',
    // Expo's bundling indicator.
    style: '.__expo_fast_refresh { display: none !important }',
  });
}

/** The height of the content that the visible screen's scroll view hides. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter(
        (element) =>
          getComputedStyle(element).overflowY === 'auto' &&
          !element.closest('[aria-hidden="true"]'),
      )
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}
