import * as v from 'valibot';
import {
  deleteThoughtRecordRow,
  selectThoughtRecord,
  upsertThoughtRecords,
} from '@/database/thoughtRecordRepository';
import { findMissingField, thoughtRecordContentSchema } from '@/domain/thoughtRecord';
import { isInputEmpty, listEmotions, type ThoughtRecordInput } from '@/domain/thoughtRecordInput';
import { getNextUpdatedAt, toTimestamp } from '@/domain/timestamp';
import type { AppContext } from '../AppContext';
import { refreshQueries } from '../queries';

interface WriteRequest {
  id: string;
  input: ThoughtRecordInput;
  /** The record is stored as a draft regardless when a required field is missing. */
  shouldComplete: boolean;
}

/** Deletes the row when `input` is empty. Refreshes no query, so an autosave renders no other screen. */
export async function writeThoughtRecord(
  { services, database }: AppContext,
  { id, input, shouldComplete }: WriteRequest,
): Promise<void> {
  if (isInputEmpty(input)) return deleteThoughtRecordRow(database, id);

  const content = v.parse(thoughtRecordContentSchema, { ...input, emotions: listEmotions(input) });
  const status = shouldComplete && !findMissingField(content) ? 'complete' : 'draft';
  const now = services.clock.getNow();
  await database.runTransaction(async (transaction) => {
    const existing = await selectThoughtRecord(transaction, id);
    const createdAt = existing?.createdAt ?? toTimestamp(now);
    const updatedAt = getNextUpdatedAt(now, existing?.updatedAt);
    await upsertThoughtRecords(transaction, [{ ...content, id, status, createdAt, updatedAt }]);
  });
}

export async function deleteThoughtRecord(context: AppContext, id: string): Promise<void> {
  await deleteThoughtRecordRow(context.database, id);
  await refreshQueries(context, ['thoughtRecords']);
}
