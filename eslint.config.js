const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const DEVELOPMENT_IMPORTS = ['@test/*', '**/dev/**', '**/test/**'];
const NATIVE_IMPORTS = ['@/platform/native/*'];
const SCREEN_IMPORTS = ['@/app/*'];
const COMPONENT_IMPORTS = ['@/components/*'];
const FRAMEWORK_IMPORTS = ['react', 'react-*', 'expo', 'expo-*'];

/** Imports run one way: app, components, lib, platform. */
function restrictImports(files, group, ignores = []) {
  const patterns = [
    { group: [...DEVELOPMENT_IMPORTS, ...group], message: 'See "Layers" in docs/architecture.md.' },
  ];
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes lacks it, or its result depends on the phone.';
const HERMES_UNSUPPORTED_PROPERTIES = [
  ...[
    'DateTimeFormat',
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'NumberFormat',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
  ...['toSorted', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
];
const HERMES_UNSUPPORTED_GLOBALS = [
  'Buffer',
  'DOMParser',
  'EventSource',
  'Iterator',
  'Temporal',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'window',
];

module.exports = defineConfig([
  globalIgnores([
    'build/',
    'server/',
    '**/.expo/',
    'dev/preview/{dist,public}/',
    'src/lib/api/generated.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Services are closures: their methods never read `this`.
      '@typescript-eslint/unbound-method': 'off',
      // TypeScript checks these, without parsing every dependency again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*Hint',
              'alt',
              'description',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
          callees: { exclude: ['t', 't[A-Z].*', 'format.*'] },
        },
      ],
      'no-restricted-globals': [
        'error',
        ...HERMES_UNSUPPORTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_UNSUPPORTED_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would open the screen twice: use router.navigate.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='fontWeight']",
          message: 'Android ignores the bundled font when fontWeight is set: choose a fontFamily.',
        },
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|toArray)$/] > CallExpression[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes has no iterator helpers: spread the iterator into an array first.',
        },
      ],
    },
  },
  restrictImports(['src/**'], NATIVE_IMPORTS),
  restrictImports(['src/components/**'], [...NATIVE_IMPORTS, ...SCREEN_IMPORTS]),
  restrictImports(['src/lib/**'], [...NATIVE_IMPORTS, ...SCREEN_IMPORTS, ...COMPONENT_IMPORTS]),
  restrictImports(
    ['src/lib/{geo,gpx,guidance,planner,recording,sync}/**'],
    [...NATIVE_IMPORTS, ...SCREEN_IMPORTS, ...COMPONENT_IMPORTS, ...FRAMEWORK_IMPORTS],
    ['**/use[A-Z]*'],
  ),
  restrictImports(['src/platform/**'], [...SCREEN_IMPORTS, ...COMPONENT_IMPORTS, '@/lib/*']),
  {
    files: TEST_FILES,
    rules: {
      // Fakes implement asynchronous interfaces, and Jest's matchers and mocks are typed `any`.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
]);
