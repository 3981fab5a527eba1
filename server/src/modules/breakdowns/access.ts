import type { Actor, OperationContext, RequestContext } from '../../context.ts';
import { ProblemError, requireRecord } from '../../http/problems.ts';
import { hasPermission } from '../auth/permissions.ts';
import { isDriverOf, isFleetManagerOf } from '../vehicles/access.ts';
import { findBreakdown, type BreakdownRow } from './queries.ts';
import type { BreakdownAction, BreakdownStatus } from './schemas.ts';
import { findRuleViolation, type ActionRule, type RuleViolation } from '../auth/action-rules.ts';

/** `currentDriver` drives the vehicle while the report is open, and differs from `reporter` after a reassignment. */
type Party = 'reporter' | 'currentDriver' | 'official';

const OPEN_STATUSES: BreakdownStatus[] = ['Reported', 'Acknowledged', 'Dispatched'];

const ACTION_RULES: Record<BreakdownAction, ActionRule<Party, BreakdownStatus>> = {
  message: { parties: ['reporter', 'currentDriver', 'official'], fromStatuses: [...OPEN_STATUSES, 'Resolved'] },
  acknowledge: { parties: ['official'], fromStatuses: ['Reported'] },
  dispatch: { parties: ['official'], fromStatuses: ['Reported', 'Acknowledged'] },
  changeHelper: { parties: ['official'], fromStatuses: ['Dispatched'] },
  resolve: { parties: ['official'], fromStatuses: OPEN_STATUSES },
  close: { parties: ['official'], fromStatuses: ['Resolved'] },
  withdraw: { parties: ['reporter'], fromStatuses: ['Reported', 'Acknowledged'] },
};

const ACTIONS = Object.keys(ACTION_RULES) as BreakdownAction[];

export function isBreakdownOpen({ status }: BreakdownRow): boolean {
  return OPEN_STATUSES.includes(status);
}

function listParties(user: Actor, breakdown: BreakdownRow): Party[] {
  const parties: Party[] = [];
  if (breakdown.driverId === user.id && hasPermission(user, 'vehicle.drive')) parties.push('reporter');
  if (isDriverOf(user, breakdown.vehicleId) && isBreakdownOpen(breakdown)) parties.push('currentDriver');
  if (isFleetManagerOf(user, breakdown.officeId)) parties.push('official');
  return parties;
}

function findRefusal(user: Actor, breakdown: BreakdownRow, action: BreakdownAction): RuleViolation | undefined {
  return findRuleViolation(ACTION_RULES[action], listParties(user, breakdown), breakdown.status);
}

export function listAllowedActions(user: Actor, breakdown: BreakdownRow): BreakdownAction[] {
  return ACTIONS.filter((action) => !findRefusal(user, breakdown, action));
}

export function getBreakdownRow(context: OperationContext, id: string): BreakdownRow {
  return requireRecord(findBreakdown(context.database, id), 'Breakdown', id);
}

export function getVisibleBreakdown(context: RequestContext, id: string): BreakdownRow {
  const breakdown = getBreakdownRow(context, id);
  if (listParties(context.user, breakdown).length === 0) {
    throw new ProblemError('FORBIDDEN', `Breakdown ${id} is outside the caller's scope.`);
  }
  return breakdown;
}

/** Returns the report, or throws unless the caller may take `action` on it now. */
export function getActionableBreakdown(context: RequestContext, id: string, action: BreakdownAction): BreakdownRow {
  const breakdown = getVisibleBreakdown(context, id);
  const code = findRefusal(context.user, breakdown, action);
  if (code) throw new ProblemError(code, `The caller cannot ${action} breakdown ${id} in status ${breakdown.status}.`);
  return breakdown;
}
