import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addDays } from '@/domain/localDate';
import { buildAssessment, buildThoughtRecord } from '../../../dev/builders';
import { seedOnboardedUser, seedPreviousStrains, seedRecords } from '../../../dev/scenarios/seed';
import { buildCheckInSeries } from '../../../test/buildCheckInSeries';
import { findStrainPoints } from '../../../test/chartQueries';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, pressControl } from '../../../test/userActions';

async function openTrends(scenario) {
  const app = await renderApp({ scenario });
  await pressControl('Trends', 'tab');
  return app;
}

/** Check-ins on 11 and 13 January, and an assessment on 12 January. */
async function seedShortHistory(context) {
  await seedOnboardedUser(context);
  await seedPreviousStrains(context, [30, null, 70]);
  await seedRecords(context, { assessments: [buildAssessment('2027-01-12')] });
}

test('shows a new range without waiting for a read', async () => {
  await openTrends('sustained-strain');

  // Unlike pressControl, fireEvent does not advance the timers that deliver a query result.
  await fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

  expect(screen.getByLabelText('Check-ins: 5')).toBeOnTheScreen();
  expect(await findStrainPoints()).toHaveLength(5);
  await advanceTime();
});

test('offers a longer window that has enough check-ins', async () => {
  await openTrends('long-absence');

  await pressControl('See the last 90 days');

  expect(screen.getByRole('img', { name: /^Strain chart/ })).toBeOnTheScreen();
});

test.each([
  ['sustained-strain', 'Resentment, Facility, End-Wish'],
  ['extreme-strain', 'none'],
])('in %s the most frequent guilt type is %s', async (scenario, expected) => {
  await openTrends(scenario);

  expect(screen.getByLabelText(`Most frequent guilt type: ${expected}`)).toBeOnTheScreen();
});

test("adds a toggled dimension's value to each point, in the strain direction", async () => {
  await openTrends('extreme-strain');

  await pressControl('Energy', 'checkbox');

  expect(
    screen.getByRole('button', {
      name: 'Sunday, January 10. Strain 100, Running low. Low energy: 100',
    }),
  ).toBeOnTheScreen();
});

test('opens the check-in of a touched point', async () => {
  await openTrends(seedShortHistory);

  await pressControl('Monday, January 11. Strain 30, Steady');
  await pressControl(/See this check-in$/);

  expect(screen.getByRole('heading', { name: 'Your check-ins' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /^Monday, January 11/ })).toBeOnTheScreen();
});

test('opens the result of a touched assessment marker', async () => {
  await openTrends(seedShortHistory);

  await pressControl('Assessment, Tuesday, January 12');
  await pressControl(/Burnout: 30.*See the result$/);

  expect(screen.getByRole('button', { name: 'What might help' })).toBeOnTheScreen();
});

test('steps from the selected point to the next one, across a gap', async () => {
  await openTrends('extreme-strain');

  await pressControl(/^Friday, January 8/);
  await pressControl('Later point');

  expect(screen.getByRole('heading', { name: 'Sunday, January 10' })).toBeOnTheScreen();
});

test('selects the point nearest to a horizontal drag', async () => {
  const { runAndSettle } = await openTrends('extreme-strain');
  const { x } = (await findStrainPoints())[1];

  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('chart-pan'), [
      { state: State.ACTIVE, x: 0 },
      { x: x + 3 },
    ]),
  );

  expect(screen.getByRole('heading', { name: 'Sunday, January 10' })).toBeOnTheScreen();
});

test('describes the first check-in when no insight applies', async () => {
  await openTrends('one-check-in');

  expect(screen.getByRole('heading', { name: 'Lack of support weighed most' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask someone for one thing' })).toBeOnTheScreen();
});

test('reads as many rows for Today and Trends with ten years of history as with one', async () => {
  async function countReadRows(dayCount) {
    const { fakes } = await openTrends(async (context) => {
      const checkIns = buildCheckInSeries(context.currentLocalDate, [dayCount - 1, 0]);
      const monthlyDates = Array.from({ length: dayCount / 30 }, (_, index) =>
        addDays(context.currentLocalDate, -30 * index),
      );
      await seedOnboardedUser(context);
      await seedRecords(context, {
        checkIns,
        assessments: monthlyDates.map((localDate) => buildAssessment(localDate)),
        thoughtRecords: monthlyDates.map((localDate) => buildThoughtRecord(localDate)),
      });
    });
    await findStrainPoints();
    await screen.unmount();
    return fakes.databaseFile.readRowCount;
  }

  expect(await countReadRows(3650)).toBe(await countReadRows(365));
});
