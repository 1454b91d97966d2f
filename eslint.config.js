const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const UI_LAYERS = ['app', 'components', 'contexts', 'hooks', 'stores'];

const NATIVE_MODULES = [
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-splash-screen',
  '!expo-status-bar',
  '@react-native-community/*',
  '@maplibre/maplibre-react-native',
];

/** Forbids imports from `forbiddenLayers`, from dev/ and test/, and of `forbiddenPackages`. */
function restrictImports(files, forbiddenLayers, forbiddenPackages = NATIVE_MODULES) {
  const group = [...forbiddenLayers.map((layer) => `@/${layer}/*`), '**/dev/*', '**/test/*'];
  const message = 'See "Layers" in docs/architecture.md.';
  const patterns = [{ group: [...group, ...forbiddenPackages], message }];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

// Node and Chromium have these APIs and Hermes does not, so only lint can catch their use.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((api) => ({ ...api, message: 'Hermes does not implement it.' }));

const REACT_AND_NATIVE_MODULES = [...NATIVE_MODULES, 'react', 'react-native'];

module.exports = defineConfig([
  { ignores: ['android', 'ios', '**/dist', '**/.expo', 'coverage', 'dev/public'] },
  expoConfig,
  { files: ['**/*.{js,mjs,cjs}', 'test/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-empty': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'parseFloat', 'fetch', 'window', 'document'],
    },
  },
  restrictImports(['src/app/**'], ['platform']),
  restrictImports(['src/{components,contexts,hooks,stores}/**'], ['app', 'platform']),
  restrictImports(['src/services/**'], [...UI_LAYERS, 'platform'], REACT_AND_NATIVE_MODULES),
  restrictImports(['src/{utils,types,theme}/**'], [...UI_LAYERS, 'platform', 'services']),
  restrictImports(['src/platform/**', 'index.ts'], ['stores'], []),
]);
