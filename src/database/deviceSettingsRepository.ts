import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from '@/domain/deviceSettings';
import type { SqlExecutor } from '@/services/Database';
import { selectSingleRow, SINGLE_ROW_ID, upsertRows, type Table } from './table';

type BooleanColumn = 'isAppLockEnabled' | 'hasOfferedReminder';
type DeviceSettingsRow = Omit<DeviceSettings, BooleanColumn> & Record<BooleanColumn, number>;

const TABLE: Table<keyof DeviceSettings | 'id'> = {
  name: 'deviceSettings',
  keyColumn: 'id',
  columns: ['id', 'isAppLockEnabled', 'hasOfferedReminder', 'lastExportStartedAt'],
};

export async function selectDeviceSettings(executor: SqlExecutor): Promise<DeviceSettings> {
  const row = await selectSingleRow<DeviceSettingsRow>(executor, TABLE);
  if (!row) return DEFAULT_DEVICE_SETTINGS;
  return {
    ...row,
    isAppLockEnabled: Boolean(row.isAppLockEnabled),
    hasOfferedReminder: Boolean(row.hasOfferedReminder),
  };
}

export function upsertDeviceSettings(
  executor: SqlExecutor,
  settings: DeviceSettings,
): Promise<void> {
  return upsertRows(executor, TABLE, [
    {
      ...settings,
      id: SINGLE_ROW_ID,
      isAppLockEnabled: Number(settings.isAppLockEnabled),
      hasOfferedReminder: Number(settings.hasOfferedReminder),
    },
  ]);
}
