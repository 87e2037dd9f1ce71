import { expectLabel, expectText } from './elementQueries';
import { launchScenario } from './launchScenario';
import { pressControl } from './userActions';

// Detox cannot list scheduled notifications. test/acceptance/reminder.test.tsx asserts that part.
test('check 11: enabling the reminder without permission shows the notice and schedules nothing', async () => {
  await launchScenario('reminder-denied');
  await pressControl('Settings');

  await pressControl('Daily reminder');

  await expectText('Notifications are off in system settings');
  await expectLabel('Open system settings');
});
