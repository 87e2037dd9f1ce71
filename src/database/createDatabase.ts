import { Mutex } from 'async-mutex';
import type { Database, SqlConnection, SqlExecutor } from '@/services/Database';
import { throwDatabaseError } from './DatabaseError';

/** Puts `connection` behind a first-in, first-out queue and reports failures as `DatabaseError`. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    runScript: (sql) => connection.runScript(sql).catch(throwDatabaseError),
    runStatement: (sql, parameters) =>
      connection.runStatement(sql, parameters).catch(throwDatabaseError),
    selectRows: <Row>(...query: Parameters<SqlExecutor['selectRows']>) =>
      connection.selectRows<Row>(...query).catch(throwDatabaseError),
  };

  return {
    runScript: (sql) => mutex.runExclusive(() => executor.runScript(sql)),
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => executor.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => mutex.runExclusive(() => executor.selectRows(sql, parameters)),
    runTransaction: (task) => mutex.runExclusive(() => runInTransaction(executor, task)),
    // Closing follows another error, which a failure to close a damaged file must not replace.
    close: () => mutex.runExclusive(() => connection.close()).catch(() => undefined),
  };
}

async function runInTransaction<Result>(
  executor: SqlExecutor,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await executor.runScript('BEGIN');
  try {
    const result = await task(executor);
    await executor.runScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after SQLITE_FULL or SQLITE_IOERR. ROLLBACK then fails with
    // "no transaction is active", which must not replace the original error.
    await executor.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
