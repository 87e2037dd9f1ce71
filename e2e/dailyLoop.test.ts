import { by, element, expect } from 'detox';
import { expectLabel, expectText } from './elementQueries';
import { launchScenario } from './launchScenario';
import {
  acceptDisclaimer,
  answerCards,
  completeCheckIn,
  MIDDLE_ANSWERS,
  openDisclaimerCard,
  pressControl,
  WORST_ANSWERS,
} from './userActions';

const REST_HEADLINE = 'You have permission to stop today.';

test('check 1: Continue on Welcome is disabled until the disclaimer is acknowledged', async () => {
  await launchScenario('first-launch');
  await openDisclaimerCard();

  // On iOS, Detox reports a disabled Pressable as enabled, so the test presses it instead.
  await pressControl('Continue');
  await expect(element(by.text('Start trial'))).not.toExist();

  await acceptDisclaimer();
  await expectText('Start trial');
});

test('check 2: the worst answers give strain 100, the red band and a single_day Rest card', async () => {
  await launchScenario('first-day');

  await completeCheckIn(WORST_ANSWERS);

  await expectLabel('Strain 100 out of 100');
  await expectText('Running low');
  await expectText(REST_HEADLINE);
  await expectText('Your energy is low, and today is heavy.');
});

test("check 3: a second check-in on the same day updates the day's row", async () => {
  await launchScenario('one-check-in');
  await completeCheckIn(MIDDLE_ANSWERS);
  await pressControl('Done');

  await pressControl('Edit');
  await answerCards(['Good', ...MIDDLE_ANSWERS.slice(1)]);
  await pressControl('Save check-in');

  await expectLabel('Energy: Good');
  await pressControl('Done');
  await pressControl('Trends');
  // The scenario's check-in from yesterday, and one for today.
  await expectLabel('Check-ins: 2');
});

test('check 4: an amber check-in after three red ones creates a streak permission', async () => {
  await launchScenario('three-red-check-ins');

  await completeCheckIn(MIDDLE_ANSWERS);

  await expectText('Three recent check-ins were heavy.');
});

test('check 5: "I\'ll rest" stores accepted and removes the card from Today', async () => {
  await launchScenario('rest-needed');

  await pressControl("I'll rest");

  await expectText('You chose to rest today');
  await expect(element(by.text(REST_HEADLINE))).not.toExist();
});
