const {readdirSync} = require('node:fs');

const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const SOURCE_FILES = ['**/*.{js,jsx,mjs}'];
const TEST_FILES = ['**/*.test.{js,jsx}', '**/testing/**'];
const HERMES_FILES = ['index.js', 'src/**', 'modules/**', 'packages/core/**'];

const HERMES_MESSAGE = 'Hermes lacks this API.';
const MISSING_HERMES_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {property: 'formatToParts'},
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({object: 'Intl', property})),
];
const MISSING_HERMES_GLOBALS = [
  'crypto',
  'document',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'window',
];
const ITERATOR_HELPER_SELECTOR =
  'CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0][callee.property.name=/^(map|filter|find|some|every|reduce|forEach|toArray)$/]';

const SCREEN_NAMES = readdirSync(`${__dirname}/src/screens`);

// Dependencies point one way: screens → components → theme, and everything → core.
const IMPORT_ZONES = [
  {target: './packages/core', from: ['./src', './web', './dev']},
  {target: ['./src', './index.js'], from: ['./web', './dev']},
  {target: './web', from: ['./src', './dev']},
  {target: './src/!(platform)/**', from: './src/platform'},
  {target: './src/App.jsx', from: './src/platform'},
  {target: './src/components', from: ['./src/screens', './src/navigation']},
  {target: './src/theme', from: ['./src/screens', './src/components']},
  ...SCREEN_NAMES.map(name => ({
    target: `./src/screens/${name}`,
    from: './src/screens',
    except: [`./${name}`],
  })),
];

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'android/',
      'build/',
      'ios/',
      'server/',
      'test-results/',
      '**/*.d.ts',
    ],
  },
  // The app is plain JavaScript, so the preset's Flow rules have nothing to check.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    files: SOURCE_FILES,
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    plugins: {import: importPlugin},
    settings: {'import/resolver': {node: {extensions: ['.js', '.jsx']}}},
    rules: {
      curly: 'error',
      'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
      'import/order': [
        'error',
        {
          alphabetize: {order: 'asc', caseInsensitive: true},
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-empty-pattern': 'error',
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'prefer-const': 'error',
    },
  },
  {
    languageOptions: {
      globals: {...globals.es2024, ...globals['shared-node-browser']},
    },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(entry => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE},
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'color',
          message:
            'Use @huelark/core/color; the hoisted copy is an older major.',
        },
        {
          name: 'lucide-react-native',
          message:
            'Import lucide-react-native/icons/NAME; the barrel adds 2,200 modules.',
        },
      ],
    },
  },
  {
    files: ['packages/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react-native*', 'react-dom*', 'expo*']},
      ],
    },
  },
  {
    files: ['web/**', 'dev/preview/**', 'e2e/**'],
    languageOptions: {globals: globals.browser},
    rules: {'react-native/no-inline-styles': 'off'},
  },
  {
    files: ['dev/**', 'e2e/**', 'scripts/**', '*.{js,mjs}', ...TEST_FILES],
    languageOptions: {globals: globals.node},
  },
  {
    files: TEST_FILES,
    languageOptions: {globals: globals.jest},
    rules: {
      'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
    },
  },
];
