import { inspect } from 'node:util';
import { screen } from '@testing-library/react-native';
import { createTestDatabaseFile } from '../../../test/createTestDatabaseFile';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

const DATABASE_HEADING = "We couldn't open your records.";

function createCorruptFile() {
  return createTestDatabaseFile(new Uint8Array(8192).fill(7));
}

async function createFileFromSql(sql) {
  const databaseFile = createTestDatabaseFile();
  const connection = await databaseFile.openConnection();
  await connection.runScript(sql);
  await connection.close();
  return databaseFile;
}

describe.each([
  ['a corrupt database', createCorruptFile, DATABASE_HEADING],
  [
    'a failed migration',
    () =>
      createFileFromSql(
        "CREATE TABLE thoughtRecords (text); INSERT INTO thoughtRecords VALUES ('kept')",
      ),
    DATABASE_HEADING,
  ],
  [
    'a newer user_version',
    () => createFileFromSql('PRAGMA user_version = 99'),
    'Your records need a newer version.',
  ],
])('with %s', (_name, createFile, expectedHeading) => {
  test('shows the error screen instead of Welcome', async () => {
    await renderApp({ databaseFile: await createFile() });

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    expect(screen.queryByText(/This is for you/)).not.toBeOnTheScreen();
  });

  test('leaves the file untouched', async () => {
    const databaseFile = await createFile();
    const originalBytes = databaseFile.readBytes().slice();

    await renderApp({ databaseFile });

    expect(databaseFile.readBytes()).toEqual(originalBytes);
  });
});

test('hides the splash screen to show the error screen', async () => {
  const { fakes } = await renderApp({ scenario: 'database-error' });

  expect(fakes.system.isSplashVisible).toBe(false);
});

test('starts the app when Retry succeeds', async () => {
  const { fakes } = await renderApp({ scenario: 'database-error' });
  fakes.databaseFile.shouldFail = () => false;

  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: /This is for you/ })).toBeOnTheScreen();
});

test('reports a Retry that fails', async () => {
  await renderApp({ scenario: 'database-error' });

  await pressControl('Retry');

  expect(screen.getByRole('alert')).toHaveTextContent("That didn't work this time.");
});

test('archives the file and shows Welcome after Start again is confirmed', async () => {
  const { databaseFile } = await renderApp({ databaseFile: createCorruptFile() });

  await pressControl('Start again');
  await pressControl('Set aside and start again');

  expect(databaseFile.archivedFiles).toEqual([createCorruptFile().readBytes()]);
  expect(screen.getByRole('heading', { name: /This is for you/ })).toBeOnTheScreen();
});

test('keeps the file when Android back closes the Start again dialog', async () => {
  const { databaseFile, pressAndroidBack } = await renderApp({ databaseFile: createCorruptFile() });
  await pressControl('Start again');

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(databaseFile.archivedFiles).toEqual([]);
});

describe('after an error in a running app', () => {
  // React logs each error that a boundary catches.
  beforeEach(() =>
    jest
      .mocked(console.error)
      .mockClear()
      .mockImplementation(() => undefined),
  );

  async function causeRenderError() {
    const app = await renderApp({ scenario: 'long-text' });
    jest.spyOn(app.fakes.locale, 'getSettings').mockImplementation(() => {
      throw new Error('locale is unavailable');
    });
    await pressControl(/^Today's strain/);
    return app;
  }

  test('a render error shows the recovery screen with the crisis text', async () => {
    await causeRenderError();

    expect(
      screen.getByRole('heading', { name: 'Something went wrong on our side.' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Call your local emergency number.')).toBeOnTheScreen();
  });

  test("the logged error contains none of the user's text", async () => {
    await causeRenderError();

    const loggedText = inspect(jest.mocked(console.error).mock.calls, {
      depth: null,
      maxStringLength: null,
    });
    expect(loggedText).toContain('locale is unavailable');
    expect(loggedText).not.toMatch(/Featherstonehaugh|pharmacy/);
  });

  test('Retry returns to Today', async () => {
    const { fakes } = await causeRenderError();
    jest.mocked(fakes.locale.getSettings).mockRestore();

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  test('a failed read shows the database error instead of an empty screen', async () => {
    const { fakes, suspendApp } = await renderApp({ scenario: 'checked-in' });
    fakes.databaseFile.shouldFail = (sql) => sql.includes('FROM checkIns');

    await suspendApp({ days: 1 });

    expect(screen.getByRole('heading', { name: DATABASE_HEADING })).toBeOnTheScreen();
  });
});
