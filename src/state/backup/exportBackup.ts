import { selectUserData } from '@/database/backupRepository';
import { BACKUP_FORMAT } from '@/domain/backup';
import { serializeBackup } from '@/domain/backupSerializer';
import { toLocalDate } from '@/domain/localDate';
import type { ProgressListener } from '@/domain/progress';
import { toTimestamp } from '@/domain/timestamp';
import type { AppContext } from '../AppContext';
import { updateDeviceSettings } from '../deviceSettings';

/** Reads one consistent snapshot, and releases the database before the share sheet opens. */
export async function exportBackup(
  context: AppContext,
  { onProgress }: { onProgress?: ProgressListener } = {},
): Promise<void> {
  const { services, database } = context;
  const now = services.clock.getNow();
  const exportedAt = toTimestamp(now);
  const userData = await database.runTransaction((transaction) =>
    selectUserData(transaction, onProgress),
  );
  await services.files.shareJsonFile(
    `${BACKUP_FORMAT}-${toLocalDate(now)}.json`,
    serializeBackup(userData, exportedAt),
  );
  // The file has been shared, so a failed write here must not be reported as a failed export.
  await updateDeviceSettings(context, { lastExportStartedAt: exportedAt }).catch(() => undefined);
}
