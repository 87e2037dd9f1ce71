import { screen } from '@testing-library/react-native';
import { STORE_TIMEOUT_MS } from '@/state/subscription/storeTimeout';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, pressControl } from '../../../test/userActions';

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

test('removes the timeout message when a slow sign-in restores the subscription', async () => {
  const { fakes, runAndSettle } = await openSubscription('trial-ended');
  let completeSignIn;
  fakes.billing.restorePurchases = () => new Promise((resolve) => (completeSignIn = resolve));
  await pressControl('Restore purchases');
  await advanceTime(STORE_TIMEOUT_MS);
  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();

  fakes.billing.status = 'active';
  await runAndSettle(completeSignIn);

  expect(screen.queryByText('Store unavailable, try later')).not.toBeOnTheScreen();
});

test('tells a subscriber that a restore could not reach the store', async () => {
  const { fakes } = await openSubscription('subscribed');
  fakes.billing.connection = 'offline';

  await pressControl('Restore purchases');

  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
});

test("opens the store's subscription management", async () => {
  const { fakes } = await openSubscription('subscribed');

  await pressControl('Manage subscription');

  expect(fakes.billing.managementOpenCount).toBe(1);
});
