import type { GuiltType, ThoughtRecord } from '@/domain/thoughtRecord';
import type { TimestampRange } from '@/domain/timestampRange';
import type { SqlExecutor } from '@/services/Database';
import { upsertRows, type Table } from './table';

export type ThoughtRecordRow = Omit<ThoughtRecord, 'emotions'> & { emotions: string };

export interface ThoughtRecordCounts {
  completedCount: number;
  draftCount: number;
}

export type BalancedThought = Pick<ThoughtRecord, 'id' | 'balancedThought'>;

const TABLE: Table<keyof ThoughtRecord> = {
  name: 'thoughtRecords',
  keyColumn: 'id',
  columns: [
    'id',
    'guiltType',
    'status',
    'situation',
    'automaticThought',
    'beliefBefore',
    'emotions',
    'evidenceFor',
    'evidenceAgainst',
    'balancedThought',
    'beliefAfter',
    'outcomeIntensity',
    'createdAt',
    'updatedAt',
  ],
};

export function parseThoughtRecordRow(row: ThoughtRecordRow): ThoughtRecord {
  return { ...row, emotions: JSON.parse(row.emotions) };
}

export function upsertThoughtRecords(
  executor: SqlExecutor,
  records: ThoughtRecord[],
): Promise<void> {
  const rows = records.map((record) => ({ ...record, emotions: JSON.stringify(record.emotions) }));
  return upsertRows(executor, TABLE, rows);
}

export async function selectThoughtRecordCounts(
  executor: SqlExecutor,
): Promise<ThoughtRecordCounts> {
  const [counts] = await executor.selectRows<ThoughtRecordCounts>(
    `SELECT (SELECT count(*) FROM thoughtRecords WHERE status = 'complete') AS completedCount,
            (SELECT count(*) FROM thoughtRecords WHERE status = 'draft') AS draftCount`,
  );
  return counts as ThoughtRecordCounts;
}

/** Counts the completed records created in the range. A type without records is absent. */
export async function selectGuiltTypeCounts(
  executor: SqlExecutor,
  { start, end }: TimestampRange,
): Promise<Partial<Record<GuiltType, number>>> {
  // Without INDEXED BY, the planner chooses the status index and scans every completed record.
  const rows = await executor.selectRows<{ guiltType: GuiltType; recordCount: number }>(
    `SELECT guiltType, count(*) AS recordCount
     FROM thoughtRecords INDEXED BY thoughtRecordsByCreatedAt
     WHERE createdAt >= ? AND createdAt < ? AND status = 'complete'
     GROUP BY guiltType`,
    [start, end],
  );
  return Object.fromEntries(rows.map(({ guiltType, recordCount }) => [guiltType, recordCount]));
}

/** From the most recently updated completed records, newest first. */
export function selectBalancedThoughts(
  executor: SqlExecutor,
  limit: number,
): Promise<BalancedThought[]> {
  return executor.selectRows<BalancedThought>(
    `SELECT id, balancedThought FROM thoughtRecords
     WHERE status = 'complete' ORDER BY updatedAt DESC LIMIT ?`,
    [limit],
  );
}
