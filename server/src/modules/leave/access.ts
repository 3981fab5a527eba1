import type { Actor, OperationContext, RequestContext } from '../../context.ts';
import { ProblemError, requireRecord } from '../../http/problems.ts';
import { assertRuleAllows, listRuleActions, type ActionRules } from '../auth/action-rules.ts';
import { hasPermission } from '../auth/permissions.ts';
import { findRequest, type LeaveRow } from './queries.ts';
import type { LeaveAction, LeaveStatus } from './schemas.ts';

type Party = 'requester' | 'approver';

const ACTION_RULES: ActionRules<LeaveAction, Party, LeaveStatus> = {
  approve: { parties: ['approver'], fromStatuses: ['Pending'] },
  reject: { parties: ['approver'], fromStatuses: ['Pending'] },
  cancel: { parties: ['requester'], fromStatuses: ['Pending'] },
  revoke: { parties: ['approver'], fromStatuses: ['Approved'] },
};

/** Approved leave also belongs to the current approver, so that it stays revocable after its approver has left. */
function listApproverIds({ status, approverId, currentApproverId }: LeaveRow): (string | null)[] {
  return status === 'Approved' ? [approverId, currentApproverId] : [approverId];
}

function listParties(user: Actor, request: LeaveRow): Party[] {
  if (request.userId === user.id) return hasPermission(user, 'leave.request') ? ['requester'] : [];
  return hasPermission(user, 'leave.approve') && listApproverIds(request).includes(user.id) ? ['approver'] : [];
}

export function getRequestRow(context: OperationContext, requestId: string): LeaveRow {
  return requireRecord(findRequest(context.database, requestId), 'Leave request', requestId);
}

export function getVisibleRequest(context: RequestContext, requestId: string): LeaveRow {
  const request = getRequestRow(context, requestId);
  if (listParties(context.user, request).length === 0) {
    throw new ProblemError('FORBIDDEN', `Leave request ${requestId} is outside the caller's scope.`);
  }
  return request;
}

export function listAllowedActions(user: Actor, request: LeaveRow): LeaveAction[] {
  return listRuleActions(ACTION_RULES, listParties(user, request), request.status);
}

/** Returns the request, or throws unless the caller may take `action` on it now. */
export function getActionableRequest(context: RequestContext, requestId: string, action: LeaveAction): LeaveRow {
  const request = getVisibleRequest(context, requestId);
  assertRuleAllows(ACTION_RULES, action, listParties(context.user, request), request);
  return request;
}
