import * as v from 'valibot';
import type { Assessment } from './assessment';
import {
  assessmentSchema,
  checkInSchema,
  envelopeSchema,
  restPermissionSchema,
  thoughtRecordSchema,
} from './backupSchemas';
import type { CheckIn } from './checkIn';
import type { Profile } from './profile';
import type { RestPermission } from './restPermission';
import type { ThoughtRecord } from './thoughtRecord';
import type { Timestamp } from './timestamp';

export const BACKUP_FORMAT = 'caregiver-wellbeing';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTE_COUNT = 128;

// An export nests 5 levels deep. The rest is allowance for unknown keys.
const MAX_NESTING_DEPTH = 32;
const RECORDS_PER_PAGE = 500;

export interface RecordLists {
  checkIns: CheckIn[];
  restPermissions: RestPermission[];
  assessments: Assessment[];
  thoughtRecords: ThoughtRecord[];
}
export type ListName = keyof RecordLists;

/** In foreign key order: a rest permission references a check-in. */
export const LIST_NAMES: readonly ListName[] = [
  'checkIns',
  'restPermissions',
  'assessments',
  'thoughtRecords',
];

/** The field that identifies a record, in a backup and in its table. */
export const KEY_FIELDS = {
  checkIns: 'localDate',
  restPermissions: 'localDate',
  assessments: 'id',
  thoughtRecords: 'id',
} as const;

export interface UserData extends RecordLists {
  profile: Profile | null;
}

export interface Backup extends UserData {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAt: Timestamp;
}

export type BackupErrorReason =
  | 'unreadable'
  | 'too_large'
  | 'empty'
  | 'malformed_json'
  | 'too_deep'
  | 'foreign'
  | 'newer_version'
  | 'invalid_value'
  | 'duplicate_key';

/** `path` locates the rejected value, such as `['checkIns', 2, 'energy']`. It has no user text. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly reason: BackupErrorReason,
    readonly path: (string | number)[] = [],
  ) {
    super(`backup rejected: reason ${reason}, path /${path.join('/')}`);
  }
}

/**
 * Validates the whole file, and rejects with a `BackupError` for the first defect. It awaits
 * `onPage` with the validated fraction before the first page of records and after each full one.
 */
export async function parseBackup(
  text: string,
  onPage?: (fraction: number) => Promise<void>,
): Promise<Backup> {
  await onPage?.(0);
  const json = parseJson(text);
  assertNestingDepth(json);
  assertHeader(json);
  const envelope = parseValue(envelopeSchema, json, []);
  const totalCount = LIST_NAMES.reduce((sum, listName) => sum + envelope[listName].length, 0);
  let parsedCount = 0;

  async function parseList<Item extends { id: string }>(
    listName: ListName,
    schema: v.GenericSchema<unknown, Item>,
  ): Promise<Item[]> {
    const records: Item[] = [];
    for (const [index, value] of envelope[listName].entries()) {
      records.push(parseValue(schema, value, [listName, index]));
      parsedCount += 1;
      if (parsedCount % RECORDS_PER_PAGE === 0) await onPage?.(parsedCount / totalCount);
    }
    assertUniqueKeys(records, listName);
    return records;
  }

  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...envelope,
    checkIns: await parseList('checkIns', checkInSchema),
    restPermissions: await parseList('restPermissions', restPermissionSchema),
    assessments: await parseList('assessments', assessmentSchema),
    thoughtRecords: await parseList('thoughtRecords', thoughtRecordSchema),
  };
}

function parseValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
  path: BackupError['path'],
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const issuePath = result.issues[0].path?.map(({ key }) => key as string | number) ?? [];
  throw new BackupError('invalid_value', [...path, ...issuePath]);
}

function parseJson(text: string): unknown {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new BackupError('empty');
  try {
    return JSON.parse(trimmedText);
  } catch (error) {
    // `error` is not kept as the cause, because its message can quote the user's text.
    // A recursive JSON parser reports its stack overflow as a RangeError.
    if (error instanceof RangeError) throw new BackupError('too_deep');
    throw new BackupError(trimmedText.startsWith('{') ? 'malformed_json' : 'foreign');
  }
}

function assertNestingDepth(value: unknown, depth = 1): void {
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_NESTING_DEPTH) throw new BackupError('too_deep');
  for (const child of Object.values(value)) assertNestingDepth(child, depth + 1);
}

function assertHeader(json: unknown): void {
  if (!v.is(v.looseObject({ format: v.literal(BACKUP_FORMAT) }), json)) {
    throw new BackupError('foreign');
  }
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    throw new BackupError('newer_version');
  }
  if (json.version !== BACKUP_VERSION) throw new BackupError('invalid_value', ['version']);
}

function assertUniqueKeys(records: { id: string; localDate?: string }[], listName: ListName): void {
  const keyField = KEY_FIELDS[listName];
  const seenKeys = new Set<string | undefined>();
  for (const [index, record] of records.entries()) {
    if (seenKeys.has(record[keyField])) {
      throw new BackupError('duplicate_key', [listName, index, keyField]);
    }
    seenKeys.add(record[keyField]);
  }
}
