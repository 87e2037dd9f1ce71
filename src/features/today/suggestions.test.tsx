import { screen } from '@testing-library/react-native';
import { completeCheckIn, WORST_ANSWERS } from '../../../test/checkInActions';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

const INSIGHT_BUTTON = { name: 'Hide for two weeks' };
const REMINDER_BUTTON = { name: 'Remind me' };

test('omits the free tool that the next step opens', async () => {
  await renderApp({ scenario: 'rest-needed' });

  expect(screen.getByRole('button', { name: 'Support felt thin today' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ask for help' })).not.toBeOnTheScreen();
});

test('omits the next step that the Rest card opens', async () => {
  await renderApp({ scenario: 'first-day' });
  await completeCheckIn(WORST_ANSWERS);

  await pressControl('Done');

  expect(screen.getByText(/permission to stop/)).toBeOnTheScreen();
  expect(screen.queryByText('See three small ways to rest')).not.toBeOnTheScreen();
});

test('defers the insight until the Rest card is answered', async () => {
  await renderApp({ scenario: 'all-suggestions' });
  expect(screen.queryByRole('button', INSIGHT_BUTTON)).not.toBeOnTheScreen();

  await pressControl("I'll rest");

  expect(screen.getByRole('button', INSIGHT_BUTTON)).toBeOnTheScreen();
});

test('defers the reminder offer until the insight is dismissed', async () => {
  await renderApp({ scenario: 'all-suggestions' });
  await pressControl("I'll rest");
  expect(screen.queryByRole('button', REMINDER_BUTTON)).not.toBeOnTheScreen();

  await pressControl(INSIGHT_BUTTON.name);

  expect(screen.getByRole('button', REMINDER_BUTTON)).toBeOnTheScreen();
});
