import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  acceptAndStartTrial,
  completeOnboarding,
  openDisclaimerCard,
} from '../../../test/onboardingActions';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';

test('stores the optional name and recipient type', async () => {
  const { selectRows } = await renderApp();
  await openDisclaimerCard();

  await fillField('First name (optional)', ' Ruth ');
  await pressControl('My child', 'radio');
  await acceptAndStartTrial();

  expect(selectRows('SELECT firstName, recipientType FROM profile')).toEqual([
    { firstName: 'Ruth', recipientType: 'child' },
  ]);
});

test('opens on Today at the launch after onboarding', async () => {
  const { restartApp } = await renderApp();
  await completeOnboarding();

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
});

test('resumes at Start trial after termination on that screen', async () => {
  const { restartApp } = await renderApp();
  await openDisclaimerCard();
  await pressControl(/^I understand/, 'checkbox');
  await pressControl('Continue');

  await restartApp();

  expect(screen.getByRole('button', { name: 'Start trial' })).toBeOnTheScreen();
});

test('shows the error and keeps the name when the profile cannot be saved', async () => {
  const { fakes } = await renderApp();
  await openDisclaimerCard();
  await fillField('First name (optional)', 'Ruth');
  await pressControl(/^I understand/, 'checkbox');
  fakes.databaseFile.setWritesFailing(true);

  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Try again.");
  expect(screen.getByLabelText('First name (optional)')).toHaveDisplayValue('Ruth');
});

test('opens Crisis from the first card', async () => {
  await renderApp();

  await pressControl('In crisis?');

  expect(screen.getByText('Call your local emergency number.')).toBeOnTheScreen();
});

test('returns to the previous card on Android back', async () => {
  const { pressAndroidBack } = await renderApp();
  await pressControl('Next');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: /This is for you/ })).toBeOnTheScreen();
});

test('dismisses the keyboard when Crisis opens above the form', async () => {
  await renderApp();
  await openDisclaimerCard();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('In crisis?');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('hides the splash screen to show Welcome', async () => {
  const { fakes } = await renderApp();

  expect(fakes.system.isSplashVisible).toBe(false);
});
