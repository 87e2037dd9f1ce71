import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

async function openSubscription(scenario) {
  const app = await renderApp({ scenario });
  await pressControl('Settings', 'tab');
  await pressControl('Subscription');
  return app;
}

test.each([
  ['first-day', '5 days left in your trial', 2],
  ['trial-ended', 'Your trial has ended', 2],
  ['subscribed', /^Your plan runs until November 14, 2027/, 0],
])('in scenario %s shows %s and %i plans', async (scenario, expectedStatus, expectedPlanCount) => {
  await openSubscription(scenario);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toHaveLength(expectedPlanCount);
});

test('removes the pending message when the purchase is approved', async () => {
  const { fakes, runAndSettle } = await openSubscription('purchase-pending');
  await pressControl('Subscribe');

  await runAndSettle(fakes.billing.approvePurchase);

  expect(screen.getByText("You're subscribed")).toBeOnTheScreen();
  expect(screen.queryByText(/waiting for approval/)).not.toBeOnTheScreen();
});

test("opens the store's subscription management", async () => {
  const { fakes } = await openSubscription('subscribed');

  await pressControl('Manage subscription');

  expect(fakes.billing.managementOpenCount).toBe(1);
});
