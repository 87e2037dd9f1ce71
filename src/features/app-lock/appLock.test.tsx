import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { answerCards } from '../../../test/checkInActions';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';

const LOCK_SCREEN_BUTTONS = ['In crisis?', 'Unlock'];

/** Role queries skip the elements that are hidden from accessibility. */
function listAccessibleButtons() {
  return screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel);
}

async function unlockApp(fakes) {
  fakes.appLock.authenticationResult = 'succeeded';
  await pressControl('Unlock');
}

test('one successful prompt at launch opens the app', async () => {
  const { fakes } = await renderApp({ scenario: 'app-lock' });

  expect(screen.getByRole('button', { name: 'Check in' })).toBeVisible();
  expect(fakes.appLock.promptCount).toBe(1);
});

test('after a failed prompt, only the lock screen is visible and accessible', async () => {
  await renderApp({ scenario: 'locked' });

  await pressControl('Unlock');

  expect(listAccessibleButtons()).toEqual(LOCK_SCREEN_BUTTONS);
  expect(screen.getByText(/Ruth/, { includeHiddenElements: true })).not.toBeVisible();
});

test('no control under the lock can take the focus of a hardware keyboard', async () => {
  await renderApp({ scenario: 'locked' });

  const buttons = screen.getAllByRole('button', { includeHiddenElements: true });

  const focusableButtons = buttons.filter(({ props }) => props.focusable);
  expect(focusableButtons.map(({ props }) => props.accessibilityLabel)).toEqual(
    LOCK_SCREEN_BUTTONS,
  );
});

test('a notification tap opens the check-in only after the unlock', async () => {
  const { fakes, runAndSettle } = await renderApp({ scenario: 'locked' });

  await runAndSettle(fakes.notifications.tapNotification);

  expect(listAccessibleButtons()).toEqual(LOCK_SCREEN_BUTTONS);
  await unlockApp(fakes);
  expect(screen.getByRole('radio', { name: 'Empty' })).toBeVisible();
});

test('a screen keeps its state under the lock, where Android back cannot reach it', async () => {
  const { fakes, suspendApp, pressAndroidBack } = await renderApp({ scenario: 'app-lock' });
  await pressControl('Settings', 'tab');
  await pressControl('Disclaimer');
  fakes.appLock.authenticationResult = 'failed';
  await suspendApp({ seconds: 60 });

  await pressAndroidBack();

  expect(listAccessibleButtons()).toEqual(LOCK_SCREEN_BUTTONS);
  await unlockApp(fakes);
  expect(screen.getByRole('heading', { name: 'Disclaimer' })).toBeVisible();
});

test('Android back cannot reach a check-in that resumes after the lock screen mounts', async () => {
  const { fakes, restartApp, pressAndroidBack } = await renderApp({ scenario: 'app-lock' });
  await pressControl('Check in');
  await answerCards(['Low', 'A lot']);
  fakes.appLock.authenticationResult = 'failed';
  await restartApp();

  await pressAndroidBack();

  await unlockApp(fakes);
  expect(screen.getByRole('radio', { name: 'A lot' })).toBeChecked();
});

test('locking dismisses the keyboard', async () => {
  const { suspendApp } = await renderApp({ scenario: 'app-lock' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await suspendApp({ seconds: 60 });

  expect(dismissKeyboard).toHaveBeenCalled();
});

test.each([
  ['app-lock', false],
  ['first-day', true],
])('in the scenario %s, content is visible while inactive: %s', async (scenario, expected) => {
  const { fakes, runAndSettle } = await renderApp({ scenario });

  await runAndSettle(() => fakes.lifecycle.emitState('inactive'));

  expect(screen.queryByText(/Ruth/) !== null).toBe(expected);
});

test('a return before the timeout shows the content without a prompt', async () => {
  const { fakes, suspendApp } = await renderApp({ scenario: 'app-lock' });

  await suspendApp({ seconds: 30 });

  expect(screen.getByText(/Ruth/)).toBeVisible();
  expect(fakes.appLock.promptCount).toBe(1);
});

test('Crisis on the lock screen can call the support contact but not edit it', async () => {
  const { fakes } = await renderApp({ scenario: 'locked' });
  await pressControl('In crisis?');

  await pressControl('Call Anna');

  expect(fakes.system.openedUrls).toEqual(['tel:5550100199']);
  expect(listAccessibleButtons()).toEqual(['Close', 'Call Anna', 'Text Anna']);
});

test('Android back on Crisis returns to the lock screen', async () => {
  const { pressAndroidBack } = await renderApp({ scenario: 'locked' });
  await pressControl('In crisis?');

  await pressAndroidBack();

  expect(listAccessibleButtons()).toEqual(LOCK_SCREEN_BUTTONS);
});

test('a removed passcode turns the lock and the screen protection off', async () => {
  const { fakes, restartApp } = await renderApp({ scenario: 'passcode-removed' });

  await pressControl('Open without the lock');

  expect(fakes.appLock.isScreenProtected).toBe(false);
  await restartApp();
  expect(screen.getByText(/Ruth/)).toBeVisible();
});

test.each([
  ['first-day', true],
  ['app-lock', false],
])(
  'in the scenario %s, the switch prompts once and sets protection to %s',
  async (scenario, expected) => {
    const { fakes } = await renderApp({ scenario });
    await pressControl('Settings', 'tab');
    fakes.appLock.promptCount = 0;

    await pressControl('App lock', 'switch');

    expect(screen.getByRole('switch', { name: 'App lock', checked: expected })).toBeVisible();
    expect(fakes.appLock).toMatchObject({ promptCount: 1, isScreenProtected: expected });
  },
);

test('without a passcode, the switch stays off and says what to do', async () => {
  await renderApp({ scenario: 'no-passcode' });
  await pressControl('Settings', 'tab');

  await pressControl('App lock', 'switch');

  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  expect(screen.getByText(/first set a passcode/)).toBeVisible();
});

test('Delete all data turns the lock and the screen protection off', async () => {
  const { fakes, suspendApp } = await renderApp({ scenario: 'app-lock' });
  await pressControl('Settings', 'tab');
  await pressControl('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');

  await pressControl('Delete everything');
  await suspendApp({ hours: 1 });

  expect(fakes.appLock).toMatchObject({ promptCount: 1, isScreenProtected: false });
  expect(screen.getByRole('button', { name: 'I have a backup' })).toBeVisible();
});
