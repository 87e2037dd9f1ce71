import type { Profile } from '@/domain/profile';
import type { SqlExecutor } from '@/services/Database';
import { selectSingleRow, SINGLE_ROW_ID, upsertRows, type Table } from './table';

type BooleanColumn = 'reminderEnabled' | 'hasCaringEnded';
type ProfileRow = Omit<Profile, BooleanColumn> & Record<BooleanColumn, number>;

const TABLE: Table<keyof Profile | 'id'> = {
  name: 'profile',
  keyColumn: 'id',
  columns: [
    'id',
    'firstName',
    'recipientType',
    'disclaimerAcceptedAt',
    'reminderEnabled',
    'reminderTime',
    'supportContactName',
    'supportContactPhone',
    'hasCaringEnded',
    'createdAt',
  ],
};

export async function selectProfile(executor: SqlExecutor): Promise<Profile | null> {
  const row = await selectSingleRow<ProfileRow>(executor, TABLE);
  if (!row) return null;
  return {
    ...row,
    reminderEnabled: Boolean(row.reminderEnabled),
    hasCaringEnded: Boolean(row.hasCaringEnded),
  };
}

export function upsertProfile(executor: SqlExecutor, profile: Profile): Promise<void> {
  return upsertRows(executor, TABLE, [
    {
      ...profile,
      id: SINGLE_ROW_ID,
      reminderEnabled: Number(profile.reminderEnabled),
      hasCaringEnded: Number(profile.hasCaringEnded),
    },
  ]);
}
