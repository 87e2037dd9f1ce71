import type {
  Assessment,
  AssessmentResult,
  CompletedAssessment,
  DraftAssessment,
} from '@/domain/assessment';
import type { DateRange } from '@/domain/localDate';
import type { SqlExecutor } from '@/services/Database';
import { upsertRows, type Table } from './table';

export type AssessmentRow = Record<
  Exclude<keyof CompletedAssessment, 'answers'>,
  string | number | null
> & { answers: string };

type ResultRow = AssessmentRow & { previous: string | null };

/** The position of a completed assessment in the order of `selectAssessmentResults`. */
type AssessmentCursor = Pick<CompletedAssessment, 'completedAt' | 'id'>;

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

const SELECT_RESULTS_SQL = `
  SELECT *, (
    SELECT json_object(
      'completedLocalDate', completedLocalDate,
      'csScore', csScore, 'boScore', boScore, 'stsScore', stsScore
    )
    FROM assessments AS earlier
    WHERE earlier.instrumentId = assessments.instrumentId
      AND (earlier.completedAt, earlier.id) < (assessments.completedAt, assessments.id)
      AND earlier.completedAt NOTNULL
    ORDER BY earlier.completedAt DESC, earlier.id DESC LIMIT 1
  ) AS previous
  FROM assessments WHERE completedAt NOTNULL`;

/** The table's CHECK constraints guarantee that a row matches the variant named by its `status`. */
export function parseAssessmentRow<Variant extends Assessment>(row: AssessmentRow): Variant {
  return { ...row, answers: JSON.parse(row.answers) } as Variant;
}

function parseResultRow({ previous, ...row }: ResultRow): AssessmentResult {
  return { assessment: parseAssessmentRow(row), previous: previous && JSON.parse(previous) };
}

export async function selectAssessmentDraft(
  executor: SqlExecutor,
): Promise<DraftAssessment | null> {
  const [row] = await executor.selectRows<AssessmentRow>(
    "SELECT * FROM assessments WHERE status = 'draft'",
  );
  return row ? parseAssessmentRow<DraftAssessment>(row) : null;
}

/** Null when `id` is unknown or identifies a draft. */
export async function selectAssessmentResult(
  executor: SqlExecutor,
  id: string,
): Promise<AssessmentResult | null> {
  const [row] = await executor.selectRows<ResultRow>(`${SELECT_RESULTS_SQL} AND id = ?`, [id]);
  return row ? parseResultRow(row) : null;
}

/** Up to `limit` results that are older than `cursor`, newest first. Null starts at the newest. */
export async function selectAssessmentResults(
  executor: SqlExecutor,
  limit: number,
  cursor: AssessmentCursor | null,
): Promise<AssessmentResult[]> {
  const rows = await executor.selectRows<ResultRow>(
    `${SELECT_RESULTS_SQL} ${cursor ? 'AND (completedAt, id) < (?, ?)' : ''}
     ORDER BY completedAt DESC, id DESC LIMIT ?`,
    cursor ? [cursor.completedAt, cursor.id, limit] : [limit],
  );
  return rows.map(parseResultRow);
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

export function deleteAssessmentDraftRow(executor: SqlExecutor): Promise<void> {
  return executor.runStatement("DELETE FROM assessments WHERE status = 'draft'");
}
