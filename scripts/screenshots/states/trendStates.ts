import type { Driver, ScreenState, Step } from '../ScreenState';
import { holdReads, scrollToButton, TRENDS_TAB } from '../steps';

const SELECT_90_DAYS: Step = ['90 days', 'radio'];
const OPEN_REPORT = 'Share a summary';
const SCROLL_TO_INSIGHT = scrollToButton('Hide for two weeks');

/** Each chart draws after its module has loaded. */
async function waitForCharts({ page }: Driver): Promise<void> {
  const charts = await page.getByRole('img', { name: /^Strain chart/ }).all();
  for (const chart of charts) await chart.locator('svg').waitFor();
}

/** Opens the Trends tab, runs `steps` and waits for the charts. */
function openTrends(...steps: Step[]): Step[] {
  return [TRENDS_TAB, ...steps, waitForCharts];
}

export const TREND_STATES: ScreenState[] = [
  { name: 'trends-loading', scenario: 'three-months', steps: [holdReads, TRENDS_TAB] },
  { name: 'trends-empty', scenario: 'first-day', steps: openTrends() },
  { name: 'trends-one-check-in', scenario: 'one-check-in', steps: openTrends() },
  { name: 'trends-long-absence', scenario: 'long-absence', steps: openTrends() },
  { name: 'trends-first-week', scenario: 'extreme-strain', steps: openTrends(['7 days', 'radio']) },
  { name: 'trends-30-days', scenario: 'three-months', steps: openTrends() },
  { name: 'trends-90-days', scenario: 'three-months', steps: openTrends(SELECT_90_DAYS) },
  { name: 'trends-rising', scenario: 'rising-strain', steps: openTrends() },
  { name: 'trends-sustained', scenario: 'sustained-strain', steps: openTrends() },
  { name: 'trends-improvement', scenario: 'improved-support', steps: openTrends() },
  {
    name: 'trends-dimensions',
    scenario: 'three-months',
    steps: openTrends(
      SELECT_90_DAYS,
      ['Energy', 'checkbox'],
      ['Support', 'checkbox'],
      ['On your mind', 'checkbox'],
    ),
  },
  {
    name: 'trends-point',
    scenario: 'rising-strain',
    steps: openTrends(['Guilt', 'checkbox'], /January 12\. Strain/),
  },
  {
    name: 'trends-marker',
    scenario: 'three-months',
    steps: openTrends(SELECT_90_DAYS, /^Assessment, /),
  },
  { name: 'today-insight', scenario: 'rising-strain', steps: [SCROLL_TO_INSIGHT] },
  {
    name: 'today-insight-after-caring',
    scenario: 'sustained-strain-after-caring',
    steps: [SCROLL_TO_INSIGHT],
  },
  { name: 'report-options', scenario: 'three-months', steps: openTrends(OPEN_REPORT) },
  {
    name: 'report-notes',
    scenario: 'three-months',
    steps: openTrends(OPEN_REPORT, SELECT_90_DAYS, ['Include my notes', 'switch']),
  },
  { name: 'report-empty', scenario: 'first-day', steps: openTrends(OPEN_REPORT) },
  {
    name: 'report-failure',
    scenario: 'report-failure',
    steps: openTrends(OPEN_REPORT, 'Share or print', ({ page }) =>
      page.getByRole('alert').waitFor(),
    ),
  },
];
