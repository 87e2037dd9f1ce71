import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { parseDateTime } from '../../../dev/fakes/createFakeClock';
import {
  answerCards,
  completeCheckIn,
  MIDDLE_ANSWERS,
  NOTE_LABEL,
} from '../../../test/checkInActions';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';

async function openCheckIn(answers = []) {
  const app = await renderApp({ scenario: 'first-day' });
  await pressControl('Check in');
  await answerCards(answers);
  return app;
}

test('preselects no answer', async () => {
  await openCheckIn();

  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
});

test('disables Next until the card has an answer', async () => {
  await openCheckIn();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('selects the stop at which a drag ends, not the one at which it started', async () => {
  await openCheckIn();
  const layout = { width: 350 };
  await fireEvent(screen.getByLabelText(/^How much energy/), 'layout', { nativeEvent: { layout } });

  await act(() =>
    fireGestureHandler(getByGestureTestId('stop-slider-drag'), [{ x: 320 }, { x: 300 }, { x: 20 }]),
  );
  await fireEvent.press(screen.getByRole('radio', { name: 'Full' }));

  expect(screen.getByRole('radio', { name: 'Empty' })).toBeChecked();
});

test('reopens on card 4 with its answer after termination', async () => {
  const { restartApp } = await openCheckIn(['Low', 'A lot', 'Mostly', 'Kind']);

  await restartApp();

  expect(screen.getByText('Self-compassion · 4 of 5')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Kind' })).toBeChecked();
});

test('saves the answers given before termination', async () => {
  const { restartApp, selectRows } = await openCheckIn(['Low', 'A lot', 'Mostly', 'Kind']);
  await restartApp();

  await pressControl('Next');
  await pressControl('Heavy', 'radio');
  await pressControl('Save check-in');

  expect(selectRows('SELECT energy, guilt, support, selfCompassion FROM checkIns')).toEqual([
    { energy: 2, guilt: 4, support: 4, selfCompassion: 4 },
  ]);
});

test('offers Continue check-in at launch when the form was closed with a draft', async () => {
  const { restartApp } = await openCheckIn(['Low', 'A lot']);
  await pressControl('Close');
  await restartApp();

  await pressControl('Continue check-in');

  expect(screen.getByRole('radio', { name: 'A lot' })).toBeChecked();
});

test('starts with an empty form on the day after a save', async () => {
  const { suspendApp } = await renderApp({ scenario: 'first-day' });
  await completeCheckIn();
  await pressControl('Done');

  await suspendApp({ days: 1 });
  await pressControl('Check in');

  expect(screen.getByText('Energy · 1 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
});

test('drops the ratings and keeps the note of a draft from the previous day', async () => {
  const { suspendApp } = await openCheckIn(MIDDLE_ANSWERS);
  await fillField(NOTE_LABEL, 'The night was long.');

  await suspendApp({ days: 1 });

  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  await answerCards(MIDDLE_ANSWERS);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('The night was long.');
});

test('keeps the ratings of a draft that is under 6 hours old after midnight', async () => {
  const { setTime, suspendApp } = await renderApp({ scenario: 'first-day' });
  await setTime(parseDateTime('2027-01-14T23:00'));
  await pressControl('Check in');
  await answerCards(['Low']);

  await suspendApp({ hours: 5 });

  expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked();
});

test('advances one card on a double tap of Next', async () => {
  const { user } = await renderApp({ scenario: 'checked-in' });
  await pressControl('Edit');

  await user.press(screen.getByRole('button', { name: 'Next' }));
  await user.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByText('Guilt · 2 of 5')).toBeOnTheScreen();
});

test('stores no draft when an edit changes nothing', async () => {
  const { selectRows } = await renderApp({ scenario: 'checked-in' });
  await pressControl('Edit');

  await pressControl('Next');
  await pressControl('Close');

  expect(selectRows('SELECT * FROM checkInDraft')).toEqual([]);
});

test('returns to the previous card on Android back', async () => {
  const { pressAndroidBack } = await openCheckIn(['Low', 'A lot']);

  await pressAndroidBack();

  expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked();
});

test('exits on Android back from the first card', async () => {
  const { pressAndroidBack } = await openCheckIn();

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('hides the splash screen when the app reopens on the form', async () => {
  const { fakes, restartApp } = await openCheckIn(['Low']);
  fakes.system.isSplashVisible = true;

  await restartApp();

  expect(fakes.system.isSplashVisible).toBe(false);
});
