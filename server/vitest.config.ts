import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'fixture' ? 'tests/faults/write-fixture.ts' : 'tests/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    isolate: false,
    maxWorkers: '100%',
    // Child processes, such as the import parser, inherit these arguments and run TypeScript source.
    execArgv: ['--import', 'tsx'],
  },
}));
