import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listIds, listNotificationTypes, lodgeGrievance, resolveGrievance } from '../support/grievances.ts';
import { startTestServer, type TestUser } from '../support/test-server.ts';

async function startHandover() {
  const server = await startTestServer();
  const admin = server.addUser(['admin']);
  const director = server.addUser(['official'], { hasStatewideScope: true });
  const official = server.addUser(['official'], { hasStatewideScope: true, approverId: director.id });
  const successor = server.addUser(['official']);
  const employee = server.addUser(['employee']);
  return {
    server,
    admin,
    director,
    official,
    successor,
    employee,
    updateOfficial: (changes: object) => admin.patch(`/admin/users/${official.id}`, changes),
    getGrievance: async (id: string) => (await director.get(`/grievances/${id}`)).body,
    async assignNewGrievance(complainant: TestUser, fields = {}) {
      const { id } = await lodgeGrievance(complainant, fields);
      await official.post(`/grievances/${id}/assign`, { assignedTo: official.id }).expect(200);
      return id;
    },
  };
}

describe('open work', () => {
  it('is only a flag', async () => {
    const { admin, official, employee, assignNewGrievance } = await startHandover();
    await assignNewGrievance(employee);

    expect((await admin.get(`/admin/users/${official.id}/open-work`)).body).toEqual({ hasOpenWork: true });
  });

  it('leaves out resolved grievances', async () => {
    const { admin, official, employee } = await startHandover();
    await resolveGrievance(official, (await lodgeGrievance(employee)).id);

    expect((await admin.get(`/admin/users/${official.id}/open-work`)).body).toEqual({ hasOpenWork: false });
  });

  it('is refused to an official', async () => {
    const { official } = await startHandover();

    expect((await official.get(`/admin/users/${official.id}/open-work`)).status).toBe(403);
  });

  it.each([{ active: false }, { roles: ['employee'] }])('needs a successor for %j', async (changes) => {
    const { employee, assignNewGrievance, updateOfficial } = await startHandover();
    await assignNewGrievance(employee);

    expect((await updateOfficial(changes)).body).toMatchObject({ status: 409, code: 'SUCCESSOR_REQUIRED' });
  });

  it('stays with a transferred official who has no successor', async () => {
    const { server, official, employee, assignNewGrievance, updateOfficial, getGrievance } = await startHandover();
    const id = await assignNewGrievance(employee);

    await updateOfficial({ officeId: server.addOffice('Katni') }).expect(200);

    expect((await getGrievance(id)).assignedTo).toBe(official.id);
  });

  it.each(['official', 'employee'] as const)('cannot go to the %s', async (name) => {
    const handover = await startHandover();

    const response = await handover.updateOfficial({ active: false, successorId: handover[name].id });

    expect(response.body.errors).toEqual([{ field: 'successorId', code: 'INVALID' }]);
  });
});

describe('grievances', () => {
  it('go to the successor, who is notified', async () => {
    const { successor, employee, assignNewGrievance, updateOfficial, getGrievance } = await startHandover();
    const id = await assignNewGrievance(employee);

    await updateOfficial({ active: false, successorId: successor.id }).expect(200);

    expect(await getGrievance(id)).toMatchObject({ status: 'Assigned', assignedTo: successor.id });
    expect((await listNotificationTypes(successor))[0]).toBe('grievanceAssignedToYou');
  });

  it('become unassigned when the successor raised them', async () => {
    const { successor, assignNewGrievance, updateOfficial, getGrievance } = await startHandover();
    const id = await assignNewGrievance(successor);

    await updateOfficial({ active: false, successorId: successor.id }).expect(200);

    expect(await getGrievance(id)).toMatchObject({ status: 'Submitted', assignedTo: null });
  });

  it('return to the statewide officials when they are confidential', async () => {
    const { director, successor, employee, assignNewGrievance, updateOfficial } = await startHandover();
    await assignNewGrievance(employee, { isConfidential: true });

    await updateOfficial({ active: false, successorId: successor.id }).expect(200);

    expect((await listNotificationTypes(director))[0]).toBe('grievanceUnassigned');
    expect(await listNotificationTypes(successor)).toEqual([]);
  });

  it('become unassigned when they are confidential and the assignee loses statewide scope', async () => {
    const { employee, assignNewGrievance, updateOfficial, getGrievance } = await startHandover();
    const id = await assignNewGrievance(employee, { isConfidential: true });

    await updateOfficial({ hasStatewideScope: false }).expect(200);

    expect((await getGrievance(id)).assignedTo).toBeNull();
  });

  it('leave no trace in the audit log', async () => {
    const { admin, successor, employee, assignNewGrievance, updateOfficial } = await startHandover();
    await assignNewGrievance(employee);

    await updateOfficial({ active: false, successorId: successor.id }).expect(200);

    expect((await admin.get(`/admin/audit-events?userId=${admin.id}`)).body.items).toMatchObject([
      {
        action: 'user.updated',
        details: [
          { field: 'active', previousValue: true, value: false },
          { field: 'successorId', value: 'User 4' },
        ],
      },
      { action: 'user.created' },
    ]);
  });
});

