import type { Driver, ScreenState } from '../ScreenState';

type Step = [name: string | RegExp, role?: Parameters<Driver['pressControl']>[1]];

// The chart and the report are separate bundles, which Metro builds on the first request.
const LAZY_BUNDLE_TIMEOUT_MS = 300_000;
const OPEN_REPORT: Step = ['Share a summary'];

async function waitForCharts({ page }: Driver): Promise<void> {
  await page.getByRole('radiogroup', { name: 'Range' }).waitFor();
  const charts = await page.getByRole('img', { name: /^Strain chart/ }).all();
  for (const chart of charts)
    await chart.locator('svg').waitFor({ timeout: LAZY_BUNDLE_TIMEOUT_MS });
}

/** Opens the Trends tab, then presses each control of `steps`. */
async function openTrends(driver: Driver, steps: Step[]): Promise<void> {
  await driver.pressControl('Trends', 'tab');
  for (const step of steps) await driver.pressControl(...step);
  await waitForCharts(driver);
}

function createTrendState(name: string, scenario: string, ...steps: Step[]): ScreenState {
  return { name, scenario, navigateToState: (driver) => openTrends(driver, steps) };
}

function createTodayState(name: string, scenario: string): ScreenState {
  return {
    name,
    scenario,
    navigateToState: ({ page }) =>
      page.getByRole('button', { name: 'Hide for two weeks' }).scrollIntoViewIfNeeded(),
  };
}

export const TREND_STATES: ScreenState[] = [
  createTrendState('trends-empty', 'first-day'),
  createTrendState('trends-one-check-in', 'one-check-in'),
  createTrendState('trends-long-absence', 'long-absence'),
  createTrendState('trends-first-week', 'extreme-strain', ['7 days', 'radio']),
  createTrendState('trends-30-days', 'three-months'),
  createTrendState('trends-90-days', 'three-months', ['90 days', 'radio']),
  createTrendState('trends-rising', 'rising-strain'),
  createTrendState('trends-sustained', 'sustained-strain'),
  createTrendState('trends-improvement', 'improved-support'),
  createTrendState(
    'trends-dimensions',
    'three-months',
    ['90 days', 'radio'],
    ['Energy', 'checkbox'],
    ['Support', 'checkbox'],
    ['On your mind', 'checkbox'],
  ),
  createTrendState('trends-point', 'rising-strain', ['Guilt', 'checkbox'], [/January 12\. Strain/]),
  createTrendState('trends-marker', 'three-months', ['90 days', 'radio'], [/^Assessment, /]),
  createTodayState('today-insight', 'rising-strain'),
  createTodayState('today-insight-after-caring', 'sustained-strain-after-caring'),
  createTrendState('report-options', 'three-months', OPEN_REPORT),
  createTrendState(
    'report-notes',
    'three-months',
    OPEN_REPORT,
    ['90 days', 'radio'],
    ['Include my notes', 'switch'],
  ),
  createTrendState('report-empty', 'first-day', OPEN_REPORT),
  {
    name: 'report-failure',
    scenario: 'report-failure',
    async navigateToState(driver) {
      await openTrends(driver, [OPEN_REPORT, ['Share or print']]);
      await driver.page.getByRole('alert').waitFor({ timeout: LAZY_BUNDLE_TIMEOUT_MS });
    },
  },
];
