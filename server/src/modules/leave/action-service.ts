import type { OperationContext, RequestContext } from '../../context.ts';
import { recordAuditEvent } from '../audit/service.ts';
import type { User } from '../users/schemas.ts';
import { getActionableRequest } from './access.ts';
import { changeRequestState } from './changes.ts';
import { listCharges, listPendingRequests, type LeaveRow } from './queries.ts';
import type { LeaveAction, LeaveRequest } from './schemas.ts';
import { getLeaveRequest } from './service.ts';
import { assertSufficientDays } from './validation.ts';

const STATUS_BY_DECISION = { approved: 'Approved', rejected: 'Rejected', revoked: 'Cancelled' } as const;

function runAction(
  context: RequestContext,
  requestId: string,
  action: LeaveAction,
  apply: (currentRequest: LeaveRow) => void,
): LeaveRequest {
  return context.database.runInTransaction(() => {
    apply(getActionableRequest(context, requestId, action));
    return getLeaveRequest(context, requestId);
  });
}

function applyDecision(
  context: RequestContext,
  request: LeaveRow,
  decision: keyof typeof STATUS_BY_DECISION,
  remark?: string,
): void {
  const { id, userName, leaveTypeName, startDate, endDate, days } = request;
  const state = {
    status: STATUS_BY_DECISION[decision],
    approverId: context.user.id,
    approverRemark: remark ?? null,
    decidedAt: context.now,
  };
  changeRequestState(context, request, state, { type: decision, text: remark });
  const details = { leaveType: leaveTypeName, startDate, endDate, days };
  recordAuditEvent(context, { action: `leave.${decision}`, targetId: id, targetLabel: userName, details });
}

export function approveLeaveRequest(context: RequestContext, requestId: string): LeaveRequest {
  return runAction(context, requestId, 'approve', (request) => {
    assertSufficientDays(context, request, listCharges(context.database, requestId), 'balance');
    applyDecision(context, request, 'approved');
  });
}

export function rejectLeaveRequest(context: RequestContext, requestId: string, remark: string): LeaveRequest {
  return runAction(context, requestId, 'reject', (request) => applyDecision(context, request, 'rejected', remark));
}

export function revokeLeaveRequest(context: RequestContext, requestId: string, remark: string): LeaveRequest {
  return runAction(context, requestId, 'revoke', (request) => applyDecision(context, request, 'revoked', remark));
}

export function cancelLeaveRequest(context: RequestContext, requestId: string): LeaveRequest {
  return runAction(context, requestId, 'cancel', (request) =>
    changeRequestState(context, request, { status: 'Cancelled' }, { type: 'cancelled' }),
  );
}

/**
 * Moves the user's Pending requests to their approver. Without an approver they stay with the previous one.
 * Call inside the transaction that changes the user.
 */
export function movePendingLeaveRequests(
  context: OperationContext,
  { id, approverId, approverName }: Pick<User, 'id' | 'approverId' | 'approverName'>,
): void {
  if (!approverId) return;
  for (const request of listPendingRequests(context.database, id)) {
    if (request.approverId === approverId) continue;
    changeRequestState(context, request, { approverId }, { type: 'moved', text: approverName ?? '' });
  }
}
