import { expectText } from './elementQueries';
import { launchScenario } from './launchScenario';
import { acceptDisclaimer, fillField, openDisclaimerCard, pressControl } from './userActions';

test('check 12: Delete all data returns to Welcome, and Trends is empty after onboarding', async () => {
  await launchScenario('first-weeks');
  await pressControl('Trends');

  await pressControl('Settings');
  await pressControl('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');
  await expectText('You care for them.\nThis is for you.');

  await openDisclaimerCard();
  await acceptDisclaimer();
  await pressControl('Start trial');
  await pressControl('Trends');
  await expectText('Check in on at least 2 days to see a trend.');
});
