import { fireEvent, screen } from '@testing-library/react-native';
import { TOOL_ACTION_LABELS } from '@/content/tools';
import { ASSESSMENT_PAGE_SIZE } from '@/state/assessments/assessmentQueries';
import { buildScoredAssessment } from '../../../dev/assessmentBuilders';
import { buildAssessment } from '../../../dev/builders';
import {
  ASSESSMENT_SCENARIOS,
  createAssessmentScenario,
} from '../../../dev/scenarios/assessmentScenarios';
import { seedExpiredTrial } from '../../../dev/scenarios/seed';
import { openAssessmentHistory } from '../../../test/assessmentActions';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, pressControl } from '../../../test/userActions';

const LATEST_RESULT = /^December \d+, 2026/;

async function openHistory(scenario) {
  const app = await renderApp({ scenario });
  await openAssessmentHistory();
  return app;
}

describe('history', () => {
  test('the empty state leads to the introduction', async () => {
    await openHistory('first-day');

    await pressControl('Take the assessment');

    expect(screen.getByText('Think of the last 30 days')).toBeOnTheScreen();
  });

  test("a row states each subscale's change", async () => {
    await openHistory('assessment-history');

    expect(screen.getByRole('button', { name: LATEST_RESULT })).toHaveAccessibleName(
      /43, High, No change.*34, Moderate, Up 5.*21, Low, Down 4/,
    );
  });

  test('the chart has a text equivalent', async () => {
    await openHistory('assessment-history');

    expect(
      screen.getByRole('img', { name: 'Burnout, oldest first: 20, 26, 31, 29, 34' }),
    ).toBeOnTheScreen();
  });

  test('results of different instruments are not compared', async () => {
    await openHistory('assessment-retake');

    expect(screen.getByText(/Different wording/)).toBeOnTheScreen();
    expect(screen.queryByText(/^(Up|Down) \d|Over time/)).not.toBeOnTheScreen();
  });

  async function openLongHistory() {
    const { fakes } = await renderApp({
      scenario: createAssessmentScenario((getPastDate) =>
        Array.from({ length: 120 }, (_, index) => buildAssessment(getPastDate(30 * index))),
      ),
    });
    await pressControl('Tools', 'tab');
    fakes.databaseFile.readRowCount = 0;

    await pressControl('Past results');

    return fakes.databaseFile;
  }

  test('with 120 results, opening the list reads one page', async () => {
    const databaseFile = await openLongHistory();

    expect(databaseFile.readRowCount).toBe(ASSESSMENT_PAGE_SIZE);
  });

  test('scrolling to the end reads the next page', async () => {
    const databaseFile = await openLongHistory();

    const scrollView = screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1);

    await fireEvent.scroll(scrollView, {
      nativeEvent: {
        contentOffset: { x: 0, y: 3200 },
        contentSize: { width: 390, height: 4000 },
        layoutMeasurement: { width: 390, height: 800 },
      },
    });
    await advanceTime(100);

    expect(databaseFile.readRowCount).toBe(2 * ASSESSMENT_PAGE_SIZE);
  });
});

describe('without a subscription', () => {
  async function openHistoryFromSettings() {
    await renderApp({
      async scenario(context) {
        await ASSESSMENT_SCENARIOS['assessment-history'](context);
        await seedExpiredTrial(context);
      },
    });
    await pressControl('Settings', 'tab');
    await pressControl('Your records');
    await pressControl('Assessments');
  }

  test('the history lists the results', async () => {
    await openHistoryFromSettings();

    expect(screen.getByRole('button', { name: LATEST_RESULT })).toBeOnTheScreen();
  });

  test('a result shows its scores', async () => {
    await openHistoryFromSettings();

    await pressControl(LATEST_RESULT);

    expect(screen.getByText('Moderate · 34')).toBeOnTheScreen();
  });

  test('"What might help" offers its tools', async () => {
    await openHistoryFromSettings();
    await pressControl(LATEST_RESULT);

    await pressControl('What might help');

    expect(screen.getByRole('button', { name: TOOL_ACTION_LABELS.report })).toBeOnTheScreen();
  });
});

describe('result', () => {
  async function openLatestResult() {
    const app = await openHistory('assessment-history');
    await pressControl(LATEST_RESULT);
    return app;
  }

  test('shows the change since the previous result', async () => {
    await openLatestResult();

    expect(screen.getByText('Up 5 since Nov 29, 2026')).toBeOnTheScreen();
  });

  test('has the crisis link', async () => {
    await openLatestResult();

    expect(screen.getByRole('button', { name: 'In crisis?' })).toBeOnTheScreen();
  });

  test('"What might help" offers only the tools that fit the scores', async () => {
    await openLatestResult();

    await pressControl('What might help');

    expect(screen.getByRole('button', { name: TOOL_ACTION_LABELS.report })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: TOOL_ACTION_LABELS.helpRequest })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: TOOL_ACTION_LABELS.breathing }),
    ).not.toBeOnTheScreen();
  });

  test('"What might help" does not suggest respite care after caring has ended', async () => {
    await openHistory(
      createAssessmentScenario(
        (getPastDate) => [buildScoredAssessment(getPastDate(16), { cs: 30, bo: 45, sts: 45 })],
        { hasCaringEnded: true },
      ),
    );
    await pressControl(LATEST_RESULT);

    await pressControl('What might help');

    expect(screen.getByText(/Ask about counseling/)).not.toHaveTextContent(/respite/);
  });

  test('a row of "What might help" opens its tool', async () => {
    await openLatestResult();
    await pressControl('What might help');

    await pressControl(TOOL_ACTION_LABELS.rest);

    expect(screen.getByText('A few minutes, just for you.')).toBeOnTheScreen();
  });

  test('deleting returns to the history without that result', async () => {
    await openLatestResult();

    await pressControl('Delete this result');
    await pressControl('Delete');

    expect(screen.getByText(/^4 results since/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: LATEST_RESULT })).not.toBeOnTheScreen();
  });

  test('a failed delete shows the error and keeps the result', async () => {
    const { fakes, selectRows } = await openLatestResult();
    fakes.databaseFile.setWritesFailing(true);

    await pressControl('Delete this result');
    await pressControl('Delete');

    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
    expect(selectRows('SELECT id FROM assessments')).toHaveLength(5);
  });
});
