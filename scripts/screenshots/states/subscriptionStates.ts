import type { ScreenState, Step } from '../ScreenState';
import { SETTINGS_TAB, TOOLS_TAB } from '../steps';

const TRIAL_NOTICE = /^Your trial ends/;
const OPEN_SUBSCRIPTION: Step[] = [SETTINGS_TAB, 'Subscription'];

export const SUBSCRIPTION_STATES: ScreenState[] = [
  { name: 'trial-start', scenario: 'trial-offer' },
  { name: 'trial-notice', scenario: 'trial-ending' },
  { name: 'paywall-tab', scenario: 'trial-ended', steps: [TOOLS_TAB] },
  { name: 'paywall-loading', scenario: 'store-unresponsive', steps: [TOOLS_TAB] },
  { name: 'paywall-unavailable', scenario: 'store-offline', steps: [TOOLS_TAB] },
  { name: 'paywall-unverified', scenario: 'subscription-unverified', steps: [TOOLS_TAB] },
  { name: 'paywall-store-offer', scenario: 'store-offer', steps: [TOOLS_TAB] },
  { name: 'paywall-pending', scenario: 'purchase-pending', steps: [TOOLS_TAB, 'Subscribe'] },
  { name: 'paywall-refused', scenario: 'purchase-refused', steps: [TOOLS_TAB, 'Subscribe'] },
  {
    name: 'paywall-nothing-to-restore',
    scenario: 'trial-ended',
    steps: [TOOLS_TAB, 'Restore purchases'],
  },
  { name: 'paywall-stack', scenario: 'trial-ending', steps: [TRIAL_NOTICE] },
  { name: 'paywall-subscribed', scenario: 'trial-ending', steps: [TRIAL_NOTICE, 'Subscribe'] },
  { name: 'subscription-trial', scenario: 'first-day', steps: OPEN_SUBSCRIPTION },
  { name: 'subscription-ended', scenario: 'trial-ended', steps: OPEN_SUBSCRIPTION },
  { name: 'subscription-active', scenario: 'subscribed', steps: OPEN_SUBSCRIPTION },
];
