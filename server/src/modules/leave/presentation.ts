import type { RequestContext } from '../../context.ts';
import { selectBalance } from '../leave-balances/queries.ts';
import { listAllowedActions } from './access.ts';
import { selectStaffAbsences } from './list-queries.ts';
import { listCharges, listLeaveEvents, type LeaveRow } from './queries.ts';
import type { LeaveApproval, LeaveRequest, LeaveSummary } from './schemas.ts';

const MAX_ABSENCE_COUNT = 10;

export function toLeaveSummary({ user }: RequestContext, request: LeaveRow): LeaveSummary {
  const { sequence, officeId, currentApproverId, ...fields }: LeaveRow & { sequence?: number } = request;
  return { ...fields, halfDay: request.halfDay === 1, allowedActions: listAllowedActions(user, request) };
}

export function toLeaveApproval(context: RequestContext, request: LeaveRow): LeaveApproval {
  const { database, user } = context;
  const { id, userId, leaveTypeId, startDate, endDate } = request;
  const summary = toLeaveSummary(context, request);
  const charges = listCharges(database, id).map(({ year, days }) => {
    return { year, days, balance: selectBalance(database, { userId, leaveTypeId, year }).balance };
  });
  const absences = summary.allowedActions.includes('approve')
    ? selectStaffAbsences(database, user.id, { startDate, endDate }).filter((absence) => absence.id !== id)
    : [];
  return { ...summary, charges, alsoAway: absences.slice(0, MAX_ABSENCE_COUNT), alsoAwayCount: absences.length };
}

export function toLeaveRequest(context: RequestContext, request: LeaveRow): LeaveRequest {
  return { ...toLeaveApproval(context, request), events: listLeaveEvents(context.database, request.id) };
}
