import { selectDeviceSettings, upsertDeviceSettings } from '@/database/deviceSettingsRepository';
import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from '@/domain/deviceSettings';
import type { AppContext } from './AppContext';
import { refreshQueries, useDatabaseQuery, type DatabaseQuery } from './queries';

export const DEVICE_SETTINGS_QUERY: DatabaseQuery<DeviceSettings> = {
  key: ['deviceSettings'],
  read: selectDeviceSettings,
};

/** Has no loading state: `startApp` reads the settings, and the app lock keeps their query mounted. */
export function useDeviceSettings(): DeviceSettings {
  return useDatabaseQuery(DEVICE_SETTINGS_QUERY) ?? DEFAULT_DEVICE_SETTINGS;
}

export async function updateDeviceSettings(
  context: AppContext,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const settings = await selectDeviceSettings(transaction);
    await upsertDeviceSettings(transaction, { ...settings, ...changes });
  });
  await refreshQueries(context, ['deviceSettings']);
}
