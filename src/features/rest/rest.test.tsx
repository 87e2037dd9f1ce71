import { screen } from '@testing-library/react-native';
import { seedOnboardedUser } from '../../../dev/scenarios/seed';
import { completeCheckIn, WORST_ANSWERS } from '../../../test/checkInActions';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

test('leaves the permission pending when the Rest screen is closed', async () => {
  const { selectRows } = await renderApp({ scenario: 'rest-needed' });
  await pressControl(/permission to stop/);

  await pressControl('Close');

  expect(selectRows('SELECT response FROM restPermissions')).toEqual([{ response: 'pending' }]);
});

test.each([
  ["I'll rest", 'accepted'],
  ['Not today', 'dismissed'],
])('stores "%s" on the Rest screen as %s', async (buttonName, response) => {
  const { selectRows } = await renderApp({ scenario: 'rest-needed' });
  await pressControl(/permission to stop/);

  await pressControl(buttonName);

  expect(selectRows('SELECT response FROM restPermissions')).toEqual([{ response }]);
});

test('keeps a link to the suggestions on Today after acceptance', async () => {
  await renderApp({ scenario: 'rest-needed' });
  await pressControl("I'll rest");

  await pressControl('You chose to rest today');

  expect(screen.getByText(/Keep you both safe/)).toBeOnTheScreen();
});

test('keeps the card and shows the error when the response cannot be saved', async () => {
  const { fakes } = await renderApp({ scenario: 'rest-needed' });
  fakes.databaseFile.setWritesFailing(true);

  await pressControl("I'll rest");

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Try again.");
  expect(screen.getByRole('button', { name: "I'll rest" })).toBeOnTheScreen();
});

test('uses the wording for grief after caring has ended', async () => {
  await renderApp({ scenario: (context) => seedOnboardedUser(context, { hasCaringEnded: true }) });
  await completeCheckIn(WORST_ANSWERS);

  await pressControl(/permission to stop/);

  expect(screen.getByText(/Grief is tiring/)).toBeOnTheScreen();
});
