import type { RequestContext } from '../../context.ts';
import { selectBalance } from '../leave-balances/queries.ts';
import { listAllowedActions } from './access.ts';
import { selectStaffAbsences } from './list-queries.ts';
import { listCharges, listLeaveEvents, type LeaveRow } from './queries.ts';
import type { LeaveAbsence, LeaveApproval, LeaveRequest, LeaveSummary } from './schemas.ts';

const MAX_ABSENCE_COUNT = 10;

export function toLeaveSummary({ user }: RequestContext, request: LeaveRow): LeaveSummary {
  const { sequence, officeId, currentApproverId, ...fields }: LeaveRow & { sequence?: number } = request;
  return { ...fields, halfDay: request.halfDay === 1, allowedActions: listAllowedActions(user, request) };
}

/** Reads the absences for all `requests` in one query, because each query visits the caller's whole staff. */
export function listRelevantAbsences({ database, user }: RequestContext, requests: LeaveRow[]): LeaveAbsence[] {
  const dates = requests
    .filter((request) => listAllowedActions(user, request).includes('approve'))
    .flatMap(({ startDate, endDate }) => [startDate, endDate])
    .sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  return startDate && endDate ? selectStaffAbsences(database, user.id, { startDate, endDate }) : [];
}

export function toLeaveApproval(context: RequestContext, request: LeaveRow, absences: LeaveAbsence[]): LeaveApproval {
  const { database } = context;
  const { id, userId, leaveTypeId, startDate, endDate } = request;
  const charges = listCharges(database, id).map(({ year, days }) => {
    return { year, days, balance: selectBalance(database, { userId, leaveTypeId, year }).balance };
  });
  const alsoAway = absences.filter(
    (absence) => absence.id !== id && absence.endDate >= startDate && absence.startDate <= endDate,
  );
  return {
    ...toLeaveSummary(context, request),
    charges,
    alsoAway: alsoAway.slice(0, MAX_ABSENCE_COUNT),
    alsoAwayCount: alsoAway.length,
  };
}

export function toLeaveRequest(context: RequestContext, request: LeaveRow): LeaveRequest {
  const approval = toLeaveApproval(context, request, listRelevantAbsences(context, [request]));
  return { ...approval, events: listLeaveEvents(context.database, request.id) };
}
