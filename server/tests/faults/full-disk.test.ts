import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { loadSigningKey } from '../../src/modules/auth/access-tokens.ts';
import { buildGrievance, listIds, lodgeGrievance, startGrievanceOffice } from '../support/grievances.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createTemporaryDirectory, type TestServer } from '../support/test-server.ts';

const MAX_ATTEMPT_COUNT = 200;

function dumpTables({ services: { database } }: TestServer) {
  const tables = database.listRows<{ name: string }>(
    "SELECT name FROM pragma_table_list WHERE type IN ('table', 'shadow')",
  );
  return Object.fromEntries(tables.map(({ name }) => [name, database.listRows(`SELECT * FROM "${name}"`)]));
}

/** Stops the database from growing, then repeats `send` with new client ids until a request fails. */
async function fillDatabase(
  server: TestServer,
  send: (clientId: string, attemptIndex: number) => PromiseLike<{ status: number; body }>,
) {
  // SQLite raises a limit below the current size to the current size.
  server.services.database.connection.pragma('max_page_count = 1');
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const clientId = randomUUID();
    const tablesBefore = dumpTables(server);
    const response = await send(clientId, attemptIndex);
    if (response.status !== 201) return { clientId, response, tablesBefore };
  }
  throw new Error(`The database still had space after ${MAX_ATTEMPT_COUNT} writes.`);
}

describe('a full database', () => {
  async function fillWithGrievances() {
    const office = await startGrievanceOffice();
    const send = (clientId: string) => office.employee.post('/grievances', buildGrievance({ clientId }));
    const socket = await office.official.openSocket();
    return { ...office, send, socket, ...(await fillDatabase(office.server, send)) };
  }

  it('refuses a grievance and changes no table', async () => {
    const { server, response, tablesBefore } = await fillWithGrievances();

    expect(response.body).toMatchObject({ status: 503, code: 'STORAGE_UNAVAILABLE' });
    expect(dumpTables(server)).toEqual(tablesBefore);
  });

  it('sends no socket event for the refused grievance', async () => {
    const { socket, clientId } = await fillWithGrievances();

    expect(JSON.stringify(await socket.readEvents())).not.toContain(clientId);
  });

  it('still answers reads', async () => {
    const { employee } = await fillWithGrievances();

    expect((await employee.get('/grievances')).status).toBe(200);
  });

  it('accepts the same request once there is space', async () => {
    const { server, employee, send, clientId } = await fillWithGrievances();

    server.services.database.connection.pragma('max_page_count = 100000');

    expect((await send(clientId)).status).toBe(201);
    expect(await listIds(employee, '/grievances?limit=100')).toContain(clientId);
  });

  it('refuses a photo and leaves no row and no file', async () => {
    const { server, employee } = await startGrievanceOffice();
    const grievances = await Promise.all(Array.from({ length: 30 }, () => lodgeGrievance(employee)));

    const { response, tablesBefore } = await fillDatabase(server, (clientId, attemptIndex) =>
      uploadPhoto(employee, { clientId, recordType: 'grievance', recordId: grievances[attemptIndex % 30].id }),
    );

    expect(response.body).toMatchObject({ status: 503, code: 'STORAGE_UNAVAILABLE' });
    expect(dumpTables(server)).toEqual(tablesBefore);
    expect(readdirSync(server.services.config.photoDirectory)).toHaveLength(tablesBefore.photos.length);
  });
});

describe('a photo directory that cannot be written', () => {
  // A file in place of the directory also stops root, which ignores permission bits.
  async function startWithoutPhotoDirectory() {
    const { server, employee } = await startGrievanceOffice();
    const { id } = await lodgeGrievance(employee);
    const { photoDirectory } = server.services.config;
    rmSync(photoDirectory, { recursive: true });
    writeFileSync(photoDirectory, '');
    const photo = { clientId: randomUUID(), recordType: 'grievance', recordId: id };
    return { server, photoDirectory, upload: () => uploadPhoto(employee, photo) };
  }

  it('refuses a photo and changes no table', async () => {
    const { server, upload } = await startWithoutPhotoDirectory();
    const tablesBefore = dumpTables(server);

    expect((await upload()).body).toMatchObject({ status: 503, code: 'STORAGE_UNAVAILABLE' });
    expect(dumpTables(server)).toEqual(tablesBefore);
  });

  it('accepts the same photo once it is repaired', async () => {
    const { photoDirectory, upload } = await startWithoutPhotoDirectory();
    await upload();

    rmSync(photoDirectory);
    mkdirSync(photoDirectory);

    expect((await upload()).status).toBe(201);
  });
});

it('replaces the empty signing key that a failed first start leaves', () => {
  const dataDirectory = createTemporaryDirectory();
  writeFileSync(path.join(dataDirectory, 'signing.key'), '');

  expect(loadSigningKey(dataDirectory)).toHaveLength(64);
});
