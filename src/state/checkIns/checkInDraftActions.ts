import { replaceCheckInDraft, updateIsFormOpen } from '@/database/checkInDraftRepository';
import { selectCheckIn } from '@/database/checkInRepository';
import { carryOverNote, isDraftExpired, type CheckInDraft } from '@/domain/checkInDraft';
import type { AppContext } from '../AppContext';

/** Null deletes the stored draft. */
export function persistCheckInDraft(
  { database }: AppContext,
  draft: CheckInDraft | null,
): Promise<void> {
  return replaceCheckInDraft(database, draft);
}

export function persistIsFormOpen({ database }: AppContext, isFormOpen: boolean): Promise<void> {
  return updateIsFormOpen(database, isFormOpen);
}

/** Changes memory only. The stored draft expires in the same way at each launch until it is replaced. */
export async function expireCheckInDraft({ services, database, store }: AppContext): Promise<void> {
  const draft = store.checkInDraft;
  const now = services.clock.getNow();
  if (!draft || !isDraftExpired(draft, now)) return;
  const editedCheckIn = await selectCheckIn(database, draft.localDate);
  // An edit during the read replaces the draft and renews it.
  if (store.checkInDraft === draft) store.checkInDraft = carryOverNote(draft, editedCheckIn, now);
}
