const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only those after it. */
const LAYERS = [
  'app',
  'features',
  'phone',
  'components',
  'hooks',
  'flows',
  'state',
  'data',
  'services',
  'theme',
  'i18n',
  'domain',
  'core',
];
const inSource = (layer) => `./src/${layer}`;

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSource(layer),
    from: LAYERS.slice(0, index + 1).map(inSource),
    message: 'Imports run down the layers, never up.',
  })),
  ...readdirSync('./src/features').map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'Only a route may put two features together.',
  })),
  {
    target: ['./src/Root.tsx', './src/app', './src/features'],
    from: './src/phone',
    message: 'An entry hands the services in.',
  },
  {
    target: ['./index.ts', './src', './server', './targets'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'What ships works without the dev tooling.',
  },
  { target: './src', from: ['./server', './targets'] },
  {
    target: './server',
    from: './src',
    except: ['./domain/envelope.ts', './domain/sync/protocol.ts'],
  },
];

const ban = (selector, message) => ({ selector, message });
const UNSAFE_ON_HERMES = [
  ban(
    'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|formatRange)$/]',
    'Hermes lacks this.',
  ),
  ban(
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    'Hermes lacks this.',
  ),
  ban(
    'CallExpression > MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)String)$/]',
    "Hermes keeps a stale zone after travel. Use core/calendar with the clock's zone.",
  ),
  ban(
    'NewExpression[callee.name="Date"][arguments.length>1]',
    'This reads the local zone. Use core/calendar.',
  ),
];
const READS_THE_CLOCK = [
  ban(
    'MemberExpression[object.name="Date"][property.name="now"]',
    'Take the time from the clock service.',
  ),
  ban(
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'Take the time from the clock service.',
  ),
];
const WORDS_AT_IMPORT = ban(
  'CallExpression[callee.name="t"]:not(:function CallExpression)',
  'This would keep the language that the file loaded in. Call t() inside a function.',
);
const TESTS = ['**/__tests__/**', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      // The compiler checks these, and the lint rules parse every dependency to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: ['src/phone/**', 'targets/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', WORDS_AT_IMPORT, ...UNSAFE_ON_HERMES] },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, 'src/phone/**'],
    rules: {
      'no-restricted-syntax': ['error', WORDS_AT_IMPORT, ...UNSAFE_ON_HERMES, ...READS_THE_CLOCK],
    },
  },
  {
    files: ['src/{core,domain}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@expo/*', '@react-native*', 'zustand*'] },
      ],
    },
  },
]);
