import { act, fireEvent, screen } from '@testing-library/react-native';
import { openDisclaimerCard } from '../../../test/onboardingActions';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';

async function renderSetting(scenario, label) {
  const app = await renderApp({ scenario });
  await pressControl('Settings', 'tab');
  await pressControl(label);
  return app;
}

async function renderImportFromWelcome(scenario) {
  const app = await renderApp({ scenario });
  await pressControl('I have a backup');
  return app;
}

describe('export', () => {
  test('warns that the file is readable before it shares anything', async () => {
    const { fakes } = await renderSetting('first-weeks', 'Export data');

    expect(screen.getByText('Anyone with the file can read it')).toBeOnTheScreen();
    expect(fakes.files.jsonFiles).toEqual([]);
  });

  test('shares a file named after the current date', async () => {
    const { fakes } = await renderSetting('first-weeks', 'Export data');

    await pressControl('Export file');

    expect(fakes.files.jsonFiles).toMatchObject([
      { fileName: 'caregiver-wellbeing-2027-01-14.json' },
    ]);
  });

  test('shows the date of the export afterwards', async () => {
    await renderSetting('first-weeks', 'Export data');

    await pressControl('Export file');

    expect(screen.getByText('Last export started January 14, 2027')).toBeOnTheScreen();
  });

  test('shows progress while the export is pending', async () => {
    const { fakes } = await renderSetting('first-weeks', 'Export data');
    fakes.files.shareJsonFile = () => new Promise(() => undefined);

    await pressControl('Export file');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });

  test('shows an error when sharing fails', async () => {
    const { fakes } = await renderSetting('first-weeks', 'Export data');
    fakes.files.isFailing = true;

    await pressControl('Export file');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't export/);
  });
});

describe('import', () => {
  test('previews the counts of added and replaced records without writing', async () => {
    const { selectRows } = await renderSetting('import-overlap', 'Restore from a backup');

    await pressControl('Choose a file');

    expect(screen.getByText(/^Adds \d+ and replaces 2$/)).toBeOnTheScreen();
    expect(selectRows('SELECT id FROM checkIns')).toHaveLength(2);
  });

  test('from Welcome, fills the name and still requires the disclaimer', async () => {
    await renderImportFromWelcome('import-first-launch');
    await pressControl('Choose a file');

    await pressControl('Restore');
    await pressControl('Done');
    await openDisclaimerCard();

    expect(screen.getByDisplayValue('Ruth')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('shows progress while the chosen file is checked', async () => {
    await renderImportFromWelcome('import-first-launch');

    // Unlike pressControl, this does not advance the timer that the validation waits for.
    await fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
    await act(() => jest.advanceTimersToNextTimerAsync());

    expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
  });

  test('says so when the file adds nothing', async () => {
    await renderSetting('import-unchanged', 'Restore from a backup');

    await pressControl('Choose a file');

    expect(screen.getByText('Nothing new to restore')).toBeOnTheScreen();
  });

  test('can be retried after a failed write', async () => {
    const { fakes } = await renderImportFromWelcome('import-first-launch');
    await pressControl('Choose a file');
    fakes.databaseFile.setWritesFailing(true);
    await pressControl('Restore');
    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();

    fakes.databaseFile.setWritesFailing(false);
    await pressControl('Restore');

    expect(screen.getByText('Your records are back')).toBeOnTheScreen();
  });

  test.each([
    ['30 February', {}, /in check-in number 2, the date is missing or not valid/],
    ['an oversized file', { pickResult: { status: 'too_large' } }, /too large/],
    ['a picker failure', { isFailing: true }, /couldn't be opened/],
  ])('names the cause for %s', async (_, fileOverrides, expectedText) => {
    const { fakes } = await renderImportFromWelcome('import-damaged');
    Object.assign(fakes.files, fileOverrides);

    await pressControl('Choose a file');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  test('shows no error when the picker is cancelled', async () => {
    await renderImportFromWelcome('first-launch');

    await pressControl('Choose a file');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  const FIELD_LABEL = 'Type DELETE to confirm';

  test.each([
    ['', true],
    ['DELET', true],
    [' delete ', false],
  ])('with the text %j, the button has disabled %s', async (text, disabled) => {
    await renderSetting('first-day', 'Delete all data');

    await fillField(FIELD_LABEL, text);

    expect(screen.getByRole('button', { name: 'Delete everything', disabled })).toBeOnTheScreen();
  });

  test('says that the subscription continues, and opens its management', async () => {
    const { fakes } = await renderSetting('first-day', 'Delete all data');

    await pressControl('Manage subscription');

    expect(screen.getByText(/does not cancel a subscription/)).toBeOnTheScreen();
    expect(fakes.billing.managementOpenCount).toBe(1);
  });

  test('shows an error when the deletion fails', async () => {
    const { fakes } = await renderSetting('first-day', 'Delete all data');
    await fillField(FIELD_LABEL, 'DELETE');
    fakes.databaseFile.setWritesFailing(true);

    await pressControl('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't finish deleting/);
  });
});
