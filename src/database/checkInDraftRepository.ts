import { DIMENSIONS } from '@/domain/checkIn';
import type { CheckInDraft } from '@/domain/checkInDraft';
import type { SqlExecutor } from '@/services/Database';
import { selectSingleRow, SINGLE_ROW_ID, upsertRows, type Table } from './table';

type CheckInDraftRow = Omit<CheckInDraft, 'isFormOpen'> & { isFormOpen: number };

const TABLE: Table<keyof CheckInDraft | 'id'> = {
  name: 'checkInDraft',
  keyColumn: 'id',
  columns: [
    'id',
    'localDate',
    'stepIndex',
    'isFormOpen',
    ...DIMENSIONS,
    'sittingNote',
    'updatedAt',
  ],
};

export async function selectCheckInDraft(executor: SqlExecutor): Promise<CheckInDraft | null> {
  const row = await selectSingleRow<CheckInDraftRow>(executor, TABLE);
  return row && { ...row, isFormOpen: Boolean(row.isFormOpen) };
}

/** Null deletes the draft. */
export function replaceCheckInDraft(
  executor: SqlExecutor,
  draft: CheckInDraft | null,
): Promise<void> {
  if (!draft) return executor.runStatement('DELETE FROM checkInDraft');
  return upsertRows(executor, TABLE, [
    { ...draft, id: SINGLE_ROW_ID, isFormOpen: Number(draft.isFormOpen) },
  ]);
}

/** Never inserts, so it cannot restore a draft that a save deleted. */
export function updateIsFormOpen(executor: SqlExecutor, isFormOpen: boolean): Promise<void> {
  return executor.runStatement('UPDATE checkInDraft SET isFormOpen = ?', [Number(isFormOpen)]);
}
