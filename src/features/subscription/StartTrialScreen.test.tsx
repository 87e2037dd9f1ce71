import { screen } from '@testing-library/react-native';
import { seedTrialOffer } from '../../../dev/scenarios/subscriptionScenarios';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

test("shows the store's prices", async () => {
  await renderApp({ scenario: 'trial-offer' });

  expect(screen.getByText(/\$5.99 a month or \$39.99 a year/)).toBeOnTheScreen();
});

test('launches and starts the trial while the store never replies', async () => {
  await renderApp({
    async scenario(context) {
      await seedTrialOffer(context);
      context.fakes.billing.connection = 'unresponsive';
    },
  });

  await pressControl('Start trial');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('opens Today after a restore', async () => {
  const { fakes } = await renderApp({ scenario: 'trial-offer' });
  fakes.billing.status = 'active';

  await pressControl('Restore purchases');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('opens the configured terms', async () => {
  const { fakes } = await renderApp({ scenario: 'trial-offer' });

  await pressControl('Terms');

  expect(fakes.system.openedUrls).toEqual([fakes.appInfo.termsUrl]);
});

test('shows an error when the trial cannot be saved', async () => {
  const { fakes } = await renderApp({ scenario: 'trial-offer' });
  fakes.databaseFile.setWritesFailing(true);

  await pressControl('Start trial');

  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
});
