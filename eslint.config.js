const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.*', 'test/**'];
const UNSHIPPED = ['@/dev/*', '@/test/*', '@/scripts/*', '../*'];
const PHONE_ONLY = [
  '@/modules/*',
  '@/services/platform/*',
  '@notifee/*',
  '@react-native-community/datetimepicker',
  '@sentry/*',
  'expo-file-system',
  'expo-print',
  'expo-sharing',
];
const VIEWS = ['@/app/*', '@/components/*', '@/hooks/*'];

const forbid = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: [...UNSHIPPED, ...group], message: 'See docs/architecture.md.' }] },
    ],
  },
});

const notOnHermes = (rule) => ({ ...rule, message: 'Hermes does not have it.' });

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: [['builtin', 'external'], 'internal'],
          'newlines-between': 'always',
          pathGroups: [{ group: 'internal', pattern: '@/**' }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': ['error', notOnHermes({ name: 'crypto' })],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...['Locale', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map(notOnHermes),
      ],
      'no-restricted-syntax': [
        'error',
        notOnHermes({
          selector:
            'MemberExpression[property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
        }),
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  forbid(['index.tsx', 'modules/**'], []),
  forbid(['app/**'], PHONE_ONLY),
  forbid(['hooks/**', 'constants/**'], [...PHONE_ONLY, '@/app/*']),
  forbid(
    ['components/**'],
    [...PHONE_ONLY, '@/app/*', '@/services/stores/*', '@/hooks/use-stores'],
  ),
  forbid(['services/**'], [...PHONE_ONLY, ...VIEWS]),
  forbid(['services/platform/**'], ['@/app/*']),
  forbid(
    ['domain/**'],
    [...PHONE_ONLY, ...VIEWS, '@/services/*', '@/constants/*', 'react', 'react-*', 'expo*'],
  ),
]);
