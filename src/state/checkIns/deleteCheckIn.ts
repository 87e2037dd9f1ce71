import { replaceCheckInDraft, selectCheckInDraft } from '@/database/checkInDraftRepository';
import { deleteCheckInRow } from '@/database/checkInRepository';
import type { LocalDate } from '@/domain/localDate';
import type { AppContext } from '../AppContext';
import { refreshQueries } from '../queries';

/** Deletes the check-in of `localDate`, its rest permission and a draft that edits it. */
export async function deleteCheckIn(context: AppContext, localDate: LocalDate): Promise<void> {
  const { database, store } = context;

  const isDraftDeleted = await database.runTransaction(async (transaction) => {
    await deleteCheckInRow(transaction, localDate);
    // An expired draft is absent from memory, but its stored row still holds the note.
    const drafts = [store.checkInDraft, await selectCheckInDraft(transaction)];
    const hasDraft = drafts.some((draft) => draft?.localDate === localDate);
    if (hasDraft) await replaceCheckInDraft(transaction, null);
    return hasDraft;
  });

  if (isDraftDeleted) store.checkInDraft = null;
  await refreshQueries(context, ['checkIns', 'restPermissions']);
}
