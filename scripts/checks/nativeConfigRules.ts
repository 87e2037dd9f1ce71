import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest } from 'expo/config-plugins';

const ALLOWED_ANDROID_PERMISSIONS = [
  // expo-screen-capture registers a capture callback at startup on Android 14+.
  'android.permission.DETECT_SCREEN_CAPTURE',
  // Debug builds only; the without-release-internet plugin is required below.
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** expo-dev-launcher removes the local network description from release builds. */
const ALLOWED_USAGE_DESCRIPTIONS = ['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription'];

const REMOTE_SERVICE_PACKAGE_PATTERN =
  /^expo-(updates|insights|observe|tracking-transparency)$|amplitude|analytics|appsflyer|bugsnag|code-push|datadog|firebase|mixpanel|posthog|sentry/;

interface NativeProject {
  /** The output of `expo config --type introspect`. */
  config: Pick<ExpoConfig, 'android' | 'ios'> & {
    _internal: {
      pluginHistory: Record<string, unknown>;
      modResults: {
        android: { manifest: AndroidManifest };
        ios: Record<'entitlements' | 'expoPlist' | 'infoPlist', Record<string, unknown>>;
      };
    };
  };
  /** The permissions that Gradle merges in from the manifests of npm packages. */
  libraryPermissions: string[];
  /** The names of the packages that are linked into the iOS or Android app. */
  linkedPackageNames: string[];
}

export function findNativeConfigViolations(project: NativeProject): string[] {
  return [
    ...findAndroidPermissionViolations(project),
    ...findAndroidApplicationViolations(project),
    ...findIosCapabilityViolations(project),
    ...findIosPrivacyViolations(project),
    ...project.linkedPackageNames
      .filter((packageName) => REMOTE_SERVICE_PACKAGE_PATTERN.test(packageName))
      .map((packageName) => `package ${packageName} is an analytics or update service`),
  ];
}

function findAndroidPermissionViolations({ config, libraryPermissions }: NativeProject): string[] {
  const { manifest } = config._internal.modResults.android.manifest;
  const permissions = new Set(libraryPermissions);
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  return [
    ...[...permissions]
      .filter((permission) => !ALLOWED_ANDROID_PERMISSIONS.includes(permission))
      .map((permission) => `Android permission ${permission} is neither allowed nor blocked`),
    ...listUnmetRequirements({
      'the without-release-internet plugin must run':
        'without-release-internet' in config._internal.pluginHistory,
    }),
  ];
}

function findAndroidApplicationViolations({ config }: NativeProject): string[] {
  const application = config._internal.modResults.android.manifest.manifest.application?.[0];
  const updatesSetting = application?.['meta-data']?.find(
    ({ $: attributes }) => attributes['android:name'] === 'expo.modules.updates.ENABLED',
  );
  return listUnmetRequirements({
    'android:allowBackup must be false': application?.$['android:allowBackup'] === 'false',
    'android:dataExtractionRules must be set': !!application?.$['android:dataExtractionRules'],
    'android.googleServicesFile must be unset': !config.android?.googleServicesFile,
    'expo.modules.updates.ENABLED must be false': updatesSetting?.$['android:value'] === 'false',
  });
}

function findIosCapabilityViolations({ config }: NativeProject): string[] {
  const { entitlements, expoPlist, infoPlist } = config._internal.modResults.ios;
  return [
    ...Object.keys(entitlements).map((key) => `iOS entitlement ${key} is not allowed`),
    ...Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .filter((key) => !ALLOWED_USAGE_DESCRIPTIONS.includes(key))
      .map((key) => `Info.plist key ${key} is not allowed`),
    ...listUnmetRequirements({
      'NSFaceIDUsageDescription must be set': !!infoPlist.NSFaceIDUsageDescription,
      'UIBackgroundModes must be unset': !infoPlist.UIBackgroundModes,
      'UIFileSharingEnabled must be unset': !infoPlist.UIFileSharingEnabled,
      'EXUpdatesEnabled must be false': expoPlist.EXUpdatesEnabled === false,
    }),
  ];
}

function findIosPrivacyViolations({ config, linkedPackageNames }: NativeProject): string[] {
  const manifest = config.ios?.privacyManifests;
  return listUnmetRequirements({
    'the backup-exclusion module must be linked': linkedPackageNames.includes('backup-exclusion'),
    'NSPrivacyTracking must be false': manifest?.NSPrivacyTracking === false,
    'NSPrivacyCollectedDataTypes must be empty':
      manifest?.NSPrivacyCollectedDataTypes?.length === 0,
    'NSPrivacyAccessedAPITypes must be listed': !!manifest?.NSPrivacyAccessedAPITypes?.length,
  });
}

function listUnmetRequirements(requirements: Record<string, boolean>): string[] {
  return Object.keys(requirements).filter((requirement) => !requirements[requirement]);
}
