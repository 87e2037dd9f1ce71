import { screen } from '@testing-library/react-native';
import { AUTOSAVE_DELAY_MS } from '@/state/thoughtRecords/createThoughtRecordForm';
import { renderApp } from '../../../test/renderApp';
import {
  answerSteps,
  continueDraft,
  openRecordList,
  renderDraft,
  skipSteps,
  startRecord,
} from '../../../test/thoughtRecordActions';
import { advanceTime, fillField, pressControl } from '../../../test/userActions';

const CRISIS_HEADING = "You don't have to get through this alone.";
const CRISIS_TEXT = 'I have been thinking about ending my life';
const EVIDENCE_LABEL = 'What it leaves out';

describe('autosave', () => {
  test.each([
    ['Close', ({ user }) => user.press(screen.getByRole('button', { name: 'Close' }))],
    ["Android's back action", ({ pressAndroidBack }) => pressAndroidBack()],
    [
      'the background',
      ({ fakes, runAndSettle }) => runAndSettle(() => fakes.lifecycle.emitState('background')),
    ],
    [
      'the app switcher',
      ({ fakes, runAndSettle }) => runAndSettle(() => fakes.lifecycle.emitState('inactive')),
    ],
    ['a pause', () => advanceTime(AUTOSAVE_DELAY_MS)],
  ])('restores the last characters after %s and termination', async (_case, leaveEditor) => {
    const app = await renderDraft();
    await fillField(EVIDENCE_LABEL, 'The last characters');

    await leaveEditor(app);
    await advanceTime();
    await app.restartApp();
    await continueDraft();

    expect(screen.getByLabelText(EVIDENCE_LABEL)).toHaveDisplayValue('The last characters');
  });

  test('renders no list row while the user types', async () => {
    await renderApp({ scenario: 'thought-records' });
    await openRecordList();
    await pressControl(/^Resentment draft/);
    // React replaces a host element's props object each time its component renders.
    const getRowProps = () => screen.getByText('January 13', { includeHiddenElements: true }).props;
    const initialRowProps = getRowProps();

    await fillField(EVIDENCE_LABEL, 'a');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(getRowProps()).toBe(initialRowProps);
  });

  test('deletes a draft that has unsaved changes', async () => {
    const { selectRows } = await renderDraft();
    await fillField(EVIDENCE_LABEL, 'Unsaved');

    await pressControl('Delete draft');
    await pressControl('Delete');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(selectRows('SELECT id FROM thoughtRecords')).toEqual([]);
    expect(screen.queryByLabelText(EVIDENCE_LABEL)).not.toBeOnTheScreen();
  });
});

describe('failed writes', () => {
  async function renderFailedExit(text = 'Unsaved') {
    const app = await renderDraft();
    app.fakes.databaseFile.setWritesFailing(true);
    await fillField(EVIDENCE_LABEL, text);
    await pressControl('Close');
    return app;
  }

  test('keeps the form open when the write on exit fails', async () => {
    await renderFailedExit();

    await pressControl('Cancel');

    expect(screen.getByLabelText(EVIDENCE_LABEL)).toHaveDisplayValue('Unsaved');
  });

  test('shows one error after several failed writes', async () => {
    await renderFailedExit();
    await pressControl('Cancel');

    await fillField(EVIDENCE_LABEL, 'Still unsaved');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getAllByText("Couldn't save. Try again.")).toHaveLength(1);
  });

  test('saves and exits when the next attempt succeeds', async () => {
    const { fakes, selectRows } = await renderFailedExit();
    await pressControl('Cancel');
    fakes.databaseFile.setWritesFailing(false);

    await pressControl('Close');

    expect(selectRows('SELECT evidenceAgainst FROM thoughtRecords')).toEqual([
      { evidenceAgainst: 'Unsaved' },
    ]);
    expect(screen.queryByLabelText(EVIDENCE_LABEL)).not.toBeOnTheScreen();
  });

  test('exits without saving after a confirmation', async () => {
    await renderFailedExit();

    await pressControl('Leave anyway');

    expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  test('opens Crisis although the write on exit failed', async () => {
    await renderFailedExit(CRISIS_TEXT);

    expect(screen.getByText(CRISIS_HEADING)).toBeOnTheScreen();
  });

  test('asks about the unsaved changes once Crisis closes', async () => {
    await renderFailedExit(CRISIS_TEXT);

    await pressControl('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('opens Crisis although the write on Complete failed', async () => {
    const { fakes } = await renderDraft({ balancedThought: CRISIS_TEXT, beliefAfter: 10 });
    fakes.databaseFile.setWritesFailing(true);

    await pressControl('Complete');

    expect(screen.getByText(CRISIS_HEADING)).toBeOnTheScreen();
  });
});

describe('crisis language', () => {
  test('does not open Crisis during typing, an autosave or a step change', async () => {
    await renderDraft();

    await fillField(EVIDENCE_LABEL, CRISIS_TEXT);
    await advanceTime(AUTOSAVE_DELAY_MS);
    await skipSteps(1);

    expect(screen.queryByText(CRISIS_HEADING)).not.toBeOnTheScreen();
  });

  test('opens Crisis in place of the editor on an exit with unsaved text', async () => {
    await renderDraft();
    await fillField(EVIDENCE_LABEL, CRISIS_TEXT);

    await pressControl('Close');

    expect(screen.getByText(CRISIS_HEADING)).toBeOnTheScreen();
    expect(screen.queryByLabelText(EVIDENCE_LABEL, { includeHiddenElements: true })).toBeNull();
  });

  test('opens Crisis on the exit from an unchanged draft', async () => {
    await renderDraft({ situation: CRISIS_TEXT });

    await pressControl('Close');

    expect(screen.getByText(CRISIS_HEADING)).toBeOnTheScreen();
  });

  test('opens Crisis above the completed record', async () => {
    await renderDraft({ situation: CRISIS_TEXT, balancedThought: 'Fair.', beliefAfter: 10 });

    await pressControl('Complete');

    expect(screen.getByText(CRISIS_HEADING)).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByText('“Fair.”')).toBeOnTheScreen();
  });

  test("does not open Crisis for an End-Wish record about the other person's death", async () => {
    await renderApp({ scenario: 'first-day' });
    await startRecord('End-Wish');
    await answerSteps({ situation: 'I wish it would end for her' });

    await pressControl('Complete');

    expect(screen.getByText('I wish it would end for her')).toBeOnTheScreen();
    expect(screen.queryByText(CRISIS_HEADING)).not.toBeOnTheScreen();
  });
});
