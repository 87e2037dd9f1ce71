import { formatCount } from '@/content/formatCount';
import {
  BackupError,
  MAX_BACKUP_MEGABYTE_COUNT,
  type BackupErrorReason,
  type ListName,
} from '@/domain/backup';
import type { RecordCounts } from '@/state/backup/recordCounts';

const NO_BREAK_SPACE = '\u00A0';

export const RECORD_NOUNS: Record<ListName, string> = {
  checkIns: 'check-in',
  restPermissions: 'rest card',
  assessments: 'assessment',
  thoughtRecords: 'thought record',
};

const FIELD_LABELS: Record<string, string> = {
  localDate: 'the date',
  energy: 'the energy answer',
  guilt: 'the guilt answer',
  support: 'the support answer',
  selfCompassion: 'the self-compassion answer',
  sittingWeight: 'the answer to how heavy it is',
  sittingNote: 'the note',
  answers: 'an answer',
};

const FILE_MESSAGES: Record<
  Exclude<BackupErrorReason, 'invalid_value' | 'duplicate_key'>,
  string
> = {
  unreadable:
    "This file couldn't be opened. If it is in cloud storage, download it to this phone first.",
  too_large: `This file is too large. A backup can be up to ${MAX_BACKUP_MEGABYTE_COUNT} MB.`,
  empty: 'This file is empty. It may not have finished downloading.',
  malformed_json: 'This file is incomplete or damaged. Try downloading or sending it again.',
  too_deep: 'This file is nested too deeply to be a backup from this app.',
  foreign: "This file isn't a backup from this app.",
  newer_version:
    'This backup was made by a newer version of the app. Update the app, then try again.',
};

/** "your profile, 3 check-ins and 1 thought record". A count of zero is omitted. */
export function formatStoredData(counts: RecordCounts): string {
  const listNames = Object.keys(counts) as (keyof RecordCounts)[];
  const items = listNames
    .filter((listName) => counts[listName] > 0)
    .map((listName) => formatCount(counts[listName], RECORD_NOUNS[listName]))
    // A count at the end of a line would read as part of the previous item.
    .map((item) => item.replace(' ', NO_BREAK_SPACE));
  const lastItem = items.pop();
  const leadingText = ['your profile', ...items].join(', ');
  return lastItem ? `${leadingText} and ${lastItem}` : leadingText;
}

/** Names the cause of a rejection by `previewImport` and, where there is one, the record. */
export function formatPreviewError(error: Error): string {
  if (!(error instanceof BackupError)) return "Couldn't read your current records. Try again.";
  const { reason, path } = error;
  if (reason !== 'invalid_value' && reason !== 'duplicate_key') return FILE_MESSAGES[reason];

  const [topLevelKey, recordIndex, fieldName] = path;
  if (typeof recordIndex !== 'number') {
    return `This backup is damaged: "${path.join('.')}" is missing or not valid.`;
  }
  const record = `${RECORD_NOUNS[topLevelKey as ListName]} number ${recordIndex + 1}`;
  if (reason === 'duplicate_key') {
    const keyLabel = fieldName === 'localDate' ? 'date' : 'ID';
    return `This backup is damaged: ${record} has the same ${keyLabel} as an earlier one.`;
  }
  if (fieldName === undefined) return `This backup is damaged: ${record} is not valid.`;
  const fieldLabel = FIELD_LABELS[fieldName] ?? `"${fieldName}"`;
  return `This backup is damaged: in ${record}, ${fieldLabel} is missing or not valid.`;
}
