import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const BUILD_DIRECTORY = fileURLToPath(new URL('dist', import.meta.url));

export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'fixture' ? 'tests/faults/write-fixture.ts' : 'tests/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    isolate: false,
    maxWorkers: '100%',
    // Tests run the compiled build. They start over a hundred child processes, which load src/ in twice the time.
    globalSetup: 'tests/support/build-server.ts',
    alias: [{ find: /^(?:\.\.\/)+src\/(.+)\.ts$/, replacement: `${BUILD_DIRECTORY}/$1.js` }],
  },
}));
