import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listIds } from '../support/grievances.ts';
import { startLeaveOffice } from '../support/leave.ts';

describe('leave types', () => {
  it('applies a new quota to this year and later ones', async () => {
    const { admin, leaveTypeId, getBalance } = await startLeaveOffice();

    await admin.patch(`/admin/leave-types/${leaveTypeId}`, { annualQuota: 12 }).expect(200);

    const balances = await Promise.all([2026, 2027, 2028].map(getBalance));
    expect(balances.map(({ quota }) => quota)).toEqual([10, 12, 12]);
    expect((await admin.get(`/admin/leave-types/${leaveTypeId}`).expect(200)).body.annualQuota).toBe(12);
  });

  it('keeps an individual quota when the type changes', async () => {
    const { admin, leaveTypeId, setBalance, getBalance } = await startLeaveOffice();
    await setBalance({ quota: 5 }).expect(200);

    await admin.patch(`/admin/leave-types/${leaveTypeId}`, { annualQuota: 12 }).expect(200);

    expect(await getBalance()).toMatchObject({ quota: 5, hasIndividualQuota: true });
  });

  it('stops offering a deactivated type and keeps its used days', async () => {
    const { admin, employee, leaveTypeId, takeLeave, sendApplication, getBalance } = await startLeaveOffice();
    await takeLeave('2027-02-08', '2027-02-08');

    await admin.patch(`/admin/leave-types/${leaveTypeId}`, { active: false }).expect(200);

    await sendApplication('2027-02-09', '2027-02-09').expect(422);
    expect(await listIds(employee, '/leave-types')).toEqual([]);
    expect(await listIds(admin, '/admin/leave-types')).toEqual([leaveTypeId]);
    expect([(await getBalance(2027)).used, await getBalance(2028)]).toEqual([1, undefined]);
  });

  it.each([
    ['name', { name: 'casual  LEAVE' }],
    ['annualQuota', { annualQuota: -1 }],
    ['annualQuota', { annualQuota: 1.25 }],
  ])('refuses an invalid %s', async (field, fields) => {
    const { admin } = await startLeaveOffice();
    const body = { clientId: randomUUID(), name: 'Earned leave', annualQuota: 30, allowHalfDay: false, ...fields };

    expect((await admin.post('/admin/leave-types', body).expect(422)).body.errors[0].field).toBe(field);
  });
});

describe('individual balances', () => {
  it('adds the opening days to the approved ones', async () => {
    const { admin, employee, takeLeave, setBalance } = await startLeaveOffice();
    await takeLeave('2027-02-08', '2027-02-09');

    await setBalance({ quota: 13, openingUsedDays: 2.5 }).expect(200);

    const { body } = await admin.get(`/admin/leave-balances?userId=${employee.id}&year=2027`).expect(200);
    expect(body.items).toMatchObject([{ quota: 13, openingUsedDays: 2.5, used: 4.5, available: 8.5 }]);
  });

  it("returns to the type's quota and keeps the opening days", async () => {
    const { setBalance } = await startLeaveOffice();
    await setBalance({ quota: 13, openingUsedDays: 2 }).expect(200);

    const { body } = await setBalance({ quota: null }).expect(200);

    expect(body).toMatchObject({ quota: 10, hasIndividualQuota: false, used: 2 });
  });

  it.each(['userId', 'leaveTypeId'])('refuses an unknown %s', async (field) => {
    const { setBalance } = await startLeaveOffice();

    expect((await setBalance({ quota: 5, [field]: randomUUID() }).expect(422)).body.errors[0].field).toBe(field);
  });
});

it.each([
  ['get', '/admin/leave-types'],
  ['post', '/admin/leave-types'],
  ['get', '/admin/leave-types/{id}'],
  ['patch', '/admin/leave-types/{id}'],
  ['get', '/admin/holidays'],
  ['post', '/admin/holidays'],
  ['get', '/admin/holidays/{id}'],
  ['patch', '/admin/holidays/{id}'],
  ['get', '/admin/leave-balances'],
  ['put', '/admin/leave-balances'],
] as const)('forbids an official to %s %s', async (method, route) => {
  const { approver } = await startLeaveOffice();

  await approver[method](route.replace('{id}', randomUUID())).expect(403);
});
