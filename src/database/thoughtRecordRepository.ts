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

/** The sort key of the last record of the previous page. */
type PageCursor = Pick<ThoughtRecord, 'createdAt' | 'id'>;

interface PageRequest {
  /** Null selects every type. */
  guiltType: GuiltType | null;
  /** Null selects the first page. */
  cursor: PageCursor | null;
  limit: number;
}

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

export function deleteThoughtRecordRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.runStatement('DELETE FROM thoughtRecords WHERE id = ?', [id]);
}

export async function selectThoughtRecord(
  executor: SqlExecutor,
  id: string,
): Promise<ThoughtRecord | null> {
  const [row] = await executor.selectRows<ThoughtRecordRow>(
    'SELECT * FROM thoughtRecords WHERE id = ?',
    [id],
  );
  return row ? parseThoughtRecordRow(row) : null;
}

/** Newest first, by `createdAt`. */
export async function selectThoughtRecordPage(
  executor: SqlExecutor,
  { guiltType, cursor, limit }: PageRequest,
): Promise<ThoughtRecord[]> {
  const rows = await executor.selectRows<ThoughtRecordRow>(
    `SELECT * FROM thoughtRecords
     WHERE ${guiltType ? 'guiltType = ?' : 'TRUE'} AND ${cursor ? '(createdAt, id) < (?, ?)' : 'TRUE'}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [...(guiltType ? [guiltType] : []), ...(cursor ? [cursor.createdAt, cursor.id] : []), limit],
  );
  return rows.map(parseThoughtRecordRow);
}

/** The `id` of the most recently updated draft. */
export async function selectLatestDraftId(executor: SqlExecutor): Promise<string | null> {
  const [row] = await executor.selectRows<{ id: string }>(
    "SELECT id FROM thoughtRecords WHERE status = 'draft' ORDER BY updatedAt DESC LIMIT 1",
  );
  return row?.id ?? null;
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
