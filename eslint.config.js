import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', '**/test/**'];
const PHONE_FILES = [
  'apps/mobile/{index.tsx,src/**}',
  'packages/{client,common,protocol,room-client}/**',
];
const APP_NAMES = ['media-server', 'mobile', 'server', 'sip-gateway'];

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on the phone, does not implement this API.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];
// Matches map.values().filter(...), but not Object.values(object).filter(...).
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0]' +
  '[callee.property.name=/^(keys|values|entries)$/]';

// A server feature imports only the features that precede it in this list.
const SERVER_FEATURES = [
  'attachments',
  'users',
  'auth',
  'contacts',
  'memberships',
  'presence',
  'push',
  'messages',
  'conversations',
  'rooms',
  'calls',
  'push-to-talk',
  'sip-endpoints',
  'nearby',
  'circles',
  'assistant',
  'reports',
  'account-deletion',
].map((name) => `./apps/server/src/features/${name}`);

const IMPORT_BOUNDARIES = [
  { target: './apps/server/src/infrastructure', from: './apps/server/src/features' },
  ...SERVER_FEATURES.slice(0, -1).map((target, index) => ({
    target,
    from: SERVER_FEATURES.slice(index + 1),
  })),
  { target: './packages', from: './apps' },
  { target: ['./apps', './packages'], from: ['./dev', './test', './benchmarks', './scripts'] },
  ...APP_NAMES.map((name) => ({ target: `./apps/${name}`, from: './apps', except: [name] })),
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'apps/mobile/{android,ios}',
    'dev/preview/public',
    'test-results',
  ]),
  {
    name: 'all code',
    extends: [javascript.configs.recommended, typescript.configs.recommended],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      // A Playwright fixture without dependencies must still destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    name: 'configuration files',
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
    },
  },
  {
    name: 'React',
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    name: 'code that runs on Hermes',
    files: PHONE_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
      'import-x/no-nodejs-modules': 'error',
    },
  },
);
