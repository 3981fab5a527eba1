import javascript from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

function restrictImports(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

export default defineConfig(
  { ignores: ['dist', 'data'] },
  javascript.configs.recommended,
  typescript.configs.strict,
  importX.flatConfigs.typescript,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/no-relative-packages': 'error',
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: restrictImports('^(?!\\./)', 'The app bundles domain/, so it imports nothing else.'),
  },
  { files: ['src/**/*routes.ts'], rules: restrictImports('queries\\.ts$', 'Routes call services, not queries.') },
  { files: ['src/**/*queries.ts'], rules: restrictImports('(service|routes)\\.ts$', 'Queries hold SQL only.') },
);
