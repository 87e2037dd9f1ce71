import type { Driver, ScreenState } from '../ScreenState';

async function openSetting({ pressControl }: Driver, label: string): Promise<void> {
  await pressControl('Settings', 'tab');
  await pressControl(label);
}

async function chooseFileFromWelcome({ pressControl }: Driver): Promise<void> {
  await pressControl('I have a backup');
  await pressControl('Choose a file');
}

async function chooseFileFromSettings(driver: Driver): Promise<void> {
  await openSetting(driver, 'Restore from a backup');
  await driver.pressControl('Choose a file');
}

async function startExport(driver: Driver, prepareFakes?: () => void): Promise<void> {
  await openSetting(driver, 'Export data');
  if (prepareFakes) await driver.page.evaluate(prepareFakes);
  await driver.pressControl('Export file');
}

export const BACKUP_STATES: ScreenState[] = [
  {
    name: 'export',
    scenario: 'three-months',
    navigateToState: (driver) => openSetting(driver, 'Export data'),
  },
  {
    name: 'export-progress',
    scenario: 'three-months',
    navigateToState: (driver) =>
      startExport(driver, () => {
        preview.fakes.files.shareJsonFile = () => new Promise(() => undefined);
      }),
  },
  { name: 'export-shared', scenario: 'first-day', navigateToState: startExport },
  {
    name: 'export-error',
    scenario: 'three-months',
    navigateToState: (driver) =>
      startExport(driver, () => {
        preview.fakes.files.isFailing = true;
      }),
  },
  {
    name: 'import',
    scenario: 'first-launch',
    navigateToState: ({ pressControl }) => pressControl('I have a backup'),
  },
  { name: 'import-damaged', scenario: 'import-damaged', navigateToState: chooseFileFromWelcome },
  {
    name: 'import-preview',
    scenario: 'import-first-launch',
    navigateToState: chooseFileFromWelcome,
  },
  {
    name: 'import-save-error',
    scenario: 'import-overlap',
    async navigateToState(driver) {
      await chooseFileFromSettings(driver);
      await driver.failWrites();
      await driver.pressControl('Restore');
    },
  },
  {
    name: 'import-unchanged',
    scenario: 'import-unchanged',
    navigateToState: chooseFileFromSettings,
  },
  {
    name: 'import-complete',
    scenario: 'import-first-launch',
    async navigateToState(driver) {
      await chooseFileFromWelcome(driver);
      await driver.pressControl('Restore');
      await driver.page.getByText('Your records are back').waitFor();
    },
  },
  {
    name: 'delete-data',
    scenario: 'three-months',
    navigateToState: (driver) => openSetting(driver, 'Delete all data'),
  },
  {
    name: 'delete-data-error',
    scenario: 'three-months',
    async navigateToState(driver) {
      await openSetting(driver, 'Delete all data');
      await driver.fillField('Type DELETE to confirm', 'DELETE');
      await driver.failWrites();
      await driver.pressControl('Delete everything');
    },
  },
];
