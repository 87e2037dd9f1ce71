import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { INSTRUMENT } from '@/content/instrument';
import {
  createAssessmentScenario,
  createSkippedItemScenario,
} from '../../../dev/scenarios/assessmentScenarios';
import { openAssessmentEntry } from '../../../test/assessmentActions';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, pressControl } from '../../../test/userActions';

const SAVE_ERROR = "Couldn't save. Try again.";

/** The default scenario has 11 answers, so it opens on card 12. */
async function openAssessment(scenario = 'assessment-draft') {
  const app = await renderApp({ scenario });
  await openAssessmentEntry();
  return {
    ...app,
    readAnswers: () => JSON.parse(app.selectRows('SELECT answers FROM assessments')[0].answers),
  };
}

function expectCard(itemNumber) {
  const name = INSTRUMENT.statements[itemNumber - 1];
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

test('the introduction says whom the statements address after caring has ended', async () => {
  await openAssessment(createAssessmentScenario(() => [], { hasCaringEnded: true }));

  expect(screen.getByRole('alert')).toHaveTextContent(/people who are still caring/);
});

describe('cards', () => {
  test('a double tap answers one card', async () => {
    const { user, readAnswers } = await openAssessment();

    await user.press(screen.getByRole('radio', { name: 'Often' }));
    await advanceTime(230);
    expectCard(13);
    await pressControl('Often', 'radio');

    expectCard(13);
    expect(readAnswers().slice(11, 13)).toEqual([4, 0]);
  });

  test('Back shows the previous card with its answer', async () => {
    await openAssessment();
    await pressControl('Rarely', 'radio');

    await pressControl('Back');

    expect(screen.getByRole('radio', { name: 'Rarely' })).toBeChecked();
  });

  test('Skip leaves the card unanswered', async () => {
    const { readAnswers } = await openAssessment();

    await pressControl('Skip');
    await pressControl('Never', 'radio');

    expect(readAnswers().slice(11, 13)).toEqual([0, 1]);
  });

  test('after a blocked Finish, an answer leads to the next unanswered card', async () => {
    await openAssessment(createSkippedItemScenario([3, 20]));
    await pressControl('Finish');

    await pressControl('Often', 'radio');

    expect(screen.getByText('21 of 30 · Needs an answer')).toBeOnTheScreen();
  });

  test('the last missing answer makes Finish available on that card', async () => {
    await openAssessment('assessment-skipped-item');
    await pressControl('Finish');

    await pressControl('Often', 'radio');

    expectCard(12);
    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('pausing shows the progress on Tools', async () => {
    await openAssessment();
    await pressControl('Often', 'radio');

    await pressControl('Pause and finish later');

    expect(screen.getByText(/^12 of 30 answered/)).toBeOnTheScreen();
  });

  test('leaving without an answer stores no draft', async () => {
    const { selectRows } = await openAssessment('first-day');
    await pressControl('Begin');

    await pressControl('Back');

    expect(selectRows('SELECT id FROM assessments')).toEqual([]);
  });

  test.each([
    ['Close', () => pressControl('Close').then(openAssessmentEntry)],
    ['backgrounding', ({ suspendApp }) => suspendApp({ hours: 1 })],
    ['termination', ({ restartApp }) => restartApp().then(openAssessmentEntry)],
  ])('the last answer and the position survive %s', async (_description, interruptAndReturn) => {
    const app = await openAssessment();
    await pressControl('Very often', 'radio');

    await interruptAndReturn(app);

    expectCard(13);
    expect(app.readAnswers()[11]).toBe(5);
  });

  test('a stale draft can be continued', async () => {
    await openAssessment('assessment-stale-draft');

    await pressControl('Continue');

    expectCard(12);
  });

  test('Start again deletes a stale draft and opens the first card', async () => {
    const { selectRows } = await openAssessment('assessment-stale-draft');

    await pressControl('Start again');
    await pressControl('Clear and start again');

    expectCard(1);
    expect(selectRows('SELECT id FROM assessments')).toEqual([]);
  });

  test('a draft of another instrumentId is replaced, not resumed', async () => {
    const { selectRows, readAnswers } = await openAssessment('assessment-incompatible-draft');

    await pressControl('Begin');
    await pressControl('Never', 'radio');

    expect(selectRows('SELECT instrumentId FROM assessments')).toEqual([
      { instrumentId: INSTRUMENT.instrumentId },
    ]);
    expect(readAnswers()).toEqual([1, ...Array(29).fill(0)]);
  });
});

describe('failed writes', () => {
  async function answerWhileFailing() {
    const app = await openAssessment();
    app.fakes.databaseFile.setWritesFailing(true);
    await pressControl('Often', 'radio');
    return app;
  }

  test('two failed writes show the error once', async () => {
    await answerWhileFailing();

    await pressControl('Never', 'radio');

    expect(screen.getAllByText(SAVE_ERROR)).toHaveLength(1);
  });

  test('a second failed write does not announce the error again', async () => {
    await answerWhileFailing();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressControl('Never', 'radio');

    expect(announce).not.toHaveBeenCalled();
  });

  test('leaving retries the failed write', async () => {
    const { fakes } = await answerWhileFailing();
    fakes.databaseFile.setWritesFailing(false);

    await pressControl('Close');

    expect(screen.getByText(/^12 of 30 answered/)).toBeOnTheScreen();
  });

  test('leaving needs confirmation when the retry fails', async () => {
    await answerWhileFailing();

    await pressControl('Close');
    await pressControl('Leave anyway');

    expect(screen.getByText(/^11 of 30 answered/)).toBeOnTheScreen();
  });

  test('a failed Finish keeps the answers for another attempt', async () => {
    const { fakes } = await openAssessment(createSkippedItemScenario([29]));
    fakes.databaseFile.setWritesFailing(true);
    await pressControl('Sometimes', 'radio');
    await pressControl('Finish');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    fakes.databaseFile.setWritesFailing(false);

    await pressControl('Finish');

    expect(screen.getAllByText('Moderate · 30')).toHaveLength(3);
  });
});
