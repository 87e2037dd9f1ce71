import { screen } from '@testing-library/react-native';
import { NEXT_STEP_TITLES } from '@/content/checkInResult';
import { chooseRestSuggestions } from '@/content/restSuggestions';
import { toLocalDate } from '@/domain/localDate';
import { advanceSeconds } from '../advanceSeconds';
import { completeCheckIn, WORST_ANSWERS } from '../checkInActions';
import { renderApp } from '../renderApp';
import { pressControl } from '../userActions';

const RED_ANSWERS = ['Low', 'A lot', 'Barely', 'Critical', 'Heavy'];
const DIMENSION_INDEXES = { guilt: 1, support: 2, selfCompassion: 3, sittingWeight: 4 };
const FIRST_HEADINGS = {
  breathing: 'Get comfortable',
  selfCompassion: 'This is hard.',
  helpRequest: 'What would help most?',
};

/** Saves a red check-in in which `dimension` is the most strained, and presses Result's next step. */
async function openNextStep(dimension, scenario = 'first-day') {
  const app = await renderApp({ scenario });
  const index = DIMENSION_INDEXES[dimension];
  await completeCheckIn(RED_ANSWERS.with(index, WORST_ANSWERS[index]));
  await pressControl(NEXT_STEP_TITLES[dimension]);
  return app;
}

function expectResultScreen() {
  expect(screen.getByRole('heading', { name: 'Today is a heavy one.' })).toBeOnTheScreen();
}

test('one press after a red check-in with high sittingWeight starts breathing that can be completed', async () => {
  await openNextStep('sittingWeight');

  await advanceSeconds(75);
  expect(screen.getByRole('heading', { name: 'That was for you.' })).toBeOnTheScreen();
  await pressControl('Done');

  expectResultScreen();
});

test('one press after a red check-in without support opens a request that can be completed', async () => {
  const { fakes } = await openNextStep('support');

  await pressControl('Choose who to send it to');
  await pressControl('Done');

  expect(fakes.system.sharedTexts).toHaveLength(1);
  expectResultScreen();
});

test('one press after a self-critical red check-in opens an exercise that can be completed', async () => {
  await openNextStep('selfCompassion');

  await pressControl('Next');
  await pressControl('Next');
  await pressControl('Done');

  expectResultScreen();
});

test('without a subscription the next step for guilt is the free self-compassion exercise', async () => {
  await openNextStep('guilt', 'expired');

  expect(screen.getByRole('heading', { name: FIRST_HEADINGS.selfCompassion })).toBeOnTheScreen();
});

test('a Rest suggestion opens its tool', async () => {
  const { fakes } = await renderApp({ scenario: 'first-day' });
  const { text, tool } = chooseRestSuggestions(toLocalDate(fakes.clock.getNow()), 'energy').find(
    (suggestion) => suggestion.tool,
  );
  await completeCheckIn(WORST_ANSWERS);
  await pressControl(NEXT_STEP_TITLES.energy);

  await pressControl(text);

  expect(screen.getByRole('heading', { name: FIRST_HEADINGS[tool] })).toBeOnTheScreen();
});
