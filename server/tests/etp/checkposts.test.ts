import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { recordTruck, startCheckposts } from '../support/etp.ts';

function buildCheckpost(officeId: string, fields = {}) {
  return { clientId: randomUUID(), name: 'Katangi', district: 'Jabalpur', officeId, ...fields };
}

it('creates a checkpost that a search finds', async () => {
  const { server, admin } = await startCheckposts();

  await admin.post('/admin/checkposts', buildCheckpost(server.officeId)).expect(201);

  expect((await admin.get('/admin/checkposts?search=katan')).body.items).toMatchObject([
    { name: 'Katangi', officeName: 'Jabalpur', active: true },
  ]);
});

it.each([
  [{ name: ' bargi ' }, { field: 'name', code: 'ALREADY_EXISTS' }],
  [{ officeId: '00000000-0000-4000-8000-000000000000' }, { field: 'officeId', code: 'INVALID' }],
])('refuses %o', async (fields, error) => {
  const { server, admin } = await startCheckposts();

  expect((await admin.post('/admin/checkposts', buildCheckpost(server.officeId, fields))).body.errors).toEqual([error]);
});

it('leaves earlier verifications in their office when a checkpost moves', async () => {
  const { server, admin, operator, official, otherOfficeId } = await startCheckposts();
  const { id } = await recordTruck(operator);

  await admin.patch(`/admin/checkposts/${operator.checkpostId}`, { officeId: otherOfficeId }).expect(200);

  expect((await official.get(`/verifications/${id}`)).body.officeId).toBe(server.officeId);
  expect((await recordTruck(operator)).officeId).toBe(otherOfficeId);
});

it('is managed by administrators only', async () => {
  const { server, official, operator } = await startCheckposts();

  expect([
    (await official.get('/admin/checkposts')).status,
    (await official.get(`/admin/checkposts/${operator.checkpostId}`)).status,
    (await official.post('/admin/checkposts', buildCheckpost(server.officeId))).status,
    (await official.patch(`/admin/checkposts/${operator.checkpostId}`, { active: false })).status,
  ]).toEqual([403, 403, 403, 403]);
});
