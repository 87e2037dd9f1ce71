import type { ScreenState } from '../ScreenState';
import { failWrites, fillField, SETTINGS_TAB } from '../steps';

export const REMINDER_STATES: ScreenState[] = [
  { name: 'reminder-offer', scenario: 'reminder-offer' },
  { name: 'reminder-offer-accepted', scenario: 'reminder-offer', steps: ['Remind me'] },
  { name: 'reminder-offer-denied', scenario: 'reminder-denied', steps: ['Remind me'] },
  { name: 'reminder-on', scenario: 'reminder-on', steps: [SETTINGS_TAB] },
  {
    name: 'reminder-time-error',
    scenario: 'reminder-on',
    steps: [SETTINGS_TAB, 'Time', failWrites, fillField('Time as HH:mm', '21:15')],
  },
  {
    name: 'reminder-denied',
    scenario: 'reminder-denied',
    steps: [SETTINGS_TAB, ['Daily reminder', 'switch']],
  },
  { name: 'reminder-caring-ended', scenario: 'reminder-caring-ended', steps: [SETTINGS_TAB] },
];
