import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ensureHoliday } from '../../src/modules/holidays/service.ts';
import { listIds, listNotificationTypes } from '../support/grievances.ts';
import { startLeaveOffice } from '../support/leave.ts';

describe('recount', () => {
  it('refunds a new holiday inside approved leave and notifies the requester', async () => {
    const { employee, takeLeave, addHoliday, getRequest, getBalance } = await startLeaveOffice();
    const { id } = await takeLeave('2027-02-08', '2027-02-12');

    await addHoliday('2027-02-10');

    expect(await getRequest(id)).toMatchObject({ status: 'Approved', days: 4 });
    expect((await getBalance()).balance).toBe(6);
    expect(await listNotificationTypes(employee)).toEqual(['leaveRecounted', 'leaveApproved']);
  });

  it('cancels a request that reaches zero', async () => {
    const { applyForLeave, addHoliday, getRequest } = await startLeaveOffice();
    const { id } = await applyForLeave('2027-02-10', '2027-02-10', { halfDay: true });

    await addHoliday('2027-02-10');

    expect(await getRequest(id)).toMatchObject({ status: 'Cancelled', days: 0 });
  });

  it("marks the approver's notification of a cancelled request as read", async () => {
    const { approver, applyForLeave, addHoliday } = await startLeaveOffice();
    await applyForLeave('2027-02-10', '2027-02-10');

    await addHoliday('2027-02-10');

    expect((await approver.get('/notifications/unread-counts')).body.total).toBe(0);
  });

  it('uses the office in which the request was made', async () => {
    const { server, admin, employee, applyForLeave, addHoliday, getRequest } = await startLeaveOffice();
    const { id } = await applyForLeave('2027-02-08', '2027-02-12');
    const officeId = server.addOffice('Katni');
    await admin.patch(`/admin/users/${employee.id}`, { officeId }).expect(200);

    await addHoliday('2027-02-10', { officeId });

    expect((await getRequest(id)).days).toBe(5);
  });

  it('never raises the days after holidays were withdrawn', async () => {
    const { admin, takeLeave, addHoliday, getRequest } = await startLeaveOffice();
    const holidays = [await addHoliday('2027-02-09'), await addHoliday('2027-02-10')];
    const { id } = await takeLeave('2027-02-08', '2027-02-12');
    for (const holiday of holidays) await admin.patch(`/admin/holidays/${holiday.id}`, { active: false }).expect(200);

    await addHoliday('2027-02-11');

    expect((await getRequest(id)).days).toBe(3);
  });

  it('refunds one day for a holiday whose date is corrected', async () => {
    const { admin, takeLeave, addHoliday, getRequest } = await startLeaveOffice();
    const { id } = await takeLeave('2027-02-08', '2027-02-12');
    const holiday = await addHoliday('2027-02-10');

    await admin.patch(`/admin/holidays/${holiday.id}`, { date: '2027-02-11' }).expect(200);

    expect((await getRequest(id)).days).toBe(4);
  });
});

describe('holidays', () => {
  it("lists the year's holidays of the state and of the user's office", async () => {
    const { server, employee, addHoliday } = await startLeaveOffice();
    const officeHoliday = await addHoliday('2027-06-24', { officeId: server.officeId });
    const stateHoliday = await addHoliday('2027-01-26');
    await addHoliday('2027-03-01', { officeId: server.addOffice('Katni') });
    await addHoliday('2028-01-26');

    expect(await listIds(employee, '/holidays?year=2027')).toEqual([stateHoliday.id, officeHoliday.id]);
  });

  it('shows a withdrawn holiday to the administrator only', async () => {
    const { admin, employee, addHoliday } = await startLeaveOffice();
    const { id } = await addHoliday('2027-02-10');

    await admin.patch(`/admin/holidays/${id}`, { active: false }).expect(200);

    expect(await listIds(employee, '/holidays')).toEqual([]);
    expect(await listIds(admin, '/admin/holidays')).toEqual([id]);
    expect((await admin.get(`/admin/holidays/${id}`).expect(200)).body.active).toBe(false);
  });

  it.each([
    ['name', { name: 'FESTIVAL' }],
    ['date', { date: '10/02/2027' }],
    ['officeId', { officeId: randomUUID() }],
  ])('refuses a duplicate or invalid %s', async (field, fields) => {
    const { admin, addHoliday } = await startLeaveOffice();
    await addHoliday('2027-02-10');
    const body = { clientId: randomUUID(), date: '2027-02-10', name: 'Fair', ...fields };

    expect((await admin.post('/admin/holidays', body).expect(422)).body.errors[0].field).toBe(field);
  });

  it('refuses a year that is not a number', async () => {
    const { employee } = await startLeaveOffice();

    await employee.get('/holidays?year=next').expect(422);
  });

  it('changes nothing when the same holiday is ensured twice', async () => {
    const { server } = await startLeaveOffice();
    const holiday = { date: '2027-01-26', name: 'Republic Day' };

    const results = [ensureHoliday(server.getContext(), holiday), ensureHoliday(server.getContext(), holiday)];

    expect(results).toEqual(['created', 'unchanged']);
  });
});
