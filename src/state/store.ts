import type { DateTime } from 'luxon';
import { proxy } from 'valtio';
import type { CheckInDraft } from '@/domain/checkInDraft';
import { EMPTY_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { toTimestamp, type Timestamp } from '@/domain/timestamp';

/** Refreshed each minute and on each return to the foreground. */
interface TimeState {
  currentTimestamp: Timestamp;
  currentLocalDate: LocalDate;
  currentHour: number;
  timeZone: string;
}

/** The state that Delete all data resets. */
interface UserState {
  entitlement: Entitlement;
  checkInDraft: CheckInDraft | null;
  trendDayCount: 7 | 30 | 90;
  isLocked: boolean;
}

export interface Store extends TimeState, UserState {
  /** Increases each time the app becomes active. An effect that depends on it runs each time. */
  foregroundCount: number;
}

export function createInitialUserState(): UserState {
  return {
    entitlement: { ...EMPTY_ENTITLEMENT },
    checkInDraft: null,
    trendDayCount: 30,
    isLocked: false,
  };
}

export function getTimeState(now: DateTime<true>): TimeState {
  return {
    currentTimestamp: toTimestamp(now),
    currentLocalDate: toLocalDate(now),
    currentHour: now.hour,
    timeZone: now.zoneName,
  };
}

export function createStore(now: DateTime<true>): Store {
  return proxy({ ...getTimeState(now), ...createInitialUserState(), foregroundCount: 0 });
}

export function setCheckInDraft(store: Store, draft: CheckInDraft | null): void {
  store.checkInDraft = draft;
}
