import type { ExpoConfig } from 'expo/config';
import { join } from 'node:path';

const APP_ID = process.env.APP_ID || 'com.caregiverwellbeing.app';
const IS_E2E_BUILD = process.env.E2E_BUILD === '1';

const LIGHT_BACKGROUND = '#FAF6EF';
const DARK_BACKGROUND = '#12191B';

/** Declared by the project template or by a library, for a feature that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // The rest come from Maven dependencies of expo-notifications: push messaging, install
  // attribution and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Apple's required-reason APIs that React Native and the Expo modules call, with reason codes. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/** Paths are absolute because dev/ is a second Expo root that reuses this config. */
function resolvePath(relativePath: string): string {
  return join(__dirname, relativePath);
}

const config: ExpoConfig = {
  name: 'Caregiver Wellbeing',
  slug: 'caregiver-wellbeing',
  scheme: 'caregiver-wellbeing',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#23544A',
  icon: resolvePath('assets/icon.png'),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      monochromeImage: resolvePath('assets/monochrome-icon.png'),
      backgroundColor: LIGHT_BACKGROUND,
    },
  },
  plugins: [
    // Mods run in reverse order, so this one must precede expo-notifications.
    resolvePath('plugins/withoutPushEntitlement.ts'),
    resolvePath('plugins/withDataExtractionRules.ts'),
    // Detox talks to the app over a socket, so an e2e build keeps the INTERNET permission.
    resolvePath(IS_E2E_BUILD ? 'plugins/withDetox.ts' : 'plugins/withoutReleaseInternet.ts'),
    'expo-iap',
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks the app and helps keep what you write private.' },
    ],
    ['expo-notifications', { icon: resolvePath('assets/notification-icon.png'), color: '#4F8570' }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash-icon.png'),
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: {
          image: resolvePath('assets/splash-icon-dark.png'),
          backgroundColor: DARK_BACKGROUND,
        },
      },
    ],
  ],
  extra: {
    termsUrl: process.env.TERMS_URL || undefined,
    privacyPolicyUrl: process.env.PRIVACY_POLICY_URL || undefined,
    monthlyProductId: process.env.MONTHLY_PRODUCT_ID || 'caregiver_wellbeing_monthly',
    yearlyProductId: process.env.YEARLY_PRODUCT_ID || 'caregiver_wellbeing_yearly',
    eas: { projectId: process.env.EAS_PROJECT_ID || undefined },
  },
};

export default config;
