const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** A layer may import only from the layers after it. */
const LAYERS = [
  'test',
  'dev',
  'app',
  'src/components',
  'src/hooks',
  'src/store',
  'src/data',
  'src/services',
  'src/domain',
  'src/constants',
];

const layerZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: 'index.ts', from: ['dev', 'test'] },
];

const APP_FILES = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

const RESTRICTED_SYNTAX = [
  { selector: 'Identifier[name="__DEV__"]', message: 'Pass an adapter from dev/ instead.' },
  { selector: 'Literal[value="web"]', message: 'Pass an adapter from dev/ instead.' },
  {
    selector:
      'NewExpression[callee.name="Date"][arguments.length=0], CallExpression[callee.name="dayjs"], MemberExpression[property.name=/^(getTimezoneOffset|getHours|getDate|getDay)$/]',
    message: 'Take the time from Clock: Hermes keeps the old zone in local Date getters.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(DateTimeFormat|NumberFormat|Collator)$/], MemberExpression[property.name=/^(toSorted|toSpliced|groupBy|formatRange)$/]',
    message: 'Hermes may lack this API.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: [...APP_FILES, '{dev,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  { files: APP_FILES, rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] } },
  {
    files: ['src/domain/**', 'src/constants/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@*'] }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
