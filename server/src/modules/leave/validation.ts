import type { OperationContext, RequestContext } from '../../context.ts';
import { findLeaveDateError, type DateRange, type LeaveCharge } from '../../domain/leave.ts';
import { createFieldProblem, ProblemError, type ProblemCode } from '../../http/problems.ts';
import { selectBalance } from '../leave-balances/queries.ts';
import { findLeaveType } from '../leave-types/queries.ts';
import { findActiveOfficial } from '../users/official-queries.ts';
import { findOverlappingRequest } from './queries.ts';
import type { NewLeaveRequest } from './schemas.ts';

function createRuleProblem(code: ProblemCode, field: keyof NewLeaveRequest, detail: string): ProblemError {
  return new ProblemError(code, detail, { errors: [{ field, code: 'INVALID' }] });
}

/** Checks the type, dates and half-day flag of a request that was made on `applicationDate`. */
export function assertValidPeriod(context: OperationContext, input: NewLeaveRequest, applicationDate: string): void {
  const { leaveTypeId, startDate, endDate } = input;
  const leaveType = findLeaveType(context.database, leaveTypeId);
  if (!leaveType?.active) {
    throw createFieldProblem('leaveTypeId', 'INVALID', `leaveTypeId ${leaveTypeId} is not an active leave type.`);
  }
  const dateError = findLeaveDateError(input, applicationDate);
  if (dateError) {
    const detail = `startDate ${startDate} to endDate ${endDate} is not allowed on ${applicationDate}.`;
    throw createRuleProblem(dateError.code, dateError.field, detail);
  }
  if (input.halfDay && (!leaveType.allowHalfDay || startDate !== endDate)) {
    throw createRuleProblem('HALF_DAY_NOT_ALLOWED', 'halfDay', 'halfDay needs one date and a type with allowHalfDay.');
  }
}

export function getActiveApproverId({ database, user }: RequestContext): string {
  if (user.approverId && findActiveOfficial(database, user.approverId)) return user.approverId;
  throw new ProblemError('NO_APPROVER', `User ${user.id} has no approver who is an active official.`);
}

export function assertNoOverlap({ database, user }: RequestContext, range: DateRange): void {
  const request = findOverlappingRequest(database, user.id, range);
  if (!request) return;
  const { id, status, startDate, endDate } = request;
  throw new ProblemError('LEAVE_OVERLAP', `The dates overlap leave request ${id} (${startDate} to ${endDate}).`, {
    parameters: { status, startDate, endDate },
  });
}

/** A new request must fit the available days. An approval must fit the balance, since its days are already pending. */
export function assertSufficientDays(
  context: OperationContext,
  { userId, leaveTypeId }: { userId: string; leaveTypeId: string },
  charges: LeaveCharge[],
  limitField: 'available' | 'balance',
): void {
  for (const { year, days } of charges) {
    const limit = selectBalance(context.database, { userId, leaveTypeId, year })[limitField];
    if (days <= limit) continue;
    throw new ProblemError('INSUFFICIENT_BALANCE', `${days} days exceed ${limitField} ${limit} in ${year}.`, {
      parameters: { year, days, available: Math.max(limit, 0) },
    });
  }
}
