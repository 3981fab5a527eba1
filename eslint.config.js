const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const MODULES = [
  'home',
  'grievances',
  'leave',
  'fleet',
  'etp',
  'inspections',
  'dashboard',
  'admin',
  'notifications',
  'profile',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];
const PRODUCTION_DIRECTORIES = [
  'app',
  'bootstrap',
  'features',
  'components',
  'hooks',
  'services',
  'store',
  'theme',
  'i18n',
  'utils',
];

const importZones = [
  { target: [...PRODUCTION_DIRECTORIES, 'index.ts'], from: ['dev', 'testing', 'e2e'] },
  { target: PRODUCTION_DIRECTORIES, from: 'server', except: ['./src/domain'] },
  { target: 'features', from: ['app', 'bootstrap'] },
  { target: ['components', 'hooks', 'services', 'theme', 'i18n', 'utils'], from: ['app', 'bootstrap', 'features'] },
  { target: ['theme', 'utils'], from: ['components', 'hooks', 'services', 'store'] },
  // Only `home` composes other modules.
  ...MODULES.map((name) => ({ target: `features/!(${name}|home)/**`, from: `features/${name}` })),
];

module.exports = defineConfig([
  { ignores: ['server', 'build', '.expo', 'test-results', 'services/api/generated.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc already checks these, and each would parse React Native's sources again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@domain/**', group: 'internal', position: 'before' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  // Playwright requires an object pattern as a fixture's first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
]);
