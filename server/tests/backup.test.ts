import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createBackup, restoreBackup } from '../src/backup/service.ts';
import { getDataPaths, loadConfig } from '../src/config.ts';
import { startServer } from '../src/server.ts';
import { openServices } from '../src/services.ts';
import { buildGrievance } from './support/grievances.ts';
import { createInstallation, issueAccessToken, listUnreadableRoutes, startWriters } from './support/installation.ts';
import { uploadPhoto } from './support/photos.ts';
import { runCli, spawnServer } from './support/processes.ts';
import { createClient, createTemporaryDirectory } from './support/test-server.ts';

async function serveDirectory(dataDirectory: string) {
  const accessToken = await issueAccessToken(dataDirectory);
  const config = loadConfig({ DATA_DIRECTORY: dataDirectory, PORT: '0', LOG_LEVEL: 'silent' });
  const server = await startServer(openServices({ config }));
  onTestFinished(server.stop);
  const url = `http://127.0.0.1:${server.port}`;
  return { url, accessToken, client: createClient(url, () => accessToken) };
}

/** Starts an installation with one grievance and its photo. */
async function startSource() {
  const source = getDataPaths(createTemporaryDirectory());
  await createInstallation(source.dataDirectory);
  const { client, accessToken } = await serveDirectory(source.dataDirectory);
  const grievance = (await client.post('/grievances', buildGrievance())).body;
  const photo = (await uploadPhoto(client, { recordType: 'grievance', recordId: grievance.id })).body;
  const backup = getDataPaths(path.join(createTemporaryDirectory(), 'backup'));
  return { source, backup, accessToken, photo, photoFileName: `${photo.id}.jpg` };
}

async function prepareRestore() {
  const installation = await startSource();
  createBackup(installation.source, installation.backup.dataDirectory);
  const target = getDataPaths(createTemporaryDirectory());
  const restore = (options = {}) => restoreBackup(installation.backup.dataDirectory, target, options);
  return { ...installation, target, restore };
}

it(
  'restores every record acknowledged before a backup under writes began, with its photos',
  { timeout: 240_000 },
  async () => {
    const dataDirectory = createTemporaryDirectory();
    const backupDirectory = path.join(createTemporaryDirectory(), 'backup');
    const restoredDirectory = createTemporaryDirectory();
    await createInstallation(dataDirectory);
    const accessToken = await issueAccessToken(dataDirectory);
    const { url, child } = await spawnServer(dataDirectory);
    const acknowledged = { grievanceIds: [], photoUrls: [] };
    const writers = startWriters(
      createClient(url, () => accessToken),
      acknowledged,
    );
    await vi.waitUntil(() => acknowledged.photoUrls.length >= 20, { timeout: 60_000 });

    const acknowledgedBefore = structuredClone(acknowledged);
    await runCli(dataDirectory, 'create-backup', backupDirectory);
    child.kill('SIGKILL');
    await writers;
    await runCli(restoredDirectory, 'restore-backup', backupDirectory);

    const { client } = await serveDirectory(restoredDirectory);
    expect(acknowledged.photoUrls.length).toBeGreaterThan(acknowledgedBefore.photoUrls.length);
    expect(await listUnreadableRoutes(client, acknowledgedBefore)).toEqual([]);
  },
);

it("resolves a relative output_directory against npm's calling directory", async () => {
  const dataDirectory = createTemporaryDirectory();
  const callerDirectory = createTemporaryDirectory();
  await createInstallation(dataDirectory);
  vi.stubEnv('INIT_CWD', callerDirectory);
  onTestFinished(() => void vi.unstubAllEnvs());

  await runCli(dataDirectory, 'create-backup', 'monday');

  expect(readdirSync(callerDirectory)).toEqual(['monday']);
});

describe('createBackup', () => {
  it('writes the database and photos for the owner only', async () => {
    const { backup, photoFileName } = await prepareRestore();

    const modes = ['.', ...readdirSync(backup.dataDirectory, { recursive: true, encoding: 'utf8' })].map((name) => [
      name,
      statSync(path.join(backup.dataDirectory, name)).mode & 0o777,
    ]);

    expect(Object.fromEntries(modes)).toEqual({
      '.': 0o700,
      'kshetra.db': 0o600,
      photos: 0o700,
      [`photos/${photoFileName}`]: 0o600,
    });
  });

  it('refuses an output directory that exists', async () => {
    const { source, backup } = await prepareRestore();

    expect(() => createBackup(source, backup.dataDirectory)).toThrow('already exists');
  });

  it('refuses a data directory without a database', () => {
    const source = getDataPaths(createTemporaryDirectory());

    expect(() => createBackup(source, path.join(createTemporaryDirectory(), 'backup'))).toThrow('holds no database');
  });

  it('leaves nothing when it fails after the snapshot', async () => {
    const { source, backup, photoFileName } = await startSource();
    rmSync(path.join(source.photoDirectory, photoFileName));
    mkdirSync(path.join(source.photoDirectory, photoFileName));

    expect(() => createBackup(source, backup.dataDirectory)).toThrow('EISDIR');
    expect(readdirSync(path.dirname(backup.dataDirectory))).toEqual([]);
  });

  it('reports a photo that the source has lost', async () => {
    const { source, backup, photo, photoFileName } = await startSource();
    rmSync(path.join(source.photoDirectory, photoFileName));

    expect(createBackup(source, backup.dataDirectory)).toEqual({ photoCount: 0, missingPhotoIds: [photo.id] });
  });
});

describe('restoreBackup', () => {
  it('revokes tokens even if the signing key is kept', async () => {
    const { source, target, restore, accessToken } = await prepareRestore();
    renameSync(path.join(source.dataDirectory, 'signing.key'), path.join(target.dataDirectory, 'signing.key'));

    restore();

    const { url } = await serveDirectory(target.dataDirectory);
    expect((await createClient(url, () => accessToken).get('/me')).status).toBe(401);
  });

  it.each(['kshetra.db', 'kshetra.db-wal'])('refuses a data directory that holds %s', async (fileName) => {
    const { target, restore } = await prepareRestore();
    writeFileSync(path.join(target.dataDirectory, fileName), '');

    expect(restore).toThrow('already holds a database');
  });

  it('refuses an interrupted backup', async () => {
    const { backup, restore } = await prepareRestore();
    renameSync(backup.databasePath, `${backup.databasePath}.partial`);

    expect(restore).toThrow('not a complete backup');
  });

  it.each([0, 40_960])('refuses a database truncated to %i bytes', async (byteCount) => {
    const { backup, target, restore } = await prepareRestore();
    truncateSync(backup.databasePath, byteCount);

    expect(restore).toThrow(`Cannot copy ${backup.databasePath}`);
    expect(existsSync(target.databasePath)).toBe(false);
  });

  it('keeps the server from starting after a failure', async () => {
    const { backup, target, restore } = await prepareRestore();
    rmSync(backup.photoDirectory, { recursive: true });

    expect(restore).toThrow('lacks 1 photo file(s)');
    await expect(serveDirectory(target.dataDirectory)).rejects.toThrow('holds an incomplete restore');
  });

  it('completes after a failure when missing photos are allowed', async () => {
    const { backup, target, restore, photo } = await prepareRestore();
    rmSync(backup.photoDirectory, { recursive: true });
    expect(restore).toThrow('--allow-missing-photos');

    restore({ allowMissingPhotos: true });

    const { client } = await serveDirectory(target.dataDirectory);
    expect((await client.get('/grievances')).body.items).toHaveLength(1);
    expect((await client.get(photo.url)).body).toMatchObject({ status: 404, code: 'NOT_FOUND' });
  });
});
