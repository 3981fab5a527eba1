import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadConfig } from '../../src/config.ts';
import { startServer } from '../../src/server.ts';
import { openServices } from '../../src/services.ts';
import { buildPass } from '../support/etp.ts';
import { createTemporaryDirectory, START_TIME, startTestServer } from '../support/test-server.ts';
import { PASSWORD } from './support/bodies.ts';
import { findContractViolation } from './support/openapi.ts';
import { buildRequest, sendRequest, type OperationInput } from './support/requests.ts';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');

// Caller, operation, record, and part of the expected response.
const EXPECTED_RECORDS = [
  ['employee', 'getGrievance', 'grievance', { refNo: 'GRV-2027-00001', subject: 'छत टपक रही है', status: 'Submitted' }],
  ['employee', 'getGrievance', 'resolvedGrievance', { status: 'Resolved', resolutionNote: 'Roof repaired' }],
  ['employee', 'getGrievance', 'confidentialGrievance', { isConfidential: true }],
  ['employee', 'getLeaveRequest', 'approvedLeave', { status: 'Approved', startDate: '2027-02-09', days: 1 }],
  ['employee', 'listLeaveBalances', '', { items: [{ quota: 12, used: 2.5, pendingDays: 1 }] }],
  ['employee', 'listHolidays', '', { items: [{ date: '2027-01-26', name: 'Republic Day' }] }],
  ['driver', 'getBreakdown', 'breakdown', { odometer: 84312, messages: [{ text: 'Near Bargi dam' }] }],
  ['driver', 'getBreakdown', 'dispatchedBreakdown', { status: 'Dispatched', helperName: 'Manoj Kushwaha' }],
  ['official', 'getVehicle', 'resolvedBreakdownVehicle', { regNo: 'MP 20 HB 1002', status: 'UnderRepair' }],
  ['official', 'getInspection', 'completedInspection', { complianceScore: 50, remarks: 'No sprinklers' }],
  ['operator', 'getPass', 'ETP-1', { quantityTonnes: 20.4, validUntil: '2027-01-10T17:30:00.000Z' }],
  ['operator', 'getVerification', 'verification', { verdict: 'Flagged', reasons: ['VEHICLE_MISMATCH'] }],
  ['official', 'getDashboard', '', { openGrievanceCount: 4, activeBreakdownCount: 2, invalidVerificationCount: 1 }],
  ['employee', 'getUnreadCounts', '', { total: 8 }],
  ['admin', 'getUser', 'newUser', { employeeCode: 'DGM-100', roles: ['employee'], active: true }],
];

/** Starts this version of the server, which applies its pending migrations, on a copy of the fixture. */
async function openFixture(version: string) {
  const fixtureDirectory = path.join(FIXTURE_DIRECTORY, version);
  const config = loadConfig({ PORT: '0', LOG_LEVEL: 'error', DATA_DIRECTORY: createTemporaryDirectory() });
  writeFileSync(config.databasePath, gunzipSync(readFileSync(path.join(fixtureDirectory, 'kshetra.db.gz'))));
  cpSync(path.join(fixtureDirectory, 'photos'), config.photoDirectory, { recursive: true });
  const services = openServices({ config, clock: () => Date.parse(START_TIME) });
  const server = await startServer(services);
  onTestFinished(server.stop);
  const manifest = JSON.parse(readFileSync(path.join(fixtureDirectory, 'manifest.json'), 'utf8'));

  function callOperation(callerName: string, operationId: string, input?: OperationInput) {
    const url = `http://127.0.0.1:${server.port}`;
    return sendRequest(url, manifest.callers[callerName], buildRequest(operationId, input));
  }

  // Each user continues their stored session.
  for (const caller of Object.values(manifest.callers)) {
    const { body } = await callOperation('anonymous', 'refreshSession', {
      body: { refreshToken: caller.refreshToken },
    });
    caller.accessToken = body.accessToken;
  }
  return { ...manifest, services, fixtureDirectory, callOperation };
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('the data directory of version %s', (version) => {
  // After editing a migration that is not yet released, run `npm run generate:fixture`.
  it('migrates to the schema of a new database', async () => {
    const listSchema = ({ services }) =>
      services.database.listRows("SELECT name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite%' ORDER BY name");
    expect(listSchema(await openFixture(version))).toEqual(listSchema(await startTestServer()));
  });

  it('answers every read as openapi.json describes', async () => {
    const { reads, callOperation } = await openFixture(version);
    for (const { callerName, operationId, input } of reads) {
      const response = await callOperation(callerName, operationId, input);
      expect([response.status, findContractViolation(operationId, response)], operationId).toEqual([200, undefined]);
    }
  });

  it('keeps the values of its records', async () => {
    const { ids, callOperation } = await openFixture(version);
    for (const [callerName, operationId, target, expectedFields] of EXPECTED_RECORDS) {
      const { body } = await callOperation(callerName, operationId, { id: ids[target] ?? target });
      expect.soft(body, `${operationId} ${target}`).toMatchObject(expectedFields);
    }
  });

  it('keeps its search indexes', async () => {
    const { ids, callOperation } = await openFixture(version);
    const grievances = await callOperation('statewide', 'listGrievances', { query: { search: 'confidential' } });
    const verifications = await callOperation('statewide', 'listVerifications', { query: { search: 'cd9999' } });
    expect(grievances.body.items).toMatchObject([{ id: ids.confidentialGrievance }]);
    expect(verifications.body.items).toMatchObject([{ id: ids.verification }]);
  });

  it('serves a stored photo unchanged', async () => {
    const { ids, fixtureDirectory, callOperation } = await openFixture(version);
    const { body } = await callOperation('employee', 'getPhoto', { id: ids.grievancePhoto });
    expect(body).toEqual(readFileSync(path.join(fixtureDirectory, 'photos', `${ids.grievancePhoto}.jpg`)));
  });

  it('accepts a stored password and a stored API key', async () => {
    const { callers, callOperation } = await openFixture(version);
    const credentials = { login: callers.employee.login, password: PASSWORD };
    expect((await callOperation('anonymous', 'signIn', { body: credentials })).status).toBe(200);
    expect((await callOperation('apiKey', 'upsertPasses', { body: { passes: [buildPass()] } })).status).toBe(200);
  });

  it('answers the replay of every stored request with 200', async () => {
    const { creations, callOperation } = await openFixture(version);
    for (const { callerName, operationId, input } of creations) {
      expect((await callOperation(callerName, operationId, input)).status, operationId).toBe(200);
    }
  });
});
