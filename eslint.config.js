import reactNative from '@react-native/eslint-config/flat';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import globals from 'globals';

const SOURCE = ['domain/src/**', 'server/src/**', 'app/src/**', 'demo/**'].map(
  folder => `${folder}/*.{ts,tsx}`,
);

/** The app's folders from the top down. Each may import only from those after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'components/plant',
  'data',
  'sync',
  'api',
  'redux',
  'components/ui',
  'device',
  'format',
  'theme',
].map(layer => `app/src/${layer}`);

const USE_A_HOOK = 'Use a hook from the feature’s file in data/.';

const zones = [
  {target: ['domain/src', 'server/src', 'app/src'], from: 'demo'},
  {target: 'domain/src', from: ['server', 'app']},
  {target: 'server/src', from: 'app'},
  {target: 'server/src/db', from: 'server/src/features'},
  {target: 'app/src', from: 'server'},
  {target: 'app/src/components/ui', from: 'domain'},
  ...APP_LAYERS.slice(1).map((target, index) => ({target, from: APP_LAYERS.slice(0, index + 1)})),
];

/** `@/` is the source folder of the app in its files, and that of the server elsewhere. */
const resolvedAs = (part, files) => ({
  files,
  settings: {
    'import-x/resolver-next': [
      createTypeScriptImportResolver({project: `${import.meta.dirname}/${part}/tsconfig.json`}),
    ],
  },
});

export default [
  {ignores: ['**/dist/', '**/build/', 'app/android/', 'app/ios/', 'data/', 'test-results/']},
  // The Flow block is for JavaScript with Flow types, of which there is none.
  ...reactNative.filter(block => !block.plugins?.['ft-flow']),
  {
    languageOptions: {ecmaVersion: 'latest', globals: {URL: 'readonly', Buffer: 'readonly'}},
    rules: {
      // `void` marks a result that is left unused on purpose.
      'no-void': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    // Tests are not type-checked, so a name that does not exist is caught here.
    files: ['e2e/**/*.ts', '*/test/**/*.{ts,tsx}'],
    languageOptions: {globals: {...globals.browser, ...globals.jest}},
    rules: {'no-undef': 'error'},
  },
  resolvedAs('server', ['**/*.ts']),
  resolvedAs('app', ['app/**/*.{ts,tsx}', 'demo/app/**/*.{ts,tsx}']),
  {
    files: SOURCE,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {basePath: import.meta.dirname, zones}],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    // Screens read and write through the hooks in `data/`, and never see the transport or the store.
    files: ['app/src/{screens,components,navigation}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@|\\.\\.)(/\\.\\.)*/(api|redux|sync)/|^(axios|react-redux|@reduxjs)',
              message: USE_A_HOOK,
            },
            {
              regex: '/data/sessionHooks$',
              importNames: ['SignedInContext', 'useSignedIn', 'useStoreSelector', 'useUserSession'],
              message: USE_A_HOOK,
            },
          ],
        },
      ],
    },
  },
];
