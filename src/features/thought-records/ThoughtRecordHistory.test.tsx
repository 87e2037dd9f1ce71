import { fireEvent, screen } from '@testing-library/react-native';
import { THOUGHT_RECORD_PAGE_SIZE } from '@/state/thoughtRecords/thoughtRecordQueries';
import { seedExpiredTrial } from '../../../dev/scenarios/seed';
import {
  createThoughtRecordScenario,
  DRAFT_FIELDS,
} from '../../../dev/scenarios/thoughtRecordScenarios';
import { renderApp } from '../../../test/renderApp';
import { continueDraft, openRecordList, startRecord } from '../../../test/thoughtRecordActions';
import { advanceTime, fillField, pressControl } from '../../../test/userActions';

const ROW_NAME = /, January \d+$/;

async function renderList(scenario = 'thought-records') {
  const app = await renderApp({ scenario });
  await openRecordList();
  return app;
}

async function renderRecord(fields = {}) {
  const app = await renderList(createThoughtRecordScenario([fields]));
  await pressControl(ROW_NAME);
  return app;
}

function getRowNames() {
  return screen
    .getAllByRole('button', { name: ROW_NAME })
    .map(({ props }) => props.accessibilityLabel);
}

describe('list', () => {
  test('shows the empty state without records', async () => {
    await renderList('first-day');

    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });

  test('lists the newest record first', async () => {
    await renderList();

    expect(getRowNames()).toEqual([
      'Resentment draft, January 13',
      'Resentment, January 12',
      'End-Wish, January 11',
      'Patient, January 10',
    ]);
  });

  test('filters by guilt type', async () => {
    await renderList();

    await pressControl('End-Wish', 'radio');

    expect(getRowNames()).toEqual(['End-Wish, January 11']);
  });

  test('names a filter that matches no record', async () => {
    await renderList();

    await pressControl('Facility', 'radio');

    expect(screen.getByText('No Facility records')).toBeOnTheScreen();
  });

  test('reads one page of 2,000 records', async () => {
    const { fakes } = await renderApp({
      scenario: createThoughtRecordScenario(Array(2000).fill({})),
    });
    await pressControl('Tools', 'tab');
    fakes.databaseFile.readRowCount = 0;

    await pressControl('Guilt thought records');

    expect(fakes.databaseFile.readRowCount).toBe(THOUGHT_RECORD_PAGE_SIZE);
  });

  test('reads the next page at the end of the list', async () => {
    const { fakes } = await renderList(
      createThoughtRecordScenario(Array(THOUGHT_RECORD_PAGE_SIZE + 2).fill({})),
    );
    fakes.databaseFile.readRowCount = 0;

    await fireEvent(screen.getByRole('radio', { name: 'All' }), 'endReached');
    await advanceTime();

    expect(fakes.databaseFile.readRowCount).toBe(2);
  });

  test('has no draft after an exit that follows only the choice of a type', async () => {
    await renderApp({ scenario: 'first-day' });
    await startRecord();

    await pressControl('Close');

    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });
});

describe('completed record', () => {
  test('opens without a text input', async () => {
    await renderRecord();

    expect(screen.getByText('Your fairer thought')).toBeOnTheScreen();
    expect(screen.container.queryAll(({ type }) => type === 'TextInput')).toEqual([]);
  });

  test('shows the belief before and after', async () => {
    await renderRecord({ beliefBefore: 85, beliefAfter: 0 });

    expect(screen.getByRole('img', { name: /^Belief.*85% before, 0% after$/ })).toBeOnTheScreen();
  });

  test('shows an edit after Done', async () => {
    await renderRecord();
    await pressControl(/^What happened/);

    await fillField('What happened', 'An edited situation');
    await pressControl('Done');

    expect(screen.getByText('An edited situation')).toBeOnTheScreen();
  });

  test('opens the editor at the balanced thought from its card', async () => {
    await renderRecord({ balancedThought: 'Fair.' });

    await pressControl(/^Your fairer thought/);

    expect(screen.getByLabelText('A fairer thought')).toHaveDisplayValue('Fair.');
  });

  test('returns to the list when the editor above it deletes the record', async () => {
    await renderRecord();
    await pressControl(/^What happened/);
    await fillField('What happened', '');
    await pressControl('Close');
    await pressControl('Continue draft');

    await pressControl('Delete draft');
    await pressControl('Delete');

    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });

  test('says that it is a draft again after an edit blanks a required field', async () => {
    await renderRecord();
    await pressControl(/^What happened/);

    await fillField('What happened', ' ');
    await pressControl('Close');

    expect(screen.getByRole('alert')).toHaveTextContent(/a draft again/);
  });

  test('does not open Crisis when its editor closes unchanged', async () => {
    await renderRecord({ situation: 'I wanted to kill myself' });
    await pressControl('Edit record');

    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Edit record' })).toBeOnTheScreen();
  });

  test('leaves the list after a confirmed deletion', async () => {
    await renderRecord();

    await pressControl('Delete record');
    await pressControl('Delete');

    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });
});

describe('shortcut on Today', () => {
  test('is absent without a draft', async () => {
    await renderApp({ scenario: createThoughtRecordScenario([{}]) });

    expect(screen.queryByText('Continue your thought record')).not.toBeOnTheScreen();
  });

  test("shows neither the draft's type nor its text", async () => {
    await renderApp({ scenario: createThoughtRecordScenario([DRAFT_FIELDS]) });

    expect(screen.getByText('Continue your thought record')).toBeOnTheScreen();
    expect(screen.queryByText(/Resentment|brother|daughter/)).not.toBeOnTheScreen();
  });

  test('opens the most recently updated draft', async () => {
    const updatedDraft = {
      ...DRAFT_FIELDS,
      evidenceAgainst: 'Updated',
      updatedAt: '2027-01-14T01:00:00.000Z',
    };
    await renderApp({ scenario: createThoughtRecordScenario([DRAFT_FIELDS, updatedDraft]) });

    await continueDraft();

    expect(screen.getByLabelText('What it leaves out')).toHaveDisplayValue('Updated');
  });

  test('opens the draft without a subscription', async () => {
    await renderApp({
      async scenario(context) {
        await createThoughtRecordScenario([DRAFT_FIELDS])(context);
        await seedExpiredTrial(context);
      },
    });

    await continueDraft();

    expect(screen.getByLabelText('What it leaves out')).toBeOnTheScreen();
  });
});
