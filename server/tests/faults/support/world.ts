import { randomUUID } from 'node:crypto';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished } from 'vitest';
import { writeSnapshot } from '../../../src/backup/snapshot.ts';
import { updatePassword } from '../../../src/modules/auth/account-queries.ts';
import { hashPassword } from '../../../src/modules/auth/passwords.ts';
import { issueTokens } from '../../../src/modules/auth/session-service.ts';
import { startTestServer, type TestServer } from '../../support/test-server.ts';
import { PASSWORD } from './bodies.ts';
import { addRecords } from './records.ts';
import { buildRequest, sendRequest, type Caller, type OperationInput } from './requests.ts';

const ALL_ROLES = ['employee', 'driver', 'official', 'checkpost', 'admin'];
const NO_CREDENTIALS = { login: 'UNKNOWN', refreshToken: 'unknown' };

async function addUsers(server: TestServer, ids: Record<string, string>, callers: Record<string, Caller>) {
  const passwordHash = await hashPassword(PASSWORD);
  function addCaller(name: string, roles: string[], fields = {}, passwordExpiresAt: string | null = null) {
    const { id, authSubject, employeeCode } = server.addUser(roles, { fullName: name, ...fields });
    updatePassword(server.services.database, { id: authSubject, passwordHash, passwordExpiresAt });
    ids[name] = id;
    callers[name] = { login: employeeCode, ...issueTokens(server.getContext(), authSubject) };
  }
  addCaller('admin', ['admin']);
  addCaller('official', ['official']);
  addCaller('colleague', ['official']);
  addCaller('otherOfficial', ['official'], { officeId: ids.otherOffice });
  addCaller('statewide', ['official'], { officeId: ids.otherOffice, hasStatewideScope: true });
  for (const name of ['employee', 'otherEmployee']) addCaller(name, ['employee'], { approverId: ids.official });
  for (const name of ['driver', 'otherDriver']) addCaller(name, ['driver']);
  for (const name of ['operator', 'otherOperator']) addCaller(name, ['checkpost']);
  addCaller('deactivated', ALL_ROLES, { hasStatewideScope: true });
  addCaller('temporary', ['employee', 'admin'], {}, '2027-01-17T00:00:00.000Z');
}

/** Returns a function that undoes every database change made after this call. */
function createRestorePoint({ services: { database, config } }: TestServer) {
  const snapshotPath = path.join(config.dataDirectory, 'snapshot.db');
  const countChanges = () => database.getRow('SELECT total_changes() AS changeCount').changeCount;
  writeSnapshot(config.databasePath, snapshotPath);
  const snapshot = new Sqlite(snapshotPath, { readonly: true });
  onTestFinished(() => void snapshot.close());
  let restoredChangeCount = countChanges();
  return async () => {
    if (countChanges() === restoredChangeCount) return;
    // SQLite's backup API writes into the live file, so the server and its report process keep their connections.
    await snapshot.backup(config.databasePath);
    restoredChangeCount = countChanges();
  };
}

/**
 * Starts a server with two offices, one caller for each relation to a record, and records of every kind.
 * `ids` maps the name of each user and record to its id, and `creations` lists the requests that had a `clientId`.
 */
export async function startWorld() {
  const server = await startTestServer();
  const ids: Record<string, string> = { office: server.officeId, otherOffice: server.addOffice('Katni') };
  const callers: Record<string, Caller> = { anonymous: NO_CREDENTIALS };
  const creations = [];

  function callOperation(callerName: string, operationId: string, input?: OperationInput) {
    return sendRequest(server.url, callers[callerName], buildRequest(operationId, input));
  }

  async function runOperation(callerName: string, operationId: string, input?: OperationInput) {
    const { status, body } = await callOperation(callerName, operationId, input);
    expect(status, `${operationId}: ${body.detail}`).toBeLessThan(300);
    return body;
  }

  function createRecord(name: string, callerName: string, operationId: string, fields: object, otherInput = {}) {
    ids[name] = randomUUID();
    const input = { ...otherInput, body: { ...fields, clientId: ids[name] } };
    creations.push({ callerName, operationId, input });
    return runOperation(callerName, operationId, input);
  }

  await addUsers(server, ids, callers);
  await runOperation('admin', 'updateUser', { id: ids.deactivated, body: { active: false } });
  const { key } = await createRecord('apiKey', 'admin', 'createApiKey', { name: 'Issuing system' });
  callers.apiKey = { ...NO_CREDENTIALS, apiKey: key };
  await createRecord('newOffice', 'admin', 'createOffice', { name: 'Seoni', district: 'Seoni' });
  const newUser = { employeeCode: 'DGM-100', fullName: 'Asha Verma', roles: ['employee'], officeId: ids.newOffice };
  await createRecord('newUser', 'admin', 'createUser', newUser);
  await addRecords({ ids, createRecord, runOperation });

  return { server, ids, callers, creations, callOperation, runOperation, restoreDatabase: createRestorePoint(server) };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
