import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SaveError } from '@/components/SaveError';
import { useAppLockController } from '@/state/appLock/AppLockContext';
import { useDeviceSettings } from '@/state/deviceSettings';
import { useAction } from '@/state/useAction';
import { Notice } from '@/ui/Notice';
import { SettingsSwitchRow } from '@/ui/SettingsRow';
import { SPACING } from '@/ui/tokens';
import { useDoubleTapGuard } from '@/ui/useDoubleTapGuard';

/** A row of a `RowGroup`, with the outcome of the last change under it. */
export function AppLockSetting(): ReactNode {
  const { enableAppLock, disableAppLock } = useAppLockController();
  const { isAppLockEnabled } = useDeviceSettings();
  const toggle = useAction(isAppLockEnabled ? disableAppLock : enableAppLock);
  const guardDoubleTap = useDoubleTapGuard();
  const isPasscodeMissing = toggle.data === 'unavailable';

  return (
    <>
      <SettingsSwitchRow
        icon={Lock}
        label="App lock"
        isOn={isAppLockEnabled}
        onChange={() => guardDoubleTap(toggle.mutate)}
      />
      {(isPasscodeMissing || toggle.isError) && (
        <View style={styles.notice}>
          <SaveError isVisible={toggle.isError} />
          {isPasscodeMissing && (
            <Notice
              kind="info"
              message="To use the app lock, first set a passcode in your phone's settings."
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
