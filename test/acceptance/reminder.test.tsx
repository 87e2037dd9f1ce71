import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { pressControl } from '../userActions';

test('check 11: enabling the reminder without permission shows the notice and schedules nothing', async () => {
  const { fakes } = await renderApp({ scenario: 'reminder-denied' });
  await pressControl('Settings', 'tab');

  await pressControl('Daily reminder', 'switch');

  expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  expect(fakes.notifications.scheduled).toEqual([]);
});
