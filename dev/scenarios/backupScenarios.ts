import { addDays, type LocalDate } from '@/domain/localDate';
import type { PickFileResult } from '@/services/FileService';
import { buildBackup, buildProfile } from '../backupBuilders';
import { buildCheckIn } from '../builders';
import { generateThreeMonthHistory } from '../simulation/histories';
import { seedOnboardedUser, seedRecords, type Scenario } from './seed';

/** Three months of records that end on the date of the export. */
function buildBackupFile(currentLocalDate: LocalDate): PickFileResult {
  const backup = buildBackup({
    profile: buildProfile({ firstName: 'Ruth', recipientType: 'parent' }),
    ...generateThreeMonthHistory(addDays(currentLocalDate, -4)),
  });
  return { status: 'picked', text: JSON.stringify(backup) };
}

/** In each of these the file picker returns a prepared file. */
export const BACKUP_SCENARIOS: Record<string, Scenario> = {
  async 'import-first-launch'({ fakes, currentLocalDate }) {
    fakes.files.pickResult = buildBackupFile(currentLocalDate);
  },
  async 'import-overlap'(context) {
    const { checkIns } = generateThreeMonthHistory(addDays(context.currentLocalDate, -4));
    const updatedAt = '2020-01-01T00:00:00.000Z';
    await seedOnboardedUser(context);
    await seedRecords(context, {
      checkIns: checkIns.slice(-2).map((checkIn) => ({ ...checkIn, updatedAt })),
    });
    context.fakes.files.pickResult = buildBackupFile(context.currentLocalDate);
  },
  async 'import-unchanged'(context) {
    await seedOnboardedUser(context);
    await seedRecords(context, generateThreeMonthHistory(addDays(context.currentLocalDate, -4)));
    context.fakes.files.pickResult = buildBackupFile(context.currentLocalDate);
  },
  async 'import-damaged'({ fakes }) {
    const checkIns = [buildCheckIn('2026-02-27'), buildCheckIn('2026-02-30')];
    fakes.files.pickResult = { status: 'picked', text: JSON.stringify(buildBackup({ checkIns })) };
  },
};
