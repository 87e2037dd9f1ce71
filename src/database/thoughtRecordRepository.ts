import type { ThoughtRecord } from '@/domain/thoughtRecord';
import type { SqlExecutor } from '@/services/Database';
import { upsertRows, type Table } from './table';

export type ThoughtRecordRow = Omit<ThoughtRecord, 'emotions'> & { emotions: string };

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
