import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ACCESS_MATRIX } from './support/access-matrix.ts';
import { buildExample } from './support/examples.ts';
import { findContractViolation, OPERATIONS } from './support/openapi.ts';
import { createRandomRequest, getEncodingFaults } from './support/random-requests.ts';
import { buildRequest, sendRequest } from './support/requests.ts';
import { startWorld, type World } from './support/world.ts';

/** The number of random requests per row of the access matrix. */
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 10);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 3000;
const SEQUENCE_LENGTH = 100;

// These start a child process or a worker thread, so they get a tenth of the runs.
const SLOW_OPERATION_IDS = ['importFile', 'getImportTemplate', 'getExport', 'issueOfficePasswords'];
// These revoke the caller's token, after which the rest of a sequence would only get 401.
const REVOKING_OPERATION_IDS = ['signOut', 'changePassword'];

const ROWS = ACCESS_MATRIX.filter(({ operationId }) => operationId !== 'openLiveSocket');
const isSlow = ({ operationId }) => SLOW_OPERATION_IDS.includes(operationId);
const isRead = ({ operationId }) => OPERATIONS[operationId].method === 'GET';

function buildValidRequest(world: World, { example, allowedCallerNames }) {
  const callerName = allowedCallerNames.at(-1);
  const { operationId, input } = buildExample(world, example, callerName);
  return { callerName, operationId, request: buildRequest(operationId, input) };
}

/** Sends the request, checks the response against openapi.json, and returns its status. */
async function checkRequest({ server, callers }: World, { callerName, operationId, request }): Promise<number> {
  const response = await sendRequest(server.url, callers[callerName], request);
  const violation = findContractViolation(operationId, response);
  const errorLines = server.logLines.splice(0).filter((line) => line.includes('"err"'));
  const description = [callerName, request.method, request.path, request.body?.subarray(0, 600), ...errorLines];
  expect.soft(violation, description.join(' ')).toBeUndefined();
  return response.status;
}

describe(`responses are below 500 and match openapi.json (FUZZ_SEED=${SEED})`, { timeout: TIMEOUT_MS }, () => {
  it('for random field values', async () => {
    const world = await startWorld();
    const statuses = [];
    for (const [index, row] of ROWS.entries()) {
      const numRuns = isSlow(row) ? Math.ceil(RUN_COUNT / 10) : RUN_COUNT;
      const parameters = { seed: SEED * ROWS.length + index, numRuns, unbiased: true };
      for (const randomRequest of fc.sample(createRandomRequest(world, row), parameters)) {
        statuses.push(await checkRequest(world, randomRequest));
        await world.restoreDatabase();
      }
    }
    // A generator whose requests all fail validation would exercise no handler.
    expect(statuses.filter((status) => status < 300).length / statuses.length).toBeGreaterThan(0.4);
  });

  it('for every read after a sequence of random writes', async () => {
    const world = await startWorld();
    const writes = ROWS.filter(
      (row) => !isRead(row) && !isSlow(row) && !REVOKING_OPERATION_IDS.includes(row.operationId),
    );
    const write = fc.oneof(...writes.map((row) => createRandomRequest(world, row)));
    const sequence = fc.array(write, { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH });
    const reads = ROWS.filter(isRead).map((row) => buildValidRequest(world, row));

    for (const requests of fc.sample(sequence, { seed: SEED, numRuns: Math.ceil(RUN_COUNT / 10), unbiased: true })) {
      for (const request of [...requests, ...reads]) await checkRequest(world, request);
      await world.restoreDatabase();
    }
  });

  it('for malformed URLs, headers, JSON and multipart bodies', async () => {
    const world = await startWorld();
    const rowsByOperationId = new Map(ROWS.map((row) => [row.operationId, row]));
    for (const row of rowsByOperationId.values()) {
      // A missing target makes a slow handler return early. Decoding precedes the handler, so it still runs.
      const validRequest = buildValidRequest(world, isSlow(row) ? { ...row, example: row.operationId } : row);
      for (const applyFault of Object.values(getEncodingFaults(row.operationId))) {
        await checkRequest(world, { ...validRequest, request: applyFault(validRequest.request) });
        await world.restoreDatabase();
      }
    }
  });
});
