import { KEY_FIELDS, LIST_NAMES, type ListName, type UserData } from '@/domain/backup';
import { countRecordChanges, type ListChanges, type MergePlan } from '@/domain/backupMerge';
import type { CheckIn } from '@/domain/checkIn';
import type { ProgressListener } from '@/domain/progress';
import type { RestPermission } from '@/domain/restPermission';
import type { Database, SqlExecutor } from '@/services/Database';
import { parseAssessmentRow, upsertAssessments, type AssessmentRow } from './assessmentRepository';
import { upsertCheckIns } from './checkInRepository';
import { selectProfile, upsertProfile } from './profileRepository';
import { upsertRestPermissions } from './restPermissionRepository';
import { TABLE_NAMES } from './table';
import {
  parseThoughtRecordRow,
  upsertThoughtRecords,
  type ThoughtRecordRow,
} from './thoughtRecordRepository';

// The UI can render between pages, so this bounds how long one step blocks it.
const PAGE_SIZE = 400;

export async function selectRowCount(executor: SqlExecutor, listName: ListName): Promise<number> {
  const [row] = await executor.selectRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${listName}`,
  );
  return row?.rowCount ?? 0;
}

/** Reads every exported table. The result is consistent only inside a transaction. */
export async function selectUserData(
  transaction: SqlExecutor,
  onProgress?: ProgressListener,
): Promise<UserData> {
  let totalCount = 0;
  for (const listName of LIST_NAMES) totalCount += await selectRowCount(transaction, listName);
  let readCount = 0;

  async function selectAllRows<Row>(listName: ListName): Promise<Row[]> {
    const keyColumn = KEY_FIELDS[listName];
    const rows: Row[] = [];
    let lastKey = '';
    for (;;) {
      const page = await transaction.selectRows<Row & Record<typeof keyColumn, string>>(
        `SELECT * FROM ${listName} WHERE ${keyColumn} > ? ORDER BY ${keyColumn} LIMIT ?`,
        [lastKey, PAGE_SIZE],
      );
      const lastRow = page.at(-1);
      if (!lastRow) return rows;
      rows.push(...page);
      lastKey = lastRow[keyColumn];
      readCount += page.length;
      onProgress?.(readCount / totalCount);
    }
  }

  return {
    profile: await selectProfile(transaction),
    checkIns: await selectAllRows<CheckIn>('checkIns'),
    restPermissions: await selectAllRows<RestPermission>('restPermissions'),
    assessments: (await selectAllRows<AssessmentRow>('assessments')).map(parseAssessmentRow),
    thoughtRecords: (await selectAllRows<ThoughtRecordRow>('thoughtRecords')).map(
      parseThoughtRecordRow,
    ),
  };
}

/** `plan` must have been computed from rows read in the same `transaction`. */
export async function applyMergePlan(
  transaction: SqlExecutor,
  plan: MergePlan,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = countRecordChanges(plan);
  let writtenCount = 0;

  async function writeChanges<Item>(
    { added, replacements }: ListChanges<Item>,
    upsertRecords: (executor: SqlExecutor, records: Item[]) => Promise<void>,
  ): Promise<void> {
    const records = [...added, ...replacements];
    for (let offset = 0; offset < records.length; offset += PAGE_SIZE) {
      const page = records.slice(offset, offset + PAGE_SIZE);
      await upsertRecords(transaction, page);
      writtenCount += page.length;
      onProgress?.(writtenCount / totalCount);
    }
  }

  const { added, replacements } = plan.assessments;
  if ([...added, ...replacements].some(({ status }) => status === 'draft')) {
    // The unique index allows one draft, and the plan supersedes the local one.
    await transaction.runStatement("DELETE FROM assessments WHERE status = 'draft'");
  }
  if (plan.profile) await upsertProfile(transaction, plan.profile);
  await writeChanges(plan.checkIns, upsertCheckIns);
  await writeChanges(plan.restPermissions, upsertRestPermissions);
  await writeChanges(plan.assessments, upsertAssessments);
  await writeChanges(plan.thoughtRecords, upsertThoughtRecords);
}

/** Empties every table in one transaction, then rebuilds the file without its free pages. */
export async function wipeDatabase(database: Database): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const name of TABLE_NAMES) await transaction.runStatement(`DELETE FROM ${name}`);
  });
  // VACUUM needs temporary disk space. If it fails, the deletion is still committed and
  // secure_delete has overwritten the text, so the caller must not report a failure.
  await database.runScript('VACUUM').catch(() => undefined);
}
