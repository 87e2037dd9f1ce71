import { screen } from '@testing-library/react-native';
import { parseDateTime } from '../../../dev/fakes/createFakeClock';
import {
  answerCards,
  completeCheckIn,
  MIDDLE_ANSWERS,
  NOTE_LABEL,
} from '../../../test/checkInActions';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, fillField, pressControl } from '../../../test/userActions';

const SAVE_ERROR = "Couldn't save. Try again.";
const CRISIS_HEADING = "You don't have to get through this alone.";
const CRISIS_NOTE = 'I keep thinking about ending my life';

async function openLastCard(scenario = 'first-day') {
  const app = await renderApp({ scenario });
  await pressControl('Check in');
  await answerCards(MIDDLE_ANSWERS);
  return app;
}

test('shows a saved check-in on Today after a restart', async () => {
  const { restartApp } = await renderApp({ scenario: 'first-day' });
  await completeCheckIn();

  await restartApp();

  expect(screen.getByRole('button', { name: "Today's strain is 50, Stretched" })).toBeOnTheScreen();
});

test('creates one row on two quick taps of Save', async () => {
  const { user, selectRows } = await openLastCard();
  const saveButton = screen.getByRole('button', { name: 'Save check-in' });

  await user.press(saveButton);
  await user.press(saveButton);
  await advanceTime();

  expect(selectRows('SELECT id FROM checkIns')).toEqual([{ id: 'id-1' }]);
});

test('stays on Result when the second tap of a double tap lands on Done', async () => {
  const { user } = await openLastCard();

  await user.press(screen.getByRole('button', { name: 'Save check-in' }));
  await advanceTime();
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.getByRole('img', { name: 'Strain 50 out of 100' })).toBeOnTheScreen();
});

test('dates a check-in opened at 23:58 and saved at 00:02 on the new day', async () => {
  const { setTime, selectRows } = await renderApp({ scenario: 'first-day' });
  await setTime(parseDateTime('2027-01-14T23:58'));
  await pressControl('Check in');
  await answerCards(MIDDLE_ANSWERS);

  await setTime(parseDateTime('2027-01-15T00:02'));
  await pressControl('Save check-in');

  expect(selectRows('SELECT localDate FROM checkIns')).toEqual([{ localDate: '2027-01-15' }]);
  expect(screen.getByRole('heading', { name: 'Friday, January 15' })).toBeOnTheScreen();
});

test('saves an edit left open across midnight as a new check-in, with a notice', async () => {
  const { setTime, selectRows } = await renderApp({ scenario: 'checked-in' });
  await setTime(parseDateTime('2027-01-14T23:58'));
  await pressControl('Edit');
  await answerCards(['Full', ...MIDDLE_ANSWERS.slice(1)]);

  await setTime(parseDateTime('2027-01-15T00:02'));
  await pressControl('Save check-in');

  expect(
    selectRows("SELECT localDate, energy FROM checkIns WHERE localDate >= '2027-01-14'"),
  ).toEqual([
    { localDate: '2027-01-14', energy: 3 },
    { localDate: '2027-01-15', energy: 5 },
  ]);
  expect(screen.getByRole('alert')).toHaveTextContent(/saved as today's check-in/);
});

test('stores and shows a 500-character note with emoji, quotes and SQL unchanged', async () => {
  const prefix = `😴 "tired" ‘so’ '); DROP TABLE checkIns; --\n👨‍👩‍👧 `;
  const note = prefix + 'x'.repeat(500 - Array.from(prefix).length);
  const { selectRows } = await openLastCard();

  await fillField(NOTE_LABEL, note);
  await pressControl('Save check-in');

  expect(selectRows('SELECT sittingNote FROM checkIns')).toEqual([{ sittingNote: note }]);
  expect(screen.getByText(note, { normalizer: (text) => text })).toBeOnTheScreen();
});

test.each(['BEGIN', 'INSERT INTO checkIns', 'COMMIT'])(
  'shows the error and keeps the form when %s fails',
  async (statement) => {
    const { fakes } = await openLastCard();
    await fillField(NOTE_LABEL, 'A hard day.');
    fakes.databaseFile.shouldFail = (sql) => sql.startsWith(statement);

    await pressControl('Save check-in');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('A hard day.');
  },
);

test('saves on a second attempt after a failed write', async () => {
  const { fakes, selectRows } = await openLastCard('write-failure');
  await pressControl('Save check-in');
  fakes.databaseFile.setWritesFailing(false);

  await pressControl('Save check-in');

  expect(selectRows("SELECT strain FROM checkIns WHERE localDate = '2027-01-14'")).toEqual([
    { strain: 50 },
  ]);
});

test('opens Crisis before Result after saving crisis text', async () => {
  await openLastCard();
  await fillField(NOTE_LABEL, CRISIS_NOTE);

  await pressControl('Save check-in');

  expect(screen.getByRole('heading', { name: CRISIS_HEADING })).toBeOnTheScreen();
  await pressControl('Close');
  expect(screen.getByRole('img', { name: 'Strain 50 out of 100' })).toBeOnTheScreen();
});

test('opens Crisis when the save of crisis text fails', async () => {
  await openLastCard('write-failure');
  await fillField(NOTE_LABEL, CRISIS_NOTE);

  await pressControl('Save check-in');

  expect(screen.getByRole('heading', { name: CRISIS_HEADING })).toBeOnTheScreen();
});

test('opens Crisis when the form is closed with crisis text', async () => {
  await openLastCard();
  await fillField(NOTE_LABEL, CRISIS_NOTE);

  await pressControl('Close');

  expect(screen.getByRole('heading', { name: CRISIS_HEADING })).toBeOnTheScreen();
});

test('does not open Crisis while crisis text is typed', async () => {
  await openLastCard();

  await fillField(NOTE_LABEL, CRISIS_NOTE);
  await advanceTime(5000);

  expect(screen.queryByText(CRISIS_HEADING)).not.toBeOnTheScreen();
});

test.each([
  ['first-day', "7 more check-ins and we'll know your usual."],
  ['first-weeks', 'A little more than your usual 44.'],
])('compares the result with the baseline of %s', async (scenario, expectedText) => {
  await renderApp({ scenario });

  await completeCheckIn();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('links a red result without a permission to the rest suggestions', async () => {
  await renderApp({ scenario: 'first-day' });
  await completeCheckIn(['Some', 'Constant', 'On my own', 'Harsh', 'Heavy']);

  await pressControl('Rest would help, too');

  expect(screen.getByRole('heading', { name: 'A few minutes, just for you.' })).toBeOnTheScreen();
});
