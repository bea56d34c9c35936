const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_INTL_APIS = [
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Segmenter',
  'Locale',
];
const MISSING_METHODS = ['toSorted', 'formatToParts'];
const MISSING_GLOBALS = ['crypto', 'Buffer', 'Worker', 'window', 'document', 'localStorage'];

const UI_MODULES = ['**/screens/**', '**/components/**', '**/navigation/**', '**/hooks/**'];
const PLATFORM_MODULES = ['react', 'react-native*', 'expo', 'expo-*', '**/services/**'];

function restrictImports(files, group) {
  const paths = [
    { name: 'date-fns', message: 'Import each function by subpath to keep the bundle small.' },
    { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
  ];
  const patterns = [
    { group: ['**/dev/**', ...group], message: 'Imports run one way: screens, store, domain.' },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { paths, patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['ios/', 'android/', '**/dist/', '**/.expo/', 'coverage/', 'test-results/'] },
  expoConfig,
  { rules: { eqeqeq: 'error', 'no-shadow': 'error', 'prefer-const': 'error' } },
  {
    files: ['index.js', 'App.js', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports(['index.js', 'App.js', 'src/**'], []),
  restrictImports(['src/{components,hooks,forms,services}/**'], ['**/screens/**']),
  restrictImports(['src/store/**'], [...UI_MODULES, ...PLATFORM_MODULES]),
  restrictImports(
    ['src/{domain,catalog,export,import,backup}/**'],
    [...UI_MODULES, ...PLATFORM_MODULES, '**/store/**'],
  ),
  {
    files: ['*.config.js', 'dev/*.config.js', 'plugins/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  // fast-check and i18next document their default export as the entry point.
  { rules: { 'import/no-named-as-default-member': 'off' } },
]);
