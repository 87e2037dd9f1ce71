import { selectDeviceSettings, upsertDeviceSettings } from '@/database/deviceSettingsRepository';
import type { DeviceSettings } from '@/domain/deviceSettings';
import { addDays } from '@/domain/localDate';
import { buildCheckIn, buildTimestamp } from '../builders';
import {
  seedOnboardedUser,
  seedPreviousStrains,
  seedRecords,
  type Scenario,
  type SeedContext,
} from './seed';

const SUPPORT_CONTACT = { supportContactName: 'Anna', supportContactPhone: '555-010-0199' };

async function seedDeviceSettings(
  { database }: SeedContext,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  await upsertDeviceSettings(database, { ...(await selectDeviceSettings(database)), ...changes });
}

/** The lock is on, and the prompt at launch succeeds. */
async function seedAppLock(context: SeedContext): Promise<void> {
  await seedOnboardedUser(context, SUPPORT_CONTACT);
  await seedDeviceSettings(context, {
    isAppLockEnabled: true,
    lastExportStartedAt: buildTimestamp(addDays(context.currentLocalDate, -11)),
  });
}

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  'app-lock': seedAppLock,
  async locked(context) {
    await seedAppLock(context);
    context.fakes.appLock.authenticationResult = 'failed';
  },
  async 'passcode-removed'(context) {
    await seedAppLock(context);
    context.fakes.appLock.authenticationResult = 'unavailable';
  },
  async 'no-passcode'(context) {
    await seedOnboardedUser(context);
    context.fakes.appLock.authenticationResult = 'unavailable';
  },
  async history(context) {
    const { currentLocalDate } = context;
    await seedOnboardedUser(context);
    await seedPreviousStrains(context, [30, 35, 45, 50, 35, 55, 50, 60, null, 70, null, 55]);
    await seedRecords(context, {
      checkIns: [
        buildCheckIn('2021-11-20', { strain: 25, sittingNote: 'The first day I tried this.' }),
        buildCheckIn(addDays(currentLocalDate, -2), {
          strain: 70,
          sittingNote: 'Hospital again. Nobody else could come.',
        }),
      ],
    });
  },
};
