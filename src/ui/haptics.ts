import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function playLightHaptic(): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  // A device without a haptic engine rejects, and the interaction works without one.
  playback.catch(() => undefined);
}
