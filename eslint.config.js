const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Each layer of src/ may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'redux',
  'database',
  'services',
  'validations',
  'domain',
  'content',
  'theme',
  'types',
];
const APP_FILES = ['src/**', 'App.tsx', 'index.ts'];
const TEST_FILES = ['test/**', '**/*.test.*'];

/** Packages that only src/services/device/ may import. */
const DEVICE_PACKAGES = [
  '@notifee/react-native',
  '@react-native-community/*',
  'expo-brightness',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-local-authentication',
  'expo-localization',
  'expo-print',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-system-ui',
  'react-native-quick-crypto',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'src/database/migrations/'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // jest.mock factories cannot use imported bindings.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./App.tsx', './src/!(services)/**', './src/services/*'],
              from: ['./src/services/device', './modules'],
              message: 'Only index.ts imports the device services.',
            },
            {
              target: ['./src', './App.tsx', './index.ts'],
              from: ['./dev', './test', './bench', './relay'],
            },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: HERMES_MESSAGE },
        'document',
        'window',
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        { property: 'localeCompare', message: 'Reuse one Intl.Collator instead.' },
      ],
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['src/services/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: DEVICE_PACKAGES,
              message: 'Use the Services object that App receives.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,validations,content}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo*', '@reduxjs/*', ...DEVICE_PACKAGES],
              message: 'This layer is pure.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['relay/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './relay', from: './src', except: ['./domain/digest/digestFormat.ts'] },
            { target: './relay', from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
]);
