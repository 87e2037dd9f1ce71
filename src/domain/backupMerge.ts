import type { Assessment } from './assessment';
import { LIST_NAMES, type ListName, type RecordLists, type UserData } from './backup';
import type { CheckIn } from './checkIn';
import { DEFAULT_PROFILE_FIELDS, type Profile } from './profile';
import type { RestPermission } from './restPermission';
import type { ThoughtRecord } from './thoughtRecord';

export interface ListChanges<Item> {
  added: Item[];
  /** Each of these takes the place of one local record. */
  replacements: Item[];
}

export type MergePlan = { [Name in ListName]: ListChanges<RecordLists[Name][number]> } & {
  /** Null when the local profile stays unchanged. */
  profile: Profile | null;
};

/** The writes that merge `imported` into `local`. docs/data-formats.md lists the rules. */
export function planMerge(local: UserData, imported: UserData): MergePlan {
  return {
    profile: imported.profile && mergeProfile(local.profile, imported.profile),
    checkIns: mergeList(local.checkIns, imported.checkIns, 'localDate', resolveCheckIn),
    restPermissions: mergeList(
      local.restPermissions,
      filterApplicablePermissions(local, imported),
      'localDate',
      resolveRestPermission,
    ),
    assessments: mergeAssessments(local.assessments, imported.assessments),
    thoughtRecords: mergeList(local.thoughtRecords, imported.thoughtRecords, 'id', resolveByStatus),
  };
}

export function countRecordChanges(plan: MergePlan): number {
  return LIST_NAMES.reduce(
    (sum, listName) => sum + plan[listName].added.length + plan[listName].replacements.length,
    0,
  );
}

/** `resolveConflict` returns its `local` argument itself to leave that record unchanged. */
function mergeList<Item>(
  localRecords: Item[],
  importedRecords: Item[],
  keyField: keyof Item,
  resolveConflict: (local: Item, imported: Item) => Item,
): ListChanges<Item> {
  const localByKey = indexRecords(localRecords, keyField);
  const changes: ListChanges<Item> = { added: [], replacements: [] };
  for (const imported of importedRecords) {
    const local = localByKey.get(imported[keyField]);
    if (!local) {
      changes.added.push(imported);
      continue;
    }
    const resolved = resolveConflict(local, imported);
    if (resolved !== local) changes.replacements.push(resolved);
  }
  return changes;
}

function indexRecords<Item, Key extends keyof Item>(
  records: Item[],
  keyField: Key,
): Map<Item[Key], Item> {
  return new Map(records.map((record) => [record[keyField], record]));
}

function chooseLatest<Item extends { updatedAt: string }>(local: Item, imported: Item): Item {
  return imported.updatedAt > local.updatedAt ? imported : local;
}

function resolveByStatus<Item extends Assessment | ThoughtRecord>(
  local: Item,
  imported: Item,
): Item {
  if (local.status === imported.status) return chooseLatest(local, imported);
  return local.status === 'complete' ? local : imported;
}

function resolveCheckIn(local: CheckIn, imported: CheckIn): CheckIn {
  const latest = chooseLatest(local, imported);
  const sittingNote = latest.sittingNote ?? local.sittingNote ?? imported.sittingNote;
  return sittingNote === latest.sittingNote ? latest : { ...latest, sittingNote };
}

function resolveRestPermission(local: RestPermission, imported: RestPermission): RestPermission {
  return local.response === 'pending' && imported.response !== 'pending' ? imported : local;
}

/** Omits a permission that has no check-in, and a pending one whose check-in is outdated. */
function filterApplicablePermissions(local: UserData, imported: UserData): RestPermission[] {
  const localCheckIns = indexRecords(local.checkIns, 'localDate');
  const importedCheckIns = indexRecords(imported.checkIns, 'localDate');
  return imported.restPermissions.filter(({ localDate, response }) => {
    const localCheckIn = localCheckIns.get(localDate);
    const importedCheckIn = importedCheckIns.get(localDate);
    if (!localCheckIn) return importedCheckIn !== undefined;
    if (response !== 'pending') return true;
    return importedCheckIn !== undefined && importedCheckIn.updatedAt >= localCheckIn.updatedAt;
  });
}

/** Merges by `id`, then keeps only the most recently updated of the remaining drafts. */
function mergeAssessments(local: Assessment[], imported: Assessment[]): ListChanges<Assessment> {
  const { added, replacements } = mergeList(local, imported, 'id', resolveByStatus);
  const localDraft = local.find(isDraft);
  const openDraft = replacements.find(({ id }) => id === localDraft?.id) ?? localDraft;
  const drafts = [...(openDraft ? [openDraft] : []), ...added].filter(isDraft);
  if (drafts.length === 0) return { added, replacements };

  const latestDraft = drafts.reduce(chooseLatest);
  const changes: ListChanges<Assessment> = {
    added: added.filter((assessment) => !isDraft(assessment)),
    replacements: replacements.filter((assessment) => !isDraft(assessment)),
  };
  if (latestDraft === localDraft) return changes;
  const isReplacement = openDraft?.status === 'draft';
  changes[isReplacement ? 'replacements' : 'added'].push(latestDraft);
  return changes;
}

function isDraft(assessment: Assessment): boolean {
  return assessment.status === 'draft';
}

/** A field is empty while it has its default value. Returns null when no field changes. */
function mergeProfile(localProfile: Profile | null, imported: Profile): Profile | null {
  const local = localProfile ?? { ...DEFAULT_PROFILE_FIELDS, createdAt: imported.createdAt };
  const contactSource = local.supportContactPhone === null ? imported : local;
  // An enabled reminder shows that the user chose its time and is still caring.
  const defaultsSource = local.reminderEnabled ? local : imported;
  const hasDefaultTime = local.reminderTime === DEFAULT_PROFILE_FIELDS.reminderTime;
  const merged: Profile = {
    ...local,
    firstName: local.firstName ?? imported.firstName,
    recipientType: local.recipientType ?? imported.recipientType,
    supportContactName: contactSource.supportContactName,
    supportContactPhone: contactSource.supportContactPhone,
    reminderTime: hasDefaultTime ? defaultsSource.reminderTime : local.reminderTime,
    hasCaringEnded: local.hasCaringEnded || defaultsSource.hasCaringEnded,
  };
  const fields = Object.keys(merged) as (keyof Profile)[];
  return fields.some((field) => merged[field] !== local[field]) ? merged : null;
}
