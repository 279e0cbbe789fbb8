const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

// Imports run down this list, never up.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'theme',
  'state',
  'services',
  'outbox',
  'rules',
  'types',
  'utils',
];
const SHARED_WITH_SERVER = ['rules', 'types', 'utils'];
const PHONE_ONLY = LAYERS.filter((layer) => !SHARED_WITH_SERVER.includes(layer));
const folders = (layers) => layers.map((layer) => `./src/${layer}`);

const zones = [
  ...LAYERS.map((layer, depth) => ({
    target: `./src/${layer}`,
    from: [...folders(LAYERS.slice(0, depth)), './server', './sim'],
  })),
  { target: './src/components', from: folders(['state', 'services', 'outbox']) },
  { target: './server', from: [...folders(PHONE_ONLY), './sim'] },
];

const notInHermes = (object, properties) =>
  properties.map((property) => ({ ...(object && { object }), property, message: 'Hermes lacks this.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'data', '.expo', 'android', 'ios'] },
  expo,
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The type checker does these, faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['App.tsx', 'index.ts', '{src,server}/**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'document', 'localStorage', 'FinalizationRegistry'],
      'no-restricted-properties': [
        'error',
        ...notInHermes(null, ['toSorted', 'toWellFormed', 'isWellFormed', 'formatToParts', 'throwIfAborted']),
        ...notInHermes('Object', ['groupBy']),
        ...notInHermes('Map', ['groupBy']),
        ...notInHermes('Array', ['fromAsync']),
        ...notInHermes('Promise', ['withResolvers']),
        ...notInHermes('AbortSignal', ['any', 'timeout']),
        ...notInHermes('Intl', [
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ]),
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web: use the dialog of the kit.' },
      ],
    },
  },
  {
    files: ['src/{screens,navigation}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: 'state/account$', importNames: ['useWholeAccount'], message: 'Add a hook in src/state.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{outbox,rules,types,utils,services/store,services/api}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)|^zustand$', message: 'This code also runs in Node: pass it in.' }] },
      ],
    },
  },
]);
