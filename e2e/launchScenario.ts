import { execFileSync } from 'node:child_process';
import { device } from 'detox';
import appConfig from '../app.config';

const ANDROID_NOTIFICATION_PERMISSION = 'android.permission.POST_NOTIFICATIONS';

/** Restarts the app on the scenario `name` from `dev/scenarios`, with notifications denied. */
export async function launchScenario(name: string): Promise<void> {
  if (device.getPlatform() === 'android') denyAndroidNotifications();
  await device.launchApp({
    newInstance: true,
    url: `${appConfig.scheme}://?scenario=${name}`,
    // These two apply to iOS only.
    permissions: { notifications: 'NO' },
    languageAndLocale: { language: 'en', locale: 'en_US' },
  });
}

/**
 * Detox installs the app with every permission granted, and cannot answer a system prompt on
 * Android. With the flag `user-fixed`, Android 13 and later deny a request without a prompt.
 */
function denyAndroidNotifications(): void {
  const target = `${appConfig.android?.package} ${ANDROID_NOTIFICATION_PERMISSION}`;
  const command = `pm revoke ${target} && pm set-permission-flags ${target} user-set user-fixed`;
  execFileSync('adb', ['-s', device.id, 'shell', command]);
}
