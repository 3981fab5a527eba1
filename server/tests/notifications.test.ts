import { expect, it } from 'vitest';
import { listNotificationTypes, lodgeGrievance, resolveGrievance, startGrievanceOffice } from './support/grievances.ts';

it('notifies the other party of each change, and never its author', async () => {
  const { employee, official } = await startGrievanceOffice();

  await resolveGrievance(official, (await lodgeGrievance(employee)).id);

  expect(await listNotificationTypes(employee)).toEqual(['grievanceResolved', 'grievanceStarted', 'grievanceAssigned']);
  expect(await listNotificationTypes(official)).toEqual(['grievanceSubmitted']);
});

it('holds a type and parameters instead of a sentence', async () => {
  const { employee, official } = await startGrievanceOffice();
  const { id } = await lodgeGrievance(employee);

  expect((await official.get('/notifications')).body.items).toMatchObject([
    {
      module: 'grievances',
      recordId: id,
      readAt: null,
      parameters: { refNo: 'GRV-2027-00001', subject: 'Leaking roof' },
    },
  ]);
});

it("marks only one record's notifications read", async () => {
  const { employee, official } = await startGrievanceOffice();
  const { id } = await lodgeGrievance(employee);
  await lodgeGrievance(employee);

  await official.post('/notifications/read', { recordId: id });

  expect((await official.get('/notifications/unread-counts')).body).toEqual({ total: 1, byModule: { grievances: 1 } });
});

it("marks all of the caller's notifications read, and nobody else's", async () => {
  const { server, employee, official } = await startGrievanceOffice();
  const colleague = server.addUser(['official']);
  await lodgeGrievance(employee);

  expect((await official.post('/notifications/read')).body.total).toBe(0);
  expect((await colleague.get('/notifications/unread-counts')).body.total).toBe(1);
});
