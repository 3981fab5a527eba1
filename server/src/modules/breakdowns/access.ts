import type { Actor, OperationContext, RequestContext } from '../../context.ts';
import { ProblemError, requireRecord } from '../../http/problems.ts';
import { assertRuleAllows, listRuleActions, type ActionRules } from '../auth/action-rules.ts';
import { hasPermission } from '../auth/permissions.ts';
import { isDriverOf, isFleetManagerOf } from '../vehicles/access.ts';
import { findBreakdown, type BreakdownRow } from './queries.ts';
import type { BreakdownAction, BreakdownStatus } from './schemas.ts';

/** `currentDriver` drives the vehicle while the report is open, and differs from `reporter` after a reassignment. */
type Party = 'reporter' | 'currentDriver' | 'official';

const OPEN_STATUSES: BreakdownStatus[] = ['Reported', 'Acknowledged', 'Dispatched'];

const ACTION_RULES: ActionRules<BreakdownAction, Party, BreakdownStatus> = {
  message: { parties: ['reporter', 'currentDriver', 'official'], fromStatuses: [...OPEN_STATUSES, 'Resolved'] },
  acknowledge: { parties: ['official'], fromStatuses: ['Reported'] },
  dispatch: { parties: ['official'], fromStatuses: ['Reported', 'Acknowledged'] },
  changeHelper: { parties: ['official'], fromStatuses: ['Dispatched'] },
  resolve: { parties: ['official'], fromStatuses: OPEN_STATUSES },
  close: { parties: ['official'], fromStatuses: ['Resolved'] },
  withdraw: { parties: ['reporter'], fromStatuses: ['Reported', 'Acknowledged'] },
};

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

export function listAllowedActions(user: Actor, breakdown: BreakdownRow): BreakdownAction[] {
  return listRuleActions(ACTION_RULES, listParties(user, breakdown), breakdown.status);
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
  assertRuleAllows(ACTION_RULES, action, listParties(context.user, breakdown), breakdown);
  return breakdown;
}
