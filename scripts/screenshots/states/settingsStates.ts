import type { Driver, ScreenState } from '../ScreenState';

/** Opens the Settings tab, then presses each of `buttonNames`. */
function createSettingsPath(...buttonNames: string[]): (driver: Driver) => Promise<void> {
  return async ({ pressControl }) => {
    await pressControl('Settings', 'tab');
    for (const name of buttonNames) await pressControl(name);
  };
}

/** Opens History at a date of Today's week, then presses each of `buttonNames`. */
function createHistoryPath(
  dateName: RegExp,
  ...buttonNames: string[]
): (driver: Driver) => Promise<void> {
  return async ({ pressControl }) => {
    for (const name of [dateName, ...buttonNames]) await pressControl(name);
  };
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-typical', scenario: 'app-lock', navigateToState: createSettingsPath() },
  { name: 'settings-long-name', scenario: 'long-text', navigateToState: createSettingsPath() },
  {
    name: 'settings-no-passcode',
    scenario: 'no-passcode',
    async navigateToState(driver) {
      await createSettingsPath()(driver);
      await driver.pressControl('App lock', 'switch');
    },
  },
  ...['Profile', 'Your records', 'Disclaimer', 'Privacy', 'Attribution'].map((rowName) => ({
    name: `settings-${rowName.toLowerCase().replace(' ', '-')}`,
    scenario: 'first-day',
    navigateToState: createSettingsPath(rowName),
  })),
  {
    name: 'settings-profile-ended-error',
    scenario: 'first-day',
    async navigateToState(driver) {
      await createSettingsPath('Profile')(driver);
      await driver.pressControl('Caring has ended', 'switch');
      await driver.failWrites();
      await driver.fillField('First name (optional)', 'Ruth Ann');
    },
  },
  { name: 'app-lock-locked', scenario: 'locked' },
  { name: 'app-lock-passcode-removed', scenario: 'passcode-removed' },
  {
    name: 'app-lock-crisis',
    scenario: 'locked',
    navigateToState: ({ pressControl }) => pressControl('In crisis?'),
  },
  {
    name: 'app-lock-cover',
    scenario: 'app-lock',
    navigateToState: ({ page }) =>
      page.evaluate(() => preview.fakes.lifecycle.emitState('inactive')),
  },
  { name: 'calendar-empty', scenario: 'first-day', navigateToState: createHistoryPath(/^Today:/) },
  { name: 'calendar-note', scenario: 'history', navigateToState: createHistoryPath(/^Tuesday:/) },
  {
    name: 'calendar-no-check-in',
    scenario: 'history',
    navigateToState: createHistoryPath(/^Today:/),
  },
  {
    name: 'calendar-long-note',
    scenario: 'long-text',
    navigateToState: createHistoryPath(/^Today:/),
  },
  {
    name: 'calendar-empty-month',
    scenario: 'history',
    navigateToState: createHistoryPath(/^Today:/, 'Previous month'),
  },
  {
    name: 'calendar-years',
    scenario: 'ten-years',
    navigateToState: createHistoryPath(/^Today:/, 'Previous month', 'December 2026'),
  },
  {
    name: 'calendar-delete',
    scenario: 'history',
    navigateToState: createHistoryPath(/^Tuesday:/, 'Delete'),
  },
];
