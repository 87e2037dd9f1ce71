import { selectRowCount } from '@/database/backupRepository';
import type { ListName } from '@/domain/backup';
import { useDatabaseQuery } from '../queries';

/** The records that the user wrote, drafts included. */
export type RecordCounts = Record<Exclude<ListName, 'restPermissions'>, number>;

function useRowCount(listName: ListName): number | undefined {
  return useDatabaseQuery({
    key: [listName, 'rowCount'],
    read: (executor) => selectRowCount(executor, listName),
  });
}

export function useRecordCounts(): RecordCounts | undefined {
  const checkIns = useRowCount('checkIns');
  const assessments = useRowCount('assessments');
  const thoughtRecords = useRowCount('thoughtRecords');
  if (checkIns === undefined || assessments === undefined || thoughtRecords === undefined) {
    return undefined;
  }
  return { checkIns, assessments, thoughtRecords };
}
