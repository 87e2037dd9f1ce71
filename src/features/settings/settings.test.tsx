import { screen } from '@testing-library/react-native';
import { DISCLAIMER } from '@/content/disclaimer';
import { INSTRUMENT } from '@/content/instrument';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';

const NAME_LABEL = 'First name (optional)';
const POLICY_LABEL = 'Read the privacy policy';

async function openSettings(scenario = 'first-day') {
  const app = await renderApp({ scenario });
  await pressControl('Settings', 'tab');
  return app;
}

test('the export row shows the date of the last export, with its year when that differs', async () => {
  const { fakes, setTime } = await openSettings('app-lock');
  expect(screen.getByText('Last: Jan 3')).toBeVisible();

  await setTime(fakes.clock.getNow().plus({ years: 1 }));

  expect(screen.getByText('Last: Jan 3, 2027')).toBeVisible();
});

test('Profile keeps the changes after Android back', async () => {
  const { pressAndroidBack, selectRows } = await openSettings();
  await pressControl('Profile');
  await pressControl('My parent', 'radio');
  await fillField(NAME_LABEL, ' Ruth Ann ');

  await pressAndroidBack();

  expect(screen.getByText('Ruth Ann')).toBeVisible();
  expect(selectRows('SELECT firstName, recipientType FROM profile')).toEqual([
    { firstName: 'Ruth Ann', recipientType: null },
  ]);
});

test('after a failed write, Try again saves the typed name', async () => {
  const { fakes, selectRows } = await openSettings();
  await pressControl('Profile');
  fakes.databaseFile.setWritesFailing(true);
  await fillField(NAME_LABEL, 'Ann');
  fakes.databaseFile.setWritesFailing(false);

  await pressControl('Try again');

  expect(selectRows('SELECT firstName FROM profile')).toEqual([{ firstName: 'Ann' }]);
});

test('after a failed write, Back leaves Profile only after a confirmation', async () => {
  const { fakes } = await openSettings();
  await pressControl('Profile');
  fakes.databaseFile.setWritesFailing(true);
  await fillField(NAME_LABEL, 'Ann');
  await pressControl('Back');

  await pressControl('Leave');

  expect(screen.getByRole('button', { name: 'Privacy' })).toBeVisible();
});

test('"Caring has ended" can be undone', async () => {
  const { selectRows } = await openSettings();
  await pressControl('Profile');
  await pressControl('Caring has ended', 'switch');
  expect(selectRows('SELECT hasCaringEnded FROM profile')).toEqual([{ hasCaringEnded: 1 }]);

  await pressControl('Caring has ended', 'switch');

  expect(selectRows('SELECT hasCaringEnded FROM profile')).toEqual([{ hasCaringEnded: 0 }]);
});

test('Your records opens History without a subscription', async () => {
  await openSettings('expired');
  await pressControl('Your records');

  await pressControl('Check-ins');

  expect(screen.getByText(/^Strain \d+ out of 100$/)).toBeVisible();
});

test.each([
  ['Disclaimer', DISCLAIMER],
  ['Attribution', INSTRUMENT.attribution],
])('%s shows its required text', async (rowName, expected) => {
  await openSettings();

  await pressControl(rowName);

  expect(screen.getByText(expected)).toBeVisible();
});

test('Privacy opens the policy URL', async () => {
  const { fakes } = await openSettings();
  await pressControl('Privacy');

  await pressControl(POLICY_LABEL);

  expect(fakes.system.openedUrls).toEqual(['https://example.com/privacy']);
});

test('Privacy shows the policy URL when no app can open it', async () => {
  const { fakes } = await openSettings();
  fakes.system.canOpenUrls = false;
  await pressControl('Privacy');

  await pressControl(POLICY_LABEL);

  expect(screen.getByText(/example\.com\/privacy/)).toBeVisible();
});

test('Privacy has no link when privacyPolicyUrl is null', async () => {
  const { fakes } = await openSettings();
  fakes.appInfo.privacyPolicyUrl = null;

  await pressControl('Privacy');

  expect(screen.getByText('Stored on this phone')).toBeVisible();
  expect(screen.queryByRole('button', { name: POLICY_LABEL })).not.toBeOnTheScreen();
});
