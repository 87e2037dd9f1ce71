// A release build of the dev entry: the bundle is embedded, and billing is the fake.
const BUILD_ENVIRONMENT = 'export E2E_BUILD=1 ENTRY_FILE=dev/index.ts';

/** @type {Detox.DetoxConfig} */
module.exports = {
  testRunner: {
    args: { $0: 'jest', config: 'e2e/jest.config.js' },
    jest: { setupTimeout: 120_000 },
  },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: 'ios/build/Build/Products/Release-iphonesimulator/CaregiverWellbeing.app',
      build: [
        BUILD_ENVIRONMENT,
        'npx expo prebuild --clean --platform ios',
        'xcodebuild -workspace ios/CaregiverWellbeing.xcworkspace -scheme CaregiverWellbeing -configuration Release -sdk iphonesimulator -derivedDataPath ios/build',
      ].join(' && '),
    },
    android: {
      type: 'android.apk',
      binaryPath: 'android/app/build/outputs/apk/release/app-release.apk',
      build: [
        BUILD_ENVIRONMENT,
        'npx expo prebuild --clean --platform android',
        'cd android',
        './gradlew :app:assembleRelease :app:assembleAndroidTest -DtestBuildType=release',
      ].join(' && '),
    },
  },
  devices: {
    simulator: {
      type: 'ios.simulator',
      device: { type: process.env.DETOX_IOS_DEVICE || 'iPhone 17' },
    },
    emulator: {
      type: 'android.emulator',
      device: { avdName: process.env.DETOX_AVD_NAME || 'Pixel_9' },
    },
  },
  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'emulator', app: 'android' },
  },
};
