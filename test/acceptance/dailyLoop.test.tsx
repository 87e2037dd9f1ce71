import { screen } from '@testing-library/react-native';
import { seedOnboardedUser, seedPreviousStrains } from '../../dev/scenarios/seed';
import { answerCards, completeCheckIn, MIDDLE_ANSWERS, WORST_ANSWERS } from '../checkInActions';
import { openDisclaimerCard } from '../onboardingActions';
import { renderApp } from '../renderApp';
import { pressControl } from '../userActions';

test('check 1: Continue on Welcome is disabled until the disclaimer is acknowledged', async () => {
  await renderApp();
  await openDisclaimerCard();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressControl(/^I understand/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('check 2: the worst answers give strain 100, the red band and a single_day Rest card', async () => {
  const { selectRows } = await renderApp({ scenario: 'first-day' });

  await completeCheckIn(WORST_ANSWERS);

  expect(screen.getByRole('img', { name: 'Strain 100 out of 100' })).toBeOnTheScreen();
  expect(screen.getByText('Running low')).toBeOnTheScreen();
  expect(screen.getByText('You have permission to stop today.')).toBeOnTheScreen();
  expect(selectRows('SELECT triggerReason FROM restPermissions')).toEqual([
    { triggerReason: 'single_day' },
  ]);
});

test("check 3: a second check-in on the same day updates the day's row", async () => {
  const { selectRows } = await renderApp({ scenario: 'first-day' });
  await completeCheckIn(MIDDLE_ANSWERS);
  await pressControl('Done');
  const [{ id }] = selectRows('SELECT id FROM checkIns');

  await pressControl('Edit');
  await answerCards(['Good', ...MIDDLE_ANSWERS.slice(1)]);
  await pressControl('Save check-in');

  expect(selectRows('SELECT id, energy FROM checkIns')).toEqual([{ id, energy: 4 }]);
});

test('check 4: an amber check-in after three red ones creates a streak permission', async () => {
  const { selectRows } = await renderApp({
    async scenario(context) {
      await seedOnboardedUser(context);
      await seedPreviousStrains(context, [70, 80, 75]);
    },
  });

  await completeCheckIn(MIDDLE_ANSWERS);

  expect(selectRows('SELECT triggerReason FROM restPermissions')).toEqual([
    { triggerReason: 'streak' },
  ]);
});

test('check 5: "I\'ll rest" stores accepted and removes the card from Today', async () => {
  const { selectRows } = await renderApp({ scenario: 'rest-needed' });

  await pressControl("I'll rest");

  expect(selectRows('SELECT response FROM restPermissions')).toEqual([{ response: 'accepted' }]);
  expect(screen.queryByText(/permission to stop/)).not.toBeOnTheScreen();
});
