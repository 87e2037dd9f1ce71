import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { createDriver } from './createDriver';
import type { ScreenState } from './ScreenState';

export const OUTPUT_DIRECTORY = 'screenshots';

// The first load also waits for Metro to build the bundle.
const LOAD_TIMEOUT_MS = 400_000;
const ACTION_TIMEOUT_MS = 45_000;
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
  const problems = collectProblems(page, previewUrl);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  try {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE.insets });
    await page.goto(`${previewUrl}/?scenario=${state.scenario}`, { timeout: LOAD_TIMEOUT_MS });
    await page.getByRole('button').first().waitFor();
    await state.navigateToState?.(createDriver(page));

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
    problems.push(String(error));
  } finally {
    await context.close();
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

function collectProblems(page: Page, previewUrl: string): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Page error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  page.context().on('request', (request) => {
    const { protocol, host } = new URL(request.url());
    if (protocol.startsWith('http') && host !== new URL(previewUrl).host) {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });
  return problems;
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
