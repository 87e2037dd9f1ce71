import { screen } from '@testing-library/react-native';
import { seedReminderOffer } from '../../../dev/scenarios/reminderScenarios';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

const OFFER = 'Would a daily reminder help?';

test.each([
  [
    'before the first check-in',
    async (context) => {
      await seedReminderOffer(context);
      await context.database.runScript('DELETE FROM checkIns');
    },
  ],
  ['when caring has ended', (context) => seedReminderOffer(context, { hasCaringEnded: true })],
])('makes no offer %s', async (_title, scenario) => {
  await renderApp({ scenario });

  expect(screen.getByText('If you have two minutes')).toBeOnTheScreen();
  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
});

test('schedules and confirms the reminder when the offer is accepted', async () => {
  const { fakes } = await renderApp({ scenario: 'reminder-offer' });

  await pressControl('Remind me');

  expect(screen.getByText(/Your reminder is set for 8:00\sPM/)).toBeOnTheScreen();
  expect(fakes.notifications.scheduled).toHaveLength(30);
});

test('shows the permission notice when the prompt is denied', async () => {
  await renderApp({ scenario: 'reminder-denied' });

  await pressControl('Remind me');

  expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
});

test('does not repeat a declined offer', async () => {
  const { restartApp } = await renderApp({ scenario: 'reminder-offer' });

  await pressControl('No thanks');
  await restartApp();

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
});

test('keeps the offer after a failed write', async () => {
  const { fakes } = await renderApp({ scenario: 'reminder-offer' });
  fakes.databaseFile.setWritesFailing(true);

  await pressControl('Remind me');

  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
  expect(screen.getByText(OFFER)).toBeOnTheScreen();
});
