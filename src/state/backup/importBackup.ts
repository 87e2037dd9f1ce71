import { applyMergePlan, selectUserData } from '@/database/backupRepository';
import {
  BackupError,
  LIST_NAMES,
  MAX_BACKUP_MEGABYTE_COUNT,
  parseBackup,
  type Backup,
} from '@/domain/backup';
import { planMerge, type MergePlan } from '@/domain/backupMerge';
import { scaleProgress, type ProgressListener } from '@/domain/progress';
import type { AppContext } from '../AppContext';
import { refreshQueries } from '../queries';

const BYTES_PER_MEGABYTE = 1024 * 1024;
/** The part of the progress, in the preview and in the import, that reads the local records. */
const LOCAL_READ_FRACTION = 0.2;

export interface ImportPreview {
  backup: Backup;
  plan: MergePlan;
}

/** Opens the file picker and writes nothing. Returns null when the user cancels. */
export async function previewImport(
  { services, database }: AppContext,
  { onProgress }: { onProgress?: ProgressListener } = {},
): Promise<ImportPreview | null> {
  const result = await services.files
    .pickTextFile(MAX_BACKUP_MEGABYTE_COUNT * BYTES_PER_MEGABYTE)
    .catch(() => {
      throw new BackupError('unreadable');
    });
  if (result.status === 'too_large') throw new BackupError('too_large');
  if (result.status !== 'picked') return null;

  const reportParseProgress = scaleProgress(onProgress, 0, 1 - LOCAL_READ_FRACTION);
  const backup = await parseBackup(result.text, (fraction) => {
    reportParseProgress(fraction);
    // React cannot render between microtasks.
    return new Promise((resolve) => setTimeout(resolve));
  });
  const localData = await database.runTransaction((transaction) =>
    selectUserData(transaction, scaleProgress(onProgress, 1 - LOCAL_READ_FRACTION, 1)),
  );
  return { backup, plan: planMerge(localData, backup) };
}

/** Merges in one transaction. It plans again, because the data can change after the preview. */
export async function importBackup(
  context: AppContext,
  { backup, onProgress }: { backup: Backup; onProgress?: ProgressListener },
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const localData = await selectUserData(
      transaction,
      scaleProgress(onProgress, 0, LOCAL_READ_FRACTION),
    );
    const plan = planMerge(localData, backup);
    await applyMergePlan(transaction, plan, scaleProgress(onProgress, LOCAL_READ_FRACTION, 1));
  });
  await refreshQueries(context, ['profile', ...LIST_NAMES]);
}
