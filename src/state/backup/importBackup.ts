import { applyMergePlan, selectUserData, type ProgressListener } from '@/database/backupRepository';
import {
  BackupError,
  LIST_NAMES,
  MAX_BACKUP_MEGABYTE_COUNT,
  parseBackup,
  type Backup,
} from '@/domain/backup';
import { planMerge, type MergePlan } from '@/domain/backupMerge';
import type { AppContext } from '../AppContext';
import { refreshQueries } from '../queries';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface ImportPreview {
  backup: Backup;
  plan: MergePlan;
}

/** Opens the file picker and writes nothing. Returns null when the user cancels. */
export async function previewImport({
  services,
  database,
}: AppContext): Promise<ImportPreview | null> {
  const result = await services.files
    .pickTextFile(MAX_BACKUP_MEGABYTE_COUNT * BYTES_PER_MEGABYTE)
    .catch(() => {
      throw new BackupError('unreadable');
    });
  if (result.status === 'too_large') throw new BackupError('too_large');
  if (result.status !== 'picked') return null;

  const backup = parseBackup(result.text);
  return { backup, plan: planMerge(await database.runTransaction(selectUserData), backup) };
}

/** Merges in one transaction. It plans again, because the data can change after the preview. */
export async function importBackup(
  context: AppContext,
  { backup, onProgress }: { backup: Backup; onProgress?: ProgressListener },
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const plan = planMerge(await selectUserData(transaction), backup);
    await applyMergePlan(transaction, plan, onProgress);
  });
  await refreshQueries(context, ['profile', ...LIST_NAMES]);
}
