import type { Actor, OperationContext, RequestContext } from '../../context.ts';
import { ProblemError, requireRecord } from '../../http/problems.ts';
import { hasPermission } from '../auth/permissions.ts';
import { findRequest, type LeaveRow } from './queries.ts';
import type { LeaveAction, LeaveStatus } from './schemas.ts';
import { findRuleViolation, type ActionRule, type RuleViolation } from '../auth/action-rules.ts';

type Party = 'requester' | 'approver';

const ACTION_RULES: Record<LeaveAction, ActionRule<Party, LeaveStatus>> = {
  approve: { parties: ['approver'], fromStatuses: ['Pending'] },
  reject: { parties: ['approver'], fromStatuses: ['Pending'] },
  cancel: { parties: ['requester'], fromStatuses: ['Pending'] },
  revoke: { parties: ['approver'], fromStatuses: ['Approved'] },
};

const ACTIONS = Object.keys(ACTION_RULES) as LeaveAction[];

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

function findRefusal(user: Actor, request: LeaveRow, action: LeaveAction): RuleViolation | undefined {
  return findRuleViolation(ACTION_RULES[action], listParties(user, request), request.status);
}

export function listAllowedActions(user: Actor, request: LeaveRow): LeaveAction[] {
  return ACTIONS.filter((action) => !findRefusal(user, request, action));
}

export function assertActionAllowed(user: Actor, request: LeaveRow, action: LeaveAction): void {
  const code = findRefusal(user, request, action);
  if (code) {
    throw new ProblemError(
      code,
      `The caller cannot ${action} leave request ${request.id} in status ${request.status}.`,
    );
  }
}
