import { useEffect, useRef, useState } from 'react';
import { useStore } from '../AppContext';
import { useOnboardingStage } from '../onboarding';
import { useServices } from '../ServicesContext';

/** Calls `onTap` after a tap on a reminder, once the user is onboarded and the app is unlocked. */
export function useReminderTap(onTap: () => void): void {
  const { notifications } = useServices();
  const { isLocked } = useStore();
  const isReady = useOnboardingStage() === 'complete' && !isLocked;
  const [tapCount, setTapCount] = useState(0);
  const handledTapCount = useRef(0);

  useEffect(
    () => notifications.addTapListener(() => setTapCount((count) => count + 1)),
    [notifications],
  );

  useEffect(() => {
    if (!isReady || tapCount === handledTapCount.current) return;
    handledTapCount.current = tapCount;
    onTap();
  }, [isReady, tapCount, onTap]);
}
