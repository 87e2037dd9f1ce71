import { screen } from '@testing-library/react-native';
import { seedOnboardedUser, seedPreviousStrains } from '../../dev/scenarios/seed';
import { findStrainPoints } from '../chartQueries';
import { completeCheckIn, WORST_ANSWERS } from '../checkInActions';
import { renderApp } from '../renderApp';
import { pressControl } from '../userActions';

const EMPTY_MESSAGE = 'Check in on at least 2 days to see a trend.';

test('check 9: Trends shows the empty state with check-ins on 1 day', async () => {
  await renderApp({ scenario: 'one-check-in' });

  await pressControl('Trends', 'tab');

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /^Strain chart/ })).not.toBeOnTheScreen();
});

test("check 9: the chart draws two points after a second day's check-in", async () => {
  await renderApp({ scenario: 'one-check-in' });
  await pressControl('Trends', 'tab');

  await completeCheckIn(WORST_ANSWERS);
  await pressControl('Done');

  const points = await findStrainPoints();
  expect(points).toHaveLength(2);
  expect(points[1].x).toBeGreaterThan(points[0].x);
  expect(points[1].y).toBeLessThan(points[0].y);
  expect(screen.queryByText(EMPTY_MESSAGE)).not.toBeOnTheScreen();
});

test('check 10: a check-in and Trends work offline during the trial', async () => {
  await renderApp({
    async scenario(context) {
      await seedOnboardedUser(context);
      await seedPreviousStrains(context, [30, 40]);
      context.fakes.billing.connection = 'offline';
    },
  });

  await completeCheckIn();
  await pressControl('Done');
  await pressControl('Trends', 'tab');

  expect(await findStrainPoints()).toHaveLength(3);
  expect(screen.getByLabelText('Average strain: 40, Stretched')).toBeOnTheScreen();
});
