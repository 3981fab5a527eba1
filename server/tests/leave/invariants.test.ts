import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { RequestContext } from '../../src/context.ts';
import { addDays } from '../../src/domain/time.ts';
import { ProblemError } from '../../src/http/problems.ts';
import { getPermissions } from '../../src/modules/auth/permissions.ts';
import { ensureHoliday } from '../../src/modules/holidays/service.ts';
import * as actions from '../../src/modules/leave/action-service.ts';
import { listLeaveRequests } from '../../src/modules/leave/list-service.ts';
import type { LeaveSummary } from '../../src/modules/leave/schemas.ts';
import { createLeaveRequest } from '../../src/modules/leave/service.ts';
import { listBalances, setBalance } from '../../src/modules/leave-balances/service.ts';
import { startLeaveOffice } from '../support/leave.ts';
import type { TestUser } from '../support/test-server.ts';

const YEARS = [2026, 2027];
const OPENING_USED_DAYS = 1.5;

// Five weeks around New Year, so that overlaps, shortages and two-year requests are frequent.
const DATES = Array.from({ length: 35 }, (_, index) => addDays('2026-12-14', index));
const SUNDAYS = ['2026-12-20', '2026-12-27', '2027-01-03', '2027-01-10', '2027-01-17'];

const applicationArbitrary = fc.record({
  type: fc.constant('apply' as const),
  isMedical: fc.boolean(),
  startDate: fc.constantFrom(...DATES.slice(0, -7)),
  extraDayCount: fc.nat(7),
  halfDay: fc.boolean(),
});
const decisionArbitrary = fc.record({
  type: fc.constantFrom(...(['approve', 'approve', 'reject', 'cancel', 'revoke'] as const)),
  requestIndex: fc.nat(3),
});
const holidayArbitrary = fc.record({ type: fc.constant('addHoliday' as const), date: fc.constantFrom(...DATES) });
const stepArbitrary = fc.oneof(
  { arbitrary: applicationArbitrary, weight: 3 },
  { arbitrary: decisionArbitrary, weight: 3 },
  { arbitrary: holidayArbitrary, weight: 1 },
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Counts from the dates alone, without the code under test. */
function countExpectedDays(requests: LeaveSummary[], year: number, holidayDates: string[]) {
  const workingDates = DATES.filter(
    (date) => date.startsWith(`${year}`) && ![...SUNDAYS, ...holidayDates].includes(date),
  );
  return requests.reduce((total, { startDate, endDate, halfDay }) => {
    return total + workingDates.filter((date) => date >= startDate && date <= endDate).length * (halfDay ? 0.5 : 1);
  }, 0);
}

function assertInvariants(requester: RequestContext, holidayDates: string[]) {
  const requests = listLeaveRequests(requester, { limit: 100 }).items;
  for (const year of YEARS) {
    for (const { leaveTypeId, used, pendingDays, available } of listBalances(requester, requester.user.id, year)) {
      const countDays = (status: string) =>
        countExpectedDays(
          requests.filter((request) => request.leaveTypeId === leaveTypeId && request.status === status),
          year,
          holidayDates,
        );
      expect(used).toBe(OPENING_USED_DAYS + countDays('Approved'));
      expect(pendingDays).toBe(countDays('Pending'));
      expect(available).toBeGreaterThanOrEqual(0);
    }
  }
  const activeDates = requests
    .filter(({ status }) => status === 'Pending' || status === 'Approved')
    .flatMap(({ startDate, endDate }) => DATES.filter((date) => date >= startDate && date <= endDate));
  expect(new Set(activeDates).size).toBe(activeDates.length);
}

it('keeps every balance consistent through random sequences of operations', async () => {
  const { server, employee, approver, leaveTypeId, addLeaveType } = await startLeaveOffice();
  const medicalTypeId = await addLeaveType({ name: 'Medical leave' });
  const actAs = (user: TestUser) => ({
    ...server.getContext(),
    user: { ...user, permissions: getPermissions(user.roles) },
  });
  const [requester, decider] = [actAs(employee), actAs(approver)];
  for (const year of YEARS) {
    for (const id of [leaveTypeId, medicalTypeId]) {
      setBalance(decider, { userId: employee.id, leaveTypeId: id, year, quota: 8, openingUsedDays: OPENING_USED_DAYS });
    }
  }

  function runStep(step: Step) {
    if (step.type === 'addHoliday') return ensureHoliday(decider, { date: step.date, name: 'Festival' });
    if (step.type === 'apply') {
      return createLeaveRequest(requester, {
        clientId: randomUUID(),
        leaveTypeId: step.isMedical ? medicalTypeId : leaveTypeId,
        startDate: step.startDate,
        endDate: addDays(step.startDate, step.extraDayCount),
        halfDay: step.halfDay && step.extraDayCount === 0,
        reason: 'Family function',
      });
    }
    const id = listLeaveRequests(requester, { limit: 100 }).items[step.requestIndex]?.id ?? randomUUID();
    if (step.type === 'approve') return actions.approveLeaveRequest(decider, id);
    if (step.type === 'reject') return actions.rejectLeaveRequest(decider, id, 'Audit');
    if (step.type === 'revoke') return actions.revokeLeaveRequest(decider, id, 'Audit');
    return actions.cancelLeaveRequest(requester, id);
  }

  const outcomes = new Set<string>();
  function runSequence(steps: Step[]) {
    const holidayDates: string[] = [];
    for (const step of steps) {
      try {
        runStep(step);
        outcomes.add(step.type);
      } catch (error) {
        if (!(error instanceof ProblemError)) throw error;
        outcomes.add(error.code);
      }
      if (step.type === 'addHoliday') holidayDates.push(step.date);
      assertInvariants(requester, holidayDates);
    }
  }

  const { connection } = server.services.database;
  const property = fc
    .property(fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }), runSequence)
    .beforeEach(() => void connection.exec('BEGIN'))
    .afterEach(() => void connection.exec('ROLLBACK'));
  fc.assert(property, { seed: 20270110, numRuns: 200 });

  // The sequences must reach every operation and every refusal, or the property proves little.
  expect([...outcomes].sort()).toEqual([
    ...['INSUFFICIENT_BALANCE', 'INVALID_STATE', 'LEAVE_OVERLAP', 'NOT_FOUND', 'NO_WORKING_DAYS'],
    ...['addHoliday', 'apply', 'approve', 'cancel', 'reject', 'revoke'],
  ]);
});
