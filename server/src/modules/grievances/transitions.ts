import type { RequestContext } from '../../context.ts';
import { GRIEVANCE_REOPEN_DAYS } from '../../domain/grievances.ts';
import { addDuration, DAY_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problems.ts';
import type { GrievanceSummaryRow } from './queries.ts';
import type { GrievanceAction, GrievanceStatus } from './schemas.ts';
import { findRuleViolation, type ActionRule, type RuleViolation } from '../auth/action-rules.ts';

/** A handler is an official who can see the grievance and did not raise it. */
type Party = 'complainant' | 'handler';

export const OPEN_STATUSES: GrievanceStatus[] = ['Submitted', 'Assigned', 'InProgress', 'Reopened'];

const ACTION_RULES: Record<GrievanceAction, ActionRule<Party, GrievanceStatus>> = {
  comment: { parties: ['complainant', 'handler'], fromStatuses: [...OPEN_STATUSES, 'Resolved'] },
  assign: { parties: ['handler'], fromStatuses: OPEN_STATUSES },
  start: { parties: ['handler'], fromStatuses: ['Assigned'] },
  resolve: { parties: ['handler'], fromStatuses: ['InProgress'] },
  reopen: { parties: ['complainant'], fromStatuses: ['Resolved'] },
  close: { parties: ['complainant'], fromStatuses: ['Resolved'] },
};

const ACTIONS = Object.keys(ACTION_RULES) as GrievanceAction[];

export function getReopenDeadline(resolvedAt: string): string {
  return addDuration(resolvedAt, GRIEVANCE_REOPEN_DAYS * DAY_MS);
}

function findRefusal(
  { user, now }: RequestContext,
  grievance: GrievanceSummaryRow,
  action: GrievanceAction,
): RuleViolation | 'REOPEN_PERIOD_ENDED' | undefined {
  const party = grievance.raisedBy === user.id ? 'complainant' : 'handler';
  const violation = findRuleViolation(ACTION_RULES[action], [party], grievance.status);
  const isTooLate = action === 'reopen' && grievance.resolvedAt && now > getReopenDeadline(grievance.resolvedAt);
  return isTooLate && violation !== 'FORBIDDEN' ? 'REOPEN_PERIOD_ENDED' : violation;
}

/** Expects a grievance that the caller can see. */
export function listAllowedActions(context: RequestContext, grievance: GrievanceSummaryRow): GrievanceAction[] {
  return ACTIONS.filter((action) => !findRefusal(context, grievance, action));
}

export function assertActionAllowed(
  context: RequestContext,
  grievance: GrievanceSummaryRow,
  action: GrievanceAction,
): void {
  const code = findRefusal(context, grievance, action);
  if (code)
    throw new ProblemError(
      code,
      `The caller cannot ${action} grievance ${grievance.id} in status ${grievance.status}.`,
    );
}
