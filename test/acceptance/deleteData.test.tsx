import { screen } from '@testing-library/react-native';
import { completeOnboarding } from '../onboardingActions';
import { renderApp } from '../renderApp';
import { fillField, pressControl } from '../userActions';

async function confirmDeleteAllData() {
  await pressControl('Settings', 'tab');
  await pressControl('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');
}

test('check 12: Delete all data returns to Welcome, and Trends is empty after onboarding', async () => {
  await renderApp({ scenario: 'first-weeks' });
  await pressControl('Trends', 'tab');

  await confirmDeleteAllData();
  expect(screen.getByText(/This is for you/)).toBeOnTheScreen();

  await completeOnboarding();
  await pressControl('Trends', 'tab');
  expect(screen.getByText('Check in on at least 2 days to see a trend.')).toBeOnTheScreen();
});

test('offers a new trial after Delete all data when the first one has expired', async () => {
  const { selectRows } = await renderApp({ scenario: 'expired' });

  await confirmDeleteAllData();
  await completeOnboarding();

  const [{ trialStartedAt }] = selectRows('SELECT trialStartedAt FROM entitlement');
  expect(trialStartedAt).toMatch(/^2027-01-14/);
});
