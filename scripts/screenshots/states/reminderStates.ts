import type { Driver, ScreenState } from '../ScreenState';

function openSettings({ pressControl }: Driver): Promise<void> {
  return pressControl('Settings', 'tab');
}

function acceptOffer({ pressControl }: Driver): Promise<void> {
  return pressControl('Remind me');
}

export const REMINDER_STATES: ScreenState[] = [
  { name: 'reminder-offer', scenario: 'reminder-offer' },
  { name: 'reminder-offer-accepted', scenario: 'reminder-offer', navigateToState: acceptOffer },
  { name: 'reminder-offer-denied', scenario: 'reminder-denied', navigateToState: acceptOffer },
  { name: 'reminder-on', scenario: 'reminder-on', navigateToState: openSettings },
  {
    name: 'reminder-time-error',
    scenario: 'reminder-on',
    async navigateToState(driver) {
      await openSettings(driver);
      await driver.pressControl('Time');
      await driver.failWrites();
      await driver.fillField('Time as HH:mm', '21:15');
    },
  },
  {
    name: 'reminder-denied',
    scenario: 'reminder-denied',
    async navigateToState(driver) {
      await openSettings(driver);
      await driver.pressControl('Daily reminder', 'switch');
    },
  },
  {
    name: 'reminder-caring-ended',
    scenario: 'reminder-caring-ended',
    navigateToState: openSettings,
  },
];
