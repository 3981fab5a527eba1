import { execSync } from 'node:child_process';

/** Vitest's global setup. `npm run typecheck` checks the types, so this only emits. */
export function setup() {
  execSync('npm run --silent build -- --noCheck --sourceMap', { stdio: 'inherit' });
}
