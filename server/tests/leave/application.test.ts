import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listIds, listNotificationTypes } from '../support/grievances.ts';
import { startLeaveOffice } from '../support/leave.ts';

describe('applying for leave', () => {
  it('holds the days as pending and tells the approver', async () => {
    const { approver, addHoliday, applyForLeave, getBalance } = await startLeaveOffice();
    await addHoliday('2027-02-10');

    const request = await applyForLeave('2027-02-08', '2027-02-12');

    expect(request).toMatchObject({ status: 'Pending', days: 4, approverId: approver.id, allowedActions: ['cancel'] });
    expect(await getBalance()).toMatchObject({ quota: 10, used: 0, pendingDays: 4, balance: 10, available: 6 });
    expect(await listNotificationTypes(approver)).toEqual(['leaveRequested']);
  });

  it("excludes the holidays of the state and of the user's office, each date once", async () => {
    const { server, addHoliday, applyForLeave } = await startLeaveOffice();
    await addHoliday('2027-02-09');
    await addHoliday('2027-02-09', { officeId: server.officeId });
    await addHoliday('2027-02-10', { officeId: server.officeId });
    await addHoliday('2027-02-11', { officeId: server.addOffice('Katni') });

    expect((await applyForLeave('2027-02-08', '2027-02-12')).days).toBe(3);
  });

  it('returns the same request for a replay, although its dates now overlap', async () => {
    const { sendApplication, getBalance } = await startLeaveOffice();
    const fields = { clientId: randomUUID() };
    await sendApplication('2027-02-08', '2027-02-09', fields).expect(201);

    await sendApplication('2027-02-08', '2027-02-09', fields).expect(200);

    expect((await getBalance()).pendingDays).toBe(2);
  });

  it.each([
    ['LEAVE_STARTS_TOO_EARLY', '2026-12-10', '2026-12-11', {}],
    ['LEAVE_ENDS_BEFORE_START', '2027-02-09', '2027-02-08', {}],
    ['LEAVE_ENDS_TOO_LATE', '2028-12-30', '2029-01-01', {}],
    ['HALF_DAY_NOT_ALLOWED', '2027-02-08', '2027-02-09', { halfDay: true }],
    ['NO_WORKING_DAYS', '2027-02-14', '2027-02-14', {}],
    ['INSUFFICIENT_BALANCE', '2027-02-01', '2027-02-12', {}],
    ['VALIDATION_FAILED', '2027-02-30', '2027-03-01', {}],
    ['VALIDATION_FAILED', '2027-02-08', '2027-02-08', { reason: 'Too short' }],
    ['VALIDATION_FAILED', '2027-02-08', '2027-02-08', { leaveTypeId: randomUUID() }],
  ])('gives %s for %s to %s and creates nothing', async (code, startDate, endDate, fields) => {
    const { employee, sendApplication } = await startLeaveOffice();

    const { body } = await sendApplication(startDate, endDate, fields).expect(422);

    expect(body.code).toBe(code);
    expect(await listIds(employee, '/leave-requests')).toEqual([]);
  });

  it.each(['2026-12-11', '2028-12-30'])('accepts %s on 10 January 2027', async (date) => {
    const { applyForLeave } = await startLeaveOffice();

    expect((await applyForLeave(date, date)).days).toBe(1);
  });

  it('measures the 30 days from the capture time', async () => {
    const { server, applyForLeave } = await startLeaveOffice();
    server.setTime('2027-01-13T04:30:00Z');

    const request = await applyForLeave('2026-12-11', '2026-12-11', { capturedAt: '2027-01-10T04:30:00Z' });

    expect(request.createdAt).toBe('2027-01-10T04:30:00.000Z');
  });

  it('refuses a half day of a type that allows none', async () => {
    const { addLeaveType, sendApplication } = await startLeaveOffice();
    const leaveTypeId = await addLeaveType({ name: 'Earned leave', allowHalfDay: false });

    const { body } = await sendApplication('2027-02-08', '2027-02-08', { leaveTypeId, halfDay: true }).expect(422);

    expect(body.code).toBe('HALF_DAY_NOT_ALLOWED');
  });

  it('refuses a user without an approver', async () => {
    const { approver, sendApplication } = await startLeaveOffice();

    expect((await sendApplication('2027-02-08', '2027-02-08', {}, approver).expect(422)).body.code).toBe('NO_APPROVER');
  });

  it('refuses a user whose approver is inactive', async () => {
    const { server, approver, sendApplication } = await startLeaveOffice();
    server.services.database.run('UPDATE users SET active = 0 WHERE id = @id', approver);

    expect((await sendApplication('2027-02-08', '2027-02-08').expect(422)).body.code).toBe('NO_APPROVER');
  });

  it('accepts one of two simultaneous 2-day requests against 2 available days', async () => {
    const { setBalance, sendApplication } = await startLeaveOffice();
    await setBalance({ quota: 2 }).expect(200);

    const responses = await Promise.all([
      sendApplication('2027-02-08', '2027-02-09'),
      sendApplication('2027-02-15', '2027-02-16'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  it("pages the caller's own requests, newest first", async () => {
    const { employee, approver, applyForLeave } = await startLeaveOffice();
    const firstRequest = await applyForLeave('2027-02-08', '2027-02-08');
    await applyForLeave('2027-02-01', '2027-02-01');

    const { nextCursor } = (await employee.get('/leave-requests?limit=1').expect(200)).body;

    expect(await listIds(employee, `/leave-requests?cursor=${nextCursor}`)).toEqual([firstRequest.id]);
    expect(await listIds(approver, '/leave-requests')).toEqual([]);
  });
});

describe('overlap', () => {
  it('refuses 12 to 14 February after approved leave on 10 to 12', async () => {
    const { takeLeave, sendApplication } = await startLeaveOffice();
    await takeLeave('2027-02-10', '2027-02-12');

    const { body } = await sendApplication('2027-02-12', '2027-02-14').expect(422);

    expect(body).toMatchObject({
      code: 'LEAVE_OVERLAP',
      parameters: { startDate: '2027-02-10', endDate: '2027-02-12' },
    });
  });

  it('refuses a second half day of another type on the same date', async () => {
    const { addLeaveType, applyForLeave, sendApplication } = await startLeaveOffice();
    const leaveTypeId = await addLeaveType({ name: 'Medical leave' });
    await applyForLeave('2027-02-10', '2027-02-10', { halfDay: true });

    const { body } = await sendApplication('2027-02-10', '2027-02-10', { leaveTypeId, halfDay: true }).expect(422);

    expect(body.code).toBe('LEAVE_OVERLAP');
  });

  it('frees the dates of a cancelled request', async () => {
    const { employee, applyForLeave, sendApplication } = await startLeaveOffice();
    const { id } = await applyForLeave('2027-02-10', '2027-02-12');
    await employee.post(`/leave-requests/${id}/cancel`).expect(200);

    await sendApplication('2027-02-10', '2027-02-12').expect(201);
  });
});

describe('leave across two years', () => {
  it('charges 4 days to 2026 and 3 to 2027', async () => {
    const { addHoliday, takeLeave, getBalance } = await startLeaveOffice();
    await addHoliday('2027-01-01');

    await takeLeave('2026-12-28', '2027-01-05');

    expect([(await getBalance(2026)).used, (await getBalance(2027)).used]).toEqual([4, 3]);
  });

  it('needs enough days in each year', async () => {
    const { setBalance, sendApplication } = await startLeaveOffice();
    await setBalance({ year: 2026, quota: 3 }).expect(200);

    const { body } = await sendApplication('2026-12-28', '2027-01-05').expect(422);

    expect(body).toMatchObject({ code: 'INSUFFICIENT_BALANCE', parameters: { year: 2026, days: 4, available: 3 } });
  });
});
