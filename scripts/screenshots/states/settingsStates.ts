import type { ScreenState } from '../ScreenState';
import { failWrites, fillField, holdReads, runInPage, SETTINGS_TAB, waitForText } from '../steps';

// A date in Today's week opens the calendar at that date.
const OPEN_CALENDAR_TODAY = /^Today:/;
const OPEN_CALENDAR_TUESDAY = /^Tuesday:/;

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-typical', scenario: 'app-lock', steps: [SETTINGS_TAB] },
  { name: 'settings-long-name', scenario: 'long-text', steps: [SETTINGS_TAB] },
  {
    name: 'settings-no-passcode',
    scenario: 'no-passcode',
    steps: [SETTINGS_TAB, ['App lock', 'switch']],
  },
  { name: 'settings-profile', scenario: 'first-day', steps: [SETTINGS_TAB, 'Profile'] },
  { name: 'settings-your-records', scenario: 'first-day', steps: [SETTINGS_TAB, 'Your records'] },
  { name: 'settings-disclaimer', scenario: 'first-day', steps: [SETTINGS_TAB, 'Disclaimer'] },
  { name: 'settings-privacy', scenario: 'first-day', steps: [SETTINGS_TAB, 'Privacy'] },
  { name: 'settings-attribution', scenario: 'first-day', steps: [SETTINGS_TAB, 'Attribution'] },
  {
    name: 'settings-profile-ended-error',
    scenario: 'first-day',
    steps: [
      SETTINGS_TAB,
      'Profile',
      ['Caring has ended', 'switch'],
      failWrites,
      fillField('First name (optional)', 'Ruth Ann'),
    ],
  },
  { name: 'app-lock-locked', scenario: 'locked' },
  { name: 'app-lock-passcode-removed', scenario: 'passcode-removed' },
  { name: 'app-lock-crisis', scenario: 'locked', steps: ['In crisis?'] },
  {
    name: 'app-lock-cover',
    scenario: 'app-lock',
    steps: [runInPage(() => preview.fakes.lifecycle.emitState('inactive'))],
  },
  {
    name: 'calendar-loading',
    scenario: 'history',
    steps: [waitForText(/^Check in$/), holdReads, OPEN_CALENDAR_TODAY],
  },
  { name: 'calendar-empty', scenario: 'first-day', steps: [OPEN_CALENDAR_TODAY] },
  { name: 'calendar-note', scenario: 'history', steps: [OPEN_CALENDAR_TUESDAY] },
  { name: 'calendar-no-check-in', scenario: 'history', steps: [OPEN_CALENDAR_TODAY] },
  { name: 'calendar-long-note', scenario: 'long-text', steps: [OPEN_CALENDAR_TODAY] },
  {
    name: 'calendar-empty-month',
    scenario: 'history',
    steps: [OPEN_CALENDAR_TODAY, 'Previous month'],
  },
  {
    name: 'calendar-years',
    scenario: 'ten-years',
    steps: [OPEN_CALENDAR_TODAY, 'Previous month', 'December 2026'],
  },
  { name: 'calendar-delete', scenario: 'history', steps: [OPEN_CALENDAR_TUESDAY, 'Delete'] },
];
