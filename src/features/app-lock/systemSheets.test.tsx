import { screen } from '@testing-library/react-native';
import { buildBackup } from '../../../dev/backupBuilders';
import { buildCheckIn } from '../../../dev/builders';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

const BACKUP_TEXT = JSON.stringify(buildBackup({ checkIns: [buildCheckIn('2027-01-01')] }));

/** On Android each of these is another activity, so the app is in the background until it closes. */
const SYSTEM_SHEETS = [
  {
    name: 'share sheet',
    controls: [['Export data'], ['Export file']],
    method: ['files', 'shareJsonFile'],
    expectedText: /check that it arrived/,
  },
  {
    name: 'file picker',
    controls: [['Restore from a backup'], ['Choose a file']],
    method: ['files', 'pickTextFile'],
    expectedText: 'Ready to restore',
  },
  {
    name: 'payment sheet',
    controls: [['Subscription'], ['Subscribe']],
    method: ['billing', 'requestSubscription'],
    expectedText: "You're subscribed",
  },
  {
    name: 'permission prompt',
    controls: [['Daily reminder', 'switch']],
    method: ['notifications', 'requestPermission'],
    expectedText: /^Around this time/,
  },
];

/** Opens the sheet, and closes it after `seconds`. Every later authentication fails. */
async function completeSheet({ controls, method: [serviceName, methodName] }, seconds) {
  const { fakes, runAndSettle } = await renderApp({ scenario: 'app-lock' });
  fakes.appLock.authenticationResult = 'failed';
  fakes.files.pickResult = { status: 'picked', text: BACKUP_TEXT };
  const runMethod = fakes[serviceName][methodName];
  let closeSheet;
  fakes[serviceName][methodName] = async (...parameters) => {
    fakes.lifecycle.emitState('background');
    await new Promise((resolve) => (closeSheet = resolve));
    return runMethod(...parameters);
  };

  await pressControl('Settings', 'tab');
  for (const [name, role] of controls) await pressControl(name, role);
  fakes.clock.setNow(fakes.clock.getNow().plus({ seconds }));
  await runAndSettle(closeSheet);
  await runAndSettle(() => fakes.lifecycle.emitState('active'));
  return fakes;
}

test.each(SYSTEM_SHEETS)('a $name that closes before the timeout does not lock', async (sheet) => {
  await completeSheet(sheet, 59);

  expect(screen.getByText(sheet.expectedText)).toBeVisible();
});

test.each(SYSTEM_SHEETS)('the result of a slower $name waits under the lock', async (sheet) => {
  const fakes = await completeSheet(sheet, 60);
  expect(screen.queryByText(sheet.expectedText)).not.toBeOnTheScreen();

  fakes.appLock.authenticationResult = 'succeeded';
  await pressControl('Unlock');

  expect(screen.getByText(sheet.expectedText)).toBeVisible();
});
