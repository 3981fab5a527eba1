import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listIds, lodgeGrievance } from './support/grievances.ts';
import { startTestServer } from './support/test-server.ts';

async function startWithAdmin() {
  const server = await startTestServer();
  const buildUser = (fields = {}) => ({
    clientId: randomUUID(),
    employeeCode: 'DGM-900',
    fullName: 'आशा उइके',
    roles: ['employee'],
    officeId: server.officeId,
    ...fields,
  });
  return { server, admin: server.addUser(['admin']), buildUser };
}

describe('roles', () => {
  it.each([
    [['employee'], ['grievances.raise', 'leave.request']],
    [['driver'], ['vehicle.drive']],
    [['checkpost'], ['etp.verify']],
    [['admin'], ['admin.manage']],
    [
      ['driver', 'checkpost'],
      ['vehicle.drive', 'etp.verify'],
    ],
  ])('gives %j the permissions %j', async (roles, expectedPermissions) => {
    const user = (await startTestServer()).addUser(roles);

    expect((await user.get('/me')).body.permissions).toEqual(expectedPermissions);
  });

  it('applies a role change to the next request', async () => {
    const { server, admin } = await startWithAdmin();
    const user = server.addUser(['employee']);

    await admin.patch(`/admin/users/${user.id}`, { roles: ['driver'] }).expect(200);

    expect((await user.get('/grievances')).status).toBe(403);
  });

  it('refuses the admin routes to an official', async () => {
    const official = (await startTestServer()).addUser(['official']);

    expect([(await official.get('/admin/users')).status, (await official.post('/admin/offices', {})).status]).toEqual([
      403, 403,
    ]);
  });

  it.each([{ active: false }, { roles: ['official'] }])('refuses %j for the last admin', async (changes) => {
    const { admin } = await startWithAdmin();

    expect((await admin.patch(`/admin/users/${admin.id}`, changes)).body).toMatchObject({
      status: 409,
      code: 'LAST_ADMIN',
    });
  });
});

describe('users', () => {
  it('returns the temporary password only in the first response', async () => {
    const { admin, buildUser } = await startWithAdmin();
    const user = buildUser();

    const [creation, replay] = [await admin.post('/admin/users', user), await admin.post('/admin/users', user)];

    expect(creation.body.temporaryPassword).toHaveLength(14);
    expect([replay.status, replay.body.temporaryPassword]).toEqual([200, null]);
  });

  it.each([
    [{ employeeCode: 'dgm-1' }, 'employeeCode', 'ALREADY_EXISTS'],
    [{ officeId: randomUUID() }, 'officeId', 'INVALID'],
    [{ approverId: randomUUID() }, 'approverId', 'INVALID'],
    [{ checkpostId: randomUUID() }, 'checkpostId', 'INVALID'],
    [{ vehicleId: randomUUID() }, 'vehicleId', 'INVALID'],
    [{ phone: 'call me' }, 'phone', 'INVALID'],
  ])('refuses a user with %j', async (fields, field, code) => {
    const { admin, buildUser } = await startWithAdmin();

    expect((await admin.post('/admin/users', buildUser(fields))).body.errors).toEqual([{ field, code }]);
  });

  it('finds a user by part of a Hindi name', async () => {
    const { admin, buildUser } = await startWithAdmin();
    const { id } = (await admin.post('/admin/users', buildUser())).body;

    expect(await listIds(admin, `/admin/users?search=${encodeURIComponent('उइके')}`)).toEqual([id]);
  });

  it.each([
    ['deactivation', (admin, id) => admin.patch(`/admin/users/${id}`, { active: false })],
    ['a password reset', (admin, id) => admin.post(`/admin/users/${id}/password-reset`)],
  ])('invalidates tokens and closes sockets on %s', async (_title, revokeAccess) => {
    const { server, admin } = await startWithAdmin();
    const user = server.addUser(['employee']);
    const socket = await user.openSocket();

    await revokeAccess(admin, user.id).expect(200);

    expect([(await user.get('/me')).status, await socket.closeCode]).toEqual([401, 4401]);
  });

  it("keeps a grievance in its office after its complainant's transfer", async () => {
    const { server, admin } = await startWithAdmin();
    const employee = server.addUser(['employee']);
    const { id } = await lodgeGrievance(employee);

    await admin.patch(`/admin/users/${employee.id}`, { officeId: server.addOffice('Katni') }).expect(200);

    expect((await employee.get(`/grievances/${id}`)).body.officeId).toBe(server.officeId);
  });

  it("removes an official's notifications about an office that they left", async () => {
    const { server, admin } = await startWithAdmin();
    const official = server.addUser(['official']);
    await lodgeGrievance(server.addUser(['employee']));

    await admin.patch(`/admin/users/${official.id}`, { officeId: server.addOffice('Katni') }).expect(200);

    expect(await listIds(official, '/notifications')).toEqual([]);
  });
});

describe('offices', () => {
  it('refuses a name that differs only in case and spacing', async () => {
    const { admin } = await startWithAdmin();

    const response = await admin.post('/admin/offices', {
      clientId: randomUUID(),
      name: ' JABALPUR ',
      district: 'Jabalpur',
    });

    expect(response.body.errors).toEqual([{ field: 'name', code: 'ALREADY_EXISTS' }]);
  });

  it('changes only the fields that a patch names', async () => {
    const { server, admin } = await startWithAdmin();

    await admin.patch(`/admin/offices/${server.officeId}`, { phone: '०७६१ 123456' }).expect(200);

    expect((await admin.get('/admin/offices')).body.items).toMatchObject([
      { name: 'Jabalpur', phone: '0761 123456', active: true },
    ]);
  });

  it('writes the change and its author to the audit log', async () => {
    const { server, admin } = await startWithAdmin();

    await admin.patch(`/admin/offices/${server.officeId}`, { district: 'Patan' });

    expect(
      server.services.database.listRows("SELECT actor_id, details FROM audit_events WHERE action = 'office.updated'"),
    ).toEqual([{ actor_id: admin.id, details: '{"district":{"from":"Jabalpur","to":"Patan"}}' }]);
  });
});

it.each(['DELETE FROM audit_events', "UPDATE audit_events SET action = ''"])(
  'keeps the audit log from %s',
  async (sql) => {
    const { database } = (await startTestServer()).services;

    expect(() => database.run(sql)).toThrow('append-only');
  },
);
