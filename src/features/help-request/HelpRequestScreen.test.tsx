import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';

const MESSAGE_LABEL = 'Your message';
const SHARE_LABEL = 'Choose who to send it to';
const EDITED_MESSAGE = 'Tom, could you sit with Dad on Tuesday?';
const CRISIS_MESSAGE = "Please call. I've been thinking about ending my life.";
const CRISIS_HEADING = "You don't have to get through this alone.";

async function openHelpRequest(scenario = 'first-day') {
  const app = await renderApp({ scenario });
  await pressControl('Ask for help');
  return app;
}

test("shares the selected option's message for the recipient type", async () => {
  const { fakes } = await openHelpRequest();

  await pressControl('Just listen', 'radio');
  await pressControl(SHARE_LABEL);

  expect(fakes.system.sharedTexts).toEqual([expect.stringMatching(/^Looking after a parent/)]);
});

test('shares the edited message', async () => {
  const { fakes } = await openHelpRequest();

  await fillField(MESSAGE_LABEL, EDITED_MESSAGE);
  await pressControl(SHARE_LABEL);

  expect(fakes.system.sharedTexts).toEqual([EDITED_MESSAGE]);
});

test('keeps an edit while another option is selected', async () => {
  await openHelpRequest();
  await fillField(MESSAGE_LABEL, EDITED_MESSAGE);

  await pressControl('Bring a meal', 'radio');
  expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue(/dinner/);
  await pressControl('Cover an hour for me', 'radio');

  expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue(EDITED_MESSAGE);
});

test('a blank message cannot be shared', async () => {
  await openHelpRequest();

  await fillField(MESSAGE_LABEL, ' ');

  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeDisabled();
});

test('a blank message can be reset to the suggestion', async () => {
  await openHelpRequest();
  await fillField(MESSAGE_LABEL, '');

  await pressControl('Bring back the suggestion');

  expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue(/^I could use a hand/);
});

test('never says that the message was sent', async () => {
  await openHelpRequest();

  await pressControl(SHARE_LABEL);

  expect(screen.queryByText(/\b(sent|shared|delivered)\b/i)).toBeNull();
});

test('can be shared again while the first share promise is unsettled', async () => {
  const { fakes } = await openHelpRequest();
  const shareText = jest.spyOn(fakes.system, 'shareText').mockReturnValue(new Promise(() => {}));

  await pressControl(SHARE_LABEL);
  await pressControl(SHARE_LABEL);

  expect(shareText).toHaveBeenCalledTimes(2);
});

test('shows an error when the share sheet does not open', async () => {
  await openHelpRequest('share-failure');

  await pressControl(SHARE_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't open sharing/);
});

test('leaving with an unshared edit needs a confirmation', async () => {
  await openHelpRequest();
  await fillField(MESSAGE_LABEL, EDITED_MESSAGE);

  await pressControl('Back');
  await pressControl('Discard changes');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('leaving after sharing another option needs a confirmation for the unshared edit', async () => {
  await openHelpRequest();
  await fillField(MESSAGE_LABEL, EDITED_MESSAGE);
  await pressControl('Bring a meal', 'radio');
  await pressControl(SHARE_LABEL);

  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
});

test('leaving after a failed share needs a confirmation', async () => {
  await openHelpRequest('share-failure');
  await fillField(MESSAGE_LABEL, EDITED_MESSAGE);
  await pressControl(SHARE_LABEL);

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
});

test('leaving after sharing the edit needs no confirmation', async () => {
  await openHelpRequest();
  await fillField(MESSAGE_LABEL, EDITED_MESSAGE);
  await pressControl(SHARE_LABEL);

  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('leaving with the restored suggestion needs no confirmation', async () => {
  await openHelpRequest();
  await fillField(MESSAGE_LABEL, '');
  await pressControl('Bring back the suggestion');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('crisis language opens Crisis without blocking the share sheet', async () => {
  const { fakes } = await openHelpRequest();
  await fillField(MESSAGE_LABEL, CRISIS_MESSAGE);

  await pressControl(SHARE_LABEL);

  expect(fakes.system.sharedTexts).toEqual([CRISIS_MESSAGE]);
  expect(screen.getByRole('heading', { name: CRISIS_HEADING })).toBeOnTheScreen();
});

test('crisis language in an unselected option opens Crisis on exit', async () => {
  await openHelpRequest();
  await fillField(MESSAGE_LABEL, CRISIS_MESSAGE);
  await pressControl('Bring a meal', 'radio');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: CRISIS_HEADING })).toBeOnTheScreen();
});

test('a message with crisis language is kept when the exit opens Crisis', async () => {
  await openHelpRequest();
  await fillField(MESSAGE_LABEL, CRISIS_MESSAGE);

  await pressControl('Back');
  await pressControl('Close');

  expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue(CRISIS_MESSAGE);
});

test('a message with crisis language can be discarded after Crisis was shown', async () => {
  await openHelpRequest();
  await fillField(MESSAGE_LABEL, CRISIS_MESSAGE);
  await pressControl('Back');
  await pressControl('Close');

  await pressControl('Back');
  await pressControl('Discard changes');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('offers other options after caring has ended', async () => {
  await openHelpRequest('support-caring-ended');

  expect(screen.getByRole('radio', { name: 'Keep me company' })).toBeChecked();
});
