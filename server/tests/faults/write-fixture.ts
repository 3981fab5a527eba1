import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { it } from 'vitest';
import { ACCESS_MATRIX } from './support/access-matrix.ts';
import { buildExample } from './support/examples.ts';
import { OPERATIONS } from './support/openapi.ts';
import { startWorld } from './support/world.ts';

// Vitest runs this file only for `npm run generate:fixture`, because the test server needs a test's lifecycle.
it('writes the stored-format fixture of the version in package.json', async () => {
  const world = await startWorld();
  const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
  const outputDirectory = path.join(import.meta.dirname, 'fixtures', version);
  const { database, config } = world.server.services;

  const reads = ACCESS_MATRIX.filter(({ operationId }) => operationId !== 'openLiveSocket')
    .filter(({ operationId }) => OPERATIONS[operationId].method === 'GET')
    .map(({ example, allowedCallerNames }) => {
      const callerName = allowedCallerNames.at(-1);
      return { callerName, ...buildExample(world, example, callerName) };
    });
  // Access tokens are left out, because the fixture has no signing key.
  const callers = Object.fromEntries(
    Object.entries(world.callers).map(([name, { accessToken, ...credentials }]) => [name, credentials]),
  );
  const manifest = { ids: world.ids, callers, reads, creations: world.creations };

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'kshetra.db.gz'), gzipSync(database.connection.serialize()));
  writeFileSync(path.join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  cpSync(config.photoDirectory, path.join(outputDirectory, 'photos'), { recursive: true });
});
