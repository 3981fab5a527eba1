import type { Actor, OperationContext, RequestContext } from '../../context.ts';
import { ProblemError, requireRecord } from '../../http/problems.ts';
import { hasPermission, isOfficeInScope } from '../auth/permissions.ts';
import { findActiveOfficial, listOfficialIdsInScope } from '../users/official-queries.ts';
import { findInspection, type InspectionRow, type InspectionSummaryRow } from './queries.ts';
import type { InspectionAction } from './schemas.ts';

function canViewInspection(user: Actor, inspection: InspectionSummaryRow): boolean {
  if (!hasPermission(user, 'inspections.manage')) return false;
  return inspection.inspectorId === user.id || isOfficeInScope(user, inspection.officeId);
}

export function getInspectionRow(context: OperationContext, inspectionId: string): InspectionRow {
  return requireRecord(findInspection(context.database, inspectionId), 'Inspection', inspectionId);
}

export function getVisibleInspection(context: RequestContext, inspectionId: string): InspectionRow {
  const inspection = getInspectionRow(context, inspectionId);
  if (!canViewInspection(context.user, inspection)) {
    throw new ProblemError('FORBIDDEN', `Inspection ${inspectionId} is outside the caller's scope.`);
  }
  return inspection;
}

export function listViewerIds({ database }: OperationContext, inspection: InspectionSummaryRow): string[] {
  const officialIds = listOfficialIdsInScope(database, inspection.officeId);
  return findActiveOfficial(database, inspection.inspectorId) ? [inspection.inspectorId, ...officialIds] : officialIds;
}

export function listAllowedActions(user: Actor, inspection: InspectionSummaryRow): InspectionAction[] {
  if (inspection.status !== 'Scheduled' || !canViewInspection(user, inspection)) return [];
  return inspection.inspectorId === user.id ? ['recordFindings', 'cancel'] : ['cancel'];
}
