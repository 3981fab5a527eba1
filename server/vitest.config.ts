import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'fixture' ? 'tests/faults/write-fixture.ts' : 'tests/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    isolate: false,
    maxWorkers: '100%',
    // The import parser is a child process, which inherits these arguments and runs TypeScript source.
    execArgv: ['--import', 'tsx'],
  },
}));