it('gives scheduled inspections to the successor', async () => {
  const { official, successor, updateOfficial } = await startHandover();
  const inspection = { clientId: randomUUID(), siteName: 'Bhedaghat', siteType: 'quarry', scheduledDate: '2027-01-12' };
  await official.post('/inspections', { ...inspection, inspectorId: official.id }).expect(201);
  await updateOfficial({ active: false }).expect(409);

  await updateOfficial({ active: false, successorId: successor.id }).expect(200);

  expect((await successor.get(`/inspections/${inspection.clientId}`)).body.inspectorId).toBe(successor.id);
});

it('hands over nothing when the change is refused', async () => {
  const { admin, official, successor, employee, assignNewGrievance, getGrievance } = await startHandover();
  const id = await assignNewGrievance(employee);
  await admin.patch(`/admin/users/${official.id}`, { roles: ['official', 'admin'] }).expect(200);
  await admin.patch(`/admin/users/${admin.id}`, { active: false }).expect(200);

  await official.patch(`/admin/users/${official.id}`, { active: false, successorId: successor.id }).expect(409);

  expect((await getGrievance(id)).assignedTo).toBe(official.id);
});

it("frees a deactivated driver's vehicle", async () => {
  const { server, admin } = await startHandover();
  const vehicle = { clientId: randomUUID(), regNo: 'MP 20 HB 4821', type: 'Jeep', officeId: server.officeId };
  await admin.post('/admin/vehicles', vehicle).expect(201);
  const driver = server.addUser(['driver'], { vehicleId: vehicle.clientId });

  await admin.patch(`/admin/users/${driver.id}`, { active: false }).expect(200);

  expect((await admin.get(`/admin/vehicles/${vehicle.clientId}`)).body.driverId).toBeNull();
});

it('gives no vehicle to a driver who is already deactivated', async () => {
  const { server, admin } = await startHandover();
  const vehicle = { clientId: randomUUID(), regNo: 'MP 20 HB 4821', type: 'Jeep', officeId: server.officeId };
  await admin.post('/admin/vehicles', vehicle).expect(201);
  const driver = server.addUser(['driver']);
  await admin.patch(`/admin/users/${driver.id}`, { active: false }).expect(200);

  const { body } = await admin.patch(`/admin/users/${driver.id}`, { vehicleId: vehicle.clientId });

  expect(body.vehicleId).toBeNull();
});

describe('reporting staff', () => {
  it('take their pending leave requests to the successor', async () => {
    const { server, admin, official, successor, updateOfficial } = await startHandover();
    const leaveTypeId = randomUUID();
    await admin.post('/admin/leave-types', {
      clientId: leaveTypeId,
      name: 'Casual',
      annualQuota: 10,
      allowHalfDay: true,
    });
    const dates = { startDate: '2027-02-08', endDate: '2027-02-08', halfDay: false };
    const request = { clientId: randomUUID(), leaveTypeId, ...dates, reason: 'A family wedding' };
    await server.addUser(['employee'], { approverId: official.id }).post('/leave-requests', request).expect(201);

    await updateOfficial({ active: false, successorId: successor.id }).expect(200);

    expect(await listIds(successor, '/leave-approvals')).toEqual([request.clientId]);
  });

  it('report to the successor', async () => {
    const { server, official, successor, updateOfficial } = await startHandover();
    const clerk = server.addUser(['employee'], { approverId: official.id });

    await updateOfficial({ roles: ['employee'], successorId: successor.id }).expect(200);

    expect((await clerk.get('/me')).body.approverId).toBe(successor.id);
  });

  it("include the successor, who gets the official's approver", async () => {
    const { server, director, official, updateOfficial } = await startHandover();
    const deputy = server.addUser(['official'], { approverId: official.id });

    await updateOfficial({ active: false, successorId: deputy.id }).expect(200);

    expect((await deputy.get('/me')).body.approverId).toBe(director.id);
  });
});
