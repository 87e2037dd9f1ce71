import * as v from 'valibot';
import { replaceCheckInDraft } from '@/database/checkInDraftRepository';
import { selectCheckIn, selectCheckInsInRange, upsertCheckIns } from '@/database/checkInRepository';
import {
  deleteRestPermissionRow,
  selectRestPermission,
  upsertRestPermissions,
} from '@/database/restPermissionRepository';
import { getBaselineRange } from '@/domain/baseline';
import { checkInInputSchema, type CheckIn } from '@/domain/checkIn';
import type { CheckInDraft } from '@/domain/checkInDraft';
import { toLocalDate } from '@/domain/localDate';
import { evaluateRestRule } from '@/domain/restRule';
import { calculateStrain, getStrainBand } from '@/domain/strain';
import { convertBlankToNull } from '@/domain/text';
import { getNextUpdatedAt, toTimestamp } from '@/domain/timestamp';
import type { SqlExecutor } from '@/services/Database';
import type { AppContext } from '../AppContext';
import { refreshQueries } from '../queries';
import { getTimeState } from '../store';

/** Saves `draft` under the current date, with its rest permission, in one transaction. */
export async function saveCheckIn(context: AppContext, draft: CheckInDraft): Promise<CheckIn> {
  const { services, database, store } = context;
  const input = v.parse(checkInInputSchema, {
    ...draft,
    sittingNote: convertBlankToNull(draft.sittingNote),
  });
  const strain = calculateStrain(input);
  const now = services.clock.getNow();
  const localDate = toLocalDate(now);

  const savedCheckIn = await database.runTransaction(async (transaction) => {
    const existing = await selectCheckIn(transaction, localDate);
    const checkIn: CheckIn = {
      ...input,
      id: existing?.id ?? services.generateId(),
      localDate,
      strain,
      band: getStrainBand(strain),
      createdAt: existing?.createdAt ?? toTimestamp(now),
      updatedAt: getNextUpdatedAt(now, existing?.updatedAt),
    };
    await upsertCheckIns(transaction, [checkIn]);
    await applyRestRule(transaction, checkIn, services.generateId);
    await replaceCheckInDraft(transaction, null);
    return checkIn;
  });

  Object.assign(store, getTimeState(now));
  store.checkInDraft = null;
  await refreshQueries(context, ['checkIns', 'restPermissions']);
  return savedCheckIn;
}

/** Creates, updates or deletes the pending permission. An answered permission never changes. */
async function applyRestRule(
  transaction: SqlExecutor,
  checkIn: CheckIn,
  generateId: () => string,
): Promise<void> {
  const { localDate } = checkIn;
  const existing = await selectRestPermission(transaction, localDate);
  if (existing && existing.response !== 'pending') return;

  const earlierCheckIns = await selectCheckInsInRange(transaction, getBaselineRange(localDate));
  const triggerReason = evaluateRestRule(checkIn, earlierCheckIns);
  if (!triggerReason) return deleteRestPermissionRow(transaction, localDate);

  await upsertRestPermissions(transaction, [
    {
      id: existing?.id ?? generateId(),
      localDate,
      triggerReason,
      response: 'pending',
      createdAt: existing?.createdAt ?? checkIn.updatedAt,
    },
  ]);
}
