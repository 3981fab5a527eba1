import type { OperationContext, RequestContext } from '../../context.ts';
import { publishEvent } from '../../live/publish.ts';
import { notifyUsers, toExcerpt } from '../notifications/service.ts';
import type { NotificationType } from '../notifications/types.ts';
import { listOfficialIdsInScope, listResponsibleOfficialIds } from '../users/official-queries.ts';
import { getVehicleRecord } from '../vehicles/access.ts';
import { isBreakdownOpen } from './access.ts';
import type { BreakdownRow } from './queries.ts';

export function listDriverIds(context: OperationContext, breakdown: BreakdownRow): (string | null)[] {
  const currentDriverId = isBreakdownOpen(breakdown) ? getVehicleRecord(context, breakdown.vehicleId).driverId : null;
  return [breakdown.driverId, currentDriverId];
}

/** Returns who is expected to send help. */
export function listResponsibleIds({ database }: OperationContext, breakdown: BreakdownRow): string[] {
  return listResponsibleOfficialIds(database, breakdown.officeId, breakdown.driverId);
}

export function publishBreakdownUpdate(context: OperationContext, breakdown: BreakdownRow): void {
  publishEvent(context, { type: 'breakdown.updated', id: breakdown.id, status: breakdown.status }, [
    ...listDriverIds(context, breakdown),
    ...listOfficialIdsInScope(context.database, breakdown.officeId),
  ]);
}

export function notifyAboutBreakdown(
  context: RequestContext,
  breakdown: BreakdownRow,
  type: NotificationType,
  recipientIds: (string | null)[],
  text = '',
): void {
  notifyUsers(context, {
    type,
    recordId: breakdown.id,
    ownerId: breakdown.driverId,
    recipientIds,
    parameters: {
      regNo: breakdown.vehicleRegNo,
      issueType: breakdown.issueType,
      actorName: context.user.fullName,
      helperName: breakdown.helperName ?? '',
      etaNote: breakdown.etaNote ?? '',
      text: toExcerpt(text),
    },
  });
}
