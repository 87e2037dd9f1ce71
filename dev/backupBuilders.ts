import { ASSESSMENT_ITEM_COUNT, UNANSWERED, type DraftAssessment } from '@/domain/assessment';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup, type UserData } from '@/domain/backup';
import type { LocalDate } from '@/domain/localDate';
import { DEFAULT_PROFILE_FIELDS, type Profile } from '@/domain/profile';
import type { RestPermission } from '@/domain/restPermission';
import { buildTimestamp } from './builders';

export function buildBackup(overrides: Partial<UserData> = {}): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: buildTimestamp('2027-01-10'),
    profile: null,
    checkIns: [],
    restPermissions: [],
    assessments: [],
    thoughtRecords: [],
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return { ...DEFAULT_PROFILE_FIELDS, createdAt: buildTimestamp('2026-10-01'), ...overrides };
}

export function buildRestPermission(
  localDate: LocalDate,
  overrides: Partial<RestPermission> = {},
): RestPermission {
  return {
    id: `rest-permission-${localDate}`,
    localDate,
    triggerReason: 'single_day',
    response: 'accepted',
    createdAt: buildTimestamp(localDate),
    ...overrides,
  };
}

export function buildDraftAssessment(
  localDate: LocalDate,
  overrides: Partial<DraftAssessment> = {},
): DraftAssessment {
  return {
    id: `assessment-${localDate}`,
    instrumentId: 'caregiver-adaptation-1',
    status: 'draft',
    answers: Array<number>(ASSESSMENT_ITEM_COUNT).fill(UNANSWERED).fill(2, 0, 12),
    startedAt: buildTimestamp(localDate),
    updatedAt: buildTimestamp(localDate),
    ...overrides,
  };
}
