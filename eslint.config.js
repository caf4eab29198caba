import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP = ['index.js', 'index.web.js', 'App.js', 'src/**/*.js'];
const TESTS = ['**/*.test.js', '**/testing/**'];

/** Folders of src/, from the top down. A folder never imports from a layer above its own. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['redux'],
  ['sync', 'db', 'api', 'services'],
  ['config', 'theme', 'i18n'],
];

const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSrc(layer),
    from: inSrc(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports point one way: screens, components, redux, then sync, db, api and services.',
  })),
  { target: './src/domain', from: './src', except: ['./domain'], message: 'The rules stand alone.' },
  { target: './server', from: './src', except: ['./domain'], message: 'The server shares only the rules.' },
  { target: './src', from: './server', message: 'The app reaches the server over HTTP.' },
  {
    target: ['./src', './server'],
    from: ['./testing', './server/testing', './e2e', './bench', './scripts'],
    message: 'Product code does not depend on tests or tools.',
  },
];

// Node and Chromium have all of these, so no test would notice them before a phone does.
const message = 'Hermes, the JavaScript engine on phones, lacks this.';
const MISSING_IN_HERMES = [
  { property: 'toSorted', message },
  { object: 'Object', property: 'groupBy', message },
  { object: 'Map', property: 'groupBy', message },
  { object: 'globalThis', property: 'crypto', message },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message,
  })),
];

const EMPTY_CATCHES = [
  'CatchClause > BlockStatement[body.length=0]',
  'CallExpression[callee.property.name="catch"] > :function[body.type="BlockStatement"][body.body.length=0]',
].map((selector) => ({ selector, message: 'Handle the failure or let it through.' }));

const NUMBER_PARTS = {
  selector: 'MemberExpression[property.name="formatToParts"][object.callee.property.name="NumberFormat"]',
  message,
};

const WORDED_PROPS =
  /^(accessibilityHint|accessibilityLabel|alt|aria-label|hint|label|message|placeholder|subtitle|title)$/;
const UNTRANSLATED_PROP = {
  selector: `JSXAttribute[name.name=${WORDED_PROPS}] > Literal[value=/[a-z]/i]`,
  message: 'Text that people see or hear goes through i18next.',
};
const RAW_SPACE = {
  selector: "JSXElement[openingElement.name.name!='AppText'] > JSXExpressionContainer > Literal[value=' ']",
  message: 'A phone cannot draw text outside a text element.',
};

export default [
  { ignores: ['dist/', 'data/', 'data-demo/', '.expo/', 'test-results/', 'ios/', 'android/'] },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: imports, react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-var': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-syntax': ['error', ...EMPTY_CATCHES],
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-extraneous-dependencies': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  { ignores: APP, languageOptions: { globals: globals.nodeBuiltin } },
  { files: TESTS, languageOptions: { globals: globals.nodeBuiltin } },
  { files: ['**/*.cjs'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.phone.test.js', 'testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.commonjs } },
  },
  {
    files: ['**/*.web.js', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['public/**'], languageOptions: { globals: globals.serviceworker } },
  // Playwright's fixtures take a callback named `use` and must destructure their first argument.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  {
    files: [...APP, 'server/**/*.js'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['server/**/*.js', 'bin/*.js'],
    ignores: TESTS,
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: APP,
    ignores: TESTS,
    plugins: { i18next },
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        cancelAnimationFrame: 'readonly',
        cancelIdleCallback: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        requestIdleCallback: 'readonly',
        require: 'readonly',
      },
    },
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', { name: 'crypto', message }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...EMPTY_CATCHES, NUMBER_PARTS, UNTRANSLATED_PROP, RAW_SPACE],
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(?!\\.|date-fns/|zod($|/))', message: 'Rules use only date-fns/* and zod.' }],
        },
      ],
    },
  },
  {
    files: ['src/sync/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'The sync engine runs unchanged in Node.' }] },
      ],
    },
  },
];
