import type { Driver, ScreenState } from '../ScreenState';

type Step = [name: string | RegExp, role?: Parameters<Driver['pressControl']>[1]];

// The chart is a separate bundle, which Metro builds on the first request.
const CHART_TIMEOUT_MS = 300_000;
const OPEN_REPORT: Step = ['Share a summary'];

/** Opens the Trends tab, then presses each control of `steps`. */
function createTrendState(name: string, scenario: string, ...steps: Step[]): ScreenState {
  return {
    name,
    scenario,
    async navigateToState({ page, pressControl }) {
      await pressControl('Trends', 'tab');
      for (const step of steps) await pressControl(...step);
      const charts = await page.getByRole('img', { name: /^Strain chart/ }).all();
      for (const chart of charts) await chart.locator('svg').waitFor({ timeout: CHART_TIMEOUT_MS });
    },
  };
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
  createTrendState('report-failure', 'report-failure', OPEN_REPORT, ['Share or print']),
];
