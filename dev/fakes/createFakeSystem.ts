import type { SystemService } from '@/services/SystemService';

export interface FakeSystem extends SystemService {
  openedUrls: string[];
  /** False imitates a device with no app for the URL, such as a tablet that cannot call. */
  canOpenUrls: boolean;
  settingsOpenCount: number;
  sharedTexts: string[];
  wakeLockCount: number;
  isSplashVisible: boolean;
}

export function createFakeSystem(): FakeSystem {
  const system: FakeSystem = {
    openedUrls: [],
    canOpenUrls: true,
    settingsOpenCount: 0,
    sharedTexts: [],
    wakeLockCount: 0,
    isSplashVisible: true,
    async openUrl(url) {
      if (!system.canOpenUrls) throw new Error('No app can open the URL');
      system.openedUrls.push(url);
    },
    async openAppSettings() {
      system.settingsOpenCount += 1;
    },
    async shareText(text) {
      system.sharedTexts.push(text);
    },
    keepScreenAwake() {
      system.wakeLockCount += 1;
      return () => {
        system.wakeLockCount -= 1;
      };
    },
    hideSplashScreen() {
      system.isSplashVisible = false;
    },
  };
  return system;
}
