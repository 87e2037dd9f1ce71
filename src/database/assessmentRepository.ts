import type { Assessment, CompletedAssessment } from '@/domain/assessment';
import type { DateRange } from '@/domain/localDate';
import type { SqlExecutor } from '@/services/Database';
import { upsertRows, type Table } from './table';

export type AssessmentRow = Record<
  Exclude<keyof CompletedAssessment, 'answers'>,
  string | number | null
> & { answers: string };

const TABLE: Table<keyof CompletedAssessment> = {
  name: 'assessments',
  keyColumn: 'id',
  columns: [
    'id',
    'instrumentId',
    'status',
    'answers',
    'csScore',
    'boScore',
    'stsScore',
    'csBand',
    'boBand',
    'stsBand',
    'startedAt',
    'updatedAt',
    'completedAt',
    'completedLocalDate',
  ],
};

const DRAFT_RESULT_COLUMNS = {
  csScore: null,
  boScore: null,
  stsScore: null,
  csBand: null,
  boBand: null,
  stsBand: null,
  completedAt: null,
  completedLocalDate: null,
};

/** The table's CHECK constraints guarantee that a row matches the variant named by its `status`. */
export function parseAssessmentRow<Variant extends Assessment>(row: AssessmentRow): Variant {
  return { ...row, answers: JSON.parse(row.answers) } as Variant;
}

/** Oldest first. */
export async function selectCompletedAssessmentsInRange(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<CompletedAssessment[]> {
  const rows = await executor.selectRows<AssessmentRow>(
    `SELECT * FROM assessments WHERE completedLocalDate BETWEEN ? AND ?
     ORDER BY completedLocalDate, completedAt, id`,
    [startDate, endDate],
  );
  return rows.map(parseAssessmentRow<CompletedAssessment>);
}

export function upsertAssessments(executor: SqlExecutor, assessments: Assessment[]): Promise<void> {
  const rows = assessments.map((assessment) => ({
    ...DRAFT_RESULT_COLUMNS,
    ...assessment,
    answers: JSON.stringify(assessment.answers),
  }));
  return upsertRows(executor, TABLE, rows);
}

export function deleteAssessmentRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.runStatement('DELETE FROM assessments WHERE id = ?', [id]);
}
