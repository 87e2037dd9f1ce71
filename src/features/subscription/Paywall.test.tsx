import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, pressControl } from '../../../test/userActions';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';
const TOOLS_ENTRY = 'Compassion fatigue';

async function openPaywall(scenario) {
  const app = await renderApp({ scenario });
  await pressControl('Tools', 'tab');
  return { ...app, billing: app.fakes.billing };
}

test("preselects the yearly plan, with the store's price and the renewal terms", async () => {
  await openPaywall('trial-ended');

  expect(screen.getByRole('radio', { name: 'Yearly, $39.99 a year, $3.33 a month' })).toBeChecked();
  expect(screen.getByText(/^Renews at \$39.99 a year until you cancel/)).toBeOnTheScreen();
});

test("states the store's introductory offer", async () => {
  await openPaywall('store-offer');

  expect(screen.getByText(/^1 week free, then \$39.99 a year/)).toBeOnTheScreen();
});

test('buys the selected plan and reveals the tab', async () => {
  const { selectRows } = await openPaywall('trial-ended');

  await pressControl(/^Monthly/, 'radio');
  await pressControl('Subscribe');

  expect(screen.getByText(TOOLS_ENTRY)).toBeOnTheScreen();
  expect(selectRows('SELECT productId FROM entitlement')).toEqual([{ productId: 'monthly' }]);
});

test('shows a spinner for 15 seconds, then that the store is unavailable', async () => {
  await openPaywall('store-unresponsive');

  await advanceTime(14_000);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

test('loads the plans on Try again', async () => {
  const { billing } = await openPaywall('store-offline');
  billing.connection = 'online';

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('confirms an unverified subscription on Try again', async () => {
  const { billing } = await openPaywall('subscription-unverified');
  billing.connection = 'online';

  await pressControl('Try again');

  expect(screen.getByText(TOOLS_ENTRY)).toBeOnTheScreen();
});

test.each([
  ['purchase-pending', 'Subscribe', /waiting for approval/],
  ['purchase-refused', 'Subscribe', /couldn't complete the purchase/],
  ['trial-ended', 'Restore purchases', /No active subscription/],
])('in scenario %s, %s shows %s', async (scenario, buttonName, expectedMessage) => {
  await openPaywall(scenario);

  await pressControl(buttonName);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('shows no message after a cancelled purchase', async () => {
  const { billing } = await openPaywall('trial-ended');
  billing.purchaseStatus = 'cancelled';

  await pressControl('Subscribe');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('grants and acknowledges a purchase that is approved later', async () => {
  const { billing, runAndSettle } = await openPaywall('purchase-pending');
  await pressControl('Subscribe');

  await runAndSettle(billing.approvePurchase);

  expect(screen.getByText(TOOLS_ENTRY)).toBeOnTheScreen();
  expect(billing.isAcknowledged).toBe(true);
});

test.each([
  ['In crisis?', /get through this alone/],
  ['Your records', 'Your records'],
])('%s opens its screen', async (buttonName, expectedHeading) => {
  await openPaywall('trial-ended');

  await pressControl(buttonName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('confirms a subscription bought from the trial notice', async () => {
  await renderApp({ scenario: 'trial-ending' });

  await pressControl('Your trial ends tomorrow');
  await pressControl('Subscribe');

  expect(screen.getByRole('heading', { name: "You're subscribed" })).toBeOnTheScreen();
});
