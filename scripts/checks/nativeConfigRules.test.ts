import { findNativeConfigViolations } from './nativeConfigRules';

const CAMERA = 'android.permission.CAMERA';

/** A compliant project, with the overrides merged into the part that each one names. */
function buildProject({
  android = {},
  application = {},
  updatesEnabled = 'false',
  permissions = [],
  privacyManifests = {},
  entitlements = {},
  expoPlist = {},
  infoPlist = {},
  pluginHistory = { 'without-release-internet': {} },
  libraryPermissions = ['android.permission.VIBRATE'],
  linkedPackageNames = ['backup-exclusion', 'expo-sqlite'],
} = {}) {
  const manifest = {
    'uses-permission': permissions.map((attributes) => ({ $: attributes })),
    application: [
      {
        $: {
          'android:allowBackup': 'false',
          'android:dataExtractionRules': '@xml/data_extraction_rules',
          ...application,
        },
        'meta-data': [
          {
            $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': updatesEnabled },
          },
        ],
      },
    ],
  };
  const config = {
    android,
    ios: {
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: [{}],
        ...privacyManifests,
      },
    },
    _internal: {
      pluginHistory,
      modResults: {
        android: { manifest: { manifest } },
        ios: {
          entitlements,
          expoPlist: { EXUpdatesEnabled: false, ...expoPlist },
          infoPlist: { NSFaceIDUsageDescription: 'Unlocks the app.', ...infoPlist },
        },
      },
    },
  };
  return { config, libraryPermissions, linkedPackageNames };
}

test('accepts a compliant project', () => {
  expect(findNativeConfigViolations(buildProject())).toEqual([]);
});

test('accepts a library permission that the app manifest removes', () => {
  const project = buildProject({
    libraryPermissions: [CAMERA],
    permissions: [{ 'android:name': CAMERA, 'tools:node': 'remove' }],
  });

  expect(findNativeConfigViolations(project)).toEqual([]);
});

test.each([
  [CAMERA, { permissions: [{ 'android:name': CAMERA }] }],
  [CAMERA, { libraryPermissions: [CAMERA] }],
  ['without-release-internet', { pluginHistory: {} }],
  ['allowBackup', { application: { 'android:allowBackup': 'true' } }],
  ['dataExtractionRules', { application: { 'android:dataExtractionRules': undefined } }],
  ['googleServicesFile', { android: { googleServicesFile: 'google-services.json' } }],
  ['updates.ENABLED', { updatesEnabled: 'true' }],
  ['aps-environment', { entitlements: { 'aps-environment': 'development' } }],
  ['NSCameraUsageDescription', { infoPlist: { NSCameraUsageDescription: 'Takes photos.' } }],
  ['NSFaceIDUsageDescription', { infoPlist: { NSFaceIDUsageDescription: undefined } }],
  ['UIBackgroundModes', { infoPlist: { UIBackgroundModes: ['remote-notification'] } }],
  ['UIFileSharingEnabled', { infoPlist: { UIFileSharingEnabled: true } }],
  ['EXUpdatesEnabled', { expoPlist: { EXUpdatesEnabled: true } }],
  ['NSPrivacyTracking', { privacyManifests: { NSPrivacyTracking: true } }],
  ['NSPrivacyCollectedDataTypes', { privacyManifests: { NSPrivacyCollectedDataTypes: [{}] } }],
  ['NSPrivacyAccessedAPITypes', { privacyManifests: { NSPrivacyAccessedAPITypes: [] } }],
  ['backup-exclusion', { linkedPackageNames: [] }],
  ['expo-updates', { linkedPackageNames: ['backup-exclusion', 'expo-updates'] }],
  ['@sentry/react-native', { linkedPackageNames: ['backup-exclusion', '@sentry/react-native'] }],
])('reports %s for the override %j', (expectedText, overrides) => {
  expect(findNativeConfigViolations(buildProject(overrides))).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
