import type { DateTime } from 'luxon';
import { DIMENSIONS, type CheckIn, type Dimension, type Rating } from './checkIn';
import { toLocalDate, type LocalDate } from './localDate';
import { isBlank } from './text';
import { getElapsedMs, MS_PER_HOUR, toTimestamp, type Timestamp } from './timestamp';

const MAX_DRAFT_AGE_MS = 6 * MS_PER_HOUR;

export interface CheckInDraft extends Record<Dimension, Rating | null> {
  /** The date on which the form was opened. The check-in takes the date on which it is saved. */
  localDate: LocalDate;
  /** The index in `DIMENSIONS` of the current card. */
  stepIndex: number;
  /** True at launch when the app was terminated with the form on screen. */
  isFormOpen: boolean;
  sittingNote: string;
  updatedAt: Timestamp;
}

/** An empty form, or one filled from `checkIn` to edit it. */
export function createCheckInDraft(checkIn: CheckIn | null, now: DateTime<true>): CheckInDraft {
  return {
    localDate: toLocalDate(now),
    stepIndex: 0,
    isFormOpen: false,
    energy: checkIn?.energy ?? null,
    guilt: checkIn?.guilt ?? null,
    support: checkIn?.support ?? null,
    selfCompassion: checkIn?.selfCompassion ?? null,
    sittingWeight: checkIn?.sittingWeight ?? null,
    sittingNote: checkIn?.sittingNote ?? '',
    updatedAt: toTimestamp(now),
  };
}

export function hasSameAnswers(first: CheckInDraft, second: CheckInDraft): boolean {
  return (
    first.sittingNote === second.sittingNote &&
    DIMENSIONS.every((dimension) => first[dimension] === second[dimension])
  );
}

export function isDraftExpired(draft: CheckInDraft, now: DateTime<true>): boolean {
  return (
    draft.localDate < toLocalDate(now) &&
    getElapsedMs(draft.updatedAt, toTimestamp(now)) > MAX_DRAFT_AGE_MS
  );
}

/**
 * What remains of an expired draft: its note, without ratings. `editedCheckIn` is the saved row of
 * the draft's date; a note that it already holds is not carried over.
 */
export function carryOverNote(
  draft: CheckInDraft,
  editedCheckIn: CheckIn | null,
  now: DateTime<true>,
): CheckInDraft | null {
  if (isBlank(draft.sittingNote) || draft.sittingNote === editedCheckIn?.sittingNote) return null;
  return { ...createCheckInDraft(null, now), sittingNote: draft.sittingNote };
}
