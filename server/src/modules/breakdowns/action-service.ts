import type { RequestContext } from '../../context.ts';
import type { AuditAction } from '../audit/actions.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import type { NotificationType } from '../notifications/types.ts';
import { changeVehicleStatus } from '../vehicles/changes.ts';
import { getActionableBreakdown } from './access.ts';
import { listDriverIds, listResponsibleIds, notifyAboutBreakdown, publishBreakdownUpdate } from './changes.ts';
import { updateBreakdownState, type BreakdownRow } from './queries.ts';
import { getBreakdown } from './read-service.ts';
import type { Breakdown, BreakdownAction, Helper, RepairOutcome } from './schemas.ts';

type StateAction = Exclude<BreakdownAction, 'message'>;

const ACTION_RECORDS: Record<StateAction, { audit: AuditAction; notification: NotificationType }> = {
  acknowledge: { audit: 'breakdown.acknowledged', notification: 'breakdownAcknowledged' },
  dispatch: { audit: 'breakdown.dispatched', notification: 'breakdownDispatched' },
  changeHelper: { audit: 'breakdown.dispatched', notification: 'breakdownHelperChanged' },
  resolve: { audit: 'breakdown.resolved', notification: 'breakdownResolved' },
  close: { audit: 'breakdown.closed', notification: 'breakdownClosed' },
  withdraw: { audit: 'breakdown.withdrawn', notification: 'breakdownWithdrawn' },
};

/** Checks the action, stores `changes`, tells the other side, and returns the updated report. */
function applyAction(
  context: RequestContext,
  id: string,
  action: StateAction,
  changes: Partial<BreakdownRow>,
  updateVehicle?: (breakdown: BreakdownRow) => void,
): Breakdown {
  return context.database.runInTransaction(() => {
    const currentBreakdown = getActionableBreakdown(context, id, action);
    const breakdown = { ...currentBreakdown, ...changes, updatedAt: context.now };
    updateBreakdownState(context.database, breakdown);
    updateVehicle?.(breakdown);

    const { audit, notification } = ACTION_RECORDS[action];
    const { status, helperName, etaNote } = breakdown;
    const details = describeChanges(currentBreakdown, { status, helperName, etaNote });
    recordAuditEvent(context, { action: audit, targetId: id, targetLabel: breakdown.vehicleRegNo, details });
    const listRecipientIds = action === 'withdraw' ? listResponsibleIds : listDriverIds;
    notifyAboutBreakdown(context, breakdown, notification, listRecipientIds(context, breakdown));
    publishBreakdownUpdate(context, breakdown);
    return getBreakdown(context, id);
  });
}

export function acknowledgeBreakdown(context: RequestContext, id: string): Breakdown {
  return applyAction(context, id, 'acknowledge', { status: 'Acknowledged', acknowledgedAt: context.now });
}

export function dispatchHelp(context: RequestContext, id: string, helper: Helper): Breakdown {
  return applyAction(context, id, 'dispatch', { ...helper, status: 'Dispatched', dispatchedAt: context.now });
}

export function changeHelper(context: RequestContext, id: string, helper: Helper): Breakdown {
  return applyAction(context, id, 'changeHelper', { ...helper, helperPhone: helper.helperPhone ?? null });
}

export function resolveBreakdown(context: RequestContext, id: string, { vehicleStatus }: RepairOutcome): Breakdown {
  return applyAction(context, id, 'resolve', { status: 'Resolved', resolvedAt: context.now }, ({ vehicleId }) =>
    changeVehicleStatus(context, vehicleId, vehicleStatus),
  );
}

export function closeBreakdown(context: RequestContext, id: string): Breakdown {
  return applyAction(context, id, 'close', { status: 'Closed', closedAt: context.now });
}

export function withdrawBreakdown(context: RequestContext, id: string): Breakdown {
  return applyAction(context, id, 'withdraw', { status: 'Closed', closedAt: context.now }, (breakdown) =>
    changeVehicleStatus(context, breakdown.vehicleId, breakdown.previousVehicleStatus),
  );
}
