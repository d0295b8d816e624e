const javascript = require('@eslint/js');
const reactNativeConfigs = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');
const hermesParser = require('hermes-eslint');
const { importZones } = require('./scripts/importZones');
const { hermesRules, textRules } = require('./scripts/phoneRules');

const APP_FILES = ['index.js', 'src/**/*.js', 'dev/**/*.js', 'test/**/*.js'];
const reactNativeConfig = reactNativeConfigs.find(
  config => config.plugins?.react,
);

const ICON_INDEX = {
  name: 'lucide-react-native',
  message:
    'Import each icon from lucide-react-native/icons/; the index adds megabytes.',
};

const REPLACED_COMPONENTS = {
  name: 'react-native',
  importNames: ['Alert', 'KeyboardAvoidingView', 'Modal', 'SafeAreaView'],
  message: 'Use src/components/layout/ and src/components/overlays/.',
};

function restrictImports(...paths) {
  return { 'no-restricted-imports': ['error', { paths }] };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'test-results/'] },
  { ...reactNativeConfig, files: APP_FILES },
  javascript.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [
            'builtin',
            ['external', 'internal', 'unknown'],
            'parent',
            ['sibling', 'index'],
          ],
        },
      ],
    },
  },
  {
    // Nothing imports a test, so it is in no cycle, and the rule would walk every module for each.
    files: ['**/*.{test,spec}.js'],
    rules: { 'import/no-cycle': 'off' },
  },
  {
    ignores: ['index.js', 'src/**', 'server/domain/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/**/*.js', 'e2e/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['src/**/*.test.js', 'test/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: APP_FILES,
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'react-native/no-color-literals': 'error',
      ...restrictImports(ICON_INDEX, REPLACED_COMPONENTS, {
        name: 'axios',
        message: 'Only src/api/ sends requests.',
      }),
    },
  },
  {
    files: ['src/**/*.js', 'server/domain/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: hermesRules,
  },
  { files: ['src/**/*.js'], rules: textRules },
  {
    // Codegen specs carry the type annotations that React Native requires of them.
    files: ['src/services/native/Native*.js'],
    languageOptions: { parser: hermesParser },
  },
  { files: ['src/api/**/*.js'], rules: restrictImports(ICON_INDEX) },
  {
    files: ['server/src/**/*.js'],
    ignores: ['**/*queries.js'],
    rules: restrictImports({
      name: 'sql-template-tag',
      message: 'Only queries files hold SQL.',
    }),
  },
];
