import type { InsightDismissal } from '@/domain/insightSelection';
import type { SqlExecutor } from '@/services/Database';
import { upsertRows, type Table } from './table';

const TABLE: Table<keyof InsightDismissal> = {
  name: 'insightDismissals',
  keyColumn: 'kind',
  columns: ['kind', 'dismissedLocalDate'],
};

/** The table has at most one row per insight kind. */
export function selectInsightDismissals(executor: SqlExecutor): Promise<InsightDismissal[]> {
  return executor.selectRows('SELECT * FROM insightDismissals');
}

export function upsertInsightDismissal(
  executor: SqlExecutor,
  dismissal: InsightDismissal,
): Promise<void> {
  return upsertRows(executor, TABLE, [dismissal]);
}
