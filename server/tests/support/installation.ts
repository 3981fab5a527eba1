import { randomUUID } from 'node:crypto';
import { loadConfig } from '../../src/config.ts';
import { createOperationContext } from '../../src/context.ts';
import { issueTokens } from '../../src/modules/auth/session-service.ts';
import { ensureOffice } from '../../src/modules/offices/service.ts';
import { addUser, getUser } from '../../src/modules/users/service.ts';
import { closeServices, openServices } from '../../src/services.ts';
import { buildGrievance } from './grievances.ts';
import { uploadPhoto } from './photos.ts';
import { createClient } from './test-server.ts';

const EMPLOYEE_ID = '00000000-0000-4000-8000-000000000001';
const WRITER_COUNT = 4;

type Client = ReturnType<typeof createClient>;

export interface AcknowledgedWrites {
  grievanceIds: string[];
  photoUrls: string[];
}

async function withContext<Result>(dataDirectory: string, operation: (context) => Result) {
  const services = openServices({ config: loadConfig({ DATA_DIRECTORY: dataDirectory }) });
  try {
    return operation(createOperationContext(services));
  } finally {
    await closeServices(services);
  }
}

/** Creates a database on disk with one employee. */
export function createInstallation(dataDirectory: string) {
  return withContext(dataDirectory, (context) => {
    const officeId = ensureOffice(context, { name: 'Jabalpur', district: 'Jabalpur' });
    addUser(context, EMPLOYEE_ID, { employeeCode: 'DGM-1', fullName: 'Asha Verma', roles: ['employee'], officeId });
  });
}

export function issueAccessToken(dataDirectory: string) {
  return withContext(
    dataDirectory,
    (context) => issueTokens(context, getUser(context, EMPLOYEE_ID).authSubject, randomUUID()).accessToken,
  );
}

/** Lodges grievances with photos from several connections until the server goes away, and lists each 201. */
export function startWriters(client: Client, acknowledged: AcknowledgedWrites) {
  async function writeUntilDisconnected() {
    try {
      for (;;) {
        const { id } = (await client.post('/grievances', buildGrievance()).expect(201)).body;
        acknowledged.grievanceIds.push(id);
        const { status, body } = await uploadPhoto(client, { recordType: 'grievance', recordId: id });
        if (status !== 201) throw new Error(`Expected status 201 from /uploads, got ${status}.`);
        acknowledged.photoUrls.push(body.url);
      }
    } catch (error) {
      if (!/ECONNRESET|ECONNREFUSED|EPIPE/.test(`${error.code} ${error.message}`)) throw error;
    }
  }
  return Promise.all(Array.from({ length: WRITER_COUNT }, writeUntilDisconnected));
}

/** Returns the acknowledged records that the server cannot return. A thumbnail proves that the photo decodes. */
export async function listUnreadableRoutes(client: Client, { grievanceIds, photoUrls }: AcknowledgedWrites) {
  const routes = [...grievanceIds.map((id) => `/grievances/${id}`), ...photoUrls.map((url) => `${url}?size=thumbnail`)];
  const unreadableRoutes: string[] = [];
  for (const route of routes) {
    if ((await client.get(route)).status !== 200) unreadableRoutes.push(route);
  }
  return unreadableRoutes;
}
