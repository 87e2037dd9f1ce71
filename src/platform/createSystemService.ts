import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Linking, Share } from 'react-native';
import type { SystemService } from '@/services/SystemService';

/** Call before the first render: the splash screen then stays until `hideSplashScreen`. */
export function createSystemService(): SystemService {
  void preventAutoHideAsync();
  let wakeLockCount = 0;

  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    async openAppSettings() {
      await Linking.openSettings();
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    keepScreenAwake() {
      wakeLockCount += 1;
      const tag = `wake-lock-${wakeLockCount}`;
      // Both calls reject on Android while no activity exists, when no screen is shown either.
      const activation = activateKeepAwakeAsync(tag);
      activation.catch(() => undefined);
      return () => {
        activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
      };
    },
    hideSplashScreen: hide,
  };
}
