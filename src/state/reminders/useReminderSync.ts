import { useEffect } from 'react';
import { getReminderRange, isReminderActive } from '@/domain/reminderSchedule';
import { useAppContext, useStore } from '../AppContext';
import { useCheckInsInRange } from '../checkIns/checkInQueries';
import { useProfile } from '../profile';
import { syncReminders } from './syncReminders';

/** Synchronizes the schedule whenever one of its inputs changes. Mount it once. */
export function useReminderSync(): void {
  const context = useAppContext();
  const { currentLocalDate, timeZone, foregroundCount } = useStore();
  const profile = useProfile();
  const isActive = isReminderActive(profile);
  const checkIns = useCheckInsInRange(getReminderRange(currentLocalDate));

  useEffect(() => {
    // After a failure, the next change or foreground tries again.
    if (checkIns) syncReminders(context).catch(() => undefined);
  }, [
    context,
    isActive,
    profile.reminderTime,
    checkIns,
    currentLocalDate,
    timeZone,
    foregroundCount,
  ]);
}
