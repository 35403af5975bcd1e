const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

/** Each layer may import only the layers after it. */
const LAYERS = [
  ['screens/routes'],
  ['components', 'src/hooks', 'src/keyboard', 'screens/contexts'],
  ['services'],
  ['src/store'],
  ['src/maps'],
  ['src/i18n'],
  ['src/domain'],
  ['src/constants'],
  ['src/types'],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: screens, components and hooks, services, store, maps, domain, types.',
  })),
  {
    target: [
      'App.tsx',
      'index.ts',
      'registerPhoneApp.tsx',
      'config',
      'screens',
      'components',
      'services',
      'src',
    ],
    from: ['dev', 'test'],
    message: 'Production code must not import dev/ or test/.',
  },
];

const NATIVE_ADAPTER_IMPORTS = {
  regex: '^(@/|\\.).*\\bnative/',
  message: 'Only entry points import native/.',
};
const MAPBOX_IMPORTS = { regex: '^@rnmapbox/', message: 'Only components/map/native/ imports Mapbox.' };
const PLATFORM_IMPORTS = {
  regex: '^(react$|react-|expo|@expo/|@react-|@dr\\.pogodin/)',
  message: 'From services down, only native/ imports React or a native module.',
};

module.exports = defineConfig([
  { ignores: ['output/', 'android/', 'ios/', '**/.expo/', 'dev/public/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['App.tsx', 'screens/**', 'components/**', 'src/**'],
    ignores: [...TEST_FILES, '**/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_ADAPTER_IMPORTS, MAPBOX_IMPORTS] }] },
  },
  {
    files: ['services/**', 'src/{store,maps,i18n,domain,constants,types}/**'],
    ignores: [...TEST_FILES, '**/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NATIVE_ADAPTER_IMPORTS, MAPBOX_IMPORTS, PLATFORM_IMPORTS] },
      ],
    },
  },
]);
