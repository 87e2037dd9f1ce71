const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'react-error-boundary',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@wuba',
  'echarts',
  'zrender',
  'lucide-react-native',
];

function createBaseProject(preset) {
  return {
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SCRIPT_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup/allTests.ts'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
  };
}

function createPlatformProject(displayName, preset) {
  const baseProject = createBaseProject(preset);
  return {
    ...baseProject,
    displayName,
    preset: `jest-expo/${displayName}`,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [...baseProject.setupFilesAfterEnv, '<rootDir>/test/setup/nativeTests.ts'],
  };
}

module.exports = {
  // The first whole-app test in a file also transforms and loads React Native.
  testTimeout: 120_000,
  // Restarts a worker above this heap size. After the worker's last file, Jest reports that
  // restart as "failed to exit gracefully", although no handle is open.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...createBaseProject(iosPreset),
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/src/platform/**'],
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
