import type { Driver, ScreenState } from '../ScreenState';

/** Opens the Tools tab, then presses each of `buttonNames`. */
function createPaywallState(name: string, scenario: string, ...buttonNames: string[]): ScreenState {
  return {
    name,
    scenario,
    async navigateToState({ pressControl }) {
      await pressControl('Tools', 'tab');
      for (const buttonName of buttonNames) await pressControl(buttonName);
    },
  };
}

async function openSubscription({ pressControl }: Driver): Promise<void> {
  await pressControl('Settings', 'tab');
  await pressControl('Subscription');
}

function openPaywallFromToday({ pressControl }: Driver): Promise<void> {
  return pressControl(/^Your trial ends/);
}

export const SUBSCRIPTION_STATES: ScreenState[] = [
  { name: 'trial-start', scenario: 'trial-offer' },
  { name: 'trial-notice', scenario: 'trial-ending' },
  createPaywallState('paywall-tab', 'trial-ended'),
  createPaywallState('paywall-loading', 'store-unresponsive'),
  createPaywallState('paywall-unavailable', 'store-offline'),
  createPaywallState('paywall-unverified', 'subscription-unverified'),
  createPaywallState('paywall-store-offer', 'store-offer'),
  createPaywallState('paywall-pending', 'purchase-pending', 'Subscribe'),
  createPaywallState('paywall-refused', 'purchase-refused', 'Subscribe'),
  createPaywallState('paywall-nothing-to-restore', 'trial-ended', 'Restore purchases'),
  { name: 'paywall-stack', scenario: 'trial-ending', navigateToState: openPaywallFromToday },
  {
    name: 'paywall-subscribed',
    scenario: 'trial-ending',
    async navigateToState(driver) {
      await openPaywallFromToday(driver);
      await driver.pressControl('Subscribe');
    },
  },
  { name: 'subscription-trial', scenario: 'first-day', navigateToState: openSubscription },
  { name: 'subscription-ended', scenario: 'trial-ended', navigateToState: openSubscription },
  { name: 'subscription-active', scenario: 'subscribed', navigateToState: openSubscription },
];
