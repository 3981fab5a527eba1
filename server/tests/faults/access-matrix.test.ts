import { expect, it } from 'vitest';
import { openSocket } from '../support/test-server.ts';
import { ACCESS_MATRIX, CALLER_NAMES } from './support/access-matrix.ts';
import { callExample } from './support/examples.ts';
import { findContractViolation, OPERATIONS } from './support/openapi.ts';
import { startWorld, type World } from './support/world.ts';

function getHandshakeStatus({ server, callers }: World, callerName: string): Promise<number> {
  return openSocket(server.url, callers[callerName].accessToken ?? 'none').then(
    () => 101,
    (error) => Number(/Unexpected server response: (\d+)/.exec(error.message)?.[1]),
  );
}

async function getStatus(world: World, { example, operationId }, callerName: string): Promise<number> {
  if (operationId === 'openLiveSocket') return getHandshakeStatus(world, callerName);
  const response = await callExample(world, example, callerName);
  await world.restoreDatabase();
  expect.soft(findContractViolation(operationId, response), `${example} as ${callerName}`).toBeUndefined();
  return response.status;
}

it('has a row for every operation in openapi.json', () => {
  expect(new Set(ACCESS_MATRIX.map((row) => row.operationId))).toEqual(new Set(Object.keys(OPERATIONS)));
});

it('gives each caller the status in access-matrix.txt', { timeout: 120_000 }, async () => {
  const world = await startWorld();
  const mismatches = [];
  for (const row of ACCESS_MATRIX) {
    for (const [index, callerName] of CALLER_NAMES.entries()) {
      const status = await getStatus(world, row, callerName);
      const expectedStatus = row.statuses[index];
      if (status !== expectedStatus)
        mismatches.push(`${row.example} as ${callerName}: ${status}, not ${expectedStatus}`);
    }
  }
  expect(mismatches).toEqual([]);
});
