import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listIds, listNotificationTypes } from '../support/grievances.ts';
import { startLeaveOffice } from '../support/leave.ts';

const REMARK = { remark: 'Audit that week' };

async function startWithRequest() {
  const office = await startLeaveOffice();
  const { id } = await office.applyForLeave('2027-02-08', '2027-02-11');
  return { ...office, id, path: `/leave-requests/${id}` };
}

describe('decisions', () => {
  it('charges once for two approvals', async () => {
    const { approver, path, getBalance } = await startWithRequest();

    await approver.post(`${path}/approve`).expect(200);
    await approver.post(`${path}/approve`).expect(409);

    expect(await getBalance()).toMatchObject({ used: 4, pendingDays: 0, balance: 6, available: 6 });
  });

  it('sends a decision to the requester and to no colleague', async () => {
    const { server, approver, employee, id, path } = await startWithRequest();
    const socket = await employee.openSocket();
    const colleagueSocket = await server.addUser(['employee', 'official']).openSocket();

    await approver.post(`${path}/approve`).expect(200);

    expect(await socket.readEvents()).toContainEqual({ type: 'leave.updated', id, status: 'Approved' });
    expect(await colleagueSocket.readEvents()).toEqual([]);
    expect(await listNotificationTypes(employee)).toEqual(['leaveApproved']);
  });

  it("marks the approver's notification read with the decision", async () => {
    const { approver, path } = await startWithRequest();

    await approver.post(`${path}/approve`).expect(200);

    expect((await approver.get('/notifications/unread-counts')).body.total).toBe(0);
  });

  it.each(['reject', 'revoke'])('requires a remark to %s', async (action) => {
    const { approver, path } = await startWithRequest();

    const { body } = await approver.post(`${path}/${action}`, { remark: '  ' }).expect(422);

    expect(body.errors[0].field).toBe('remark');
  });

  it('refuses an approval that a lowered quota no longer covers', async () => {
    const { approver, path, setBalance } = await startWithRequest();
    await setBalance({ quota: 3 }).expect(200);

    expect((await approver.post(`${path}/approve`).expect(422)).body.code).toBe('INSUFFICIENT_BALANCE');
  });

  it('rejects whatever the balance', async () => {
    const { approver, path, setBalance } = await startWithRequest();
    await setBalance({ quota: 0 }).expect(200);

    const { body } = await approver.post(`${path}/reject`, REMARK).expect(200);

    expect(body).toMatchObject({ status: 'Rejected', approverRemark: 'Audit that week', allowedActions: [] });
  });

  it('cancels whatever the balance', async () => {
    const { employee, path, setBalance } = await startWithRequest();
    await setBalance({ quota: 0 }).expect(200);

    expect((await employee.post(`${path}/cancel`).expect(200)).body.status).toBe('Cancelled');
  });

  it('does not let the requester cancel approved leave', async () => {
    const { approver, employee, path } = await startWithRequest();
    await approver.post(`${path}/approve`).expect(200);

    await employee.post(`${path}/cancel`).expect(409);
  });

  it('refunds revoked leave and keeps its history', async () => {
    const { approver, path, getBalance } = await startWithRequest();
    await approver.post(`${path}/approve`).expect(200);

    const { body } = await approver.post(`${path}/revoke`, REMARK).expect(200);

    expect(body.status).toBe('Cancelled');
    expect(body.events.map((event) => event.type)).toEqual(['revoked', 'approved', 'applied']);
    expect((await getBalance()).available).toBe(10);
  });

  it('writes each decision to the audit log', async () => {
    const { server, approver, path } = await startWithRequest();
    await approver.post(`${path}/approve`).expect(200);
    await approver.post(`${path}/revoke`, REMARK).expect(200);

    const sql = 'SELECT action FROM audit_events WHERE actor_id = @id ORDER BY sequence';
    expect(server.services.database.listRows(sql, approver)).toEqual([
      { action: 'leave.approved' },
      { action: 'leave.revoked' },
    ]);
  });
});

describe('access', () => {
  it.each(['approve', 'reject', 'revoke'])('does not let an official %s their own request', async (action) => {
    const { server, approver, applyForLeave } = await startLeaveOffice();
    const official = server.addUser(['employee', 'official'], { approverId: approver.id });
    const { id } = await applyForLeave('2027-02-08', '2027-02-08', {}, official);

    await official.post(`/leave-requests/${id}/${action}`, REMARK).expect(403);
  });

  it('hides a request from an official who is not its approver', async () => {
    const { server, path } = await startWithRequest();
    const official = server.addUser(['official'], { hasStatewideScope: true });

    await official.get(path).expect(403);
    await official.post(`${path}/approve`).expect(403);
    expect(await listIds(official, '/leave-approvals')).toEqual([]);
  });

  it('does not let the approver cancel', async () => {
    const { approver, path } = await startWithRequest();

    await approver.post(`${path}/cancel`).expect(403);
  });

  it.each(['/leave-types', '/holidays', '/leave-balances', '/leave-requests', '/leave-approvals'])(
    'forbids a driver to get %s',
    async (route) => {
      const { server } = await startLeaveOffice();

      await server.addUser(['driver']).get(route).expect(403);
    },
  );

  it('forbids a driver to apply', async () => {
    const { server, sendApplication } = await startLeaveOffice();

    await sendApplication('2027-02-08', '2027-02-08', {}, server.addUser(['driver'])).expect(403);
  });

  it('gives 404 for an unknown request', async () => {
    const { employee } = await startLeaveOffice();

    await employee.get(`/leave-requests/${randomUUID()}`).expect(404);
  });
});

