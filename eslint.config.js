import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.js'];
const APP = ['index.js', 'app/**', 'src/**', 'domain/**'];

// What each layer may import, besides itself and domain/.
const LAYERS = {
  app: ['src/components', 'src/hooks', 'src/device'],
  'src/components': ['src/hooks', 'src/device'],
  'src/hooks': ['src/runtime', 'src/services', 'src/sync', 'src/offline', 'src/device'],
  'src/runtime': ['src/services', 'src/sync', 'src/offline', 'src/firebase', 'src/device'],
  'src/services': ['src/sync', 'src/offline', 'src/firebase', 'src/device'],
  'src/sync': ['src/offline'],
  'src/offline': [],
  'src/firebase': ['src/device'],
  'src/device': [],
  functions: [],
};
const NOT_SHIPPED = ['dev', 'test', 'bench', 'scripts'];

const zones = [
  ...Object.entries(LAYERS).map(([target, allowed]) => ({
    target,
    from: Object.keys(LAYERS).filter((layer) => layer !== target && !allowed.includes(layer)),
    message: 'Imports run downward: see docs/architecture.md.',
  })),
  { target: 'app/!(shell)/**', from: 'app/shell', message: 'The shell uses the areas, never the reverse.' },
  { target: 'domain', from: ['app', 'src', 'functions'], message: 'domain/ is shared and stands alone.' },
  {
    target: ['index.js', 'app', 'src', 'domain', 'functions'],
    from: NOT_SHIPPED,
    message: 'That folder is not shipped.',
  },
];

const NO_FIREBASE = { regex: '^@?firebase($|/)', message: 'Only src/firebase/ imports Firebase.' };
const NO_REACT = { regex: '^(@?react|@?expo)($|[-/])', message: 'This layer also runs in Node.' };
const ONE_ICON_SET = {
  regex: '^@expo/vector-icons$',
  message: 'That bundles every icon font. Use the kit’s Icon.',
};
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const message = 'Hermes, the phones’ JavaScript engine, lacks this.';
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({ object: 'Intl', property })),
];

export default defineConfig([
  globalIgnores([
    '**/dist*/',
    '**/.expo/',
    '**/public/',
    'functions/lib/',
    'dev/.data/',
    'test-results/',
    'playwright-report/',
  ]),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // This resolver reads the @/ paths in jsconfig.json. It checks no types.
    settings: {
      'import/resolver': { typescript: { project: 'jsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-restricted-paths': ['error', { zones }], 'prefer-const': 'error' },
  },
  {
    files: APP,
    ignores: TESTS,
    rules: {
      ...forbid(NO_FIREBASE, ONE_ICON_SET),
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES.map((banned) => ({ ...banned, message }))],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message },
      ],
    },
  },
  { files: ['src/firebase/**'], rules: forbid(ONE_ICON_SET) },
  { files: ['domain/**', 'src/sync/**', 'src/offline/**'], rules: forbid(NO_FIREBASE, NO_REACT) },
  {
    files: ['*.config.*', 'functions/**', ...NOT_SHIPPED.map((folder) => `${folder}/**`), ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['test/browser/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
