import { describe, expect, it } from 'vitest';
import {
  buildGrievance,
  listIds,
  listNotificationTypes,
  lodgeGrievance,
  startGrievanceOffice,
} from '../support/grievances.ts';

describe('visibility', () => {
  it('refuses a driver-only account', async () => {
    const driver = (await startGrievanceOffice()).server.addUser(['driver']);

    expect([
      (await driver.get('/grievances')).status,
      (await driver.post('/grievances', buildGrievance())).status,
    ]).toEqual([403, 403]);
  });

  it('shows a grievance to its complainant, its office and statewide officials only', async () => {
    const { server, employee, official, statewideOfficial, otherOfficial } = await startGrievanceOffice();
    const { id } = await lodgeGrievance(employee);
    const users = [employee, official, statewideOfficial, otherOfficial, server.addUser(['employee'])];

    expect(await Promise.all(users.map(async (user) => (await user.get(`/grievances/${id}`)).status))).toEqual([
      200, 200, 200, 403, 403,
    ]);
    expect(await Promise.all(users.map((user) => listIds(user, '/grievances')))).toEqual([[id], [id], [id], [], []]);
  });

  it('adds an assigned grievance to the scope of an official of another office', async () => {
    const { employee, official, otherOfficial } = await startGrievanceOffice();
    const { id } = await lodgeGrievance(employee);

    await official.post(`/grievances/${id}/assign`, { assignedTo: otherOfficial.id });

    expect(await listIds(otherOfficial, '/grievances')).toEqual([id]);
  });

  it('sends the socket event only to users in scope', async () => {
    const { employee, statewideOfficial, otherOfficial } = await startGrievanceOffice();
    const sockets = await Promise.all([statewideOfficial.openSocket(), otherOfficial.openSocket()]);

    const { id } = await lodgeGrievance(employee);

    expect(await Promise.all(sockets.map((socket) => socket.readEvents()))).toEqual([
      [{ type: 'grievance.updated', id, status: 'Submitted' }],
      [],
    ]);
  });
});

describe('a confidential grievance', () => {
  it("is left out of the office's list, search, counts and Home", async () => {
    const { employee, official } = await startGrievanceOffice();
    for (const isConfidential of [false, false, false, true]) await lodgeGrievance(employee, { isConfidential });

    expect([
      (await listIds(official, '/grievances')).length,
      (await listIds(official, '/grievances?search=roof')).length,
      (await official.get('/grievances/counts')).body.Open,
      (await official.get('/home')).body.grievances.openCount,
    ]).toEqual([3, 3, 3, 3]);
  });

  it('reaches statewide officials, and the office by neither socket nor notification', async () => {
    const { employee, official, statewideOfficial } = await startGrievanceOffice();
    const socket = await official.openSocket();

    await lodgeGrievance(employee, { isConfidential: true });

    expect([
      await socket.readEvents(),
      await listNotificationTypes(official),
      await listNotificationTypes(statewideOfficial),
    ]).toEqual([[], [], ['grievanceSubmitted']]);
  });

  it('can be assigned only to a statewide official', async () => {
    const { employee, official, statewideOfficial } = await startGrievanceOffice();
    const { id } = await lodgeGrievance(employee, { isConfidential: true });

    expect(await listIds(statewideOfficial, `/grievances/${id}/assignees`)).toEqual([statewideOfficial.id]);
    expect((await statewideOfficial.post(`/grievances/${id}/assign`, { assignedTo: official.id })).status).toBe(422);
  });

  it('is not offered to the only statewide official', async () => {
    const { employee, statewideOfficial } = await startGrievanceOffice();

    const profiles = await Promise.all([employee.get('/me'), statewideOfficial.get('/me')]);

    expect(profiles.map(({ body }) => body.canRaiseConfidentialGrievance)).toEqual([true, false]);
  });
});

describe('the list', () => {
  it('pages newest first without gaps when creation times are equal', async () => {
    const { employee, official } = await startGrievanceOffice();
    const ids = [];
    for (const user of [employee, official, employee])
      ids.unshift((await lodgeGrievance(user, { isConfidential: user === official })).id);

    const firstPage = (await official.get('/grievances?limit=2')).body;
    const lastPage = (await official.get(`/grievances?limit=2&cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(ids);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('filters by category', async () => {
    const { employee } = await startGrievanceOffice();
    await lodgeGrievance(employee);
    const { id } = await lodgeGrievance(employee, { category: 'pay' });

    expect(await listIds(employee, '/grievances?category=pay')).toEqual([id]);
  });

  it.each(['पानी', 'UP/2027', '"OR', '%', 'up', 'grv-2027-00002', '००००२'])(
    'finds a grievance by the text %s',
    async (search) => {
      const { employee } = await startGrievanceOffice();
      await lodgeGrievance(employee);
      const { id } = await lodgeGrievance(employee, { subject: 'पानी नहीं UP/2027 "OR 100%' });

      expect(await listIds(employee, `/grievances?search=${encodeURIComponent(search)}`)).toEqual([id]);
    },
  );
});
