import { selectProfile, upsertProfile } from '@/database/profileRepository';
import { DEFAULT_PROFILE_FIELDS, type Profile, type ProfileFields } from '@/domain/profile';
import { toTimestamp } from '@/domain/timestamp';
import type { AppContext } from './AppContext';
import { refreshQueries, useDatabaseQuery, type DatabaseQuery } from './queries';

export const PROFILE_QUERY: DatabaseQuery<Profile | null> = {
  key: ['profile'],
  read: selectProfile,
};

/** Has no loading state: `startApp` reads the profile, and the navigator keeps its query mounted. */
export function useProfile(): ProfileFields {
  return useDatabaseQuery(PROFILE_QUERY) ?? DEFAULT_PROFILE_FIELDS;
}

export async function updateProfile(
  context: AppContext,
  changes: Partial<ProfileFields>,
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const profile = (await selectProfile(transaction)) ?? {
      ...DEFAULT_PROFILE_FIELDS,
      createdAt: toTimestamp(context.services.clock.getNow()),
    };
    await upsertProfile(transaction, { ...profile, ...changes });
  });
  await refreshQueries(context, ['profile']);
}

export function acceptDisclaimer(
  context: AppContext,
  fields: Pick<ProfileFields, 'firstName' | 'recipientType'>,
): Promise<void> {
  return updateProfile(context, {
    ...fields,
    disclaimerAcceptedAt: toTimestamp(context.services.clock.getNow()),
  });
}
