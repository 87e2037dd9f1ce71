import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

const OWN_THOUGHT_LABEL = 'Use a thought I wrote';
const LATEST_BALANCED_THOUGHT = /^I resent the situation, not Dad/;

async function openLastStep(scenario) {
  await renderApp({ scenario });
  await pressControl('Be kind to yourself');
  await pressControl('Next');
  await pressControl('Next');
}

test('offers another suggested sentence', async () => {
  await openLastStep('first-day');

  await pressControl('Try another sentence');

  expect(screen.getByText('I can be tired and still be loving.')).toBeOnTheScreen();
});

test('does not offer balanced thoughts when none exist', async () => {
  await openLastStep('first-day');

  expect(screen.queryByRole('button', { name: OWN_THOUGHT_LABEL })).toBeNull();
});

test('shows a balanced thought only after the user asks for one', async () => {
  await openLastStep('balanced-thoughts');
  expect(screen.queryByText(LATEST_BALANCED_THOUGHT, { includeHiddenElements: true })).toBeNull();

  await pressControl(OWN_THOUGHT_LABEL);

  expect(screen.getByText(LATEST_BALANCED_THOUGHT)).toBeOnTheScreen();
});

test('cycles through the balanced thoughts', async () => {
  await openLastStep('balanced-thoughts');
  await pressControl(OWN_THOUGHT_LABEL);

  await pressControl('Try another of mine');
  expect(screen.getByText(/^I lost my temper/)).toBeOnTheScreen();
  await pressControl('Try another of mine');

  expect(screen.getByText(LATEST_BALANCED_THOUGHT)).toBeOnTheScreen();
});

test('has its own wording after caring has ended', async () => {
  await openLastStep('support-caring-ended');

  expect(screen.getByText('I did what I could with what I knew then.')).toBeOnTheScreen();
});
