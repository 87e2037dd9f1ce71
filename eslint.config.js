const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');

/** For each directory of `src`, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  content: ['domain'],
  database: ['services', 'domain'],
  platform: ['services', 'domain'],
  state: ['database', 'services', 'content', 'domain'],
  ui: [],
  components: ['ui', 'state', 'services', 'content', 'domain'],
  features: ['components', 'ui', 'state', 'services', 'content', 'domain'],
  navigation: ['features', 'components', 'ui', 'state', 'services', 'content', 'domain'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'its own modules'}.`,
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Navigate by route name, or move the shared code to src/components.',
}));

const entryZones = [
  { target: './src/App.tsx', from: './src/platform', message: 'Use the services prop.' },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './scripts', './e2e'],
    message: 'Production code cannot import development code.',
  },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted', message: 'Hermes lacks it. Use [...array].sort().' },
  { property: 'groupBy', message: 'Hermes lacks it. Use filter() or a Map.' },
  { property: 'fromAsync', message: 'Hermes lacks it. Use for await.' },
  { property: 'getRandomValues', message: 'Hermes lacks it. Use services.generateId().' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
    message: 'Hermes lacks it.',
  },
];

const RESTRICTED_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'It draws above the app lock. Use useConfirmDialog().',
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Metro would bundle every icon. Import lucide-react-native/icons/<name>.',
  },
  {
    name: 'expo-iap',
    importNames: ['verifyPurchase', 'verifyPurchaseWithProvider', 'kitApi'],
    message: 'It sends purchase data to a server. Use getActiveSubscriptions().',
  },
  {
    name: 'expo-notifications',
    importNames: ['getDevicePushTokenAsync', 'getExpoPushTokenAsync', 'addPushTokenListener'],
    message: 'It registers with a push server. Schedule a local notification.',
  },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'screenshots', 'artifacts', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: { 'import/no-unresolved': 'error' },
  },
  {
    // Declaration merging needs an interface that only extends another type.
    files: ['src/navigation/RootStack.tsx'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryZones] },
      ],
      // A log entry could contain the user's text.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network requests.' })),
        { name: '__DEV__', message: 'Pass a stand-in from dev/ through Services.' },
      ],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|luxon$|valibot$)',
              message: 'src/domain may import only luxon and valibot.',
            },
          ],
        },
      ],
    },
  },
  {
    // A jest.mock() factory cannot use import.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
