import { selectThoughtRecord } from '@/database/thoughtRecordRepository';
import { createThoughtRecordScenario } from '../../../dev/scenarios/thoughtRecordScenarios';
import { startTestApp } from '../../../test/startTestApp';
import { AUTOSAVE_DELAY_MS, createThoughtRecordForm } from './createThoughtRecordForm';

const REQUIRED_INPUT = {
  guiltType: 'rest',
  situation: 'I went out.',
  automaticThought: 'I am selfish.',
  beliefBefore: 80,
  balancedThought: 'I needed it.',
} as const;

/** Opens a form for a stored record with `recordFields`, or for a new record without them. */
async function openForm(recordFields?) {
  const app = await startTestApp(
    createThoughtRecordScenario(recordFields ? [{ id: 'stored', ...recordFields }] : []),
  );
  const record = await selectThoughtRecord(app.context.database, 'stored');
  const form = createThoughtRecordForm(app.context, record);
  jest.useFakeTimers();
  return {
    ...app,
    form,
    record,
    readRecord: () => selectThoughtRecord(app.context.database, form.id),
  };
}

afterEach(() => jest.useRealTimers());

test('creates no row for a guilt type and whitespace', async () => {
  const { form, readRecord } = await openForm();

  form.updateInput({ guiltType: 'rest', situation: ' ' });
  await form.closeForm();

  expect(await readRecord()).toBeNull();
});

test('deletes the row when all content is erased', async () => {
  const { form, readRecord } = await openForm();
  form.updateInput({ guiltType: 'rest', situation: 'a' });
  await form.saveChanges();

  form.updateInput({ situation: '' });
  await form.saveChanges();

  expect(await readRecord()).toBeNull();
});

test('writes nothing before the autosave delay', async () => {
  const { form, readRecord } = await openForm();

  form.updateInput(REQUIRED_INPUT);
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);

  expect(await readRecord()).toBeNull();
});

test('autosaves during continuous typing', async () => {
  const { form, readRecord } = await openForm();

  for (const situation of ['a', 'ab']) {
    form.updateInput({ guiltType: 'rest', situation });
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS / 2);
  }

  expect(await readRecord()).toMatchObject({ situation: 'ab' });
});

test('keeps a change made during a write unsaved', async () => {
  const { form, fakes } = await openForm();
  form.updateInput(REQUIRED_INPUT);
  fakes.databaseFile.shouldFail = (sql) => {
    if (sql === 'COMMIT') form.updateInput({ situation: 'Later' });
    return false;
  };

  await form.saveChanges();

  expect(form.state.hasUnsavedChanges).toBe(true);
});

test('stores an emotion that was typed but not added', async () => {
  const { form, readRecord } = await openForm();

  form.updateInput({ guiltType: 'rest', pendingEmotionName: ' Hollow ' });
  await form.saveChanges();

  expect(await readRecord()).toMatchObject({ emotions: [{ name: 'Hollow', intensity: null }] });
});

test('autosaves a record with every required field as a draft', async () => {
  const { form, readRecord } = await openForm();

  form.updateInput(REQUIRED_INPUT);
  await form.saveChanges();

  expect(await readRecord()).toMatchObject({ status: 'draft' });
});

test.each([
  ['a belief of 0', 'complete', { beliefBefore: 0 }],
  ['an unset belief', 'draft', { beliefBefore: null }],
  ['a whitespace-only thought', 'draft', { automaticThought: ' \n' }],
])('completeRecord with %s stores the status %s', async (_case, status, changes) => {
  const { form, readRecord } = await openForm();

  form.updateInput({ ...REQUIRED_INPUT, ...changes });
  await form.completeRecord();

  expect(await readRecord()).toMatchObject({ status });
});

describe.each([
  ['completeRecord', expect.objectContaining({ status: 'complete' })],
  ['deleteRecord', null],
])('%s', (methodName, expectedRecord) => {
  test('is not undone by an autosave that started earlier', async () => {
    const { form, readRecord } = await openForm();
    form.updateInput(REQUIRED_INPUT);

    await Promise.all([form.saveChanges(), form[methodName]()]);

    expect(await readRecord()).toEqual(expectedRecord);
  });

  test('is not undone by an autosave that starts before it resolves', async () => {
    const { form, readRecord } = await openForm();
    form.updateInput(REQUIRED_INPUT);

    const write = form[methodName]();
    form.updateInput({ evidenceFor: 'Later' });
    await Promise.all([write, form.saveChanges()]);

    expect(await readRecord()).toEqual(expectedRecord);
  });
});

test('autosaves a draft after completeRecord failed', async () => {
  const { form, fakes, readRecord } = await openForm();
  form.updateInput(REQUIRED_INPUT);
  fakes.databaseFile.setWritesFailing(true);
  await form.completeRecord();
  fakes.databaseFile.setWritesFailing(false);

  await form.saveChanges();

  expect(await readRecord()).toMatchObject({ status: 'draft' });
});

test('returns a completed record to draft when a required field is blanked', async () => {
  const { form, readRecord } = await openForm({});

  form.updateInput({ balancedThought: '' });
  await form.saveChanges();

  expect(await readRecord()).toMatchObject({ status: 'draft' });
});

test('restores the complete status when the blanked field is rewritten in the same form', async () => {
  const { form, readRecord } = await openForm({});
  form.updateInput({ balancedThought: '' });
  await form.saveChanges();

  form.updateInput({ balancedThought: 'Rewritten' });
  await form.saveChanges();

  expect(await readRecord()).toMatchObject({ status: 'complete' });
});

test('keeps createdAt through an edit', async () => {
  const { form, record, readRecord } = await openForm({});

  form.updateInput({ situation: 'Edited' });
  await form.saveChanges();

  expect(await readRecord()).toMatchObject({ situation: 'Edited', createdAt: record.createdAt });
});

test('leaves an unchanged completed record as it is', async () => {
  const { form, record, readRecord } = await openForm({});

  await form.completeRecord();

  expect(await readRecord()).toEqual(record);
});
