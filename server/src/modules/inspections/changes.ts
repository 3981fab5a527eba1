import type { OperationContext } from '../../context.ts';
import { publishEvent } from '../../live/publish.ts';
import type { AuditAction } from '../audit/actions.ts';
import { recordAuditEvent } from '../audit/service.ts';
import { notifyUsers } from '../notifications/service.ts';
import type { NotificationType } from '../notifications/types.ts';
import { getInspectionRow, listViewerIds } from './access.ts';
import type { InspectionRow } from './queries.ts';

const NOTIFICATION_TYPE_BY_ACTION = {
  'inspection.scheduled': 'inspectionAssigned',
  'inspection.reassigned': 'inspectionAssigned',
  'inspection.completed': 'inspectionCompleted',
  'inspection.cancelled': 'inspectionCancelled',
} as const satisfies Partial<Record<AuditAction, NotificationType>>;

export function publishInspectionUpdate(
  context: OperationContext,
  inspection: InspectionRow,
  userIds = listViewerIds(context, inspection),
): void {
  publishEvent(context, { type: 'inspection.updated', id: inspection.id, status: inspection.status }, userIds);
}

/** Audits, notifies and publishes a change that is already stored. Call inside its transaction. */
export function reportInspectionChange(
  context: OperationContext,
  inspectionId: string,
  action: keyof typeof NOTIFICATION_TYPE_BY_ACTION,
): InspectionRow {
  const inspection = getInspectionRow(context, inspectionId);
  const { inspectorId, createdBy, siteName, scheduledDate, complianceScore } = inspection;
  const type = NOTIFICATION_TYPE_BY_ACTION[action];
  const viewerIds = listViewerIds(context, inspection);
  const concernedIds = type === 'inspectionAssigned' ? [inspectorId] : [inspectorId, createdBy];
  recordAuditEvent(context, { action, targetId: inspectionId, targetLabel: siteName });
  notifyUsers(context, {
    type,
    recordId: inspectionId,
    ownerId: inspectorId,
    recipientIds: concernedIds.filter((userId) => viewerIds.includes(userId)),
    parameters: {
      siteName,
      scheduledDate,
      actorName: context.user?.fullName ?? '',
      ...(complianceScore !== null && { complianceScore }),
    },
  });
  publishInspectionUpdate(context, inspection, viewerIds);
  return inspection;
}
