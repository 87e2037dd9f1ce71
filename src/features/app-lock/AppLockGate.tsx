import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useAppContext, useStore } from '@/state/AppContext';
import { AppLockContext } from '@/state/appLock/AppLockContext';
import { createAppLockController } from '@/state/appLock/createAppLockController';
import { createGatedServices } from '@/state/appLock/createGatedServices';
import { useDeviceSettings } from '@/state/deviceSettings';
import { ServicesContext } from '@/state/ServicesContext';
import { InertContext } from '@/ui/InertContext';
import { LockOverlay } from './LockOverlay';
import { PrivacyCover } from './PrivacyCover';

/** Hides `children`, without unmounting them, while the app is locked or not in the foreground. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const context = useAppContext();
  const { appLock, lifecycle } = context.services;
  const controller = useMemo(() => createAppLockController(context), [context]);
  const gatedServices = useMemo(() => createGatedServices(context), [context]);
  const { isAppLockEnabled } = useDeviceSettings();
  const { isLocked, foregroundCount } = useStore();
  const { isSuspended } = useSnapshot(controller.state, { sync: true });
  const isHidden = isLocked || (isAppLockEnabled && isSuspended);

  useEffect(
    () => lifecycle.addStateListener(controller.handleLifecycleState),
    [lifecycle, controller],
  );

  useEffect(() => {
    // Android protects the current activity only, so the call is repeated after each return.
    appLock.setScreenProtection(isAppLockEnabled).catch(() => undefined);
  }, [appLock, isAppLockEnabled, foregroundCount]);

  return (
    <AppLockContext value={controller}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <InertContext value={isLocked}>
          <ServicesContext value={gatedServices}>{children}</ServicesContext>
        </InertContext>
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>{isLocked ? <LockOverlay /> : <PrivacyCover />}</View>
      )}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would discard native state, such as scroll offsets.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
