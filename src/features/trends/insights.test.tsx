import { screen } from '@testing-library/react-native';
import {
  seedExpiredTrial,
  seedOnboardedUser,
  seedPreviousStrains,
} from '../../../dev/scenarios/seed';
import { findStrainPoints } from '../../../test/chartQueries';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

const SUSTAINED_TITLE = "It's been a heavy two weeks";
const RISING_TITLE = 'Things have been getting heavier';

/** The minimum sample of `detectSustainedStrain`. */
async function seedSevenRedDays(context) {
  await seedOnboardedUser(context);
  await seedPreviousStrains(context, Array(7).fill(70));
}

test('Trends lists every insight that applies', async () => {
  await renderApp({ scenario: 'sustained-strain' });

  await pressControl('Trends', 'tab');

  expect(screen.getByText(SUSTAINED_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(RISING_TITLE)).toBeOnTheScreen();
});

test("opens the report from Today's insight without a subscription", async () => {
  await renderApp({
    async scenario(context) {
      await seedSevenRedDays(context);
      await seedExpiredTrial(context);
    },
  });

  await pressControl('Make a summary for your doctor');

  expect(screen.getByRole('button', { name: 'Share or print' })).toBeOnTheScreen();
});

test('keeps a dismissed insight off Today after a restart', async () => {
  const { restartApp } = await renderApp({ scenario: 'rising-strain' });

  await pressControl('Hide for two weeks');
  await restartApp();

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  expect(screen.queryByText(RISING_TITLE)).not.toBeOnTheScreen();
});

test('keeps a dismissed insight on Trends', async () => {
  await renderApp({ scenario: 'rising-strain' });

  await pressControl('Hide for two weeks');
  await pressControl('Trends', 'tab');

  expect(screen.getByText(RISING_TITLE)).toBeOnTheScreen();
});

test('shows the save error when a dismissal fails', async () => {
  const { fakes } = await renderApp({ scenario: 'rising-strain' });
  fakes.databaseFile.setWritesFailing(true);

  await pressControl('Hide for two weeks');

  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
});

test('updates the chart and the insights of both tabs after a check-in is deleted', async () => {
  await renderApp({ scenario: seedSevenRedDays });
  await pressControl('Trends', 'tab');
  expect(screen.getByText(SUSTAINED_TITLE)).toBeOnTheScreen();

  await pressControl(/^Monday, January 11/);
  await pressControl(/See this check-in$/);
  await pressControl('Delete');
  await pressControl('Delete check-in');
  await pressControl('Back');

  expect(await findStrainPoints()).toHaveLength(6);
  expect(screen.queryAllByText(SUSTAINED_TITLE, { includeHiddenElements: true })).toEqual([]);
});
