import * as fc from 'fast-check';
import { DatabaseError } from '@/database/DatabaseError';
import { startTestApp } from '../startTestApp';
import { createExpectedRecords, readStoredRecords } from './expectedRecords';
import { OPERATIONS, stepArbitrary } from './operations';

const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' });

/** Runs random sequences and calls `checkInvariant` after each step. Returns the errors that actions reported. */
async function runSequences(checkInvariant) {
  const errorMessages = new Set();

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (steps) => {
      const system = { ...(await startTestApp()), expected: createExpectedRecords(), backups: [] };
      for (const { name, input, failingStatementIndex } of steps) {
        let statementIndex = 0;
        system.fakes.databaseFile.shouldFail = (sql) =>
          sql !== 'ROLLBACK' && statementIndex++ === failingStatementIndex;
        try {
          await OPERATIONS[name].run(system, input);
        } catch (error) {
          if (!(error instanceof DatabaseError)) throw error;
          errorMessages.add(error.message);
        }
        checkInvariant(system);
      }
      await system.context.database.close();
    }),
    { numRuns: 150 },
  );
  return errorMessages;
}

const INJECTED_ERRORS = new Set(['Error: disk I/O error', 'Error: database or disk is full']);

test('stores exactly the confirmed saves, through write failures and a full disk', async () => {
  const errorMessages = await runSequences(({ expected, selectRows }) => {
    expect(readStoredRecords(selectRows)).toEqual(expected);
  });

  expect(errorMessages).toEqual(INJECTED_ERRORS);
});

test('breaks no constraint, through write failures and a full disk', async () => {
  const errorMessages = await runSequences(({ selectRows }) => {
    expect(selectRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(selectRows('PRAGMA foreign_key_check')).toEqual([]);
  });

  expect(errorMessages).toEqual(INJECTED_ERRORS);
});
