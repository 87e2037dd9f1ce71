import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useReminderSync } from '@/state/reminders/useReminderSync';
import { useReminderTap } from '@/state/reminders/useReminderTap';
import { useEntitlementRefresh } from '@/state/subscription/useEntitlementRefresh';

/** Runs the synchronization that lasts as long as the app. It is rendered inside the navigator. */
export function BackgroundTasks(): ReactNode {
  const navigation = useNavigation();
  // `pop` returns to a check-in that is already in the stack instead of pushing a second one.
  const openCheckIn = useCallback(
    () => navigation.navigate('CheckIn', undefined, { pop: true }),
    [navigation],
  );

  useEntitlementRefresh();
  useReminderSync();
  useReminderTap(openCheckIn);
  return null;
}