describe('approvals list', () => {
  it("shows the balance and the approver's other staff who are away", async () => {
    const { server, approver, applyForLeave, takeLeave } = await startLeaveOffice();
    const colleague = server.addUser(['employee'], { approverId: approver.id, fullName: 'Meena Gond' });
    const outsider = server.addUser(['employee'], { approverId: server.addUser(['official']).id });
    await takeLeave('2027-02-05', '2027-02-08', {}, colleague);
    await takeLeave('2027-02-12', '2027-02-13', {}, colleague);
    await applyForLeave('2027-02-08', '2027-02-08', {}, outsider);
    await applyForLeave('2027-02-08', '2027-02-11');

    expect((await approver.get('/leave-approvals').expect(200)).body.items).toMatchObject([
      {
        charges: [{ year: 2027, days: 4, balance: 10 }],
        alsoAway: [{ userName: 'Meena Gond', startDate: '2027-02-05', endDate: '2027-02-08' }],
        alsoAwayCount: 1,
      },
    ]);
  });

  it("does not show the requester a colleague's leave", async () => {
    const { server, approver, id, takeLeave, getRequest } = await startWithRequest();
    await takeLeave('2027-02-08', '2027-02-08', {}, server.addUser(['employee'], { approverId: approver.id }));

    expect(await getRequest(id)).toMatchObject({ alsoAway: [], alsoAwayCount: 0 });
  });

  it('pages decided requests apart from the pending ones', async () => {
    const { approver, id, takeLeave } = await startWithRequest();
    const firstDecision = await takeLeave('2027-03-01', '2027-03-01');
    await takeLeave('2027-03-02', '2027-03-02');

    const { nextCursor } = (await approver.get('/leave-approvals?view=decided&limit=1').expect(200)).body;

    expect(await listIds(approver, `/leave-approvals?view=decided&cursor=${nextCursor}`)).toEqual([firstDecision.id]);
    expect(await listIds(approver, '/leave-approvals')).toEqual([id]);
  });

  it('summarizes pending requests on Home', async () => {
    const { approver, employee, id, applyForLeave } = await startWithRequest();
    await applyForLeave('2027-03-01', '2027-03-01');

    expect((await approver.get('/home')).body.approvals).toMatchObject({ pendingCount: 2, earliest: { id } });
    expect((await employee.get('/home')).body).toMatchObject({
      leave: { pendingCount: 2, primaryBalance: { available: 5 } },
      approvals: null,
    });
  });
});

describe('a change of approver', () => {
  it('moves Pending requests', async () => {
    const { server, admin, approver, employee, id, path } = await startWithRequest();
    const newApprover = server.addUser(['official']);

    await admin.patch(`/admin/users/${employee.id}`, { approverId: newApprover.id }).expect(200);

    expect(await listIds(newApprover, '/leave-approvals')).toEqual([id]);
    expect(await listNotificationTypes(newApprover)).toEqual(['leaveRequested']);
    await approver.post(`${path}/approve`).expect(403);
  });

  it("moves Pending requests to a deactivated approver's successor", async () => {
    const { server, admin, approver, id } = await startWithRequest();
    const successor = server.addUser(['official']);

    await admin.patch(`/admin/users/${approver.id}`, { active: false, successorId: successor.id }).expect(200);

    expect(await listIds(successor, '/leave-approvals')).toEqual([id]);
  });

  it('leaves Pending requests with the previous approver when there is no new one', async () => {
    const { admin, approver, employee, id } = await startWithRequest();

    await admin.patch(`/admin/users/${employee.id}`, { approverId: null }).expect(200);

    expect(await listIds(approver, '/leave-approvals')).toEqual([id]);
  });

  it('lets the new approver find and revoke leave that the previous one granted', async () => {
    const { server, admin, approver, employee, id, path } = await startWithRequest();
    const newApprover = server.addUser(['official']);
    await approver.post(`${path}/approve`).expect(200);

    await admin.patch(`/admin/users/${employee.id}`, { approverId: newApprover.id }).expect(200);

    expect(await listIds(newApprover, '/leave-approvals?view=decided')).toEqual([id]);
    await newApprover.post(`${path}/revoke`, REMARK).expect(200);
  });
});
