import type { SqlExecutor, SqlValue } from '@/services/Database';

export const TABLE_NAMES = [
  'profile',
  'deviceSettings',
  'entitlement',
  'checkIns',
  'checkInDraft',
  'restPermissions',
  'assessments',
  'thoughtRecords',
  'insightDismissals',
] as const;
export type TableName = (typeof TABLE_NAMES)[number];

/** The `id` of the only row in a single-row table. */
export const SINGLE_ROW_ID = 1;

// Bounds the parameter count of one statement; SQLite's limit is 32,766.
const MAX_ROWS_PER_STATEMENT = 200;

export interface Table<Column extends string> {
  name: TableName;
  keyColumn: NoInfer<Column>;
  columns: readonly Column[];
}

/** Inserts `rows`, updating any row that has the same `keyColumn` value. */
export async function upsertRows<Column extends string>(
  executor: SqlExecutor,
  { name, keyColumn, columns }: Table<Column>,
  rows: Record<NoInfer<Column>, SqlValue>[],
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');

  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + MAX_ROWS_PER_STATEMENT);
    await executor.runStatement(
      `INSERT INTO ${name} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

/** The row of a single-row table without its `id`, or null when the table is empty. */
export async function selectSingleRow<Row>(
  executor: SqlExecutor,
  { name, columns }: Table<string>,
): Promise<Row | null> {
  const valueColumns = columns.filter((column) => column !== 'id');
  const [row] = await executor.selectRows<Row>(`SELECT ${valueColumns.join(', ')} FROM ${name}`);
  return row ?? null;
}
