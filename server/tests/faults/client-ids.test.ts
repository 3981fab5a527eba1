import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { addCheckpost } from '../../src/modules/checkposts/service.ts';
import { addVehicle } from '../../src/modules/vehicles/admin-service.ts';
import { buildExample } from './support/examples.ts';
import { startWorld, type World } from './support/world.ts';

function addImportedRecord({ server, ids }: World, addRecord, fields: object): string {
  const id = randomUUID();
  addRecord(server.getContext(), id, { ...fields, officeId: ids.office });
  return id;
}

async function addImportedHoliday(world: World): Promise<string> {
  const file = Buffer.from('Date,Name\n01/01/2027,New Year').toString('base64');
  await world.runOperation('admin', 'importFile', { id: 'holidays', file });
  return (await world.runOperation('admin', 'listAllHolidays')).items.find(({ name }) => name === 'New Year').id;
}

async function addFollowUp(world: World): Promise<string> {
  const { input } = buildExample(world, 'recordFindings inspection', 'official');
  const body = { ...input.body, followUpDate: '2027-02-10' };
  return (await world.runOperation('official', 'recordFindings', { ...input, body })).followUpId;
}

async function getTimelineEventId({ ids, runOperation }: World): Promise<string> {
  const { items } = await runOperation('employee', 'listGrievanceEvents', { id: ids.grievance });
  return items.find(({ type }) => type === 'status').id;
}

it.each([
  ['createUser', 'admin', ({ ids }) => ids.employee],
  ['createOffice', 'admin', ({ ids }) => ids.otherOffice],
  ['createCheckpost', 'admin', (world) => addImportedRecord(world, addCheckpost, { name: 'Barhi', district: 'Katni' })],
  ['createVehicle', 'admin', (world) => addImportedRecord(world, addVehicle, { regNo: 'MP 21 A 1', type: 'Jeep' })],
  ['createHoliday', 'admin', addImportedHoliday],
  ['createInspection', 'official', addFollowUp],
  ['createGrievanceComment grievance', 'employee', getTimelineEventId],
])('%s refuses a clientId that is the server-assigned id of a record', async (example, callerName, getRecordId) => {
  const world = await startWorld();
  const { operationId, input } = buildExample(world, example, callerName);
  const body = { ...input.body, clientId: await getRecordId(world) };

  const response = await world.callOperation(callerName, operationId, { ...input, body });

  expect([response.status, response.body.code]).toEqual([409, 'CLIENT_ID_CONFLICT']);
});
