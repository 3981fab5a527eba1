import { readdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it, vi } from 'vitest';
import { createInstallation, issueAccessToken, listUnreadableRoutes, startWriters } from '../support/installation.ts';
import { spawnServer } from '../support/processes.ts';
import { createClient, createTemporaryDirectory } from '../support/test-server.ts';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 20);

it('keeps every acknowledged write through repeated SIGKILL', { timeout: KILL_COUNT * 15_000 }, async () => {
  const dataDirectory = createTemporaryDirectory();
  await createInstallation(dataDirectory);
  const acknowledged = { grievanceIds: [], photoUrls: [] };
  const accessToken = await issueAccessToken(dataDirectory);

  // Only the next server opens the database after a kill, so each round also tests recovery at start.
  for (let roundIndex = 0; roundIndex < KILL_COUNT; roundIndex += 1) {
    const { url, child, exitCode } = await spawnServer(dataDirectory);
    const photoCountAtKill = acknowledged.photoUrls.length + 1 + (roundIndex % 7);
    const writers = startWriters(
      createClient(url, () => accessToken),
      acknowledged,
    );
    await vi.waitUntil(() => acknowledged.photoUrls.length >= photoCountAtKill, { interval: 3, timeout: 30_000 });
    child.kill('SIGKILL');
    await Promise.all([writers, exitCode]);
  }

  const { url } = await spawnServer(dataDirectory);
  const client = createClient(url, () => accessToken);
  expect(await listUnreadableRoutes(client, acknowledged)).toEqual([]);

  const database = new Sqlite(path.join(dataDirectory, 'kshetra.db'), { readonly: true });
  const listValues = (sql: string) => database.prepare(sql).pluck().all();
  const photoFileNames = readdirSync(path.join(dataDirectory, 'photos'));
  expect(listValues('PRAGMA integrity_check')).toEqual(['ok']);
  expect(listValues('PRAGMA foreign_key_check')).toEqual([]);
  // A write that was in flight is either whole or absent.
  expect(listValues('SELECT id FROM grievances EXCEPT SELECT grievance_id FROM grievance_events')).toEqual([]);
  expect(
    listValues('SELECT client_id FROM client_requests EXCEPT SELECT id FROM grievances EXCEPT SELECT id FROM photos'),
  ).toEqual([]);
  expect(photoFileNames).toEqual(expect.arrayContaining(listValues("SELECT id || '.jpg' FROM photos")));
  expect(photoFileNames.filter((fileName) => fileName.endsWith('.tmp'))).toEqual([]);
  database.close();
});
