import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useBackListener } from '@/components/useBackListener';
import { useAppLockController } from '@/state/appLock/AppLockContext';
import { useAction } from '@/state/useAction';
import { LockedCrisisScreen } from './LockedCrisisScreen';
import { LockScreen } from './LockScreen';

/** Prompts once on mount. The navigator is under the lock, so Crisis is a state of the overlay. */
export function LockOverlay(): ReactNode {
  const controller = useAppLockController();
  const { mutate: unlockApp, data: unlockResult } = useAction(controller.unlockApp);
  const { mutate: disableAppLock } = useAction(controller.disableAppLock);
  const [isCrisisOpen, setIsCrisisOpen] = useState(false);
  useBackListener(true, () => setIsCrisisOpen(false));

  useEffect(() => {
    Keyboard.dismiss();
    unlockApp();
  }, [unlockApp]);

  return (
    <>
      {/* Overrides the style that a night screen under the lock has set. */}
      <StatusBar style="auto" />
      {isCrisisOpen ? (
        <LockedCrisisScreen onClose={() => setIsCrisisOpen(false)} />
      ) : (
        <LockScreen
          hasPasscode={unlockResult !== 'unavailable'}
          onUnlock={unlockApp}
          onDisable={disableAppLock}
          onOpenCrisis={() => setIsCrisisOpen(true)}
        />
      )}
    </>
  );
}
