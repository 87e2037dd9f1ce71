import { DIMENSIONS, type CheckIn } from '@/domain/checkIn';
import type { DateRange, LocalDate } from '@/domain/localDate';
import type { SqlExecutor } from '@/services/Database';
import { upsertRows, type Table } from './table';

const TABLE: Table<keyof CheckIn> = {
  name: 'checkIns',
  keyColumn: 'localDate',
  columns: [
    'localDate',
    'id',
    ...DIMENSIONS,
    'sittingNote',
    'strain',
    'band',
    'createdAt',
    'updatedAt',
  ],
};

export async function selectCheckIn(
  executor: SqlExecutor,
  localDate: LocalDate,
): Promise<CheckIn | null> {
  const [checkIn] = await executor.selectRows<CheckIn>(
    'SELECT * FROM checkIns WHERE localDate = ?',
    [localDate],
  );
  return checkIn ?? null;
}

export function selectCheckInsInRange(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<CheckIn[]> {
  return executor.selectRows(
    'SELECT * FROM checkIns WHERE localDate BETWEEN ? AND ? ORDER BY localDate',
    [startDate, endDate],
  );
}

/** The dates of the first and last check-in, or null when there is none. */
export async function selectCheckInDateRange(executor: SqlExecutor): Promise<DateRange | null> {
  // SQLite reads only one index entry for min() or max() when it is alone in its SELECT.
  const [range] = await executor.selectRows<DateRange>(
    `SELECT (SELECT min(localDate) FROM checkIns) AS startDate,
            (SELECT max(localDate) FROM checkIns) AS endDate
     WHERE startDate NOTNULL`,
  );
  return range ?? null;
}

export function upsertCheckIns(executor: SqlExecutor, checkIns: CheckIn[]): Promise<void> {
  return upsertRows(executor, TABLE, checkIns);
}

/** The foreign key also deletes the rest permission of `localDate`. */
export function deleteCheckInRow(executor: SqlExecutor, localDate: LocalDate): Promise<void> {
  return executor.runStatement('DELETE FROM checkIns WHERE localDate = ?', [localDate]);
}
